// Spells Korean as the keys that type it, so that a half-typed syllable still matches.
import { disassemble } from 'es-hangul';
import memoize from 'lodash/memoize';

const KEYBOARD_LETTERS = Array.from({ length: 51 }, (_, i) => String.fromCharCode(0x3131 + i)).join(
  '',
);
/** The same letters in the same order, from the block that Unicode builds syllables of. */
const JOINING_LETTERS = KEYBOARD_LETTERS.normalize('NFKD');

const keysOf = memoize((character: string) =>
  disassemble(KEYBOARD_LETTERS[JOINING_LETTERS.indexOf(character)] ?? character),
);

/** `핔` and `피ㅋ` both give `ㅍㅣㅋ`. */
export function toKeystrokes(text: string): string {
  return text.replace(/[가-힣\u1100-\u11ff]/g, (character) => keysOf(character));
}

/**
 * The first letter of each syllable. They are written as joining letters, so that they never match
 * keystrokes, where the end of one syllable meets the start of the next.
 */
export function toInitials(text: string): string {
  return text.replace(
    /[가-힣ㄱ-ㅎ]/g,
    (character) => JOINING_LETTERS[KEYBOARD_LETTERS.indexOf(keysOf(character).charAt(0))] ?? '',
  );
}

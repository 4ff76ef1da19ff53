// Tells writing systems apart, so that Korean and Chinese tables load only when needed.

export const ASCII = /^[ -~]*$/;
export const HANGUL = /[가-힣ㄱ-ㅣ\u1100-\u11ff]/;
export const HAN = /[\u3400-\u9fff\u{20000}-\u{323af}]/u;
export const EVERY_HAN = new RegExp(HAN, 'gu');

/** Splits at spaces, and around each Chinese character, since Chinese is written without spaces. */
export function splitSyllables(text: string): string[] {
  return text.replace(EVERY_HAN, ' $& ').match(/\S+/g) ?? [];
}

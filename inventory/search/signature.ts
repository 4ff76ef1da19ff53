// The signature that opens each `searchText`: the letters it holds, and those that start its words.
// As bits, they answer a first keystroke and rule figures out of later ones, with no text read.

const A = 'a'.charCodeAt(0);
const LETTERS = 26;
/** Set among a figure's letters when it has pinyin, a one-letter name or a number with no digit. */
export const IRREGULAR = 1 << LETTERS;

/** Both sets are written as one number, the word starts above the letters. */
const STARTS_UNIT = IRREGULAR * 2;
const RADIX = 32;
export const SIGNATURE_LENGTH = 11;

/** A bit for each letter from a to z that the text holds. */
export function letterBits(text: string): number {
  let bits = 0;
  for (let i = 0; i < text.length; i++) {
    const letter = text.charCodeAt(i) - A;
    if (letter >= 0 && letter < LETTERS) bits |= 1 << letter;
  }
  return bits;
}

/** The text must open with a space. Its capitals are pinyin, which counts only as a start. */
export function withSignature(text: string, irregular: boolean): string {
  const starts = letterBits((text.match(/ ./g) ?? []).join('').toLowerCase());
  const letters = letterBits(text) | starts | (irregular ? IRREGULAR : 0);
  return (starts * STARTS_UNIT + letters).toString(RADIX).padStart(SIGNATURE_LENGTH, '0') + text;
}

export function readSignatures(texts: readonly string[]) {
  const letters = new Int32Array(texts.length);
  const starts = new Int32Array(texts.length);
  texts.forEach((text, place) => {
    const signature = parseInt(text, RADIX);
    letters[place] = signature & (STARTS_UNIT - 1);
    starts[place] = signature / STARTS_UNIT;
  });
  return { letters, starts };
}

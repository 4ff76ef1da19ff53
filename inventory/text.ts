// How typed text is tidied and measured, and how long each kind may be.

export const LIMITS = {
  name: 120,
  series: 120,
  itemNumber: 20,
  notes: 5000,
  sellingUrl: 2048,
  caption: 80,
};

const PLAIN_ASCII = /^[ -~\t\r\n]*$/;
const ONLY_INVISIBLE = /^[\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]*$/u;
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Composed (NFC) and trimmed. Text that would show as nothing becomes empty. */
export function cleanText(text: string): string {
  const trimmed = text.trim();
  // On Android `normalize` calls into Java, even for ASCII.
  if (PLAIN_ASCII.test(trimmed)) return trimmed;
  return ONLY_INVISIBLE.test(trimmed) ? '' : trimmed.normalize('NFC');
}

/** The number of code points once cleaned, which is what `LIMITS` counts. */
export function textLength(text: string): number {
  return cleanText(text).replace(SURROGATE_PAIR, '_').length;
}

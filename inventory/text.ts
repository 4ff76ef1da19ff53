// How typed text is tidied and measured, and how long each kind may be.

export const LIMITS = {
  name: 120,
  series: 120,
  itemNumber: 20,
  notes: 5000,
  sellingUrl: 2048,
  caption: 80,
};

const NOT_PLAIN = /[^ -~\t\n]/;
const CONTROL = /\x1b\[[\d;]*m|(?![\t\n])\p{Cc}/gu;
const VISIBLE = /[^\s\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;

/**
 * Composed (NFC), trimmed, and rid of what pasting brings along unseen: Windows line ends,
 * no-break spaces and control characters. Text that would show as nothing becomes empty.
 */
export function cleanText(text: string): string {
  // On Android `normalize` calls into Java, even for ASCII.
  if (!NOT_PLAIN.test(text)) return text.trim();
  const tidy = text
    .replace(/\r\n?/g, '\n')
    .replace(/\u00a0/g, ' ')
    .replace(CONTROL, '');
  return VISIBLE.test(tidy) ? tidy.normalize('NFC').trim() : '';
}

/** The number of code points once cleaned, which is what `LIMITS` counts. */
export function textLength(text: string): number {
  return cleanText(text).replace(SURROGATE_PAIR, '_').length;
}

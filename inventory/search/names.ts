// Reduces a name to what is compared: `Skeletor (10 inch)` and `Skeletor (Flocked)` are Skeletor.
import type { Variant } from '../figure';
import { BRACKETED, takeSize } from '../size';
import { fold } from './fold';
import { phraseAt } from './glossary';
import { VARIANT_WORDS } from './variants';

const MAY_HAVE_WORDING = /[^a-z .'&-]|size/i;

/** Tidies text that words were cut out of. */
export function closeGaps(text: string): string {
  return text
    .replace(/([([【])[ ,/&+-]+|[ ,/&+-]+(?=[)\]】])/g, '$1')
    .replace(/[([【][)\]】]/g, '')
    .replace(/ +/g, ' ')
    .replace(/^[ ,/-]+|[ ,/#-]+$/g, '');
}

/** The name without size wording and bracketed variant words, and the variants that those name. */
export function baseName(name: string): { base: string; variants: Variant[] } {
  const variants: Variant[] = [];
  if (!MAY_HAVE_WORDING.test(name)) return { base: name, variants };

  const rest = takeSize(name).rest.replace(BRACKETED, (inside) => {
    const pieces = inside.split(/(?<=[ ,/&+-])(?![ ,/&+-])/);
    const words = pieces.map(fold);
    for (let i = 0; i < words.length; i++) {
      const phrase = phraseAt(words, i, VARIANT_WORDS.meaningOf);
      if (!phrase) continue;
      variants.push(phrase.meaning);
      pieces.fill('', i, i + phrase.length);
      i += phrase.length - 1;
    }
    return pieces.join('');
  });
  return { base: rest !== name && fold(rest) ? closeGaps(rest) : name, variants };
}

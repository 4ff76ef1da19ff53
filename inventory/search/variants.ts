// The words that collectors and sellers use for variants.
import { type Variant, VARIANTS } from '../figure';
import { LANGUAGES, VOCABULARY } from '../vocabulary';
import { fold } from './fold';
import { createGlossary } from './glossary';

const OTHER_WORDS: Record<Variant, string[]> = {
  CHASE: ['隐藏版'],
  CHROME: ['镀铬'],
  FLOCKED: ['플로킹', '플록드'],
  GLOW: ['Glow', 'Glows in the Dark', 'Glow in Dark', 'GITD'],
};

export const VARIANT_WORDS = createGlossary(VARIANTS, (variant) => [
  ...LANGUAGES.map((language) => VOCABULARY[language].variant[variant]),
  ...OTHER_WORDS[variant],
]);

export function variantFromWord(text: string): Variant | null {
  return VARIANT_WORDS.meaningOf(fold(text));
}

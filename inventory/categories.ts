// Finds a category by name in any language, and checks the name of a new one.
import type { Category } from './figure';
import { categoryLabel, PRESET_CATEGORIES } from './presets';
import { createGlossary } from './search/glossary';
import { titleKey } from './search/keys';
import { textLength } from './text';
import { LANGUAGES } from './vocabulary';

export const CATEGORY_NAME_LIMIT = 60;

export const PRESET_WORDS = createGlossary(PRESET_CATEGORIES, (preset) =>
  LANGUAGES.map((language) => categoryLabel(preset, language)),
);

export function findCategory(categories: readonly Category[], name: string): Category | undefined {
  const key = titleKey(name);
  const presetId = PRESET_WORDS.meaningOf(key)?.id;
  return categories.find((category) =>
    category.isPreset ? category.id === presetId : titleKey(category.name) === key,
  );
}

/** `ownId` is the category being renamed, which may keep its name. */
export function categoryNameProblem(
  categories: readonly Category[],
  name: string,
  ownId?: string,
): 'required' | 'tooLong' | 'taken' | null {
  const length = textLength(name);
  if (length === 0) return 'required';
  if (length > CATEGORY_NAME_LIMIT) return 'tooLong';
  const others = categories.filter((category) => category.id !== ownId);
  return findCategory(others, name) ? 'taken' : null;
}

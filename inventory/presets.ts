// The categories that every collection has. Their ids are stored, so they never change.
import type { Category } from './figure';
import { type Language, VOCABULARY } from './vocabulary';

export const PRESET_ID = {
  MOVIES: '00000000-0000-4000-8000-000000000001',
  TV: '00000000-0000-4000-8000-000000000002',
  GAMES: '00000000-0000-4000-8000-000000000003',
  ANIMATION: '00000000-0000-4000-8000-000000000004',
  MUSIC: '00000000-0000-4000-8000-000000000005',
  SPORTS: '00000000-0000-4000-8000-000000000006',
  ANIME: '00000000-0000-4000-8000-000000000007',
  OTHER: '00000000-0000-4000-8000-000000000008',
};

const PRESETS = Object.keys(PRESET_ID) as (keyof typeof PRESET_ID)[];
const presetById = new Map(PRESETS.map((preset) => [PRESET_ID[preset], preset]));

export const PRESET_CATEGORIES: readonly Category[] = PRESETS.map((preset, sortOrder) => ({
  id: PRESET_ID[preset],
  name: VOCABULARY.en.preset[preset],
  isPreset: true,
  sortOrder,
}));

export function categoryLabel(category: Category, language: Language): string {
  const preset = presetById.get(category.id);
  return preset ? VOCABULARY[language].preset[preset] : category.name;
}

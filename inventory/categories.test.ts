// Category names.
import { expect, test } from '@jest/globals';

import { CATEGORY_NAME_LIMIT, categoryNameProblem, findCategory } from './categories';
import { PRESET_CATEGORIES, PRESET_ID } from './presets';

const custom = (name) => ({ id: name, name, isPreset: false, sortOrder: 9 });
const categories = [...PRESET_CATEGORIES, custom('Board games'), custom('???')];

test.each([
  ['movies ', PRESET_ID.MOVIES],
  ['영화', PRESET_ID.MOVIES],
  ['電影', PRESET_ID.MOVIES],
  ['ＴＶ', PRESET_ID.TV],
  ['BOARD-GAMES', 'Board games'],
  ['???', '???'],
])('%j is an existing category, so a new one cannot take it', (name, id) => {
  expect(findCategory(categories, name).id).toBe(id);
  expect(categoryNameProblem(categories, name)).toBe('taken');
});

test.each([
  [' \u200b ', 'required'],
  ['x'.repeat(CATEGORY_NAME_LIMIT + 1), 'tooLong'],
  ['🎃'.repeat(CATEGORY_NAME_LIMIT), null],
  ['Movie', null],
  ['!!!', null],
])('the name %j has the problem %s', (name, problem) => {
  expect(categoryNameProblem(categories, name)).toBe(problem);
});

test('a category may be renamed to another spelling of its own name', () => {
  expect(categoryNameProblem(categories, 'Board Games', 'Board games')).toBeNull();
});

// The stored keys: their layout, and that no text can break it.
import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';

import { aShelf, aSummary, lookUpIn } from '../../test/figures';
import { findDuplicates } from '../duplicates';
import { PRESET_ID } from '../presets';
import { cleanText } from '../text';

test('the layout is the one in existing databases; a new one needs a migration', () => {
  const fields = { name: 'Iron Man 2 (Chase)', series: '英雄 팀', itemNumber: '04' };
  const { searchText, sortName } = aSummary({ ...fields, categoryId: PRESET_ID.MOVIES });
  expect(searchText).toBe(
    '300h0iqcscl ironman2,|英雄ㅌㅣㅁ#4|!CHASE ironman2chase man2chase 2chase chase 英雄ㅌㅣㅁ ㅌㅣㅁ' +
      ' 英雄ᄐ ᄐ YINGXIONG팀 XIONG팀 팀 YX팀 X팀 팀 04 4; movies.',
  );
  expect(sortName).toBe('iron man 12 chase');
});

test('any figure is found by each of its own fields, and is a duplicate of itself', () => {
  const awkward = fc.constantFrom(...' ,|#!;.()"&\0™ㄳ钢𠀀피ﾞ1', 'and', 'chase', '10"', 'jumbo');
  const unit = fc.oneof(
    awkward,
    fc.string({ unit: 'grapheme', maxLength: 1 }),
    fc.string({ maxLength: 2 }),
  );
  const text = fc.string({ unit, minLength: 1 }).map(cleanText).filter(Boolean);
  const property = fc.property(
    fc.record({ name: text, series: text, itemNumber: text }),
    (fields) => {
      const shelf = aShelf(fields);
      const [{ searchText, sortName }] = shelf.figures;
      expect(searchText + sortName).not.toMatch(/[\0\p{Surrogate}]/u);
      for (const query of Object.values(fields))
        expect(lookUpIn(shelf, query).matches).toHaveLength(1);
      expect(findDuplicates(shelf, { ...fields, id: null, size: null }).matches).toHaveLength(1);
    },
  );
  fc.assert(property, { seed: 11, numRuns: 300 });
});

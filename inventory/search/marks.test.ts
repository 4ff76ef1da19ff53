// Which stretches of a row's text are marked.
import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';

import { markMatches } from './marks';

test.each([
  ['[Forest] [Ran]ger', 'ran FOREST'],
  ['Iron [Ron]', 'ron'],
  ['[Spider-Man]', 'spiderman'],
  ['[Pepé] Le Pew', 'pepe'],
  ['[Pepé] Le Pew'.normalize('NFD'), 'pepe'],
  ['#[42]', '#042'],
  ['[피카]츄', '핔'],
  ['[피카]츄'.normalize('NFD'), 'ㅍㅋ'],
  ['钢[铁侠]', 'tiex'],
  ['[鋼鐵]俠', 'gt'],
  ['钢铁侠', 'angt'],
  ['Pilot [👩‍🚀]', '🚀'],
  ['Forest Ranger', 'trail'],
  ['Forest Ranger', '#'],
])('%s for %s', (expected, query) => {
  const parts = markMatches(expected.replace(/[[\]]/g, ''), query);
  expect(parts.map(({ text, marked }) => (marked ? `[${text}]` : text)).join('')).toBe(expected);
});

test('the parts always add up to the text', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    const parts = markMatches(text, text.slice(2, 5));
    expect(parts.map((part) => part.text).join('')).toBe(text);
  });
  fc.assert(property, { seed: 3 });
});

// Every language has every message, with the same blanks, and plurals work on a phone's engine.
import { expect, test } from '@jest/globals';

import { createTranslator, MESSAGES, pickLanguage } from './translator';

function blanksByKey(group, prefix = '') {
  return Object.entries(group)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, text]) =>
      typeof text === 'string'
        ? [[prefix + key, text !== '' && (text.match(/{{.+?}}/g) ?? []).sort()]]
        : blanksByKey(text, `${prefix}${key}.`),
    );
}

test.each(['ko', 'zh'])('%s has every English key, with the same blanks', (language) => {
  expect(Object.fromEntries(blanksByKey(MESSAGES[language]))).toEqual(
    Object.fromEntries(blanksByKey(MESSAGES.en)),
  );
});

test.each([
  ['en', 0, '0 figures'],
  ['en', 1, '1 figure'],
  ['en', 5000, '5.000 figures'],
  ['ko', 1, '피규어 1개'],
  ['zh', 1, '1 件手办'],
  ['zh', 5000, '5.000 件手办'],
])('%s counts %d as "%s" on a German device', (language, count, text) => {
  const translator = createTranslator(language, (n) => n.toLocaleString('de'));
  expect(translator.t('common.figures', { count })).toBe(text);
});

test("a figure's name stays text inside a message", () => {
  const name = '<b>{{count}}</b> & $t(common.save) $&';
  expect(createTranslator('en', String).t('editor.added', { name })).toBe(`Added ${name}`);
});

test.each([
  [['KO', 'zh'], 'ko'],
  [['SYSTEM', 'fr', null, 'zh', 'en'], 'zh'],
  [['SYSTEM', 'fr'], 'en'],
])('%j picks %s', (wanted, language) => {
  expect(pickLanguage(wanted)).toBe(language);
});

// The saved draft: it and its photos outlive the app, and a broken one is no draft.
import { expect, test } from '@jest/globals';

import { formFromFields } from '../inventory/form';
import { memorySettings } from '../test/memorySettings';
import { aPhone, filesOf } from '../test/storage/phone';
import { readDraft, writeDraft } from './draft';

test('a draft keeps its text and photos over a relaunch, until it is cleared', async () => {
  const phone = await aPhone();
  const { settings } = phone.services;
  const [kept] = await phone.stage('in the draft', 'picked just before the kill');
  const form = { ...formFromFields({}, { decimal: '.', group: ',' }), currentValue: '12,' };
  const draft = { id: 'a', isNew: true, form, photos: [kept] };
  writeDraft(settings, draft);
  await phone.relaunch();
  expect(readDraft(settings)).toEqual(draft);
  expect(phone.disk.paths()).toEqual(filesOf([kept]));

  writeDraft(settings, null);
  await phone.relaunch();
  expect(readDraft(settings)).toBeNull();
  expect(phone.disk.paths()).toEqual([]);
});

test.each([
  '{"version":1,"dra',
  '{"version":1,"draft":{"id":"a"}}',
  '{"version":1,"draft":{"id":"a","isNew":true,"form":{},"photos":[null]}}',
  '{"version":2,"draft":{"id":"a","isNew":true,"form":{},"photos":[]}}',
])('%s is no draft', (draft) => {
  expect(readDraft(memorySettings({ draft }))).toBeNull();
});

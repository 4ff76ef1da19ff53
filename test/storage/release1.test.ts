// What release 1 wrote must open in every later release. Never rewrite its fixtures: migrate.
import { readFileSync } from 'node:fs';

import { expect, test } from '@jest/globals';

import { formFromFields } from '../../inventory/form';
import { figureKeys } from '../../inventory/search/keys';
import { categoryFinder } from '../../storage/categories';
import { readDraft } from '../../storage/draft';
import { memoryServices } from '../memoryServices';
import { memorySettings } from '../memorySettings';
import { aPhone, everythingOn, onSqlite } from './phone';

const fixture = (name: string) => readFileSync(require.resolve(`../fixtures/release-1/${name}`));
const json = (name: string) => JSON.parse(fixture(name).toString());

async function updatedPhone() {
  const device = memoryServices('updated');
  device.services.settings = memorySettings(json('settings.json'));
  for (const file of Object.entries(json('files.json')))
    await device.services.files.writeText(...file);
  return aPhone({ repository: await onSqlite(fixture('figshelf.db')), device });
}

test('its database, photos and settings open', async () => {
  expect(await everythingOn(await updatedPhone())).toMatchObject(json('expected.json'));
});

test("its stored search keys are today's: a change to folding needs a migration", async () => {
  const { collection } = await updatedPhone();
  const categoryWithId = categoryFinder(await collection.readCategories());
  const shelf = await collection.readShelf();
  expect(shelf).toHaveLength(10);
  expect(shelf).toMatchObject(
    shelf.map((figure) => figureKeys(figure, categoryWithId(figure.categoryId))),
  );
});

test('its draft fills the whole form and still has its photo', async () => {
  const phone = await updatedPhone();
  const { form, photos } = readDraft(phone.services.settings);
  const blank = formFromFields({}, { decimal: '.', group: ',' });
  expect(form).toEqual({ ...blank, name: 'Half-typed', currentValue: '12.' });
  expect(phone.text(photos[0].filePath)).toBe('800x600 unsaved');
});

test('its backup restores', async () => {
  const phone = await aPhone({ device: memoryServices('new') });
  await phone.restore(fixture('backup.zip'));
  expect(await everythingOn(phone)).toMatchObject(json('expected.json'));
});

// Making a backup, and everything that a restore refuses before it changes anything.
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { unzipSync, zipSync } from 'fflate';

import { NoSpaceError } from '../../device/errors';
import { PRESET_ID } from '../../inventory/presets';
import { CancelledError } from '../../inventory/task';
import { fingerprintOf } from '../../test/memoryFiles';
import { aPhone, cancelledAt, everythingOn, type Phone } from '../../test/storage/phone';
import { readDraft, writeDraft } from '../draft';
import { thumbnailPath } from '../photoPaths';
import { readSettings, writeSettings } from '../settings';

let phone: Phone;
let backup: Uint8Array;
let photos;

beforeEach(async () => {
  phone = await aPhone();
  const { id: categoryId } = await phone.collection.addCategory('Robots');
  photos = await phone.stage('front', 'back');
  await phone.save('a', { categoryId, currentValue: '40.00' }, photos);
  await phone.save('b');
  backup = await phone.backUp();
  await phone.relaunch();
});

/** Returns what `work` threw, having checked that no row and no file changed. */
async function failureOf(work: () => Promise<unknown>) {
  const state = async () => [await everythingOn(phone), phone.disk.paths()];
  await phone.save('added-since');
  const before = await state();
  const error = await work().then(
    () => 'no error',
    (thrown) => thrown,
  );
  expect(await state()).toEqual(before);
  return error;
}

const inspect = (bytes, name?, task = {}) =>
  phone.collection.inspectBackup(phone.pick(bytes, name), task);

describe('making a backup', () => {
  test('reports rising progress, and leaves only the finished file', async () => {
    const progress: number[] = [];
    const path = await phone.collection.createBackup({ onProgress: (done) => progress.push(done) });
    expect(path).toMatch(/\/figshelf-backup-2025-03-0\d\.zip$/);
    expect(phone.disk.paths('transfer')).toEqual([path]);
    expect(progress).toEqual([0.2, 0.4, 1]);
  });

  test.each([0, 0.9])('can be cancelled at %f', async (fraction) => {
    const making = () => phone.collection.createBackup(cancelledAt(fraction));
    expect(await failureOf(making)).toBeInstanceOf(CancelledError);
  });

  test('needs room', async () => {
    phone.disk.freeBytes = 1000;
    expect(await failureOf(phone.backUp)).toBeInstanceOf(NoSpaceError);
  });

  test('fails if the zip library silently leaves photos out', async () => {
    const { zip } = phone.services.archive;
    phone.services.archive.zip = (folders, ...rest) => zip(folders.slice(0, 1), ...rest);
    expect(String(await failureOf(phone.backUp))).toMatch('was not packed');
  });

  test('fails rather than write what a restore would refuse', async () => {
    await phone.save('b', { name: '' });
    expect(String(await failureOf(phone.backUp))).toMatch('required');
  });

  test('goes on without a photo that has vanished, and remakes a thumbnail', async () => {
    phone.disk.contents.delete(photos[0].filePath);
    phone.disk.contents.delete(thumbnailPath(photos[1].filePath));
    await phone.restore(await phone.backUp());
    expect(phone.disk.paths('media').map(phone.text)).toEqual(['800x600 back', '256x192 back']);
  });
});

describe('restoring', () => {
  test('first says what the backup holds, and can be declined', async () => {
    const declining = async () => {
      const found = await inspect(backup);
      expect(found).toMatchObject({ createdAt: phone.clock.now, figures: 2, photos: 2 });
      await found.discard();
    };
    expect(await failureOf(declining)).toBe('no error');
  });

  test('replaces figures, categories, settings and the draft, and reuses no file name', async () => {
    const { settings } = phone.services;
    const [backedUp, oldFiles] = [await everythingOn(phone), phone.disk.paths()];
    await phone.save('c', { categoryId: (await phone.collection.addCategory('Aliens')).id });
    writeSettings(settings, { theme: 'DARK' });
    writeDraft(settings, {
      id: 'a',
      isNew: false,
      form: {},
      photos: [...photos, ...(await phone.stage('new'))],
    });

    await phone.restore(backup);
    expect(await everythingOn(phone)).toEqual(backedUp);
    expect(readSettings(settings, '$').lastBackupAt).toBe(phone.clock.now);
    expect(readDraft(settings)).toBeNull();
    expect(phone.disk.paths().map((path) => oldFiles.includes(path))).toEqual(Array(4).fill(false));
  });

  test('leaves out the photos of a draft that was open during the backup', async () => {
    await phone.stage('unsaved');
    await phone.restore(await phone.backUp());
    expect(phone.disk.paths('media')).toHaveLength(4);
  });

  test.each([0, 0.5, 0.99])('can be cancelled at %f of either step', async (fraction) => {
    const checking = () => inspect(backup, 'backup.zip', cancelledAt(fraction));
    const replacing = async () => (await inspect(backup)).restore(cancelledAt(fraction));
    expect(await failureOf(checking)).toBeInstanceOf(CancelledError);
    expect(await failureOf(replacing)).toBeInstanceOf(CancelledError);
  });

  test('checks for room before it unpacks any photo', async () => {
    const unzip = jest.spyOn(phone.services.archive, 'unzip');
    phone.disk.freeBytes = 1000;
    expect(await failureOf(() => inspect(backup))).toBeInstanceOf(NoSpaceError);
    expect(unzip.mock.calls.map((call) => call[3])).toEqual([['manifest.json']]);
  });

  test('blames a disk that fills up, and not the backup', async () => {
    phone.disk.isFull = true;
    expect(await failureOf(() => inspect(backup))).toBeInstanceOf(NoSpaceError);
  });

  test('tells a cut-off zip from another kind of file', async () => {
    expect((await failureOf(() => inspect(backup.slice(0, -30)))).problem).toBe('damaged');
    expect((await failureOf(() => inspect(Buffer.from('Name'), 'a.csv'))).problem).toBe(
      'notABackup',
    );
  });

  /** Edits one JSON entry and corrects its checksum, so that only the edit is at fault. */
  const edit = (path: string, change) => (entries) => {
    const value = JSON.parse(Buffer.from(entries[path]).toString());
    change(value);
    entries[path] = Buffer.from(JSON.stringify(value));
    if (path === 'manifest.json') return;
    manifest(({ files }) =>
      Object.assign(
        files.find((file) => file.path === path),
        fingerprintOf(entries[path]),
      ),
    )(entries);
  };
  const manifest = (change) => edit('manifest.json', change);
  const figure = (change) => edit('figures-1.json', (figures) => change(figures[0]));
  const category = (change) =>
    edit('collection.json', ({ categories }) =>
      categories.push({ id: 'c', name: 'C', sortOrder: 9, ...change }),
    );
  const put =
    (path: string, text = 'x') =>
    (entries) =>
      (entries[path] = Buffer.from(text));
  const aPhoto = (entries) => Object.keys(entries).find((path) => path.endsWith('.jpg'));

  test.each([
    ['notABackup', 'no manifest', (entries) => delete entries['manifest.json']],
    ['notABackup', "another app's manifest", put('manifest.json', '{"name":"x"}')],
    ['newer', 'a later version', put('manifest.json', '{"format":"figshelf-backup","version":2}')],
    ['damaged', 'a cut-off manifest', put('manifest.json', '{"format":"figsh')],
    ['damaged', 'an entry outside its folder', put('../outside.jpg')],
    ['damaged', 'an entry that climbs out of photos', put('photos/../../outside.jpg')],
    ['damaged', 'an entry with an absolute name', put('/photos/a.jpg')],
    ['damaged', 'an unlisted page of figures', put('figures-2.json', '[]')],
    ['damaged', 'a missing photo', (entries) => delete entries[aPhoto(entries)]],
    ['damaged', 'a photo of another size', (entries) => put(aPhoto(entries))(entries)],
    ['damaged', 'one changed bit', (entries) => (entries[aPhoto(entries)][0] ^= 1)],
    ['damaged', 'fewer figures than it says', manifest((value) => (value.figures = 3))],
    ['damaged', 'a blank name', figure((value) => (value.name = ' '))],
    ['damaged', 'a script as a link', figure((value) => (value.sellingUrl = 'javascript:x'))],
    ['damaged', 'an inexact amount', figure((value) => (value.history[0].value = '1e3'))],
    ['damaged', 'a time without a zone', figure((value) => (value.createdAt = '2025-03-01'))],
    ['damaged', 'an unknown category', figure((value) => (value.categoryId = 'gone'))],
    ['damaged', 'a repeated figure', figure((value) => (value.id = 'b'))],
    ['damaged', 'a repeated entry', figure(({ history }) => history.push(history[0]))],
    ['damaged', 'a photo used twice', figure((value) => value.photos.push(value.photos[0]))],
    ['damaged', 'an unpacked photo', figure((value) => (value.photos[0].file = 'photos/x.jpg'))],
    ['damaged', 'a photo elsewhere', figure((value) => (value.photos[0].file = '../x.jpg'))],
    ['damaged', 'a preset redefined', category({ id: PRESET_ID.TV })],
    ['damaged', 'a blank category', category({ name: '' })],
  ])('refuses as %s a zip with %s', async (problem, _, spoil) => {
    const entries = unzipSync(backup);
    spoil(entries);
    expect(await failureOf(() => inspect(zipSync(entries)))).toMatchObject({ problem });
  });

  test('accepts a sound edit made in the same way', async () => {
    const entries = unzipSync(backup);
    figure((value) => (value.name = 'Edited'))(entries);
    category({})(entries);
    await phone.restore(zipSync(entries));
    expect((await phone.collection.readFigure('a')).figure.name).toBe('Edited');
  });
});

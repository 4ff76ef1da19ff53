// Photos: their rows and files stay in step through staging, saving, discarding and deleting.
import { beforeEach, expect, jest, test } from '@jest/globals';

import { NoSpaceError, UnreadableImageError } from '../device/errors';
import { aPhone, filesOf, type Phone } from '../test/storage/phone';
import { thumbnailPath } from './photoPaths';

let phone: Phone;

beforeEach(async () => {
  phone = await aPhone();
});

/** Figure `a` has exactly these photos, in rows and on disk. */
async function expectOnly(photos) {
  expect((await phone.collection.readFigure('a')).photos).toMatchObject(photos);
  expect((await phone.collection.readShelf())[0].coverPath).toBe(photos[0]?.filePath ?? null);
  expect(phone.disk.paths()).toEqual(filesOf(photos));
}

test.each([
  ['3024x4032', 1536, 2048, '192x256'],
  ['800x600', 800, 600, '256x192'],
])('%s is kept as %ix%i, with a thumbnail of %s', async (source, width, height, small) => {
  const photo = await phone.collection.stagePhoto(`${source} box`);
  expect(photo).toMatchObject({ width, height, filePath: `media/photos/${photo.id}.jpg` });
  expect(filesOf([photo]).map(phone.text)).toEqual([`${width}x${height} box`, `${small} box`]);
});

test('Save keeps the order and captions, and removes the photos taken out', async () => {
  const [front, back, side] = await phone.stage('front', 'back', 'side');
  await phone.save('a', {}, [front, back, side]);
  const edited = [{ ...side, caption: 'Box side' }, ...(await phone.stage('top')), front];
  await phone.save('a', {}, edited);
  await expectOnly(edited);
});

test('adding P2, removing P1 and discarding leaves exactly P1', async () => {
  const stored = await phone.stage('P1');
  await phone.save('a', {}, stored);
  await phone.collection.discardPhotos([...stored, ...(await phone.stage('P2'))]);
  await expectOnly(stored);
});

test('a full disk on photo 2 of 3 keeps the figure and the others, and no partial file', async () => {
  const first = await phone.stage('first');
  phone.disk.isFull = true;
  await expect(phone.stage('second')).rejects.toThrow(NoSpaceError);
  phone.disk.isFull = false;
  const fitted = [...first, ...(await phone.stage('third'))];
  await phone.save('a', {}, fitted);
  await expectOnly(fitted);
});

test('an unreadable picture leaves nothing behind', async () => {
  await expect(phone.collection.stagePhoto('a PDF')).rejects.toThrow(UnreadableImageError);
  expect(phone.disk.paths()).toEqual([]);
  expect(await phone.repository.read((reader) => reader.loosePhotos())).toEqual([]);
});

test('after a failed save the same photos can be saved again', async () => {
  const photos = await phone.stage('front');
  jest.spyOn(phone.repository, 'write').mockRejectedValueOnce(new NoSpaceError());
  await expect(phone.save('a', {}, photos)).rejects.toThrow(NoSpaceError);
  await phone.save('a', {}, photos);
  await expectOnly(photos);
});

test('no row is made for a photo whose file or thumbnail has gone', async () => {
  const photos = await phone.stage('no file', 'no thumbnail', 'whole');
  phone.disk.contents.delete(photos[0].filePath);
  phone.disk.contents.delete(thumbnailPath(photos[1].filePath));
  await phone.save('a', {}, photos);
  await phone.relaunch();
  await expectOnly([photos[2]]);
});

test('whichever of a discard and a save comes first decides', async () => {
  const [lost, kept] = await phone.stage('lost', 'kept');
  const { discardPhotos } = phone.collection;
  await Promise.all([
    discardPhotos([lost]),
    phone.save('a', {}, [lost, kept]),
    discardPhotos([kept]),
  ]);
  await expectOnly([kept]);
});

test("two figures never share a file, so deleting one cannot take the other's", async () => {
  const photos = await phone.stage('front');
  await phone.save('a', {}, photos);
  expect(await phone.save('b', {}, photos)).toMatchObject({ coverPath: null });
  await phone.collection.deleteFigure('b');
  await expectOnly(photos);
});

test('deleting a figure with three photos removes their files', async () => {
  await phone.save('a', {}, await phone.stage('front', 'back', 'side'));
  expect(phone.disk.paths()).toHaveLength(6);
  await phone.collection.deleteFigure('a');
  expect(phone.disk.paths()).toEqual([]);
});

test('nothing is swept when the database cannot be read at launch', async () => {
  const photos = await phone.stage('front');
  jest.spyOn(phone.repository, 'read').mockRejectedValue(new Error('disk I/O error'));
  await expect(phone.relaunch()).rejects.toThrow('disk I/O error');
  expect(phone.disk.paths()).toEqual(filesOf(photos));
});

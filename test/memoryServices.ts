// What storage needs from a device, in memory, with a clock and ids that repeat from run to run.
import { unzipSync, zipSync } from 'fflate';

import { UnreadableImageError } from '../device/errors';
import type { Archive, ImageScaler } from '../device/services';
import { type Disk, fingerprintOf, memoryFiles } from './memoryFiles';
import { memorySettings } from './memorySettings';

/** A picture is a text such as `3024x4032 box front`, and may serve as its own address. */
function textImages(disk: Disk, newId: () => string): ImageScaler {
  return {
    async scale(source, maxEdge) {
      const picture = disk.contents.has(source)
        ? Buffer.from(disk.read(source)).toString()
        : source;
      const [, across, down, subject] = /^(\d+)x(\d+) (.*)$/.exec(picture) ?? [];
      if (!subject) throw new UnreadableImageError();
      const factor = Math.min(1, maxEdge / Math.max(Number(across), Number(down)));
      const width = Math.round(Number(across) * factor);
      const height = Math.round(Number(down) * factor);
      const uri = `cache/${newId()}`;
      disk.contents.set(uri, Buffer.from(`${width}x${height} ${subject}`));
      return { uri, width, height };
    },
  };
}

function memoryArchive(disk: Disk): Archive {
  return {
    async zip(folders, path) {
      const entries = folders.flatMap((folder) =>
        disk.paths(`${folder}/`).map((file) => [file.slice(folder.length + 1), disk.read(file)]),
      );
      disk.write(path, zipSync(Object.fromEntries(entries)));
    },
    entries: async (uri) =>
      Object.entries(unzipSync(disk.read(uri))).map(([path, { length }]) => ({
        path,
        size: length,
      })),
    async unzip(uri, folder, _task, only) {
      for (const [path, bytes] of Object.entries(unzipSync(disk.read(uri)))) {
        if (!only || only.includes(path)) disk.write(`${folder}/${path}`, bytes);
      }
    },
  };
}

/** Two devices with one name make the same ids, in no useful order. */
export function memoryServices(name = 'phone') {
  const { files, disk } = memoryFiles();
  const clock = { now: '2025-03-01T12:00:00.000Z' };
  let ids = 0;
  const newId = () =>
    fingerprintOf(Buffer.from(`${name} ${++ids}`)).md5.replace(
      /^(.{8})(.{4}).(.{3}).(.{3})/,
      (_, a, b, c, d) => `${a}-${b}-4${c}-8${d}-`,
    );
  const services = {
    files,
    images: textImages(disk, newId),
    archive: memoryArchive(disk),
    settings: memorySettings(),
    newId,
    now: () => new Date(clock.now),
  };
  return { services, disk, clock };
}

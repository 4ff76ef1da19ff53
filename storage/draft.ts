// The editor's unsaved work, kept in the settings store so that it survives the app being killed.
import type { SettingsStore } from '../device/services';
import type { DraftPhoto } from '../inventory/figure';
import type { FigureForm } from '../inventory/form';
import { isObject, readObject } from './storedObject';

export interface Draft {
  id: string;
  isNew: boolean;
  form: FigureForm;
  photos: DraftPhoto[];
}

const KEY = 'draft';
const VERSION = 1;

/** Only the outline is checked: the form may hold anything that the collector typed. */
function isDraft(value: unknown): value is Draft {
  return (
    isObject(value) &&
    typeof value.id === 'string' &&
    typeof value.isNew === 'boolean' &&
    isObject(value.form) &&
    Array.isArray(value.photos) &&
    value.photos.every((photo) => isObject(photo) && typeof photo.filePath === 'string')
  );
}

export function readDraft(store: SettingsStore): Draft | null {
  const { version, draft } = readObject(store, KEY);
  return version === VERSION && isDraft(draft) ? draft : null;
}

export function writeDraft(store: SettingsStore, draft: Draft | null): void {
  store.set(KEY, draft ? JSON.stringify({ version: VERSION, draft }) : undefined);
}

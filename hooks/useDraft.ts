// Keeps the editor's unsaved work where it outlives the app being killed.
import { useMemo } from 'react';

import { type Draft, readDraft, writeDraft } from '../storage/draft';
import { useServices } from './useServices';

export type { Draft };

export function useDraftStore() {
  const { settings } = useServices();
  return useMemo(
    () => ({
      read: () => readDraft(settings),
      write: (draft: Draft | null) => writeDraft(settings, draft),
    }),
    [settings],
  );
}

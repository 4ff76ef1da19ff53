// One sitting at the editor: its form and photos, the saved draft, and Save and Discard.
import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { localDay } from '../inventory/dates';
import type { DraftPhoto, FigureFields } from '../inventory/figure';
import { type FigureForm, formFromFields, formSchema } from '../inventory/form';
import type { FigureDetail } from '../storage/collection';
import { type Draft, useDraftStore } from './useDraft';
import { useDraftPhotos } from './useDraftPhotos';
import { useFormat } from './useLocale';
import { useServices } from './useServices';
import { useSaveFigure } from './useWrites';

export interface EditorStart {
  /** The figure being edited; null for a new one. */
  stored: FigureDetail | null;
  prefill?: Partial<FigureFields>;
  /** Work that was interrupted when the app was killed. */
  draft?: Draft;
}

const arrangement = (photos: readonly DraftPhoto[]) =>
  photos.map(({ id, caption }) => [id, caption]);

export function useEditor({ stored, prefill, draft }: EditorStart) {
  const services = useServices();
  const drafts = useDraftStore();
  const saveFigure = useSaveFigure();
  const { marks } = useFormat();
  const [start] = useState(() => ({
    id: draft?.id ?? stored?.figure.id ?? services.newId(),
    form: formFromFields(stored?.figure ?? prefill ?? {}, marks),
    photos: stored?.photos ?? [],
  }));
  const finished = useRef(false);
  const photos = useDraftPhotos(draft?.photos ?? start.photos);
  const form = useForm<FigureForm, unknown, FigureFields>({
    defaultValues: draft?.form ?? start.form,
    resolver: (...input) => {
      const storedDate = stored?.figure.purchaseDate ?? null;
      const schema = formSchema({ marks, storedDate, today: localDay(services.now()) });
      return zodResolver<FigureForm, unknown, FigureFields, typeof schema>(schema)(...input);
    },
  });

  const hasChanges = () =>
    !finished.current &&
    (photos.waiting > 0 ||
      !isEqual(
        [form.getValues(), arrangement(photos.list)],
        [start.form, arrangement(start.photos)],
      ));

  /** Call before anything that may have the system kill the app, such as the photo picker. */
  const keepDraft = () =>
    drafts.write({ id: start.id, isNew: !stored, form: form.getValues(), photos: photos.list });

  const syncDraft = useEffectEvent(() => {
    if (hasChanges()) keepDraft();
    else if (!finished.current) drafts.write(null);
  });
  useEffect(() => syncDraft(), [photos.list]);
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => syncDraft() }),
    [form],
  );

  const addPhotos = useEffectEvent(photos.add);
  useEffect(() => {
    if (draft) void services.pickers.interruptedPhotos().then((uris) => addPhotos(uris));
  }, [draft, services]);

  function finish() {
    if (finished.current) return;
    finished.current = true;
    drafts.write(null);
    photos.close();
  }

  /** Answers whether the figure was saved; if not, the form shows why. */
  async function save(): Promise<boolean> {
    if (finished.current) return false;
    await form.handleSubmit(async (fields) => {
      await saveFigure.mutateAsync({ id: start.id, fields, photos: await photos.settled() });
      finish();
    })();
    services.haptic(finished.current ? 'success' : 'warning');
    return finished.current;
  }

  return { id: start.id, form, photos, hasChanges, keepDraft, save, discard: finish };
}

export type Editor = ReturnType<typeof useEditor>;
export type EditorControl = Editor['form']['control'];

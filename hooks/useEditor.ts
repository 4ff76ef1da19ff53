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
  const phase = useRef<'editing' | 'writing' | 'finished'>('editing');
  const photos = useDraftPhotos(draft?.photos ?? start.photos);
  const form = useForm<FigureForm, unknown, FigureFields>({
    defaultValues: draft?.form ?? start.form,
    resolver: (...input) => {
      const storedDate = stored?.figure.purchaseDate ?? null;
      const schema = formSchema({ marks, storedDate, today: localDay(services.now()) });
      return zodResolver<FigureForm, unknown, FigureFields, typeof schema>(schema)(...input);
    },
  });

  function hasChanges() {
    const { list, waiting } = photos.now();
    return (
      waiting > 0 ||
      !isEqual([form.getValues(), arrangement(list)], [start.form, arrangement(start.photos)])
    );
  }

  function storeDraft(needed = hasChanges()) {
    if (phase.current === 'finished') return;
    const current = {
      id: start.id,
      isNew: !stored,
      form: form.getValues(),
      photos: photos.now().list,
    };
    drafts.write(needed ? current : null);
  }
  const onChange = useEffectEvent(() => storeDraft());
  useEffect(() => onChange(), [photos.list, photos.waiting]);
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => onChange() }),
    [form],
  );

  const addPhotos = useEffectEvent(photos.add);
  useEffect(() => {
    if (draft) void services.pickers.interruptedPhotos().then((uris) => addPhotos(uris));
  }, [draft, services]);

  /** For a visit to another app, such as the photo picker, behind which this one may be killed. */
  function whileAway(visit: () => Promise<void>) {
    storeDraft(true);
    return visit().finally(() => storeDraft());
  }

  function finish() {
    if (phase.current === 'finished') return;
    phase.current = 'finished';
    drafts.write(null);
    photos.close();
  }

  /** Answers whether the figure was saved. If a field stood in the way, the form shows why. */
  async function save(): Promise<boolean> {
    let saved = false;
    // The collector can go on typing, or discard everything, during this wait.
    await photos.settled();
    await form.handleSubmit(async (fields) => {
      if (phase.current !== 'editing') return;
      phase.current = 'writing';
      await saveFigure
        .mutateAsync({ id: start.id, fields, photos: photos.now().list })
        .finally(() => (phase.current = 'editing'));
      finish();
      saved = true;
    })();
    services.haptic(saved ? 'success' : 'warning');
    return saved;
  }

  function mayLeave() {
    if (phase.current === 'writing') return 'no';
    return phase.current === 'editing' && hasChanges() ? 'ask' : 'yes';
  }

  return { id: start.id, form, photos, mayLeave, whileAway, save, discard: finish };
}

export type Editor = ReturnType<typeof useEditor>;
export type EditorControl = Editor['form']['control'];

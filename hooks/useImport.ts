// The steps of a spreadsheet import: pick and read the file, plan from it, then add the figures.
import {
  keepPreviousData,
  queryOptions,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { localDay } from '../inventory/dates';
import { type ImportChoices, type ImportPlan, planImport } from '../inventory/spreadsheet/plan';
import {
  MAX_SPREADSHEET_BYTES,
  readSheet,
  type Sheet,
  SpreadsheetError,
} from '../inventory/spreadsheet/read';
import { useCategories, useCollection, useShelf } from './useCollection';
import type { Track } from './useJob';
import { useServices } from './useServices';

export interface PickedSheet {
  fileName: string;
  sheet: Sheet;
}

const pickedQuery = queryOptions<PickedSheet>({ queryKey: ['pickedSheet'], queryFn: skipToken });

/** Gives the step that picks and reads a sheet, which then waits for `usePickedSheet`. */
export function usePickSheet(onPicked: () => void) {
  const { pickers } = useServices();
  const client = useQueryClient();
  return async (track: Track) => {
    const file = await pickers.file();
    if (!file) return;
    const sheet = await track(async (task) => {
      if (file.size > MAX_SPREADSHEET_BYTES) throw new SpreadsheetError('tooLarge');
      return readSheet(await file.bytes(), task);
    }).finally(() => file.release());
    client.setQueryData(pickedQuery.queryKey, { fileName: file.name, sheet });
    onPicked();
  };
}

/** Takes the picked sheet over, so that its memory is freed when the preview closes. */
export function usePickedSheet() {
  const client = useQueryClient();
  const [picked] = useState(() => client.getQueryData(pickedQuery.queryKey));
  useEffect(() => client.removeQueries(pickedQuery), [client]);
  return picked;
}

export function useImportPlan(sheet: Sheet, choices: ImportChoices) {
  const services = useServices();
  const owned = useShelf().figures;
  const { categories } = useCategories();
  return useQuery({
    queryKey: ['importPlan', choices],
    queryFn: ({ signal }) =>
      planImport(
        sheet,
        choices,
        { owned, categories, today: localDay(services.now()) },
        { signal },
      ),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useImportFigures() {
  const collection = useCollection();
  const client = useQueryClient();
  return (plan: ImportPlan, track: Track) =>
    track(async (task) => {
      await collection.importFigures(plan, task);
      await client.invalidateQueries();
    });
}

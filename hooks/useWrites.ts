// Writes to the collection. After each commit the in-memory shelf is patched, never read again.
import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { Money, Size } from '../inventory/figure';
import { patchShelf } from '../inventory/shelf';
import type { Collection } from '../storage/collection';
import { categoriesQuery, shelfQuery, useCollection } from './useCollection';

type ShelfChange = Parameters<typeof patchShelf>[1];

function useWrite<Input, Result extends ShelfChange>(
  write: (collection: Collection, input: Input) => Promise<Result>,
  changes: 'figure' | 'categories' = 'figure',
) {
  const collection = useCollection();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(collection, input),
    async onSuccess(change) {
      client.setQueryData(
        shelfQuery(collection).queryKey,
        (shelf) => shelf && patchShelf(shelf, change),
      );
      await client.cancelQueries({ queryKey: ['statistics'] });
      void client.invalidateQueries({ queryKey: ['statistics'] });
      if (changes === 'categories') await client.invalidateQueries(categoriesQuery(collection));
      // A deleted figure stays drawn while its screen slides away.
      await client.invalidateQueries({
        queryKey: ['figure'],
        predicate: ({ queryKey }) => !change.remove?.some((id) => id === queryKey[1]),
      });
    },
  });
}

export function useSaveFigure() {
  return useWrite(async (collection, save: Parameters<Collection['saveFigure']>[0]) => ({
    put: [await collection.saveFigure(save)],
  }));
}

export function useSetSize() {
  return useWrite(async (collection, { id, size }: { id: string; size: Size | null }) => ({
    put: [await collection.setSize(id, size)],
  }));
}

export function useUpdateValue(id: string) {
  return useWrite(async (collection, value: Money) => ({
    put: [await collection.updateValue(id, value)],
  }));
}

export function useDeleteValueEntry(id: string) {
  return useWrite(async (collection, entryId: string) => ({
    put: [await collection.deleteValueEntry(id, entryId)],
  }));
}

export function useDeleteFigure() {
  return useWrite(async (collection, id: string) => {
    await collection.deleteFigure(id);
    return { remove: [id] };
  });
}

export function useAddCategory() {
  return useWrite(
    async (collection, name: string) => ({ put: [], category: await collection.addCategory(name) }),
    'categories',
  );
}

export function useRenameCategory() {
  return useWrite(
    async (collection, { id, name }: { id: string; name: string }) => ({
      put: await collection.renameCategory(id, name),
    }),
    'categories',
  );
}

export function useDeleteCategory() {
  return useWrite(
    async (collection, id: string) => ({ put: await collection.deleteCategory(id) }),
    'categories',
  );
}

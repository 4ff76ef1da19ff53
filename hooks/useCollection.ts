// Opens the stored collection and reads from it. Every figure's summary is read once, at start.
import {
  QueryClient,
  queryOptions,
  useQuery,
  useQueryClient,
  useSuspenseQuery,
} from '@tanstack/react-query';

import { categoryLabel } from '../inventory/presets';
import { buildShelf } from '../inventory/shelf';
import { type Collection, openCollection } from '../storage/collection';
import { openSqliteRepository } from '../storage/sqliteRepository';
import { requiredContext } from './requiredContext';
import { useFormat } from './useLocale';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

export const [CollectionContext, useCollection] = requiredContext<Collection>('Collection');

/** Nothing here needs a network, and data changes only through the app's own writes. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        structuralSharing: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export const shelfQuery = (collection: Collection) =>
  queryOptions({
    queryKey: ['shelf'],
    queryFn: async () => buildShelf(await collection.readShelf()),
    gcTime: Infinity,
  });

export const categoriesQuery = (collection: Collection) =>
  queryOptions({
    queryKey: ['categories'],
    queryFn: () => collection.readCategories(),
    gcTime: Infinity,
  });

export function useOpenCollection() {
  const services = useServices();
  const client = useQueryClient();
  const { reload } = useSettings();
  return useQuery({
    queryKey: ['collection'],
    // Opened once: `static` keeps it out of invalidations.
    staleTime: 'static',
    gcTime: Infinity,
    async queryFn() {
      const repository = await openSqliteRepository(await services.openDatabase());
      const collection = await openCollection(repository, services);
      // Opening finishes a restore that was cut short, which may bring its settings with it.
      reload();
      await Promise.all([
        client.fetchQuery(shelfQuery(collection)),
        client.fetchQuery(categoriesQuery(collection)),
      ]);
      return collection;
    },
  });
}

export function useShelf() {
  const { data, error, isFetching } = useSuspenseQuery(shelfQuery(useCollection()));
  // An out-of-date shelf would give wrong answers, so a failed re-read is not passed over.
  if (error && !isFetching) throw error;
  return data;
}

export function useCategories() {
  const categories = useSuspenseQuery(categoriesQuery(useCollection())).data;
  const { language } = useFormat();
  const labelOf = (id: string) => {
    const category = categories.find((each) => each.id === id);
    return category ? categoryLabel(category, language) : '';
  };
  return { categories, labelOf };
}

export function useFigure(id: string) {
  const collection = useCollection();
  return useQuery({
    queryKey: ['figure', id],
    queryFn: () => collection.readFigure(id),
    gcTime: 0,
  });
}

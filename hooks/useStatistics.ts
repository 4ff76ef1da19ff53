// Works the statistics out in slices, and only while their screen is showing.
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { collectionStatistics } from '../inventory/statistics';
import { shelfQuery, useCollection } from './useCollection';

export function useStatistics(showing: boolean) {
  const collection = useCollection();
  const client = useQueryClient();
  const totals = useQuery({
    queryKey: ['statistics', 'totals'],
    enabled: showing,
    async queryFn({ signal }) {
      const shelf = await client.ensureQueryData(shelfQuery(collection));
      return collectionStatistics(shelf.figures, { signal });
    },
  });
  const timeline = useQuery({
    queryKey: ['statistics', 'timeline'],
    enabled: showing,
    queryFn: ({ signal }) => collection.readTimeline({ signal }),
  });
  return { totals, timeline };
}

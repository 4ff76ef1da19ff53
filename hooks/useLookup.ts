// Answers the search box from the in-memory shelf, and readies its indexes in idle time.
import { useEffect, useMemo } from 'react';

import { closestMatches, warmClosest } from '../inventory/search/closest';
import { type Filters, NO_FILTERS } from '../inventory/search/filters';
import { lookUp } from '../inventory/search/lookup';
import { useShelf } from './useCollection';
import { useSettings } from './useSettings';

export function useLookup(query: string, filters: Filters) {
  const shelf = useShelf();
  const { sort } = useSettings().settings;

  useEffect(() => {
    let pending = requestIdleCallback(function warm() {
      if (!warmClosest(shelf)) pending = requestIdleCallback(warm);
    });
    return () => cancelIdleCallback(pending);
  }, [shelf]);

  // Any search prepares the scan for this order, which the collector's first key then finds ready.
  useEffect(() => {
    const pending = requestIdleCallback(() =>
      lookUp(shelf, { query: 'a', filters: NO_FILTERS, sort }),
    );
    return () => cancelIdleCallback(pending);
  }, [shelf, sort]);

  return useMemo(() => {
    const found = lookUp(shelf, { query, filters, sort });
    const nothing = found.hasQuery && found.unfiltered.length === 0;
    return { ...found, closest: nothing ? closestMatches(shelf, query) : [] };
  }, [shelf, query, filters, sort]);
}

export type Lookup = ReturnType<typeof useLookup>;

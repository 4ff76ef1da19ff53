// Picks the figure beside a tablet's list: the selected one, or else the first in order. That one
// then stays for as long as it exists, so that revaluing it does not swap it for another.
import { useMemo, useState } from 'react';

import { sortedFigures } from '../inventory/shelf';
import { useShelf } from './useCollection';
import { useLayout } from './useLayout';
import { useSettings } from './useSettings';

export function usePaneFigureId(selectedId: string | undefined) {
  const { split } = useLayout();
  const shelf = useShelf();
  const { sort } = useSettings().settings;
  const [shownId, setShownId] = useState<string>();
  const id = useMemo(() => {
    if (!split) return undefined;
    const exists = (wanted?: string) => wanted && shelf.figures.some((each) => each.id === wanted);
    return [selectedId, shownId].find(exists) ?? sortedFigures(shelf, sort)[0]?.id;
  }, [split, shelf, sort, selectedId, shownId]);

  if (id !== shownId) setShownId(id);
  return id;
}

// The row of filter chips. An active one names what it lets through.
import { memo } from 'react';

import { Chip, ChipStrip } from '../../components/Chip';
import { dotted } from '../../components/figureLine';
import type { Facet, Filters } from '../../inventory/search/filters';
import { useFacets } from './useFacets';

interface Props {
  filters: Filters;
  onOpen: (facet: Facet) => void;
}

export const FilterChips = memo(function FilterChips({ filters, onOpen }: Props) {
  const facets = useFacets();
  return (
    <ChipStrip>
      {(Object.keys(facets) as Facet[]).map((facet) => {
        const { title, choices } = facets[facet];
        const [first, ...others] = filters[facet];
        const only = others.length === 0 && choices.find(({ value }) => value === first);
        const active = first !== undefined;
        const label = only ? only.label : dotted(title, active ? `${others.length + 1}` : null);
        return (
          <Chip
            key={facet}
            opensSheet
            active={active}
            label={label}
            aria-label={only ? `${title}: ${label}` : label}
            onPress={() => onOpen(facet)}
          />
        );
      })}
    </ChipStrip>
  );
});

// The collection: its search box, filters and sort, over the list that they narrow.
import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Canvas } from '../../components/Page';
import { SearchField, type SearchHandle } from '../../components/SearchField';
import { SPACE } from '../../constants/layout';
import { useCategories } from '../../hooks/useCollection';
import { useLookup } from '../../hooks/useLookup';
import type { FigureFields } from '../../inventory/figure';
import { type Facet, type Filters, NO_FILTERS } from '../../inventory/search/filters';
import { fieldsFromQuery } from '../../inventory/search/prefill';
import { CollectionTitle } from './CollectionTitle';
import { FigureList } from './FigureList';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { ListHeader } from './ListHeader';
import { NoMatches } from './NoMatches';

export interface CollectionHandle {
  /** Clears and focuses the search, ready for the next box. */
  nextBox(): void;
  browse(filters: Partial<Filters>): void;
}

interface Props {
  selectedId?: string;
  onOpen: (id: string) => void;
  onAdd: (prefill: Partial<FigureFields>) => void;
  onSetSizes: () => void;
  ref: Ref<CollectionHandle>;
}

export function CollectionView({ selectedId, onOpen, onAdd, onSetSizes, ref }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const search = useRef<SearchHandle>(null);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [openFacet, setOpenFacet] = useState<Facet | null>(null);
  const lookup = useLookup(query, filters);

  const { categories } = useCategories();
  const surviving = filters.category.filter((id) => categories.some((each) => each.id === id));
  if (surviving.length < filters.category.length) setFilters({ ...filters, category: surviving });

  const add = () => onAdd(fieldsFromQuery(query, lookup.answer));
  function browse(only: Partial<Filters>) {
    search.current?.clear();
    setFilters({ ...NO_FILTERS, ...only });
  }
  useImperativeHandle(ref, () => ({
    browse,
    nextBox() {
      search.current?.clear();
      search.current?.focus();
    },
  }));

  return (
    <Canvas>
      <View style={styles.top}>
        <CollectionTitle />
        <SearchField
          ref={search}
          testID="search"
          label={t('collection.search')}
          onChangeText={setQuery}
        />
      </View>
      <FilterChips filters={filters} onOpen={setOpenFacet} />
      <FigureList
        figures={lookup.matches}
        query={query}
        filters={filters}
        selectedId={selectedId}
        onOpen={onOpen}
        header={<ListHeader lookup={lookup} onShowHidden={() => setFilters(NO_FILTERS)} />}
        empty={
          <NoMatches
            closest={lookup.closest}
            onClear={() => browse({})}
            onAdd={
              lookup.hasQuery && lookup.unfiltered.length + lookup.closest.length === 0
                ? add
                : undefined
            }
            onOpen={onOpen}
          />
        }
      />
      <Button
        testID="add"
        look="primary"
        icon="add"
        label={t('common.add')}
        onPress={add}
        style={[styles.add, { right: insets.right + SPACE.lg, bottom: insets.bottom + SPACE.lg }]}
      />
      {openFacet && (
        <FilterSheet
          facet={openFacet}
          filters={filters}
          lookup={lookup}
          onChange={setFilters}
          onSetSizes={onSetSizes}
          onClose={() => setOpenFacet(null)}
        />
      )}
    </Canvas>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: SPACE.lg },
  add: {
    position: 'absolute',
    minHeight: 52,
    paddingRight: 20,
    borderRadius: 26,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.2)',
  },
});

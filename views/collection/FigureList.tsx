// The scrolling list of matches, which goes back to its top whenever the question changes.
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  useCallback,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FigureRow } from '../../components/FigureRow';
import { QueryContext } from '../../components/Marked';
import { useSettings } from '../../hooks/useSettings';
import { themedStyles } from '../../hooks/useTheme';
import type { FigureSummary } from '../../inventory/figure';
import type { Filters } from '../../inventory/search/filters';

const ADD_BUTTON_ROOM = 84;
const DRAWN_AHEAD = 300;
const SPARE_ROWS = 2;
const FREE_POSITION = { disabled: true };

interface Props {
  figures: readonly FigureSummary[];
  query: string;
  filters: Filters;
  selectedId?: string;
  header: ReactElement;
  empty: ReactElement;
  onOpen: (id: string) => void;
}

export function FigureList({ figures, query, filters, selectedId, header, empty, onOpen }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { sort } = useSettings().settings;
  const list = useRef<FlashListRef<FigureSummary>>(null);

  // At the top, where typing happens, only the rows in view are drawn, so that a key costs least.
  const [scrolled, setScrolled] = useState(false);

  const toTop = useEffectEvent(() => {
    if (scrolled) list.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useLayoutEffect(() => toTop(), [query, filters, sort]);

  const renderItem = useCallback(
    ({ item }: { item: FigureSummary }) => (
      <FigureRow
        testID="figure-row"
        figure={item}

        selected={item.id === selectedId}
        onOpen={onOpen}
      />
    ),
    [selectedId, onOpen],
  );

  return (
    <View style={styles.sheet}>
      <QueryContext value={query}>
        <FlashList
          ref={list}
          data={figures}
          renderItem={renderItem}

          drawDistance={scrolled ? DRAWN_AHEAD : 0}
          maxItemsInRecyclePool={SPARE_ROWS}
          onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
          maintainVisibleContentPosition={FREE_POSITION}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom: bottom + ADD_BUTTON_ROOM }}
        />
      </QueryContext>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: { flex: 1, backgroundColor: colors.surface },
}));

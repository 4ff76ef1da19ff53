// The Collection tab: the list, with the selected figure beside it when the window is wide.
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { useShelf } from '../../hooks/useCollection';
import { useLayout } from '../../hooks/useLayout';
import { usePaneFigureId } from '../../hooks/usePaneFigureId';
import { type CollectionHandle, CollectionView } from '../../views/collection/CollectionView';
import { EmptyCollection } from '../../views/collection/EmptyCollection';
import { FigureView } from '../../views/figure/FigureView';
import type { TabProps } from '../routes';
import { SplitPanes } from '../SplitPanes';

export function CollectionScreen({ navigation, route }: TabProps<'Collection'>) {
  const { selectedId, browse } = route.params ?? {};
  const { split } = useLayout();
  const { figures } = useShelf();
  const paneId = usePaneFigureId(selectedId);
  const view = useRef<CollectionHandle>(null);

  const open = useCallback(
    (id: string) => {
      Keyboard.dismiss();
      if (split) navigation.setParams({ selectedId: id });
      else navigation.navigate('Figure', { id, from: 'list' });
    },
    [navigation, split],
  );

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) view.current?.nextBox();
      }),
    [navigation],
  );

  useEffect(() => {
    if (browse) view.current?.browse(browse);
  }, [browse]);

  // When the window narrows, the selected figure moves from the pane to a screen of its own.
  useEffect(() => {
    if (split || !selectedId || !navigation.isFocused()) return;
    navigation.setParams({ selectedId: undefined });
    open(selectedId);
  }, [split, selectedId, navigation, open]);

  if (figures.length === 0) {
    return (
      <EmptyCollection
        onAdd={() => navigation.navigate('Editor', {})}
        onSheetPicked={() => navigation.navigate('Import')}
      />
    );
  }
  return (
    <SplitPanes
      list={
        <CollectionView
          ref={view}
          selectedId={paneId}
          onOpen={open}
          onAdd={(prefill) => navigation.navigate('Editor', { prefill })}
          onSetSizes={() => navigation.navigate('Sizing')}
        />
      }
      detail={
        paneId && (
          <FigureView
            key={paneId}
            id={paneId}
            onOpen={open}
            changes={{
              onEdit: () => navigation.navigate('Editor', { id: paneId }),
              onDeleted: () => navigation.setParams({ selectedId: undefined }),
            }}
          />
        )
      }
    />
  );
}

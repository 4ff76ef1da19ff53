// One figure on a screen of its own.
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLayout } from '../../hooks/useLayout';
import { FigureView } from '../../views/figure/FigureView';
import type { StackProps } from '../routes';

export function FigureScreen({ navigation, route }: StackProps<'Figure'>) {
  const { id, from } = route.params;
  const focused = useIsFocused();
  const belongsInPane = useLayout().split && from === 'list';

  useEffect(() => {
    if (belongsInPane && focused)
      navigation.popTo('Tabs', { screen: 'Collection', params: { selectedId: id } });
  }, [belongsInPane, focused, id, navigation]);

  if (belongsInPane) return null;
  const changes = {
    onEdit: () => navigation.navigate('Editor', { id }),
    onDeleted: () => navigation.popToTop(),
  };
  return (
    <FigureView
      key={id}
      id={id}
      changes={from === 'editor' ? undefined : changes}
      onBack={() => navigation.goBack()}
      onOpen={(other) => navigation.push('Figure', { id: other, from })}
    />
  );
}

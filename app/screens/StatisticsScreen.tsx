// The Statistics tab.
import { useIsFocused } from '@react-navigation/native';

import { StatisticsView } from '../../views/statistics/StatisticsView';
import type { TabProps } from '../routes';

export function StatisticsScreen({ navigation }: TabProps<'Statistics'>) {
  return (
    <StatisticsView
      showing={useIsFocused()}
      onAdd={() => navigation.navigate('Editor', {})}
      onOpen={(id) => navigation.navigate('Figure', { id, from: 'statistics' })}
      onBrowse={(browse) => navigation.navigate('Collection', { browse })}
      onSetSizes={() => navigation.navigate('Sizing')}
    />
  );
}

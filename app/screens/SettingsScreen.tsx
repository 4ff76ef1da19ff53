// The Settings tab.
import { SettingsView } from '../../views/settings/SettingsView';
import type { TabProps } from '../routes';

export function SettingsScreen({ navigation }: TabProps<'Settings'>) {
  return (
    <SettingsView
      onCategories={() => navigation.navigate('Categories')}
      onAbout={() => navigation.navigate('About')}
      onSheetPicked={() => navigation.navigate('Import')}
    />
  );
}

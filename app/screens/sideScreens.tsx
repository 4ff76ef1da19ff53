// The screens that are opened from a tab and lead straight back.
import { usePickedSheet } from '../../hooks/useImport';
import { AboutView } from '../../views/settings/AboutView';
import { CategoriesView } from '../../views/settings/CategoriesView';
import { SizingView } from '../../views/sizing/SizingView';
import { ImportView } from '../../views/transfer/ImportView';
import type { StackProps } from '../routes';

export function SizingScreen({ navigation }: StackProps<'Sizing'>) {
  return <SizingView onDone={() => navigation.goBack()} />;
}

export function CategoriesScreen({ navigation }: StackProps<'Categories'>) {
  return <CategoriesView onBack={() => navigation.goBack()} />;
}

export function AboutScreen({ navigation }: StackProps<'About'>) {
  return <AboutView onBack={() => navigation.goBack()} />;
}

export function ImportScreen({ navigation }: StackProps<'Import'>) {
  const picked = usePickedSheet();
  const showAll = () => navigation.popTo('Tabs', { screen: 'Collection', params: { browse: {} } });
  return (
    picked && <ImportView {...picked} onBack={() => navigation.goBack()} onImported={showAll} />
  );
}

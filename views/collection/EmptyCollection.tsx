// The first thing a new collector sees: an empty shelf and the two ways to fill it.
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { ProgressDialog } from '../../components/ProgressDialog';
import { usePickSheet } from '../../hooks/useImport';
import { useJob } from '../../hooks/useJob';

export function EmptyCollection({
  onAdd,
  onSheetPicked,
}: {
  onAdd: () => void;
  onSheetPicked: () => void;
}) {
  const { t } = useTranslation();
  const job = useJob();
  const pickSheet = usePickSheet(onSheetPicked);
  return (
    <Page title={t('tab.Collection')}>
      <EmptyState title={t('collection.empty')} text={t('collection.emptyHint')}>
        <Button testID="add" look="primary" icon="add" label={t('common.add')} onPress={onAdd} />
        <Button
          testID="import"
          label={t('data.import')}
          onPress={() => job.run('read', pickSheet)}
        />
      </EmptyState>
      <ProgressDialog job={job} />
    </Page>
  );
}

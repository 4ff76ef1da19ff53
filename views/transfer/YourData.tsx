// The Settings card for getting a collection in and keeping it safe.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { ProgressDialog } from '../../components/ProgressDialog';
import { useToast } from '../../components/Toast';
import { useShelf } from '../../hooks/useCollection';
import { usePickSheet } from '../../hooks/useImport';
import { useJob } from '../../hooks/useJob';
import { useFormat } from '../../hooks/useLocale';
import { useSettings } from '../../hooks/useSettings';
import { type CheckedBackup, useTransfer } from '../../hooks/useTransfer';
import { RestoreDialog } from './RestoreDialog';

export function YourData({ onSheetPicked }: { onSheetPicked: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const job = useJob();
  const transfer = useTransfer();
  const pickSheet = usePickSheet(onSheetPicked);
  const { lastBackupAt } = useSettings().settings;
  const empty = useShelf().figures.length === 0;
  const [backup, setBackup] = useState<CheckedBackup | null>(null);

  function settle(checked: CheckedBackup, replace: boolean) {
    setBackup(null);
    job.run('restore', async (track) => {
      if (!replace) return checked.discard();
      await transfer.restore(checked, track);
      toast(t('data.restored', { count: checked.figures }));
    });
  }

  return (
    <Card title={t('data.title')}>
      <LinkRow
        testID="import"
        icon="download-outline"
        label={t('data.import')}
        detail={t('data.importHint')}
        onPress={() => job.run('read', pickSheet)}
      />
      <LinkRow
        icon="grid-outline"
        label={t('data.export')}
        detail={t('data.exportHint')}
        disabled={empty}
        onPress={() => job.run('export', transfer.exportSpreadsheet)}
      />
      <LinkRow
        icon="archive-outline"
        label={t('data.backUp')}
        detail={
          lastBackupAt
            ? t('data.lastBackup', { date: format.date(Date.parse(lastBackupAt)) })
            : t('data.noBackup')
        }
        disabled={empty}
        onPress={() => job.run('backup', transfer.backUp)}
      />
      <LinkRow
        icon="refresh-outline"
        label={t('data.restore')}
        detail={t('data.restoreHint')}
        onPress={() =>
          job.run('check', async (track) => setBackup(await transfer.pickBackup(track)))
        }
      />
      <ProgressDialog job={job} />
      {backup && <RestoreDialog backup={backup} onAnswer={(replace) => settle(backup, replace)} />}
    </Card>
  );
}

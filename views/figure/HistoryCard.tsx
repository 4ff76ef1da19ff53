// A figure's recorded values, newest first. A mistyped one can be deleted.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ShowMore } from '../../components/ShowMore';
import { Row, Stack } from '../../components/Stack';
import { SPACE, TOUCH } from '../../constants/layout';
import { useFormat } from '../../hooks/useLocale';
import { themedStyles } from '../../hooks/useTheme';
import { useDeleteValueEntry } from '../../hooks/useWrites';
import type { ValueEntry } from '../../inventory/figure';

interface Props {
  id: string;
  history: readonly ValueEntry[];
  editable: boolean;
}

export function HistoryCard({ id, history, editable }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const deleteEntry = useDeleteValueEntry(id);
  const [doomed, setDoomed] = useState<ValueEntry | null>(null);
  const parts = ({ value, recordedAt }: ValueEntry) => ({
    value: format.money(value),
    date: format.date(Date.parse(recordedAt)),
  });

  return (
    <Card title={t('figure.history')}>
      <Stack>
        <ShowMore entries={history.toReversed()} first={5}>
          {(entry) => (
            <Row key={entry.id} gap="xs" testID="history-entry" style={styles.entry}>
              <Row grow spread wrap>
                <AppText variant="small" muted>
                  {parts(entry).date}
                </AppText>
                <AppText variant="action" numeric>
                  {format.money(entry.value)}
                </AppText>
              </Row>
              {editable && (
                <Button
                  look="faint"
                  iconOnly
                  icon="trash-outline"
                  label={t('figure.deleteEntry', parts(entry))}
                  onPress={() => setDoomed(entry)}
                  style={styles.remove}
                />
              )}
            </Row>
          )}
        </ShowMore>
      </Stack>
      {doomed && (
        <ConfirmDialog
          title={t('figure.deleteEntryTitle')}
          text={t('figure.deleteEntryText', parts(doomed))}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteEntry.mutateAsync(doomed.id)}
          onClose={() => setDoomed(null)}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  entry: { minHeight: TOUCH, borderTopWidth: 1, borderColor: colors.line },
  remove: { marginRight: -SPACE.md },
}));

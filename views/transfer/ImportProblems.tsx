// Names each row that an import leaves out and each cell that it cannot read.
import truncate from 'lodash/truncate';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { dotted } from '../../components/figureLine';
import { ShowMore } from '../../components/ShowMore';
import { Stack } from '../../components/Stack';
import type { ImportPlan } from '../../inventory/spreadsheet/plan';

export function ImportProblems({ plan: { leftOut, unreadable } }: { plan: ImportPlan }) {
  const { t } = useTranslation();
  return (
    <>
      {leftOut.length > 0 && (
        <Card testID="import-left-out" title={t('import.leftOut', { count: leftOut.length })}>
          <ShowMore entries={leftOut} first={5}>
            {({ reason, ...place }, at) => (
              <Problem key={at} {...place} why={t(`import.reason.${reason}`)} />
            )}
          </ShowMore>
        </Card>
      )}
      {unreadable.length > 0 && (
        <Card
          testID="import-unreadable"
          title={t('import.unreadable', { count: unreadable.length })}
        >
          <AppText variant="small">{t('import.keptInNotes')}</AppText>
          <ShowMore entries={unreadable} first={5}>
            {({ problem, ...place }, at) => (
              <Problem key={at} {...place} why={t(`import.problem.${problem}`)} />
            )}
          </ShowMore>
        </Card>
      )}
    </>
  );
}

function Problem({
  row,
  column,
  text,
  why,
}: {
  row: number;
  column?: string;
  text: string;
  why: string;
}) {
  const { t } = useTranslation();
  return (
    <Stack accessible>
      <AppText variant="action">{dotted(t('import.row', { row }), column)}</AppText>
      <AppText variant="small" muted>
        {text ? `${why}: “${truncate(text, { length: 80, omission: '…' })}”` : why}
      </AppText>
    </Stack>
  );
}

// How many figures an import adds, the first few as they were read, and those already owned.
import { useTranslation } from 'react-i18next';

import { Announced } from '../../components/Announced';
import { AppText } from '../../components/AppText';
import { Badges } from '../../components/Badges';
import { Card } from '../../components/Card';
import { dotted, figureLine, shortList } from '../../components/figureLine';
import { ShowMore } from '../../components/ShowMore';
import { Row, Stack } from '../../components/Stack';
import { Toggle } from '../../components/Toggle';
import { SPACE } from '../../constants/layout';
import { useFormat } from '../../hooks/useLocale';
import { themedStyles } from '../../hooks/useTheme';
import { startOfDay } from '../../inventory/dates';
import type { ImportPlan } from '../../inventory/spreadsheet/plan';

const NAMES_SHOWN = 12;

interface Props {
  fileName: string;
  plan: ImportPlan;
  columnsLeftOut: string[];
  addOwned: boolean;
  onAddOwned: (add: boolean) => void;
}

export function ImportSummary({ fileName, plan, columnsLeftOut, addOwned, onAddOwned }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const headline = t('import.willAdd', { count: plan.figures.length });

  return (
    <Card testID="import-summary">
      <Announced text={headline}>
        <AppText variant="small" muted>
          {fileName}
        </AppText>
        <AppText variant="subtitle">{headline}</AppText>
      </Announced>
      {plan.newCategories.length > 0 && (
        <AppText variant="small">
          {t('import.newCategories', {
            count: plan.newCategories.length,
            names: shortList(plan.newCategories, NAMES_SHOWN),
          })}
        </AppText>
      )}
      {columnsLeftOut.length > 0 && (
        <AppText variant="small">
          {t('import.columnsLeftOut', { names: shortList(columnsLeftOut, NAMES_SHOWN) })}
        </AppText>
      )}
      {plan.alreadyOwned > 0 && (
        <>
          <AppText variant="small">
            {t('import.alreadyOwned', { count: plan.alreadyOwned })}
          </AppText>
          <Toggle label={t('import.addAnyway')} value={addOwned} onChange={onAddOwned} />
        </>
      )}
      <ShowMore entries={plan.figures} first={3}>
        {({ fields }, place) => (
          <Stack key={place} style={styles.figure}>
            <Row spread>
              <AppText variant="action">{fields.name}</AppText>
              {fields.currentValue && (
                <AppText variant="action" numeric style={styles.value}>
                  {format.money(fields.currentValue)}
                </AppText>
              )}
            </Row>
            <AppText variant="small" muted>
              {dotted(
                figureLine(fields),
                fields.purchasePrice &&
                  t('import.paid', { amount: format.money(fields.purchasePrice) }),
                fields.purchaseDate && format.date(startOfDay(fields.purchaseDate)),
              )}
            </AppText>
            <Badges size={fields.size} variants={fields.variants} />
          </Stack>
        )}
      </ShowMore>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  figure: { paddingTop: SPACE.sm, borderTopWidth: 1, borderColor: colors.line },
  value: { flexShrink: 0 },
}));

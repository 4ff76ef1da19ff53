// The collection's title, with the pill and sheet that choose its order.
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { SPACE } from '../../constants/layout';
import { useSettings } from '../../hooks/useSettings';
import { type Sort, SORT_KEYS } from '../../inventory/search/order';

const SORTS = SORT_KEYS.flatMap((key) =>
  (key === 'name' ? [false, true] : [true, false]).map((descending) => ({ key, descending })),
);

const arrowOf = (sort: Sort) => (sort.descending ? 'arrow-down' : 'arrow-up');

export const CollectionTitle = memo(function CollectionTitle() {
  const { t } = useTranslation();
  const { settings, change } = useSettings();
  const [open, setOpen] = useState(false);
  const labelOf = (sort: Sort) => t(`sort.${sort.key}.label`);
  const orderOf = (sort: Sort) => t(`sort.${sort.key}.${sort.descending ? 'down' : 'up'}`);

  return (
    <Row spread wrap style={styles.title}>
      <AppText variant="display" role="heading">
        {t('tab.Collection')}
      </AppText>
      <Chip
        active
        icon={arrowOf(settings.sort)}
        label={labelOf(settings.sort)}
        aria-label={`${t('sort.title')}: ${labelOf(settings.sort)}, ${orderOf(settings.sort)}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('sort.title')} onClose={() => setOpen(false)}>
          {SORTS.map((sort) => (
            <OptionRow
              key={`${sort.key} ${sort.descending}`}
              picture={<Icon name={arrowOf(sort)} />}
              label={labelOf(sort)}
              detail={orderOf(sort)}
              chosen={
                sort.key === settings.sort.key && sort.descending === settings.sort.descending
              }
              onPress={() => {
                change({ sort });
                setOpen(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({ title: { paddingTop: SPACE.md, paddingBottom: SPACE.sm } });

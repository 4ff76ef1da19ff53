// Holds the place of something being read: a spinner, or the failure with a way to try again.
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';

import { SPACE } from '../constants/layout';
import { useColors } from '../hooks/useTheme';
import { Button } from './Button';
import { Callout } from './Callout';

export function Spinner({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator aria-label={t('common.working')} color={useColors().muted} style={style} />
  );
}

export function Loading({ read }: { read: { isError: boolean; refetch: () => unknown } }) {
  const { t } = useTranslation();
  return read.isError ? (
    <Callout hue="red" text={t('error.read')}>
      <Button look="plain" label={t('common.tryAgain')} onPress={() => void read.refetch()} />
    </Callout>
  ) : (
    <Spinner style={styles.spinner} />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.xxl } });

// Fills a screen that has nothing to show with the shelf drawing, a reason and what to do next.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE, WIDTH } from '../constants/layout';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { MotifShelf } from './Motif';
import { Stack } from './Stack';

const HUES = { STANDARD: 'blue', SUPER_SIZED: 'green', JUMBO: 'orange' } as const;

interface Props {
  title: string;
  text?: string;
  children?: ReactNode;
}

export function EmptyState({ title, text, children }: Props) {
  const colors = useColors();
  return (
    <Stack gap="xl" style={styles.state}>
      <MotifShelf
        width={236}
        colorOf={(size) => colors[HUES[size]][colors.scheme === 'dark' ? 'mid' : 'soft']}
      />
      <Stack gap="sm" style={styles.words}>
        <AppText variant="title" role="heading" centered>
          {title}
        </AppText>
        {!!text && (
          <AppText muted centered>
            {text}
          </AppText>
        )}
      </Stack>
      {children && (
        <Stack gap="sm" style={styles.actions}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  words: { width: '100%', maxWidth: WIDTH.dialog },
  actions: { width: '100%', maxWidth: 260 },
});

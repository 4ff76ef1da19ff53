// Sets two groups of content side by side where the page has room, and one under the other if not.
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { type SPACE, WIDTH } from '../constants/layout';
import { useContentWidth } from './Page';
import { Stack } from './Stack';

export function useHasColumns(): boolean {
  return useContentWidth() >= WIDTH.columns * Math.max(1, useWindowDimensions().fontScale);
}

interface Props {
  first: ReactNode;
  second: ReactNode;
  gutter?: keyof typeof SPACE;
}

export function Columns({ first, second, gutter = 'md' }: Props) {
  const beside = useHasColumns();
  return (
    <Stack gap={beside ? gutter : 'md'} style={beside && styles.beside}>
      <Stack gap="md" grow={beside}>
        {first}
      </Stack>
      <Stack gap="md" grow={beside}>
        {second}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row', alignItems: 'flex-start' } });

// Sets two short fields side by side, unless the text is too large for that.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Stack } from '../../components/Stack';
import { useLayout } from '../../hooks/useLayout';

interface Props {
  /** The first field's width, where the second's is 1. */
  ratio?: number;
  children: [ReactNode, ReactNode];
}

export function FieldPair({ ratio = 1, children: [first, second] }: Props) {
  const beside = !useLayout().largeText;
  return (
    <Stack gap={beside ? 'sm' : 'md'} style={beside && { flexDirection: 'row' }}>
      <View style={beside && { flex: ratio }}>{first}</View>
      <View style={beside && { flex: 1 }}>{second}</View>
    </Stack>
  );
}

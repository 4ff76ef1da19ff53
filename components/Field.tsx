// A form control with its label above and its error below.
import type { ReactNode } from 'react';

import { useColors } from '../hooks/useTheme';
import { Announced } from './Announced';
import { AppText } from './AppText';
import { Stack } from './Stack';

interface Props {
  label: string;
  error?: string | null;
  children: ReactNode;
}

export function Field({ label, error, children }: Props) {
  const colors = useColors();
  return (
    <Stack gap="xs">
      <AppText variant="label" muted>
        {label}
      </AppText>
      {children}
      {!!error && (
        <Announced role="alert" text={`${label}. ${error}`}>
          <AppText variant="label" color={colors.red.accent}>
            {error}
          </AppText>
        </Announced>
      )}
    </Stack>
  );
}

// A rounded sheet on the canvas, with an optional heading.
import type { ViewProps } from 'react-native';

import { RADIUS, SPACE } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Stack } from './Stack';

export function Card({ title, children, style, ...rest }: ViewProps & { title?: string }) {
  return (
    <Stack gap="sm" {...rest} style={[useStyles().card, style]}>
      {title !== undefined && (
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
}));

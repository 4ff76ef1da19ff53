// A tinted box for an answer, a warning or an error, spoken by screen readers as it appears.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Hue } from '../constants/colors';
import { RADIUS, SPACE } from '../constants/layout';
import { useColors } from '../hooks/useTheme';
import { Announced } from './Announced';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';

interface Props {
  hue: Hue;
  icon?: IconName;
  title?: string;
  text: string;
  testID?: string;
  children?: ReactNode;
}

export function Callout({ hue, icon = 'alert-circle', title, text, testID, children }: Props) {
  const shades = useColors()[hue];
  const ground = hue === 'amber' ? shades.tint : shades.fill;
  return (
    <Stack gap="sm" testID={testID} style={[styles.box, { backgroundColor: ground }]}>
      <Announced text={title ? `${title}. ${text}` : text}>
        <Row>
          <Icon name={icon} size={title ? 26 : 20} color={shades.accent} />
          <Stack grow>
            {!!title && (
              <AppText variant="heading" color={shades.ink}>
                {title}
              </AppText>
            )}
            <AppText variant="small" color={shades.ink}>
              {text}
            </AppText>
          </Stack>
        </Row>
      </Announced>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ box: { padding: SPACE.md, borderRadius: RADIUS.lg } });

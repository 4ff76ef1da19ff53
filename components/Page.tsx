// The frame of a screen: a header, a scrolling body and an optional footer, clear of system bars.
import { type ComponentType, createContext, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewProps, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE, WIDTH } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Spinner } from './Loading';
import { Row, Stack } from './Stack';

/** How much of the window's width the rail and the list beside a page take. */
export const BesideContext = createContext(0);

/** The width of a page's content, known before layout so that nothing jumps. */
export function useContentWidth(): number {
  const insets = useSafeAreaInsets();
  const room = useWindowDimensions().width - useContext(BesideContext) - insets.left - insets.right;
  return Math.min(room, WIDTH.widePage) - 2 * SPACE.lg;
}

export function Canvas({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[useStyles().canvas, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

interface Props {
  title?: string;
  onBack?: () => void;
  /** The rest of the header, after the back button and the title. */
  header?: ReactNode;
  /** Stays in view under the header, clear of the keyboard. */
  notice?: ReactNode;
  footer?: ReactNode;
  narrow?: boolean;
  working?: boolean;
  Scroller?: ComponentType<ScrollViewProps>;
  children: ReactNode;
}

export function Page({
  title,
  onBack,
  header,
  notice,
  footer,
  narrow,
  working,
  Scroller = ScrollView,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const column = [styles.column, { maxWidth: narrow ? WIDTH.narrowPage : WIDTH.widePage }];
  const end = { paddingBottom: useSafeAreaInsets().bottom + SPACE.lg };

  return (
    <Canvas>
      <Row gap="md" spread style={[column, styles.header]}>
        {onBack && (
          <Button
            look="plain"
            iconOnly
            icon="chevron-back"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        {title !== undefined && (
          <AppText variant={onBack ? 'title' : 'display'} role="heading" style={styles.title}>
            {title}
          </AppText>
        )}
        {working && <Spinner />}
        {header}
      </Row>
      {!!notice && <View style={[column, styles.spaced]}>{notice}</View>}
      <Scroller
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fill}
      >
        <Stack gap="md" style={[column, styles.fill, footer ? styles.spaced : end]}>
          {children}
        </Stack>
      </Scroller>
      {footer && <View style={[column, styles.footer, end]}>{footer}</View>}
    </Canvas>
  );
}

const useStyles = themedStyles((colors) => ({
  canvas: { flex: 1, backgroundColor: colors.canvas },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACE.lg },
  header: { minHeight: 68, paddingVertical: SPACE.md },
  title: { flex: 1 },
  fill: { flexGrow: 1 },
  spaced: { paddingBottom: SPACE.sm },
  footer: { gap: SPACE.sm, paddingTop: SPACE.sm },
}));

// A search box with a button that clears it.
import { memo, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACE } from '../constants/layout';
import { useLayout } from '../hooks/useLayout';
import { themedStyles, useColors } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Input, type InputHandle } from './Input';
import { Touchable } from './Touchable';

export interface SearchHandle {
  clear(): void;
  focus(): void;
}

interface Props {
  label: string;
  onChangeText: (text: string) => void;
  testID?: string;
  ref?: Ref<SearchHandle>;
}

export const SearchField = memo(function SearchField({ label, onChangeText, testID, ref }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { largeText } = useLayout();
  const input = useRef<InputHandle>(null);
  const [filled, setFilled] = useState(false);

  function report(text: string) {
    setFilled(text !== '');
    onChangeText(text);
  }
  function clear() {
    input.current?.clear();
    report('');
  }
  const focus = () => input.current?.focus();
  useImperativeHandle(ref, () => ({ clear, focus }));

  return (
    <View style={styles.box}>
      <Icon name="search" size={18} />
      <Input
        ref={input}
        testID={testID}
        role="searchbox"
        aria-label={label}
        placeholder={largeText ? t('common.search') : label}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={report}
      />
      {filled && (
        <Touchable
          aria-label={t('collection.clearSearch')}
          style={styles.clear}
          onPress={() => {
            clear();
            focus();
          }}
        >
          <Icon name="close-circle" color={colors.muted} />
        </Touchable>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.well,
  },
  clear: { alignItems: 'center', justifyContent: 'center' },
}));

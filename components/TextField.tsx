// A labelled text box that shows its focus and its error.
import { useState } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Field } from './Field';
import { Input, type InputProps } from './Input';

export type TextFieldProps = InputProps & { label: string; error?: string | null; prefix?: string };

export function TextField({ label, error, prefix, onFocus, ...rest }: TextFieldProps) {
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} error={error}>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {!!prefix && <AppText muted>{prefix}</AppText>}
        <Input
          aria-label={label}
          accessibilityHint={error ?? undefined}
          {...rest}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => setFocused(false)}
        />
      </View>
    </Field>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
    minHeight: 46,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.blue.accent },
  invalid: { borderColor: colors.red.accent },
}));

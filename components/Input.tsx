// The bare text box behind every field. It is uncontrolled, because writing text back into a
// phone's box breaks Korean and Chinese composition. To replace its text, give it a new key.
import { type ComponentRef, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { SPACE, TOUCH } from '../constants/layout';
import { TYPE } from '../constants/typography';
import { themedStyles, useColors } from '../hooks/useTheme';

export type InputHandle = ComponentRef<typeof TextInput>;
export type InputProps = Omit<TextInputProps, 'value' | 'style'> & { ref?: Ref<InputHandle> };

export function Input({ defaultValue, ...rest }: InputProps) {
  const styles = useStyles();
  const colors = useColors();
  const [initialText] = useState(defaultValue);
  return (
    <TextInput
      autoCorrect={false}
      autoComplete="off"
      placeholderTextColor={colors.placeholder}
      {...rest}
      defaultValue={initialText}
      style={[styles.input, rest.multiline && styles.multiline]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingHorizontal: 0,
    paddingVertical: SPACE.sm,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, paddingVertical: SPACE.md, textAlignVertical: 'top' },
}));

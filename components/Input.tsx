// The bare text box behind every field. It is uncontrolled, because writing text back into a
// phone's box breaks Korean and Chinese composition. To replace its text, give it a new key.
import { type ComponentRef, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, useWindowDimensions } from 'react-native';

import { SPACE, TOUCH } from '../constants/layout';
import { TYPE } from '../constants/typography';
import { themedStyles, useColors } from '../hooks/useTheme';

export type InputHandle = ComponentRef<typeof TextInput>;
export type InputProps = Omit<TextInputProps, 'value' | 'style'> & { ref?: Ref<InputHandle> };

export function Input({ defaultValue, onChangeText, ...rest }: InputProps) {
  const { scheme } = useColors();
  const { fontScale } = useWindowDimensions();
  const [text, setText] = useState(defaultValue || null);
  if (text === null) return <NativeBox {...rest} onChangeText={onChangeText} />;
  // A phone puts a box's first text back when its colour or text size changes, so one that began
  // with text starts afresh from what it holds by then.
  return (
    <NativeBox
      key={`${scheme} ${fontScale}`}
      {...rest}
      defaultValue={text}
      onChangeText={(typed) => {
        setText(typed);
        onChangeText?.(typed);
      }}
    />
  );
}

function NativeBox({ defaultValue, ...rest }: InputProps) {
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

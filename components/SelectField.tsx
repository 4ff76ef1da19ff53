// A labelled box that shows a choice and opens its picker.
import { AppText } from './AppText';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { useFieldStyles } from './TextField';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  text: string;
  blank?: boolean;
  icon?: IconName;
  error?: string;
  onPress: () => void;
}

export function SelectField({ label, text, blank, icon = 'chevron-down', error, onPress }: Props) {
  const styles = useFieldStyles();
  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={onPress}
        style={[styles.box, !!error && styles.invalid]}
      >
        <AppText muted={blank}>{text}</AppText>
        <Icon name={icon} size={18} />
      </Touchable>
    </Field>
  );
}

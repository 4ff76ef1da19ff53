// A labelled group of chips from which one or several are chosen.
import { StyleSheet } from 'react-native';

import { useServices } from '../hooks/useServices';
import { Chip } from './Chip';
import { Field } from './Field';
import { Row } from './Stack';

interface Props<Choice> {
  label: string;
  choices: readonly Choice[];
  labelOf: (choice: Choice) => string;
  isChosen: (choice: Choice) => boolean;
  onPress: (choice: Choice) => void;
  several?: boolean;
}

export function ChoiceChips<Choice>({
  label,
  choices,
  labelOf,
  isChosen,
  onPress,
  several,
}: Props<Choice>) {
  const services = useServices();
  return (
    <Field label={label}>
      <Row wrap role={several ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {choices.map((choice) => (
          <Chip
            key={labelOf(choice)}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={isChosen(choice)}
            active={isChosen(choice)}
            icon={several && isChosen(choice) ? 'checkmark' : undefined}
            label={labelOf(choice)}
            onPress={() => {
              services.haptic('select');
              onPress(choice);
            }}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: 6, rowGap: 0, marginVertical: -2 } });

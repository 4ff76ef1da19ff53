// Ready-made answers under a dialog's text field, each taken with one tap.
import { StyleSheet } from 'react-native';

import { SPACE } from '../constants/layout';
import { Chip } from './Chip';
import { Row } from './Stack';

interface Props {
  texts: readonly string[];
  current?: string | null;
  onPick: (text: string) => void;
}

export function Suggestions({ texts, current, onPick }: Props) {
  return (
    <Row wrap style={styles.chips}>
      {texts.map((text) => (
        <Chip key={text} label={text} active={text === current} onPress={() => onPick(text)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: 6, rowGap: 0, marginTop: -SPACE.sm } });

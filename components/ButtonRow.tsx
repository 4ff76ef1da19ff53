// Shares a line between buttons, and wraps them when their labels are too long for it.
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Stack';

export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Row wrap>
      {Children.map(children, (child) => child && <View style={styles.share}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' } });

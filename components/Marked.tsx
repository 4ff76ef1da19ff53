// Marks the parts of a text that the search matched.
import { createContext, useContext } from 'react';
import { Text } from 'react-native';

import { themedStyles } from '../hooks/useTheme';
import { markMatches } from '../inventory/search/marks';

/** A context, so that a keystroke redraws the marks and not the rows around them. */
export const QueryContext = createContext('');

/** Goes inside a `Text`. */
export function Marked({ text }: { text: string }) {
  const styles = useStyles();
  const query = useContext(QueryContext);
  if (!query) return text;
  return markMatches(text, query).map((part, index) =>
    part.marked ? (
      <Text key={index} style={styles.mark}>
        {part.text}
      </Text>
    ) : (
      part.text
    ),
  );
}

const useStyles = themedStyles((colors) => ({
  mark: { color: colors.text, backgroundColor: colors.amber.pill },
}));

// Name, series and number, with the series already in use offered as the collector types.
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { SPACE } from '../../constants/layout';
import { useShelf } from '../../hooks/useCollection';
import type { EditorControl } from '../../hooks/useEditor';
import { suggestSeries } from '../../inventory/search/series';
import { FieldPair } from './FieldPair';
import { FormText } from './FormText';

export function IdentityFields({
  control,
  autoFocus,
}: {
  control: EditorControl;
  autoFocus: boolean;
}) {
  const [suggesting, setSuggesting] = useState(false);
  const [picks, setPicks] = useState(0);
  const stopSuggesting = () => setSuggesting(false);

  return (
    <>
      <FormText
        control={control}
        name="name"
        testID="name"
        autoCapitalize="words"
        autoFocus={autoFocus}
        onFocus={stopSuggesting}
      />
      <FieldPair ratio={2.1}>
        <FormText
          key={picks}
          control={control}
          name="series"
          testID="series"
          autoCapitalize="words"
          onFocus={() => setSuggesting(true)}
        />
        <FormText
          control={control}
          name="itemNumber"
          testID="item-number"
          autoCapitalize="characters"
          keyboardType="numbers-and-punctuation"
          onFocus={stopSuggesting}
        />
      </FieldPair>
      {suggesting && (
        <SeriesSuggestions
          control={control}
          onPicked={() => {
            setPicks(picks + 1);
            stopSuggesting();
          }}
        />
      )}
    </>
  );
}

function SeriesSuggestions({
  control,
  onPicked,
}: {
  control: EditorControl;
  onPicked: () => void;
}) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'series' }).field;
  const suggestions = suggestSeries(useShelf(), value).filter((series) => series !== value);
  return (
    suggestions.length > 0 && (
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        {suggestions.map((series) => (
          <Chip
            key={series}
            label={series}
            aria-label={t('editor.useSeries', { series })}
            onPress={() => {
              onChange(series);
              onPicked();
            }}
          />
        ))}
      </ScrollView>
    )
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginVertical: -SPACE.sm },
  chips: { gap: 6 },
});

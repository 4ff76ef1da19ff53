// Name, series and number, with the series already in use offered as the collector types.
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChipStrip } from '../../components/Chip';
import { SPACE } from '../../constants/layout';
import { useShelf } from '../../hooks/useCollection';
import type { Editor, EditorControl } from '../../hooks/useEditor';
import { suggestSeries } from '../../inventory/search/series';
import { FieldPair } from './FieldPair';
import { FormText } from './FormText';

export function IdentityFields({ form, autoFocus }: { form: Editor['form']; autoFocus: boolean }) {
  const { control } = form;
  const [suggesting, setSuggesting] = useState(false);
  const [picks, setPicks] = useState(0);
  const stopSuggesting = () => setSuggesting(false);
  const leadsTo = (next: 'series' | 'itemNumber') =>
    ({
      autoCapitalize: 'words',
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(next),
    }) as const;

  function pick(series: string) {
    form.setValue('series', series);
    form.clearErrors('series');
    form.setFocus('itemNumber');
    setPicks(picks + 1);
  }

  return (
    <>
      <FormText
        {...leadsTo('series')}
        control={control}
        name="name"
        testID="name"
        autoFocus={autoFocus}
        onFocus={stopSuggesting}
      />
      <FieldPair ratio={2.1}>
        <FormText
          key={picks}
          {...leadsTo('itemNumber')}
          control={control}
          name="series"
          testID="series"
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
      {suggesting && <SeriesSuggestions control={control} onPick={pick} />}
    </>
  );
}

function SeriesSuggestions({
  control,
  onPick,
}: {
  control: EditorControl;
  onPick: (series: string) => void;
}) {
  const { t } = useTranslation();
  const suggestions = suggestSeries(useShelf(), useWatch({ control, name: 'series' }));
  return (
    suggestions.length > 0 && (
      <ChipStrip style={styles.strip}>
        {suggestions.map((series) => (
          <Chip
            key={series}
            label={series}
            aria-label={t('editor.useSeries', { series })}
            onPress={() => onPick(series)}
          />
        ))}
      </ChipStrip>
    )
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: -SPACE.md, marginBottom: -SPACE.sm, marginHorizontal: -SPACE.lg },
});

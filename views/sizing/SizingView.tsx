// Walks through the figures that have no size, setting each with one tap, with skip and undo.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Announced } from '../../components/Announced';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/Bar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { dotted, figureLine } from '../../components/figureLine';
import { Page } from '../../components/Page';
import { SizePicker } from '../../components/SizePicker';
import { SizeSuggestion } from '../../components/SizeSuggestion';
import { Row } from '../../components/Stack';
import { Thumbnail } from '../../components/Thumbnail';
import { SPACE } from '../../constants/layout';
import { useAction } from '../../hooks/useAction';
import { useShelf } from '../../hooks/useCollection';
import { useSetSize } from '../../hooks/useWrites';
import type { Size } from '../../inventory/figure';

/** The tapped card stays lit this long, so that a double tap cannot size the next figure too. */
const SHOWN_MS = 250;

export function SizingView({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const shelf = useShelf();
  const setSize = useSetSize();
  const action = useAction();
  const pictureSide = Math.round(useWindowDimensions().height / 4.5);
  const [queue] = useState(() => shelf.figures.filter((figure) => !figure.size));
  /** One for each figure passed so far; null is a skip. */
  const [answers, setAnswers] = useState<(Size | null)[]>([]);
  const [tapped, setTapped] = useState<Size | null>(null);
  const [previous, figure] = [queue[answers.length - 1], queue[answers.length]];
  const lastAnswer = answers.at(-1);
  const skipped = answers.filter((size) => !size).length;
  const position = t('sizing.position', { at: answers.length + 1, total: queue.length });

  const answer = (size: Size | null) =>
    action.run(async () => {
      if (figure && size) {
        setTapped(size);
        const shown = new Promise((done) => setTimeout(done, SHOWN_MS));
        await Promise.all([setSize.mutateAsync({ id: figure.id, size }), shown]).finally(() =>
          setTapped(null),
        );
      }
      setAnswers([...answers, size]);
    });
  const undo = () =>
    action.run(async () => {
      if (previous && lastAnswer) await setSize.mutateAsync({ id: previous.id, size: null });
      setAnswers(answers.slice(0, -1));
    });

  return (
    <Page
      narrow
      title={t('sizing.title')}
      onBack={onDone}
      footer={
        <>
          {action.failure && <Callout hue="red" text={action.failure} />}
          <ButtonRow>
            <Button
              look="plain"
              icon="arrow-undo-outline"
              label={t('sizing.undo')}
              disabled={!previous}
              onPress={undo}
            />
            {figure ? (
              <Button
                look="plain"
                icon="play-skip-forward-outline"
                label={t('sizing.skip')}
                onPress={() => answer(null)}
              />
            ) : (
              <Button look="primary" label={t('common.done')} onPress={onDone} />
            )}
          </ButtonRow>
        </>
      }
    >
      {figure ? (
        <>
          <Card style={styles.card}>
            <Row spread wrap>
              <AppText variant="label" numeric>
                {position}
              </AppText>
              {previous && lastAnswer && (
                <AppText variant="label" muted numberOfLines={1}>
                  {dotted(previous.name, t(`size.${lastAnswer}`))}
                </AppText>
              )}
            </Row>
            <ProgressBar label={position} fraction={answers.length / queue.length} />
            <Announced text={figure.name} style={styles.figure}>
              <Thumbnail figure={figure} side={pictureSide} />
              <AppText variant="title" centered testID="sizing-name">
                {figure.name}
              </AppText>
              <AppText muted centered>
                {dotted(
                  figureLine(figure),
                  ...figure.variants.map((variant) => t(`variant.${variant}`)),
                )}
              </AppText>
            </Announced>
            <SizeSuggestion name={figure.name} chosen={null} onAccept={answer} />
          </Card>
          <SizePicker value={tapped} height={96} onChange={answer} />
        </>
      ) : (
        <EmptyState
          title={t('sizing.finished', { count: answers.length - skipped })}
          text={skipped > 0 ? t('sizing.skipped', { count: skipped }) : t('sizing.allSet')}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingTop: SPACE.sm,
  },
});

// The answer to "do I own this?", with the copies counted by size. Only a yes is green.
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Callout } from '../../components/Callout';
import { dotted, numberLabel, shortList } from '../../components/figureLine';
import { Motif } from '../../components/Motif';
import { RADIUS, SPACE } from '../../constants/layout';
import { themedStyles, useColors } from '../../hooks/useTheme';
import { type Size, SIZES } from '../../inventory/figure';
import type { OwnedAnswer } from '../../inventory/search/answer';

const NUMBERS_SHOWN = 24;

const LOOKS = {
  owned: { hue: 'green', icon: 'checkmark-circle' },
  notInSize: { hue: 'orange', icon: 'remove-circle' },
  sizeUnknown: { hue: 'orange', icon: 'help-circle' },
  notAsVariant: { hue: 'purple', icon: 'remove-circle' },
} as const;

function verdictText(answer: OwnedAnswer, t: TFunction): string {
  const size = answer.askedSize ? t(`size.${answer.askedSize}`) : '';
  const variant = answer.askedVariants.map((each) => t(`variant.${each}`)).join(' + ');
  const asked = { size, variant, count: answer.matching };
  switch (answer.verdict) {
    case 'notInSize':
      return t('answer.notInSize', { size, count: answer.copies.length });
    case 'sizeUnknown':
      return t('answer.sizeUnknown', { size, count: answer.unsized });
    case 'notAsVariant':
      return t(size ? 'answer.notAsVariantInSize' : 'answer.notAsVariant', asked);
    case 'owned':
      if (size) return t(variant ? 'answer.ownedInSizeAs' : 'answer.ownedInSize', asked);
      return t(variant ? 'answer.ownedAs' : 'answer.owned', asked);
  }
}

export function OwnedCard({ answer }: { answer: OwnedAnswer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hue, icon } = LOOKS[answer.verdict];
  const shades = useColors()[hue];
  const numbers = shortList(answer.numbers.map(numberLabel), NUMBERS_SHOWN);

  return (
    <Callout
      testID="owned-answer"
      hue={hue}
      icon={icon}
      title={verdictText(answer, t)}
      text={`${dotted(answer.name, answer.series)} ${numbers}`.trim()}
    >
      <View style={styles.tiles}>
        {SIZES.map((size) => (
          <SizeTile key={size} size={size} count={answer.bySize[size]} color={shades.solid} />
        ))}
      </View>
      {answer.unsized > 0 && (
        <AppText variant="label" color={shades.ink}>
          {t('answer.unsized', { count: answer.unsized })}
        </AppText>
      )}
    </Callout>
  );
}

const SizeTile = memo(function SizeTile({
  size,
  count,
  color,
}: {
  size: Size;
  count: number;
  color: string;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View accessible style={styles.tile}>
      <Motif size={size} height={42} color={count > 0 ? color : colors.border} />
      <View>
        <AppText variant={count > 0 ? 'heading' : 'body'} muted={count === 0}>
          {count > 0 ? `×${count}` : t('answer.none')}
        </AppText>
        <AppText variant="caption" muted>
          {t(`size.${size}`)}
        </AppText>
      </View>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surface,
  },
}));

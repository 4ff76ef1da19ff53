// Offers the size that is written in a figure's name. It is never set without the tap.
import { useTranslation } from 'react-i18next';

import type { Size } from '../inventory/figure';
import { sizeInName } from '../inventory/size';
import { Button } from './Button';

interface Props {
  name: string;
  chosen: Size | null;
  onAccept: (size: Size) => void;
}

export function SizeSuggestion({ name, chosen, onAccept }: Props) {
  const { t } = useTranslation();
  const size = sizeInName(name);
  if (!size || size === chosen) return null;
  return (
    <Button
      icon="bulb-outline"
      label={t('sizing.suggestion', { size: t(`size.${size}`) })}
      onPress={() => onAccept(size)}
    />
  );
}

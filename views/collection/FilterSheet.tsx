// One filter's choices, each with how many figures it would show.
import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { SizeGlyph } from '../../components/Motif';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import type { Lookup } from '../../hooks/useLookup';
import { useColors } from '../../hooks/useTheme';
import { countFacet, type Facet, type Filters } from '../../inventory/search/filters';
import { NeedSizeButton } from '../sizing/NeedSizeButton';
import { useFacets } from './useFacets';

interface Props {
  facet: Facet;
  filters: Filters;
  lookup: Lookup;
  onChange: (filters: Filters) => void;
  onSetSizes: () => void;
  onClose: () => void;
}

export function FilterSheet({ facet, filters, lookup, onChange, onSetSizes, onClose }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { title, choices } = useFacets()[facet];
  const chosen: readonly (string | null)[] = filters[facet];
  const counts = countFacet(lookup.unfiltered, filters, facet);
  const choose = (values: typeof chosen) => onChange({ ...filters, [facet]: values });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      onClear={chosen.length > 0 ? () => choose([]) : undefined}
      footer={
        <>
          {facet === 'size' && (
            <NeedSizeButton
              onPress={() => {
                onClose();
                onSetSizes();
              }}
            />
          )}
          <Button
            look="primary"
            label={t('collection.show', { count: lookup.matches.length })}
            onPress={onClose}
          />
        </>
      }
    >
      {choices.map(({ value, label, size }) => (
        <OptionRow
          key={value}
          several
          label={label}
          detail={size && t(`height.${size}`)}
          picture={
            facet === 'size' && (
              <SizeGlyph
                size={size ?? null}
                color={chosen.includes(value) ? colors.green.solid : colors.gray.mid}
              />
            )
          }
          count={counts.get(value) ?? 0}
          chosen={chosen.includes(value)}
          onPress={() => choose(xor(chosen, [value]))}
        />
      ))}
    </Sheet>
  );
}

// Names the four filters and lists what can be chosen in each.
import { useTranslation } from 'react-i18next';

import { useCategories } from '../../hooks/useCollection';
import { CONDITIONS, type Size, SIZES, VARIANTS } from '../../inventory/figure';
import type { Facet } from '../../inventory/search/filters';

interface Choice {
  value: string | null;
  label: string;
  size?: Size;
}

export function useFacets(): Record<Facet, { title: string; choices: Choice[] }> {
  const { t } = useTranslation();
  const { categories, labelOf } = useCategories();
  const notSet = { value: null, label: t('common.notSet') };
  return {
    size: {
      title: t('field.size'),
      choices: [...SIZES.map((size) => ({ value: size, label: t(`size.${size}`), size })), notSet],
    },
    category: {
      title: t('field.categoryId'),
      choices: categories.map(({ id }) => ({ value: id, label: labelOf(id) })),
    },
    condition: {
      title: t('field.condition'),
      choices: [...CONDITIONS.map((value) => ({ value, label: t(`condition.${value}`) })), notSet],
    },
    variant: {
      title: t('field.variants'),
      choices: [
        ...VARIANTS.map((value) => ({ value, label: t(`variant.${value}`) })),
        { value: null, label: t('collection.noVariant') },
      ],
    },
  };
}

// Lists the categories with their counts, and adds, renames and deletes the collector's own.
import countBy from 'lodash/countBy';
import partition from 'lodash/partition';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Page } from '../../components/Page';
import { PromptDialog } from '../../components/PromptDialog';
import { Row, Stack } from '../../components/Stack';
import { useCategories, useShelf } from '../../hooks/useCollection';
import { useCategoryNameCheck } from '../../hooks/useProblemText';
import { useAddCategory, useDeleteCategory, useRenameCategory } from '../../hooks/useWrites';
import type { Category } from '../../inventory/figure';

export function CategoriesView({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  const { categories, labelOf } = useCategories();
  const { figures } = useShelf();
  const checkName = useCategoryNameCheck();
  const [add, rename, remove] = [useAddCategory(), useRenameCategory(), useDeleteCategory()];
  /** A new category is one with no id yet. */
  const [naming, setNaming] = useState<Partial<Category> | null>(null);
  const [doomed, setDoomed] = useState<Category | null>(null);
  const counts = useMemo(() => countBy(figures, 'categoryId'), [figures]);
  const [presets, custom] = partition(categories, 'isPreset');

  async function saveName(name: string) {
    const id = naming?.id;
    const problem = checkName(name, id);
    if (problem) return problem;
    await (id ? rename.mutateAsync({ id, name }) : add.mutateAsync(name));
  }

  const countOf = ({ id }: Category) => (
    <AppText variant="small" muted>
      {t('common.figures', { count: counts[id] ?? 0 })}
    </AppText>
  );

  return (
    <Page narrow title={t('categories.title')} onBack={onBack}>
      <Card title={t('categories.yours')}>
        {custom.length === 0 && (
          <AppText variant="small" muted>
            {t('categories.none')}
          </AppText>
        )}
        {custom.map((category) => (
          <Row key={category.id} testID="custom-category">
            <Stack grow>
              <AppText>{category.name}</AppText>
              {countOf(category)}
            </Stack>
            <Button
              look="quiet"
              iconOnly
              icon="create-outline"
              label={t('categories.renameNamed', { name: category.name })}
              onPress={() => setNaming(category)}
            />
            <Button
              look="softDanger"
              iconOnly
              icon="trash-outline"
              label={t('categories.deleteNamed', { name: category.name })}
              onPress={() => setDoomed(category)}
            />
          </Row>
        ))}
        <Button icon="add" label={t('categories.new')} onPress={() => setNaming({})} />
      </Card>
      <Card title={t('categories.presets')}>
        <Stack gap="lg">
          {presets.map((category) => (
            <Row key={category.id} accessible spread>
              <AppText>{labelOf(category.id)}</AppText>
              {countOf(category)}
            </Row>
          ))}
        </Stack>
      </Card>
      {naming && (
        <PromptDialog
          title={t(naming.id ? 'categories.rename' : 'categories.new')}
          field={{ label: t('field.name'), defaultValue: naming.name }}
          onSubmit={saveName}
          onClose={() => setNaming(null)}
        />
      )}
      {doomed && (
        <ConfirmDialog
          title={t('common.deleteNamed', { name: doomed.name })}
          text={
            counts[doomed.id]
              ? t('categories.moves', { count: counts[doomed.id] })
              : t('categories.unused')
          }
          confirmLabel={t('common.delete')}
          onConfirm={() => remove.mutateAsync(doomed.id)}
          onClose={() => setDoomed(null)}
        />
      )}
    </Page>
  );
}

// Chooses the category in a sheet with search, where what was typed can become a new one.
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { OptionRow } from '../../components/OptionRow';
import { SearchField } from '../../components/SearchField';
import { SelectField } from '../../components/SelectField';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useCategories } from '../../hooks/useCollection';
import type { EditorControl } from '../../hooks/useEditor';
import { useCategoryNameCheck } from '../../hooks/useProblemText';
import { useAddCategory } from '../../hooks/useWrites';
import { findCategory } from '../../inventory/categories';
import { fold } from '../../inventory/search/fold';
import { cleanText } from '../../inventory/text';

export function CategoryField({ control }: { control: EditorControl }) {
  const { t } = useTranslation();
  const { labelOf } = useCategories();
  const { value, onChange } = useController({ control, name: 'categoryId' }).field;
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('field.categoryId')}
        text={labelOf(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <CategorySheet chosenId={value} onChoose={onChange} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

interface SheetProps {
  chosenId: string;
  onChoose: (id: string) => void;
  onClose: () => void;
}

function CategorySheet({ chosenId, onChoose, onClose }: SheetProps) {
  const { t } = useTranslation();
  const { categories, labelOf } = useCategories();
  const checkName = useCategoryNameCheck();
  const addCategory = useAddCategory();
  const action = useAction();
  const [name, setName] = useState('');
  const existing = findCategory(categories, name);
  const isNew = name !== '' && !existing;
  const problem = isNew && checkName(name);

  function choose(id: string) {
    onChoose(id);
    onClose();
  }
  const create = () =>
    action.run(async () => choose((await addCategory.mutateAsync(name)).category.id));

  return (
    <Sheet
      title={t('field.categoryId')}
      onClose={onClose}
      search={
        <>
          <SearchField
            label={t('categories.search')}
            onChangeText={(text) => setName(cleanText(text))}
          />
          {action.failure && <Callout hue="red" text={action.failure} />}
          {problem && <Callout hue="red" text={problem} />}
          {isNew && !problem && (
            <Button
              icon="add"
              label={t('categories.create', { name })}
              busy={action.busy}
              onPress={create}
            />
          )}
        </>
      }
    >
      {categories
        .filter(
          (category) => category === existing || fold(labelOf(category.id)).includes(fold(name)),
        )
        .map(({ id }) => (
          <OptionRow
            key={id}
            label={labelOf(id)}
            chosen={id === chosenId}
            onPress={() => choose(id)}
          />
        ))}
    </Sheet>
  );
}

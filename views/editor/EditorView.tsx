// The form for adding or editing a figure.
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollViewProps, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Columns } from '../../components/Columns';
import { Page } from '../../components/Page';
import { useToast } from '../../components/Toast';
import { useAction } from '../../hooks/useAction';
import { type EditorStart, useEditor } from '../../hooks/useEditor';
import { useLayout } from '../../hooks/useLayout';
import type { FigureFields } from '../../inventory/figure';
import { PhotosField } from '../photos/PhotosField';
import { CategoryField } from './CategoryField';
import {
  ConditionField,
  ProtectorField,
  SizeField,
  TypeField,
  VariantsField,
} from './choiceFields';
import { DateField } from './DateField';
import { DuplicateBanner } from './DuplicateBanner';
import { FormText } from './FormText';
import { IdentityFields } from './IdentityFields';
import { LeaveGuard } from './LeaveGuard';
import { PriceFields } from './PriceFields';

/** Leaves room under the focused field for its error or its suggestions. */
const ABOVE_KEYBOARD = 72;

function FormScroller(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={ABOVE_KEYBOARD} {...props} />;
}

interface Props extends EditorStart {
  onCancel: () => void;
  onSaved: (id: string) => void;
  onAddAnother: (kept: Partial<FigureFields>) => void;
  onOpenDuplicate: (id: string) => void;
}

export function EditorView({ onCancel, onSaved, onAddAnother, onOpenDuplicate, ...start }: Props) {
  const { t } = useTranslation();
  const { largeText } = useLayout();
  const toast = useToast();
  const action = useAction();
  const editor = useEditor(start);
  const { control } = editor.form;

  function addAnother() {
    const { series, categoryId, purchaseDate } = editor.form.getValues();
    onAddAnother({ series, categoryId, purchaseDate });
  }
  const save = (another: boolean) =>
    action.run(async () => {
      // A field that has the focus already would not scroll into view to show its error.
      Keyboard.dismiss();
      if (!(await editor.save())) return;
      const failure = editor.photos.now().failures.at(-1);
      if (failure) toast(t(`photos.${failure}`));
      else if (another) toast(t('editor.added', { name: editor.form.getValues('name') }));
      if (another) addAnother();
      else onSaved(editor.id);
    });

  const title = (
    <AppText variant="heading" role="heading" centered style={!largeText && styles.title}>
      {t(start.stored ? 'editor.edit' : 'editor.new')}
    </AppText>
  );

  return (
    <Page
      Scroller={FormScroller}
      header={
        <>
          <Button look="plain" label={t('common.cancel')} onPress={onCancel} />
          {!largeText && title}
          <Button
            testID="save"
            look="primary"
            label={t('common.save')}
            busy={action.busy}
            onPress={() => save(false)}
          />
        </>
      }
      notice={
        action.failure && <Callout hue="red" title={t('editor.failed')} text={action.failure} />
      }
    >
      {largeText && title}
      {start.draft && <Callout hue="blue" icon="time-outline" text={t('editor.resumed')} />}
      <Columns
        gutter="xxl"
        first={
          <>
            <IdentityFields
              form={editor.form}
              autoFocus={!start.stored && !start.draft && !start.prefill?.name}
            />
            <DuplicateBanner
              control={control}
              id={editor.id}
              onOpen={(id) => !action.busy && onOpenDuplicate(id)}
            />
            <SizeField control={control} />
            <CategoryField control={control} />
            <ConditionField control={control} />
            <PhotosField photos={editor.photos} whileAway={editor.whileAway} />
          </>
        }
        second={
          <>
            <VariantsField control={control} />
            <TypeField control={control} />
            <PriceFields control={control} />
            <DateField control={control} />
            <ProtectorField control={control} />
            <FormText
              control={control}
              name="sellingUrl"
              inputMode="url"
              autoCapitalize="none"
              placeholder="https://"
            />
            <FormText control={control} name="notes" multiline autoCorrect />
            {!start.stored && (
              <Button icon="add" label={t('editor.saveAndAdd')} onPress={() => save(true)} />
            )}
          </>
        }
      />
      <LeaveGuard editor={editor} />
    </Page>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });

// What was paid and what the figure is worth now.
import type { EditorControl } from '../../hooks/useEditor';
import { useFormat } from '../../hooks/useLocale';
import { FieldPair } from './FieldPair';
import { FormText } from './FormText';

export function PriceFields({ control }: { control: EditorControl }) {
  const amount = { control, prefix: useFormat().symbol, inputMode: 'decimal' } as const;
  return (
    <FieldPair>
      <FormText {...amount} name="purchasePrice" testID="price" />
      <FormText {...amount} name="currentValue" testID="value" />
    </FieldPair>
  );
}

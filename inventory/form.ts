// Turns a figure's fields into the text that the editor shows, and that text back into fields.
import { z } from 'zod';

import type { FigureFields, PlainDate } from './figure';
import { type Marks, moneyInputText, parseMoney } from './money';
import { PRESET_ID } from './presets';
import { fieldsSchema, pastDateSchema } from './schema';

type TypedField =
  'name' | 'series' | 'itemNumber' | 'purchasePrice' | 'currentValue' | 'sellingUrl' | 'notes';

export type FigureForm = Omit<FigureFields, TypedField> & Record<TypedField, string>;

export function formFromFields(fields: Partial<FigureFields>, marks: Marks): FigureForm {
  return {
    name: fields.name ?? '',
    series: fields.series ?? '',
    itemNumber: fields.itemNumber ?? '',
    categoryId: fields.categoryId ?? PRESET_ID.OTHER,
    condition: fields.condition ?? null,
    size: fields.size ?? null,
    type: fields.type ?? null,
    variants: fields.variants ?? [],
    purchasePrice: moneyInputText(fields.purchasePrice ?? null, marks),
    currentValue: moneyInputText(fields.currentValue ?? null, marks),
    purchaseDate: fields.purchaseDate ?? null,
    hasProtector: fields.hasProtector ?? false,
    sellingUrl: fields.sellingUrl ?? '',
    notes: fields.notes ?? '',
  };
}

export function formSchema(context: {
  marks: Marks;
  today: PlainDate;
  storedDate: PlainDate | null;
}): z.ZodType<FigureFields, FigureForm> {
  const { shape } = fieldsSchema;
  const typed = z.string().transform((text): string | null => text);
  const amount = z.string().transform((text, parse) => {
    const parsed = parseMoney(text, context.marks);
    if ('value' in parsed) return parsed.value;
    parse.addIssue(parsed.problem);
    return z.NEVER;
  });
  return fieldsSchema.extend({
    series: typed.pipe(shape.series),
    itemNumber: typed.pipe(shape.itemNumber),
    purchasePrice: amount.pipe(shape.purchasePrice),
    currentValue: amount.pipe(shape.currentValue),
    purchaseDate: pastDateSchema(context.today, context.storedDate).nullable(),
    sellingUrl: typed.pipe(shape.sellingUrl),
    notes: typed.pipe(shape.notes),
  });
}

// The one set of rules for a figure's fields, shared by the editor, import and restore.
// Whatever a person can get wrong has a `FieldProblem` as its message, for screens to translate.
import { z } from 'zod';

import {
  CONDITIONS,
  FIGURE_TYPES,
  type FigureFields,
  type PlainDate,
  SIZES,
  VARIANTS,
} from './figure';
import type { MoneyProblem } from './money';
import { cleanText, LIMITS, textLength } from './text';

export type FieldProblem =
  'required' | 'tooLong' | 'badUrl' | 'futureDate' | 'badDate' | MoneyProblem;

const problem = (error: FieldProblem) => ({ error, abort: true });

const WEB_ADDRESS = /^https?:\/\/[^\s/?#:.\\][^\s/?#]*([/?#].*)?$/i;

function text(limit: number) {
  return z
    .string()
    .overwrite(cleanText)
    .refine((value) => value.length <= limit || textLength(value) <= limit, problem('tooLong'));
}

function optional(schema: z.ZodString) {
  return schema.nullable().overwrite((value) => value || null);
}

export const moneySchema = z
  .string()
  .regex(/^-?(0|[1-9]\d*)\.\d{2,}$/, problem('notAnAmount'))
  .regex(/^\d/, problem('negative'))
  .regex(/\.\d\d$/, problem('tooPrecise'))
  .max('9999999.99'.length, problem('tooLarge'));

const dateSchema = z.iso.date(problem('badDate'));

/** A date already stored passes unchanged: travelling west can make it tomorrow's. */
export function pastDateSchema(today: PlainDate, stored: PlainDate | null = null) {
  return dateSchema.refine((day) => day <= today || day === stored, problem('futureDate'));
}

export const captionSchema = optional(text(LIMITS.caption));

export const fieldsSchema = z.object({
  name: text(LIMITS.name).min(1, problem('required')),
  series: optional(text(LIMITS.series)),
  itemNumber: optional(text(LIMITS.itemNumber)),
  categoryId: z.string().min(1, problem('required')),
  condition: z.enum(CONDITIONS).nullable(),
  size: z.enum(SIZES).nullable(),
  type: z.enum(FIGURE_TYPES).nullable(),
  variants: z
    .array(z.enum(VARIANTS))
    .overwrite((chosen) => VARIANTS.filter((variant) => chosen.includes(variant)))
    .readonly(),
  purchasePrice: moneySchema.nullable(),
  currentValue: moneySchema.nullable(),
  purchaseDate: dateSchema.nullable(),
  hasProtector: z.boolean(),
  sellingUrl: optional(
    text(LIMITS.sellingUrl).refine((url) => !url || WEB_ADDRESS.test(url), problem('badUrl')),
  ),
  notes: optional(text(LIMITS.notes)),
}) satisfies z.ZodType<FigureFields>;

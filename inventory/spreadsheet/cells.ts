// Gives each column a reader that puts its cells into a row's draft. A reader works out each
// distinct cell once, since most columns repeat a few values.
import { categoryNameProblem, findCategory } from '../categories';
import {
  type Category,
  type Condition,
  type FigureFields,
  type PlainDate,
  VARIANTS,
} from '../figure';
import { fieldsSchema } from '../schema';
import { titleKey } from '../search/keys';
import { amountReader } from './amounts';
import {
  isChecklist,
  isNotOwned,
  isOwned,
  meansUnknown,
  readCondition,
  readOwnership,
  readProtector,
  readQuantity,
  readType,
  readVariants,
  sizeReader,
  tickReader,
} from './choices';
import type { ColumnRole } from './columns';
import { dateReader } from './days';
import { addNote, type Draft, remark } from './draft';
import { cellText } from './inert';
import type { ImportChoices } from './plan';
import type { Column, Row } from './read';
import { checked, type Reading } from './reading';

export type CellReader = (draft: Draft, cells: readonly string[]) => void;

interface Surroundings {
  rows: readonly Row[];
  choices: ImportChoices;
  categories: readonly Category[];
  today: PlainDate;
}

type Read<Value> = (text: string, cell: string) => Reading<Value>;

function reader<Value>(
  { index, title }: Column,
  read: Read<Value>,
  put: (draft: Draft, value: Value) => void,
  blank: Reading<Value> = {},
): CellReader {
  const readings = new Map<string, Reading<Value>>();
  return (draft, cells) => {
    const cell = cells[index] ?? '';
    let reading = cell ? readings.get(cell) : blank;
    if (!reading) {
      const text = cellText(cell);
      readings.set(cell, (reading = text ? read(text, cell) : blank));
    }
    const { value } = reading;
    if (value !== undefined && value !== null) put(draft, value);
    if (reading.problem ?? reading.unread ?? reading.question) {
      remark(draft, title, cellText(cell), reading);
    }
  };
}

/** Each distinct text of a column, with how often it occurs. */
function countTexts(rows: readonly Row[], { index }: Column): Map<string, number> {
  const counts = new Map<string, number>();
  rows.forEach(({ cells }) => {
    const cell = cells[index];
    if (cell) counts.set(cell, (counts.get(cell) ?? 0) + 1);
  });
  const texts = new Map<string, number>();
  counts.forEach((count, cell) => {
    const text = cellText(cell);
    if (text) texts.set(text, (texts.get(text) ?? 0) + count);
  });
  return texts;
}

function unlessUnknown<Value>(read: Read<Value>): Read<Value> {
  return (text, cell) => {
    const reading = read(text, cell);
    return reading.problem && meansUnknown(text) ? {} : reading;
  };
}

function categoryReader(column: Column, categories: readonly Category[]): CellReader {
  const newNames = new Map<string, string>();
  const read: Read<Category | string> = (text) => {
    const known = findCategory(categories, text);
    if (known) return { value: known };
    if (categoryNameProblem([], text) === 'tooLong') return { problem: 'tooLong' };
    const key = titleKey(text);
    if (!newNames.has(key)) newNames.set(key, text);
    return { value: newNames.get(key) };
  };
  return reader(column, read, (draft, category) => {
    if (typeof category === 'string') draft.newCategory = category;
    else draft.fields.categoryId = category.id;
  });
}

/** `42.0` and `4.2E+01` are what programs make of 42. An export's `'42.0` stays as it is. */
function itemNumberIn(text: string, cell: string): string {
  if (!/^(\d{1,6}[.,]00?|\d([.,]\d+)?E\+0[0-5])$/i.test(cell.trim())) return text;
  return String(Number(text.replace(',', '.')));
}

const linkIn = (text: string) => /^=HYPERLINK\("([^"]*)"/i.exec(text)?.[1] ?? text;

export function cellReader(
  column: Column,
  role: Exclude<ColumnRole, 'leaveOut'>,
  { rows, choices, categories, today }: Surroundings,
): CellReader {
  const { title } = column;
  const { shape } = fieldsSchema;
  const texts = () => [...countTexts(rows, column).keys()];
  const dates = () => unlessUnknown(dateReader(texts(), title, choices.dayFirst, today));
  const field = <Key extends keyof FigureFields>(key: Key, read: Read<FigureFields[Key]>) =>
    reader(column, unlessUnknown(read), (draft, value) => (draft.fields[key] = value));

  switch (role) {
    case 'name':
    case 'series':
      return field(role, (text) => checked(shape[role], text));
    case 'itemNumber':
      return field(role, (text, cell) => checked(shape[role], itemNumberIn(text, cell)));
    case 'sellingUrl':
      return field(role, (text) => checked(shape[role], linkIn(text)));
    case 'categoryId':
      return categoryReader(column, categories);
    case 'condition': {
      // People write Sold over a figure's condition, and `상태` means both.
      const read = (text: string): Reading<Condition | 'gone'> =>
        isNotOwned(text) ? { value: 'gone' } : readCondition(text);
      return reader(column, unlessUnknown(read), (draft, condition) => {
        if (condition === 'gone') draft.owned = false;
        else draft.fields.condition = condition;
      });
    }
    case 'type':
      return field(role, readType);
    case 'size':
      return field(role, sizeReader(texts(), title));
    case 'purchasePrice':
    case 'currentValue':
      return field(role, amountReader(countTexts(rows, column), title, choices.decimalMark));
    case 'purchaseDate':
      return field(role, dates());
    case 'valuedOn':
      return reader(column, dates(), (draft, day) => (draft.valuedOn = day));
    case 'quantity': {
      const blank = { value: isOwned(title) ? 0 : 1 };
      return reader(column, readQuantity, (draft, count) => (draft.copies = count), blank);
    }
    case 'hasProtector': {
      const ticked = tickReader(texts(), title);
      return field(role, (text) => readProtector(text, ticked));
    }
    case 'variants': {
      const ticked = tickReader(texts(), title);
      const read = unlessUnknown((text) => readVariants(text, title, ticked));
      return reader(column, read, ({ fields }, found) => {
        const earlier = fields.variants;
        fields.variants = VARIANTS.filter((one) => found.includes(one) || earlier.includes(one));
      });
    }
    case 'status': {
      const words = texts();
      const ticked = tickReader(words, title);
      const read = unlessUnknown((text) => readOwnership(text, title, ticked));
      const blank = { value: !isChecklist(words, title, ticked) };
      return reader(column, read, (draft, owned) => (draft.owned &&= owned), blank);
    }
    case 'notes':
      return reader(column, (value) => ({ value }), addNote);
    case 'keepInNotes':
      return reader(column, (unread): Reading<string> => ({ unread }), addNote);
  }
}

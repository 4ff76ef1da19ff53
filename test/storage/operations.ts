// Random sequences of what a collector does, for the model and round-trip tests.
import * as fc from 'fast-check';

import { CONDITIONS, FIGURE_TYPES, SIZES, VARIANTS } from '../../inventory/figure';
import { cleanText } from '../../inventory/text';
import { CategoryNameError, MissingRecordError } from '../../storage/errors';
import { LANGUAGE_CHOICES, THEME_CHOICES, writeSettings } from '../../storage/settings';
import { type Phone, planOf } from './phone';

const orNull = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const text = fc
  .oneof(
    fc.constantFrom('Robots', 'robots', '피카츄', '钢铁侠', '042', `"T'Challa"\\`, '[1]'),
    fc.string({ unit: 'binary', maxLength: 6 }),
  )
  .map((typed) => cleanText(typed) || 'Blank');
const money = fc.constantFrom('0.00', '0.10', '40.00', '55.00', '9999999.99');
/** Which of the things that exist at that moment. */
const which = fc.nat(50);

const fields = fc.record({
  name: text,
  series: orNull(text),
  itemNumber: orNull(text),
  condition: orNull(fc.constantFrom(...CONDITIONS)),
  size: orNull(fc.constantFrom(...SIZES)),
  type: orNull(fc.constantFrom(...FIGURE_TYPES)),
  variants: fc.subarray([...VARIANTS]),
  purchasePrice: orNull(money),
  currentValue: orNull(money),
  purchaseDate: fc.constantFrom(null, '2024-02-29', '2025-01-02'),
  hasProtector: fc.boolean(),
  sellingUrl: fc.constantFrom(null, 'https://x.example/a?b=1&c=%20'),
  notes: orNull(text),
});

const choose = (records, index) => records[index % records.length]?.id ?? 'none';
const aFigure = async ({ collection }, index) => choose(await collection.readShelf(), index);
/** Other or a custom one. */
const aCategory = async ({ collection }, index) =>
  choose((await collection.readCategories()).slice(7), index);

/** Each operation's arguments, then what it does with them. */
const OPERATIONS = {
  save: [
    [fc.constantFrom('a', 'b', 'c'), fields, which, fc.array(text, { maxLength: 3 }), fc.nat(2)],
    async (phone, id, typed, category, captions, dropped) => {
      const kept = (await phone.collection.readFigure(id))?.photos.slice(dropped) ?? [];
      const staged = await phone.stage(...captions.map(() => phone.services.newId()));
      const added = staged.map((photo, index) => ({ ...photo, caption: captions[index] }));
      const categoryId = await aCategory(phone, category);
      return phone.save(id, { ...typed, categoryId }, [...kept, ...added].reverse());
    },
  ],
  setSize: [
    [which, orNull(fc.constantFrom(...SIZES))],
    async (phone, figure, size) => phone.collection.setSize(await aFigure(phone, figure), size),
  ],
  updateValue: [
    [which, money],
    async (phone, figure, value) =>
      phone.collection.updateValue(await aFigure(phone, figure), value),
  ],
  deleteEntry: [
    [which, which],
    async (phone, figure, entry) => {
      const id = await aFigure(phone, figure);
      const history = (await phone.collection.readFigure(id))?.history ?? [];
      return phone.collection.deleteValueEntry(id, choose(history, entry));
    },
  ],
  deleteFigure: [
    [which],
    async (phone, figure) => phone.collection.deleteFigure(await aFigure(phone, figure)),
  ],
  addCategory: [[text], (phone, name) => phone.collection.addCategory(name)],
  renameCategory: [
    [which, text],
    async (phone, index, name) =>
      phone.collection.renameCategory(await aCategory(phone, index), name),
  ],
  deleteCategory: [
    [which],
    async (phone, index) => phone.collection.deleteCategory(await aCategory(phone, index)),
  ],
  importRows: [
    [fc.array(fields, { maxLength: 3 }), text, fc.constantFrom(null, '2025-01-05')],
    (phone, rows, newCategory, valuedOn) => {
      const filed = rows.map((row) => ({ ...row, newCategory, valuedOn }));
      return phone.collection.importFigures(planOf(filed, [newCategory]), {});
    },
  ],
  changeSettings: [
    [
      fc.constantFrom(...THEME_CHOICES),
      fc.constantFrom(...LANGUAGE_CHOICES),
      fc.constantFrom('₩', 'HK$'),
    ],
    (phone, theme, language, currencySymbol) =>
      writeSettings(phone.services.settings, { theme, language, currencySymbol }),
  ],
  setClock: [
    [fc.integer({ min: 1, max: 9 })],
    (phone, day) => void (phone.clock.now = `2025-03-0${day}T12:00:00.000Z`),
  ],
  killInTheEditor: [[], (phone) => phone.stage('abandoned').then(phone.relaunch)],
};

export const operationSequences = fc.array(
  fc.oneof(
    ...Object.entries(OPERATIONS).map(([name, [values]]) => ({
      arbitrary: fc.tuple(fc.constant(name), ...values),
      weight: name === 'save' ? 4 : 1,
    })),
  ),
  { maxLength: 30, size: 'max' },
);

/** The operation's result, or the refusal that the rules gave. */
export async function perform(phone: Phone, [name, ...values]) {
  try {
    return await OPERATIONS[name][1](phone, ...values);
  } catch (error) {
    if (error instanceof CategoryNameError || error instanceof MissingRecordError)
      return error.message;
    throw error;
  }
}

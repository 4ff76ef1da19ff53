// Reads cells that hold one of a few words: conditions, types, variants, ticks and ownership.
import type { Condition, FigureType, Size, Variant } from '../figure';
import { plainNumerals } from '../money';
import { titleKey } from '../search/keys';
import { variantFromWord } from '../search/variants';
import { sizeInCell } from '../size';
import { LANGUAGES, VOCABULARY } from '../vocabulary';
import type { Reading } from './reading';
import { NOT_OWNED_TITLES, titleUnit } from './titles';

function anyOf(list: string): (text: string) => boolean {
  const keys = new Set(list.split(', ').map((word) => titleKey(word)));
  return (text) => keys.has(titleKey(text));
}

/** Ways to leave a number, date or choice blank. As a name or a note, these are real text. */
export const meansUnknown = anyOf(
  '?, ??, ???, /, na, nan, none, unknown, tbd, not set, 없음, 모름, 미정, 无, 未知, 不详',
);
const isYes = anyOf(
  'yes, y, true, 1, x, o, v, ✓, ✔, ✔️, ✅, ☑, √, ○, checked, 예, 네, 있음, 유, 是, 有',
);
const isNo = anyOf('no, n, false, 0, ✗, ✘, ×, ❌, ☐, unchecked, 아니요, 아니오, 무, 否, 没有');
export const isOwned = anyOf(
  'mine, owned, own, have, got, in collection, collection, collected, in hand, keep, bought, ' +
    'purchased, 보유, 보유 중, 소장, 소장 중, 拥有, 已拥有, 已有, 持有, 已入, 已入手, 已购, 已收藏',
);
const isOnOffer = anyOf('for sale, for trade, selling, listed, 판매 중, 在售, 出售中, 待售');
export const isNotOwned = anyOf(
  `${NOT_OWNED_TITLES}, wish, wishlisted, want list, want to buy, to buy, need, needed, iso, ` +
    'looking for, not owned, not mine, not mine anymore, no longer owned, previously owned, ' +
    'traded away, gave away, given away, returned, gone, 판매됨, 판매함, 팔림, 미보유, 처분, 양도, ' +
    '구매 예정, 구매 희망, 售出, 卖出, 已卖, 已卖出, 已出售, 未拥有, 未入, 想买, 求购, 愿望单',
);
const isOrdinary = anyOf('standard, regular, common, normal, base, 일반, 기본, 普通, 普通款, 常规');
const isKindOfCase = anyOf('soft, hard, soft case, hard case, soft protector, hard protector');

function choiceReader<Choice extends string>(
  labels: Record<Choice, string>[],
  otherWords: Partial<Record<Choice, string>>,
): (text: string) => Reading<Choice> {
  const choices = [...labels, otherWords]
    .flatMap((words) => Object.entries(words) as [Choice, string][])
    .map(([value, words]) => ({ value, matches: anyOf(words) }));
  return (text) => {
    const choice = choices.find(({ matches }) => matches(text));
    return choice ? { value: choice.value } : { problem: 'unknownChoice' };
  };
}

export const readCondition = choiceReader<Condition>(
  LANGUAGES.map((language) => VOCABULARY[language].condition),
  {
    MINT: 'm, mib, mint in box, mint condition, 민트, 完美',
    NEAR_MINT: 'nm, 니어 민트, 几乎全新, 近新',
    GOOD: 'g, 좋음',
    POOR: '불량, 差',
  },
);

export const readType = choiceReader<FigureType>(
  LANGUAGES.map((language) => VOCABULARY[language].type),
  {
    POP: 'pops, pop vinyl',
    RIDE: 'rides, pop ride, pop rides',
    TOWN: 'towns, pop town, pop towns',
    MOMENT: 'moments, pop moment, pop moments, movie moment, movie moments',
  },
);

const BARE_NUMBER = /^[\d.,]+$/;
const ONLY_IN_INCHES = /^(3[.,]75|[46]([.,]0+)?)$/;

/** A bare 10 could be inches or centimetres, so the title or the other cells must say which. */
export function sizeReader(texts: string[], title: string): (text: string) => Reading<Size> {
  const unit = titleUnit(title) || (texts.some((text) => ONLY_IN_INCHES.test(text)) ? '"' : '');
  return (text) => {
    const value = sizeInCell(BARE_NUMBER.test(text) ? text + unit : text);
    return value ? { value } : { problem: 'unknownChoice' };
  };
}

type TickReader = (text: string) => boolean | undefined;

/** An X is a tick, except beside O or another tick and in a Korean sheet, where it says no. */
export function tickReader(texts: Iterable<string>, title: string): TickReader {
  const crossIsNo = /[가-힣]/.test(title) || [...texts].some((text) => /^[o○✓✔√]$/i.test(text));
  return (text) => {
    if (isNo(text) || (crossIsNo && titleKey(text) === 'x')) return false;
    return isYes(text) || undefined;
  };
}

export function readProtector(text: string, ticked: TickReader): Reading<boolean> {
  const value = ticked(text);
  if (value !== undefined) return { value };
  return isKindOfCase(text) ? { value: true, unread: text } : { problem: 'unknownChoice' };
}

const MOST_VARIANT_WORDS = 8;

/** Null unless every word belongs to a variant: `Non chase` is no Chase. */
function variantsSpelled(words: string[]): Variant[] | null {
  if (words.length === 0) return [];
  if (words.length > MOST_VARIANT_WORDS) return null;
  for (let count = words.length; count > 0; count--) {
    const variant = variantFromWord(words.slice(0, count).join(' '));
    const rest = variant && variantsSpelled(words.slice(count));
    if (rest) return [variant, ...rest];
  }
  return null;
}

/** A list such as `chase|glow`, or a tick in a column that is named after one variant. */
export function readVariants(text: string, title: string, ticked: TickReader): Reading<Variant[]> {
  const named = variantFromWord(title);
  if (named && ticked(text)) return { value: [named] };
  const value: Variant[] = [];
  const unknown: string[] = [];
  for (const part of text.split(/\s*(?:[,;|/+&，、\n]|\band\b)\s*/)) {
    if (!part || isOrdinary(part) || ticked(part) === false) continue;
    const found = variantsSpelled(part.split(/\s+/));
    if (found) value.push(...found);
    else unknown.push(part);
  }
  if (unknown.length === 0) return { value };
  return { value, problem: 'unknownChoice', unread: value.length > 0 ? unknown.join(', ') : text };
}

/** Whether the row's figure is on the shelf. */
export function readOwnership(text: string, title: string, ticked: TickReader): Reading<boolean> {
  const tick = ticked(text);
  if (isOwned(text)) return { value: true };
  if (isOnOffer(text)) return { value: true, unread: text };
  if (isNotOwned(text) || /^(sold|traded) (to|for|on|in|\W*\d)/i.test(text))
    return { value: false };
  if (tick !== undefined) return { value: tick !== isNotOwned(title) };
  // Under Sold, a date or a price says as much as a tick.
  return isNotOwned(title) && /[1-9]/.test(text) ? { value: false } : { problem: 'unknownChoice' };
}

/** In a checklist the owned rows are ticked and the others are blank. */
export function isChecklist(texts: string[], title: string, ticked: TickReader): boolean {
  return texts.length > 0 && !isNotOwned(title) && texts.every(ticked);
}

const QUANTITY = /^[x×]? ?(\d+|\d{1,3}(?:,\d{3})+)(?:[.,]00?)? ?(?:[x×개个個件只]|pcs?|ea)?$/i;

export function readQuantity(text: string): Reading<number> {
  const digits = QUANTITY.exec(plainNumerals(text))?.[1];
  return digits ? { value: Number(digits.replace(/,/g, '')) } : { problem: 'badQuantity' };
}

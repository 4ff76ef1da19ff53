// The names that collectors give their columns in English, Korean and Chinese.
import { fold } from '../search/fold';
import { LANGUAGES, VOCABULARY } from '../vocabulary';
import type { ColumnRole } from './columns';

/** What an export writes that is not a figure's field. */
export const EXPORT_WORDS = {
  en: { gain: 'Gain', gainPercent: 'Gain %', valuedOn: 'Last valued', yes: 'Yes', no: 'No' },
  ko: { gain: '손익', gainPercent: '수익률 %', valuedOn: '최근 평가일', yes: '예', no: '아니요' },
  zh: { gain: '盈亏', gainPercent: '收益率 %', valuedOn: '最近估值日期', yes: '是', no: '否' },
};

/** A tick under one of these says that the figure is not on the shelf. */
export const NOT_OWNED_TITLES =
  'sold, date sold, sold date, sold on, traded, wanted, want, wishlist, on wishlist, ' +
  '판매 완료, 위시, 위시리스트, 已售, 已出, 已售出, 想要, 心愿单';

/** Each role's titles besides the app's own labels, the surest first. */
const TITLES: Record<Exclude<ColumnRole, 'leaveOut'>, string> = {
  name:
    'item name, figure name, pop name, product name, character name, character, title, figure, ' +
    'item, product, pop, 상품명, 제품명, 피규어명, 피규어 이름, 캐릭터명, 캐릭터, 품명, 피규어, 제목, ' +
    '商品名称, 产品名称, 手办名称, 名字, 品名, 角色名称, 角色名, 角色, 人物',
  series:
    'series name, franchise, license, licence, fandom, property, show, line, pop line, set, ' +
    'collection, 시리즈명, 작품명, 작품, 라인, 系列名称, 所属系列, 作品, ip',
  itemNumber:
    'reference number, box number, pop number, figure number, series number, number, ' +
    'ref number, ref, 상품 번호, 제품 번호, 박스 번호, 품번, 넘버, 商品编号, 盒号, 货号, 号码',
  categoryId: 'pop category, genre, 분류, 장르, 类别, 品类',
  condition:
    'item condition, figure condition, box condition, packaging condition, cond, status, ' +
    '컨디션, 박스 상태, 成色, 状况, 状态, 盒况',
  size: 'figure size, pop size, scale, height, 사이즈, 높이, 大小, 规格, 高度',
  type: 'product type, figure type, pop type, item type, 유형, 타입, 种类',
  variants:
    'variants, variant flags, variant type, variation, production status, finish, features, ' +
    '변형, 배리언트, 变体, 版本, 特殊款',
  purchasePrice:
    'price paid, paid, amount paid, paid price, purchase cost, bought for, buy price, cost, ' +
    'price, 구매 가격, 구입가, 구입 가격, 구매 금액, 가격, 购买价, 购入价, 购入价格, 入手价, 买入价, 成本, 价格',
  currentValue:
    'estimated value, est value, market value, current market value, value, current price, ' +
    'market price, worth, 현재가, 현재 시세, 현재 가격, 시세, 가치, 当前价格, 现价, 市场价, 市值, 估值, 估价, 价值',
  purchaseDate:
    'date purchased, date of purchase, purchased on, purchased at, date bought, bought on, ' +
    'date acquired, acquired at, acquired on, acquisition date, acquired, purchased, date, ' +
    '구매 날짜, 구매 일자, 구입일, 구입 날짜, 날짜, 购买时间, 购入日期, 入手日期, 入手时间, 日期',
  hasProtector:
    'protector, has protector, in protector, pop protector, protected, case, ' +
    '프로텍터, 케이스, 保护壳, 保护套',
  sellingUrl:
    'selling link, sale link, listing url, listing link, url, link, 판매 url, 링크, 销售链接, 链接, 网址',
  notes:
    'note, private notes, comments, comment, remarks, description, 비고, 노트, 설명, 说明, 笔记',
  quantity:
    'quantity, qty, quantity owned, qty owned, number owned, copies, count, owned, have, ' +
    '수량, 보유 수량, 개수, 数量, 个数, 件数',
  status:
    'status, ownership, collection status, owned, own, have, in collection, have/want, own/want, ' +
    `상태, 보유, 보유 여부, 보유 상태, 소장 여부, 状态, 拥有, 是否拥有, 持有状态, 收藏状态, ${NOT_OWNED_TITLES}`,
  valuedOn: 'valued on, date valued, valuation date, value date, 평가일, 估值日期',
  keepInNotes:
    'storage location, location, shelf, exclusive, sticker, store, retailer, purchased from, ' +
    'bought from, seller, vaulted, signed, barcode, upc, 보관 장소, 보관 위치, 위치, 구매처, ' +
    '存放位置, 位置, 购买渠道, 限定',
};

export interface Meaning {
  role: ColumnRole;
  /** Of two columns that could take a role, the one with the lower rank gets it. */
  rank: number;
}

const BRACKETED = /[([（【]([^)\]）】]*)[)\]）】]\s*$/;
/** `Price (USD)` is a price paid, and `Price (retail)` is not. */
const UNIT = /^(?!rrp)\S{1,3}$|inch|\/|yy|optional|required/i;
const TRAILING_CURRENCY = /[ _](?:in )?(?:usd|cad|aud|eur|gbp|krw|cny|rmb)$/i;
const LONGEST_TITLE = 60;

function headingKey(title: string): string {
  return fold(title.replace(/[#＃№]|(?:\b|_)(?:no|nr|num)\b/gi, 'number'));
}

const meanings = new Map<string, Meaning[]>();
for (const [role, usual] of Object.entries(TITLES) as [ColumnRole, string][]) {
  const own = LANGUAGES.flatMap((language) => {
    const labels: Record<string, string> = {
      ...VOCABULARY[language].field,
      ...EXPORT_WORDS[language],
    };
    return labels[role] ?? [];
  });
  [...own, ...usual.split(', ')].forEach((title, place) => {
    const key = headingKey(title);
    const rank = Math.max(0, place + 1 - own.length);
    meanings.set(key, [...(meanings.get(key) ?? []), { role, rank }]);
  });
}

/** A few titles have two meanings: `상태` heads both conditions and "sold". */
export function titleMeanings(title: string): Meaning[] {
  if (!title || title.length > LONGEST_TITLE) return [];
  const bare = title.replace(UNIT.test(titleUnit(title)) ? BRACKETED : TRAILING_CURRENCY, '');
  return meanings.get(headingKey(title)) ?? meanings.get(headingKey(bare)) ?? [];
}

/** The `cm` of `Height (cm)`. */
export function titleUnit(title: string): string {
  return BRACKETED.exec(title)?.[1]?.trim() ?? '';
}

/** Sheets in Korean and Chinese write a decimal point and put the year first. */
export function isEastAsian(title: string): boolean {
  return /[가-힣一-鿿]/.test(title);
}

// What must and must not find a figure. The tests hold search to it; the benchmark scores others.
import type { FigureSummary } from '../inventory/figure';
import { PRESET_ID } from '../inventory/presets';

interface Example {
  owned: Partial<FigureSummary> & { name: string };
  found: string[];
  notFound?: string[];
}

const PIKACHU = ['ㅍ', '피', '핔', '피카', '피캋', '피카츄', 'ㅍㅋㅊ'];

const EXAMPLES: Example[] = [
  {
    owned: { name: 'Forest Ranger', series: 'Trail Heroes', itemNumber: '42' },
    found: ['ranger 42', '#0', '#04', '#042 forest', '＃４２', 'HEROES trail'],
    notFound: ['ranger 43'],
  },
  { owned: { name: 'Batman', itemNumber: '01' }, found: ['batman 1', '#01'] },
  { owned: { name: 'Chef', itemNumber: 'SE-07' }, found: ['se07', 'SE-07', 'se 07'] },
  { owned: { name: 'Spider-Man' }, found: ['spiderman', 'spider man'] },
  { owned: { name: 'Spiderman' }, found: ['spider-man', 'spider man'] },
  { owned: { name: 'Iron Man' }, found: ['ironman'] },
  { owned: { name: 'Dr. Strange' }, found: ['dr strange'] },
  { owned: { name: 'C-3PO' }, found: ['c3po'] },
  { owned: { name: "T'Challa" }, found: ['T’Challa', 'tchalla'] },
  { owned: { name: 'Lilo & Stitch' }, found: ['lilo and stitch', 'lilo & stitch', 'lilo stitch'] },
  { owned: { name: 'Pepé Le Pew' }, found: ['PEPE'] },
  { owned: { name: 'King Zøg' }, found: ['zog'] },
  { owned: { name: 'Robo™' }, found: ['robo'], notFound: ['robotm'] },
  {
    owned: { name: 'Diver', series: 'Wave 4', itemNumber: '2' },
    found: ['wave 4'],
    notFound: ['42'],
  },
  { owned: { name: '100% Wool' }, found: ['100%'], notFound: ['1%l'] },
  { owned: { name: 'ガンダム' }, found: ['ガンダム', 'ｶﾞﾝﾀﾞﾑ'], notFound: ['カンタム'] },
  { owned: { name: '피카츄' }, found: PIKACHU },
  { owned: { name: '피카츄'.normalize('NFD') }, found: PIKACHU },
  { owned: { name: '울버린' }, found: ['울', '욻', '울버', '울벌'] },
  {
    owned: { name: '钢铁侠' },
    found: ['铁', '鋼鐵俠', 'gang tie', 'gangtiexia', 'gtx'],
    notFound: ['angt'],
  },
  { owned: { name: 'Usher', categoryId: PRESET_ID.MOVIES }, found: ['movies', '영화', '电影'] },
];

export const LOOKUP_EXAMPLES = EXAMPLES.flatMap(({ owned, found, notFound = [] }) =>
  [...found, ...notFound].map((query) => ({ owned, query, isFound: found.includes(query) })),
);

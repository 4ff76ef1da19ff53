// The sample collection. Every name, series, amount and link is invented.
import dayjs from 'dayjs';

import { localDay } from '../../inventory/dates';
import type { Condition, Money, Size } from '../../inventory/figure';
import type { FigureRecord } from '../records';

const CATEGORY_OF = {
  'Trail Heroes': 'Movies',
  'Midnight Matinee': 'Movies',
  'Star Patrol': 'TV',
  'Bake Brigade': 'TV',
  'Deep Dungeon': 'Games',
  'Folded Tales': 'Animation',
  'Clockwork Band': 'Music',
  'Puddle League': 'Sports',
  'Teapot Ronin': 'Anime',
  'Harbour & Hex': 'Board games',
  '트레일 히어로즈': 'Movies',
  '달빛 분식': 'Animation',
  云上茶馆: 'Animation',
  竹林快递: 'Games',
};

type Row = [
  name: string,
  series: keyof typeof CATEGORY_OF,
  itemNumber: string | null,
  size: Size | null,
  condition: Condition | null,
  price: Money | null,
  value: Money | null,
  extras?: Partial<FigureRecord>,
];

const listing = (slug: string) => `https://market.example/listing/${slug}`;

/** In the order in which they were bought. */
// prettier-ignore
const ROWS: Row[] = [
  ['Forest Ranger', 'Trail Heroes', '42', 'JUMBO', 'MINT', '45.00', '120.00', { photos: 3, history: 8, hasProtector: true, sellingUrl: listing('forest-ranger-jumbo'), notes: 'Spring convention, hall B. The receipt is in the blue folder.' }],
  ['Captain Comet', 'Star Patrol', '118', 'STANDARD', 'NEAR_MINT', '12.99', '85.00', { photos: 3, history: 7, variants: ['CHASE'], hasProtector: true, notes: 'Found at the back of a supermarket shelf, at the normal price.' }],
  ['Moss Golem', 'Deep Dungeon', '7', 'SUPER_SIZED', 'MINT', '24.99', '64.50', { photos: 3, variants: ['GLOW'], hasProtector: true }],
  ['Chef Éclair', 'Bake Brigade', 'SE-07', 'STANDARD', 'GOOD', '18.00', '32.00', { photos: 3, sellingUrl: 'https://swap.example/chef-eclair' }],
  ['Tin Drummer', 'Clockwork Band', '203', 'STANDARD', 'FAIR', '22.00', '19.00', { photos: 2, variants: ['CHROME'], notes: 'Window is scratched. Would swap for a better box.' }],
  ['Night Owl', 'Trail Heroes', '44', 'SUPER_SIZED', 'NEAR_MINT', '19.99', '28.00', { photos: 2 }],
  ['River Guide', 'Trail Heroes', '43', 'STANDARD', 'MINT', '12.99', '16.50'],
  ['Paper Fox', 'Folded Tales', '12', 'STANDARD', 'MINT', '11.99', '14.00', { photos: 1 }],
  ['Dune Ranger', 'Star Patrol', '421', 'STANDARD', 'MINT', '12.99', '11.00'],
  ['Forest Ranger', 'Trail Heroes', '42', 'STANDARD', 'MINT', '20.00', '55.00', { photos: 2, variants: ['FLOCKED'], hasProtector: true }],
  ['Forest Ranger', 'Trail Heroes', '42', 'STANDARD', 'GOOD', '15.00', '40.00', { notes: 'Small crease on the top flap.' }],
  ['Lantern Thief', 'Deep Dungeon', '3', 'STANDARD', 'NEAR_MINT', '11.99', '21.00'],
  ['숲지기', '트레일 히어로즈', '52', 'JUMBO', 'MINT', '42.00', '58.00', { photos: 2, notes: '서울 여행에서 산 한정판.' }],
  ['숲지기', '트레일 히어로즈', '52', 'STANDARD', 'GOOD', '14.00', '26.00', { variants: ['CHASE'] }],
  ['Count Popcorn', 'Midnight Matinee', '301', 'STANDARD', 'MINT', '14.99', '47.00', { photos: 3, variants: ['CHASE', 'GLOW'], hasProtector: true }],
  ['Ensign Nebula', 'Star Patrol', '119', 'STANDARD', 'NEAR_MINT', '12.99', '13.50'],
  ['Sourdough Sam', 'Bake Brigade', '61', null, 'GOOD', '8.00', '9.50'],
  ['茶博士', '云上茶馆', '88', 'SUPER_SIZED', 'MINT', '23.00', '44.00', { photos: 3, notes: '朋友送的生日礼物，盒子未拆。' }],
  ['Brass Cellist', 'Clockwork Band', '204', 'STANDARD', 'MINT', '12.99', '17.00'],
  ['Mudlark Keeper', 'Puddle League', '01', 'STANDARD', 'NEAR_MINT', '10.99', '8.00'],
  ['Oolong the Wanderer', 'Teapot Ronin', '510', 'STANDARD', 'MINT', '13.99', '38.00', { photos: 2, sellingUrl: listing('oolong-510') }],
  ['Cellar Dragon', 'Deep Dungeon', '10', 'JUMBO', 'NEAR_MINT', '49.99', '96.00', { photos: 3, history: 6, notes: 'Too tall for the cabinet. Lives on top of the bookcase.' }],
  ['Captain Comet with Moon Buggy', 'Star Patrol', '25', 'SUPER_SIZED', 'GOOD', '29.99', '36.00', { type: 'RIDE' }],
  ['Paper Crane', 'Folded Tales', '13', 'STANDARD', 'NEAR_MINT', '11.99', '11.99'],
  ['Lighthouse Trader', 'Harbour & Hex', '5', 'STANDARD', 'MINT', '15.00', '24.00', { photos: 1 }],
  ['Swamp Usher', 'Midnight Matinee', '302', null, 'FAIR', '4.00', '7.50', { notes: 'From a mixed lot at a car boot sale.' }],
  ['떡볶이 요정', '달빛 분식', '71', 'STANDARD', 'MINT', '13.00', '22.00', { photos: 2 }],
  ['Ranger Station', 'Trail Heroes', '09', 'SUPER_SIZED', 'NEAR_MINT', '34.99', '41.00', { type: 'TOWN' }],
  ['Madame Meringue', 'Bake Brigade', '62', 'STANDARD', 'MINT', '12.99', '18.00', { variants: ['FLOCKED'] }],
  ['熊猫邮差', '竹林快递', '166', 'JUMBO', 'NEAR_MINT', '46.00', '72.00', { photos: 3, variants: ['FLOCKED'] }],
  ['Bone Librarian', 'Deep Dungeon', '4', 'STANDARD', 'POOR', '11.99', '5.00', { notes: 'Box crushed in the post. The figure is fine.' }],
  ['Wind-Up Soprano', 'Clockwork Band', '205', 'STANDARD', 'MINT', '16.00', '29.00', { photos: 1, variants: ['CHROME'] }],
  ['Admiral Quasar', 'Star Patrol', '120', 'JUMBO', 'GOOD', '54.99', '39.00', { sellingUrl: listing('admiral-quasar') }],
  ['Kettle Spirit', 'Teapot Ronin', '511', 'STANDARD', 'NEAR_MINT', '13.99', '25.00', { variants: ['GLOW'] }],
  ['Drizzle Striker', 'Puddle League', '09', null, 'GOOD', '6.00', null],
  ['The Projectionist', 'Midnight Matinee', '303', 'STANDARD', 'MINT', '0.00', '27.00', { photos: 2, notes: 'A present from Jo.' }],
  ['云朵掌柜', '云上茶馆', '89', 'STANDARD', 'NEAR_MINT', '12.00', '15.00'],
  ['Cardboard Knight', 'Folded Tales', '14', 'SUPER_SIZED', 'MINT', '21.99', '30.00', { photos: 2 }],
  ['Campfire at Dusk', 'Trail Heroes', '50', 'SUPER_SIZED', 'MINT', '32.99', '35.00', { type: 'MOMENT' }],
  ['Wool Baron', 'Harbour & Hex', '6', 'STANDARD', 'NEAR_MINT', '15.00', '14.00'],
  ['김밥 대장', '달빛 분식', '72', null, 'NEAR_MINT', '13.00', '16.00'],
  ['Gloom Snail', 'Deep Dungeon', '8', 'STANDARD', 'MINT', '11.99', '12.50'],
  ['Orbit Pup', 'Star Patrol', '121', 'STANDARD', 'MINT', '14.99', '33.00', { photos: 3, variants: ['FLOCKED'], hasProtector: true }],
  ['Señor Churro', 'Bake Brigade', '63', 'STANDARD', 'NEAR_MINT', null, '15.00'],
  ['Matcha Monk', 'Teapot Ronin', '512', 'SUPER_SIZED', 'MINT', '22.99', '26.50'],
  ['Summit Scout', 'Trail Heroes', '45', 'STANDARD', 'NEAR_MINT', '12.99', '13.00'],
  ['竹笋骑手', '竹林快递', '167', null, 'MINT', '26.00', '31.00', { type: 'RIDE' }],
  ['Coach Galosh', 'Puddle League', '12', 'STANDARD', 'MINT', '10.99', '12.00', { photos: 1 }],
  ['Balcony Phantom', 'Midnight Matinee', '304', 'STANDARD', 'NEAR_MINT', '14.99', '20.00', { variants: ['GLOW'] }],
  ['Maestro Sprocket', 'Clockwork Band', '200', 'JUMBO', 'MINT', '44.99', '52.00', { photos: 2 }],
  ['Captain Comet', 'Star Patrol', '118', 'STANDARD', 'MINT', '12.99', '15.00', { sellingUrl: 'https://swap.example/captain-comet', notes: 'Spare, for trading.' }],
  ['Dice Smuggler', 'Harbour & Hex', null, null, null, '5.00', null],
  ['Confetti Whale', 'Folded Tales', '15', 'SUPER_SIZED', 'MINT', '21.99', '23.00'],
  ['Mushroom Squire', 'Deep Dungeon', '9', 'STANDARD', 'MINT', '11.99', '13.00'],
  ['Ticket Booth Mummy', 'Midnight Matinee', '305', 'STANDARD', 'GOOD', '9.00', '10.00'],
  ['Lady Jasmine Steam', 'Teapot Ronin', '513', 'STANDARD', 'MINT', '13.99', '16.00'],
  ['Map Maker', 'Trail Heroes', '46', 'STANDARD', 'MINT', '12.99', '12.99', { history: 1 }],
];

const LONG_WINDED: FigureRecord = {
  name: 'Her Most Serene Excellency the Grand Cartographer of the Upper Marshes in Ceremonial Rain Gear (Anniversary Edition)',
  series:
    'The Remarkably Long and Mostly Damp Expeditions of the Royal Society of Puddle Surveyors',
  itemNumber: 'CON-EXCLUSIVE-000128',
  category: 'Animation',
  size: 'SUPER_SIZED',
  condition: 'NEAR_MINT',
  type: 'MOMENT',
  variants: ['CHASE', 'CHROME', 'FLOCKED', 'GLOW'],
  purchasePrice: '35.00',
  currentValue: '17.50',
  history: 3,
  hasProtector: true,
  sellingUrl: `${listing('grand-cartographer-of-the-upper-marshes-in-ceremonial-rain-gear')}?edition=anniversary&shipping=tracked`,
  notes: [
    'Queued for three hours on the last day of the convention and got the last but one. The sticker on the window is the numbered kind, not the shared one that shops had a month later.',
    'The box has a soft corner at the bottom left and a faint line along the lid. The umbrella is a separate piece, taped inside the insert: do not shake it.',
    'Listed once already and withdrawn. Would only trade for the Cellar Dragon in chrome.',
  ].join('\n\n'),
};

/** Dates count back from `today`, so the sample always covers the past year. */
export function sampleRecords(today: Date): FigureRecord[] {
  const bought = ROWS.map((row, index): FigureRecord => {
    const [name, series, itemNumber, size, condition, purchasePrice, currentValue, extras] = row;
    const purchased = dayjs(today).subtract(360 - index * 6, 'day');
    return {
      name,
      series,
      itemNumber,
      category: CATEGORY_OF[series],
      size,
      condition,
      type: 'POP',
      purchasePrice,
      currentValue,
      purchaseDate: localDay(purchased.toDate()),
      history: 2 + Math.floor((ROWS.length - index) / 15),
      ...extras,
    };
  });
  // The list opens on the last added, and those should have pictures and long histories.
  return [{ name: 'Mystery Astronaut' }, LONG_WINDED, ...bought.reverse()];
}

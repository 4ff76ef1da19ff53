// A few figures for tests to start from.
import type { FigureRecord } from '../../../dev/records';

export const RANGER = {
  name: 'Forest Ranger',
  series: 'Trail Heroes',
  itemNumber: '42',
  category: 'Movies',
  condition: 'MINT',
  size: 'STANDARD',
  purchasePrice: '15.00',
  currentValue: '40.00',
} satisfies FigureRecord;

export const JUMBO_RANGER = {
  ...RANGER,
  size: 'JUMBO',
  currentValue: '120.00',
} satisfies FigureRecord;

export const OWL = {
  name: 'Night Owl',
  series: 'Trail Heroes',
  itemNumber: '44',
  category: 'Movies',
  condition: 'GOOD',
  size: 'SUPER_SIZED',
  variants: ['CHASE'],
  currentValue: '28.00',
} satisfies FigureRecord;

export const GOLEM = {
  name: 'Moss Golem',
  series: 'Deep Dungeon',
  itemNumber: '7',
  category: 'Board games',
  condition: 'MINT',
  size: 'JUMBO',
  variants: ['GLOW'],
  currentValue: '100.00',
} satisfies FigureRecord;

export const THREE = [RANGER, OWL, GOLEM];
/** The order of the list until another sort is chosen. */
export const THREE_BY_VALUE = [GOLEM.name, RANGER.name, OWL.name];

/** A history entry at noon on that day of March 2024. */
export const inMarch = (day: number, value: string) => ({
  value,
  recordedAt: new Date(Date.UTC(2024, 2, day, 12)).toISOString(),
});

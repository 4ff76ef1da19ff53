// Which figures hold each word, and which of those words a mistyped one is near.
import SearchableMap from 'minisearch/SearchableMap';

import type { FigureSummary } from '../figure';
import { numberKey, plainWords, spellOut } from './fold';
import { baseName } from './names';
import { splitSyllables } from './scripts';

/** The figures that hold a word in each field, as places in `WordIndex.figures`. */
export interface Entry {
  word: string;
  inName: number[];
  inSeries: number[];
  /** For two words run together (`ironman`), the entries of both. */
  parts?: Entry[];
}

const LIKENESS = { begun: 0.6, oneSlip: 0.75, twoSlips: 0.5 };
const MOST_REMEMBERED = 200;

export function splitWords(text: string): string[] {
  return splitSyllables(spellOut(plainWords(text)).replace(/\d+/g, ' $& '));
}

/** The word with each pair of neighbours swapped, which edit distance would count as two slips. */
function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, i) => word.slice(0, i) + word.charAt(i + 1) + word.charAt(i) + word.slice(i + 2),
  );
}

export class WordIndex {
  /** A removed figure leaves a null, so that the other places hold. */
  readonly figures: (FigureSummary | null)[];
  /** How many letters each name has. Only the figures indexed so far have one. */
  readonly nameLengths: number[] = [];
  readonly byNumber = new Map<string, number[]>();

  private readonly entries = new Map<string, Entry>();
  /** The same entries in a tree, which is slower to read but finds near words. */
  private readonly tree = new SearchableMap<Entry>();
  private readonly seriesEntries = new Map<string, Entry[]>();
  private readonly remembered = new Map<string, Map<Entry, number>>();

  constructor(figures: readonly FigureSummary[]) {
    this.figures = figures.slice();
  }

  replace(gone: readonly FigureSummary[], added: readonly FigureSummary[]): void {
    for (const figure of gone) this.figures[this.figures.indexOf(figure)] = null;
    this.figures.push(...added);
  }

  /** Indexes up to `count` more figures. True once none is left. */
  advance(count: number): boolean {
    const start = this.nameLengths.length;
    this.figures.slice(start, start + count).forEach((figure, i) => {
      this.nameLengths.push(figure ? this.add(figure, start + i) : 0);
    });
    return this.nameLengths.length === this.figures.length;
  }

  exactly(word: string): Entry | undefined {
    return this.entries.get(word);
  }

  /** The entries that a word may have been meant as, each with its likeness, up to 1. */
  near(word: string): Map<Entry, number> {
    if (this.remembered.size > MOST_REMEMBERED) this.remembered.clear();
    const found = this.remembered.get(word) ?? this.findNear(word);
    this.remembered.set(word, found);
    return found;
  }

  private findNear(word: string): Map<Entry, number> {
    const exact = this.entries.get(word);
    const found = new Map<Entry, number>(exact && [[exact, 1]]);
    if (word.length < 3 || /\d/.test(word)) return found;

    // A word that is in the collection was probably meant as typed.
    const note = (entry: Entry | undefined, likeness: number) => {
      if (entry && !found.has(entry)) found.set(entry, exact ? likeness / 2 : likeness);
    };
    const noteSlips = (slips: number, likeness: number) =>
      this.tree.fuzzyGet(word, slips).forEach(([entry]) => {
        // Any three letters are one slip from some short word.
        if (word.length > 3 || entry.word.length > 3) note(entry, likeness);
      });

    for (const swapped of swapsOf(word)) note(this.entries.get(swapped), LIKENESS.oneSlip);
    noteSlips(1, LIKENESS.oneSlip);
    for (const entry of this.tree.atPrefix(word).values()) {
      if (word.length > (entry.parts?.[0]?.word.length ?? 0)) note(entry, LIKENESS.begun);
    }
    if (word.length >= 7 && found.size === 0) noteSlips(2, LIKENESS.twoSlips);
    return found;
  }

  private entryFor = (word: string): Entry => {
    let entry = this.entries.get(word);
    if (!entry) {
      entry = { word, inName: [], inSeries: [] };
      this.entries.set(word, entry);
      this.tree.set(word, entry);
      if (this.remembered.size) this.remembered.clear();
    }
    return entry;
  };

  /** Returns the length of the figure's name. */
  private add({ name, series, itemNumber }: FigureSummary, place: number): number {
    const words = [...new Set(splitWords(baseName(name).base))];
    const entries = words.map(this.entryFor);
    entries.forEach((entry) => entry.inName.push(place));
    const opening = words.slice(0, 2).join('');
    if (words.length > 1 && !/\d/.test(opening))
      this.entryFor(opening).parts ??= entries.slice(0, 2);

    if (series) {
      const known =
        this.seriesEntries.get(series) ?? [...new Set(splitWords(series))].map(this.entryFor);
      this.seriesEntries.set(series, known);
      for (const entry of known) if (!entries.includes(entry)) entry.inSeries.push(place);
    }
    if (itemNumber) {
      const number = numberKey(itemNumber);
      const places = this.byNumber.get(number) ?? [];
      this.byNumber.set(number, places);
      places.push(place);
    }
    return words.join('').length;
  }
}

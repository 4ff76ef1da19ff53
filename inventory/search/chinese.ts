// Makes traditional and simplified characters one, and reads them as pinyin.
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import { Converter } from 'opencc-js/t2cn';
import { pinyin } from 'pinyin-pro';

import { HAN } from './scripts';

const converter = once(() => Converter({ from: 't', to: 'cn' }));

/** One character at a time, so that part of a name folds as it does inside the whole name. */
export const simplify = memoize((character: string) => converter()(character));

/** Replaces each piece that is a Chinese character by its syllable, with `v` for `ü` as it is typed. */
export function toPinyin(pieces: readonly string[]): string[] {
  const phrase = pieces.map((piece) => HAN.exec(piece)?.[0] ?? ' ').join('');
  const syllables = pinyin(phrase, { type: 'array', toneType: 'none', v: true });
  return pieces.map((piece, i) => syllables[i]?.trim() || piece);
}

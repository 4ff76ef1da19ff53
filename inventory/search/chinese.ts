// Makes traditional and simplified characters one, and reads them as pinyin.
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import { Converter } from 'opencc-js/t2cn';
import { pinyin } from 'pinyin-pro';

import { HAN } from './scripts';

const converter = once(() => Converter({ from: 'hk', to: 'cn' }));

/** One character at a time, so that part of a name folds as it does inside the whole name. */
export const simplify = memoize((character: string) => converter()(character));

/** Replaces each piece that is a Chinese character by its syllable. `ü` is typed as `v`. */
export function toPinyin(pieces: readonly string[]): string[] {
  // The library would split a character outside the basic plane in two, and has no reading for it.
  const phrase = pieces
    .map((piece) => (piece.length === 1 && HAN.test(piece) ? piece : ' '))
    .join('');
  const syllables = pinyin(phrase, { type: 'array', toneType: 'none', v: true });
  return pieces.map((piece, i) => syllables[i]?.trim() || piece);
}

// Checks the text that is shared and the link that is opened.
import { expect, test } from '@jest/globals';

import { openableUrl, shareText } from './share';

const bare = { name: 'Forest Ranger', series: null, itemNumber: null, sellingUrl: null };

test('shared text has the name, series, number and link', () => {
  const full = {
    ...bare,
    series: 'Trail Heroes',
    itemNumber: '42',
    sellingUrl: 'https://shop.example/42',
  };
  expect(shareText(full)).toBe('Forest Ranger · Trail Heroes · #42\nhttps://shop.example/42');
});

test('missing parts leave no gap, and a typed # is not doubled', () => {
  expect(shareText(bare)).toBe('Forest Ranger');
  expect(shareText({ ...bare, itemNumber: '#42' })).toBe('Forest Ranger · #42');
});

test('only the scheme and spaces of a link change', () => {
  expect(openableUrl('HTTPS://Shop.example/A b?c=%20')).toBe('https://Shop.example/A%20b?c=%20');
});

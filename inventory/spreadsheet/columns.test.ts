// Checks which role each column is given.
import { expect, test } from '@jest/globals';

import { preview } from '../../test/spreadsheets';
import { assignRole } from './columns';

test.each([
  [
    'Character,Franchise,Box No.,Price paid (USD),Est. Value,QTY',
    'name series itemNumber purchasePrice currentValue quantity',
  ],
  [
    '상품명,작품,품번,구입가,시세,수량',
    'name series itemNumber purchasePrice currentValue quantity',
  ],
  [
    '角色,作品,货号,入手价（元）,市场价,数量',
    'name series itemNumber purchasePrice currentValue quantity',
  ],
  ['名稱,編號,購買價格,備註', 'name itemNumber purchasePrice notes'],
  ['Title,Name,#,Box number', 'keepInNotes name keepInNotes itemNumber'],
  ['Name,Name,Release date,Retail price,Gain', 'name keepInNotes leaveOut leaveOut leaveOut'],
  ['Name,Chase?,GITD,Notes,Comments', 'name variants variants notes notes'],
  ['Name,Price (retail),Date (sold)', 'name leaveOut status'],
])('%s', async (titles, roles) => {
  expect((await preview(`${titles}\nFox`)).roles.join(' ')).toBe(roles);
});

test.each([
  ['상태', '최상', 'condition'],
  ['상태', '판매 완료', 'status'],
  ['상태', '', 'condition'],
  ['Status', 'Mint', 'condition'],
  ['Status', '', 'status'],
  ['Owned', '2', 'quantity'],
  ['Owned', 'TRUE', 'status'],
])('%s over %j is the %s', async (title, cell, role) => {
  expect((await preview(`Name,${title}\nFox,${cell}`)).roles[1]).toBe(role);
});

test('a column that only counts the rows is not the item number', async () => {
  const { roles } = await preview('No.,Name\n1,Fox\n2,Owl\n3,Golem\n4,Chef\n5,Scout');
  expect(roles).toEqual(['leaveOut', 'name']);
});

test('a column that loses its role is kept in Notes, unless the role can be shared', () => {
  expect(assignRole(['name', 'notes', 'leaveOut'], 2, 'name')).toEqual([
    'keepInNotes',
    'notes',
    'name',
  ]);
  expect(assignRole(['name', 'notes', 'leaveOut'], 2, 'notes')).toEqual(['name', 'notes', 'notes']);
});

// Checks gains, their rounding, and zero and missing amounts.
import { expect, test } from '@jest/globals';

import { gainOf } from './gain';

test.each([
  ['15.00', '40.00', '25.00', '166.7', 'up'],
  ['0.00', '10.00', '10.00', null, 'up'],
  ['10.00', '0.00', '-10.00', '-100.0', 'down'],
  ['80.00', '81.00', '1.00', '1.3', 'up'],
  ['80.00', '79.00', '-1.00', '-1.3', 'down'],
  ['20.00', '20.15', '0.15', '0.8', 'up'],
  ['100.00', '99.99', '-0.01', '0.0', 'down'],
  ['40.00', '40.00', '0.00', '0.0', 'flat'],
  ['0.00', '0.00', '0.00', null, 'flat'],
])('%s to %s gains %s, or %s percent', (price, value, amount, percent, direction) => {
  expect(gainOf(price, value)).toEqual({ amount, percent, direction });
});

test('there is no gain without both amounts', () => {
  expect(gainOf(null, '40.00')).toBeNull();
  expect(gainOf('15.00', null)).toBeNull();
});

import { VIAL } from '../../../test/support/doseFixtures';
import { listStockAlerts } from './stockStatus';

test.each([
  ['stock at the threshold', { quantityOnHand: 3, reorderAt: 3 }, ['low']],
  ['stock above the threshold', { quantityOnHand: 3.001, reorderAt: 3 }, []],
  ['an imported product', { quantityOnHand: 0, strength: null, reorderAt: null }, []],
  ['expiry yesterday', { expiresOn: '2027-01-10' }, ['expired']],
  ['expiry today', { expiresOn: '2027-01-11' }, ['expiring']],
  ['expiry in 7 days', { expiresOn: '2027-01-18' }, ['expiring']],
  ['expiry in 8 days', { expiresOn: '2027-01-19' }, []],
  ['a past expiry with no stock', { expiresOn: '2027-01-10', quantityOnHand: 0 }, []],
  ['low and expired stock', { expiresOn: '2027-01-10', reorderAt: 10 }, ['expired', 'low']],
  ['a use-within period before opening', { useWithinDays: 1 }, []],
  [
    'a use-within period that ends before the expiry date',
    { openedOn: '2026-12-13', useWithinDays: 28, expiresOn: '2028-01-01' },
    ['expired'],
  ],
  [
    'an expiry date before the end of the use-within period',
    { openedOn: '2027-01-09', useWithinDays: 28, expiresOn: '2027-01-10' },
    ['expired'],
  ],
])('alerts for %s', (_description, overrides, expected) => {
  expect(listStockAlerts({ ...VIAL, ...overrides }, '2027-01-11')).toEqual(expected);
});

import { PRODUCT_IDS } from '../../../functions/src/contract';
import { describeTerms, formatMonthlyPrice, selectOffers } from './offers';

function createStoreOffer(overrides = {}) {
  return {
    productId: PRODUCT_IDS.yearly,
    offerToken: 'base',
    displayPrice: '$39.99',
    price: 39.99,
    currencyCode: 'USD',
    billingPeriod: 'P1Y',
    trialPeriod: '',
    ...overrides,
  };
}

test('yearly comes first, and an unknown product is dropped', () => {
  const productIds = [PRODUCT_IDS.monthly, 'other', PRODUCT_IDS.yearly];
  const offers = selectOffers(productIds.map((productId) => createStoreOffer({ productId })));
  expect(offers.map(({ id }) => id)).toEqual(['yearly', 'monthly']);
});

test('a trial offer is selected over the base plan of its product', () => {
  const trialOffer = createStoreOffer({ offerToken: 'trial', trialPeriod: 'P3D' });
  expect(selectOffers([createStoreOffer(), trialOffer])).toMatchObject([{ offerToken: 'trial' }]);
});

test.each([
  ['P3D', 3],
  ['P2W', 14],
  ['P0D', null],
  ['', null],
])('trial period "%s" is %s days', (trialPeriod, expected) => {
  expect(selectOffers([createStoreOffer({ trialPeriod })])[0].trialDayCount).toBe(expected);
});

test('the terms promise no trial to an ineligible user', () => {
  const [offer] = selectOffers([createStoreOffer()]);
  expect(describeTerms(offer, String)).toMatch(/^\$39\.99 a year\. Renews automatically/);
});

test('the monthly equivalent uses the store currency', () => {
  const [offer] = selectOffers([createStoreOffer({ price: 6000, currencyCode: 'JPY' })]);
  expect(formatMonthlyPrice(offer, 'en-US')).toBe('¥500');
});

import { BUNDLED_PRODUCTS, type DilutionProduct } from '@/content/dilution';

import { describeProductRatio, getUseConditions } from './productFacts';
import { productSchema } from './productSchema';

const UNKNOWN_VALUE_TEXT = 'See the label';

function getProduct(productId: string): DilutionProduct {
  const product = BUNDLED_PRODUCTS.find(({ id }) => id === productId);
  if (!product) throw new Error(`No bundled product has id "${productId}"`);
  return product;
}

it('accepts every bundled product under the saved product schema', () => {
  expect(() => productSchema.array().parse(BUNDLED_PRODUCTS)).not.toThrow();
});

it.each([
  ['glutaraldehyde', ['20–90 min', '20–25 °C', '1.5% or higher', '14–30 days']],
  ['glutaraldehyde-2-4', ['45 min', '25 °C', '1.5%', '14 days']],
  ['opa-manual', ['12 min', '20 °C', '0.3%', '14 days']],
  ['opa-reprocessor', ['5 min', '25 °C', '0.3%', '14 days']],
  ['peroxide-7-5', ['30 min', '20 °C', '6%', '21 days']],
  ['peroxide-2', ['8 min', '20 °C', '1.5%', '21 days']],
  ['peroxide-peracetic', ['15 min', '20 °C', UNKNOWN_VALUE_TEXT, '14 days']],
  ['peracetic-blend', ['25 min', '20 °C', '500 ppm peracetic acid', UNKNOWN_VALUE_TEXT]],
  ['peracetic-reusable', ['7 min', '20 °C', UNKNOWN_VALUE_TEXT, '5 days']],
  ['peracetic-reprocessor', ['5 min', '30 °C', '850 ppm', UNKNOWN_VALUE_TEXT]],
])('matches the source conditions of %s', (productId, expectedValues) => {
  const product = getProduct(productId);
  expect(describeProductRatio(product)).toBe('Ready to use');
  expect(getUseConditions(product, 'metric').map(({ value }) => value)).toEqual(expectedValues);
});

it('converts the temperature for US units', () => {
  expect(getUseConditions(getProduct('glutaraldehyde'), 'us')).toContainEqual({
    label: 'Temperature',
    value: '68–77 °F',
  });
});

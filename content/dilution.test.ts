import {
  BUNDLED_PRODUCTS,
  PRODUCT_CATEGORY_NAMES,
  SAFETY_PROFILES,
  SDS_SECTIONS,
} from './dilution';

it('bundles at least 12 products with unique ids and names', () => {
  expect(BUNDLED_PRODUCTS.length).toBeGreaterThanOrEqual(12);
  expect(new Set(BUNDLED_PRODUCTS.map(({ id }) => id)).size).toBe(BUNDLED_PRODUCTS.length);
  expect(new Set(BUNDLED_PRODUCTS.map(({ name }) => name)).size).toBe(BUNDLED_PRODUCTS.length);
});

it.each(BUNDLED_PRODUCTS)('gives $id a category, a safety profile and notes', (product) => {
  expect(Object.keys(PRODUCT_CATEGORY_NAMES)).toContain(product.category);
  expect(Object.keys(SAFETY_PROFILES)).toContain(product.safetyProfileId);
  expect(product.isHLD).toBe(product.category === 'highLevel');
  expect(product.safetyNotes).not.toBe('');
});

it('numbers the safety data sheet sections from 1 to 16', () => {
  const expectedNumbers = Array.from({ length: 16 }, (_, index) => index + 1);
  expect(SDS_SECTIONS.map(({ number }) => number)).toEqual(expectedNumbers);
});

it('marks only sections 12 to 15 as not enforced', () => {
  const unenforcedSections = SDS_SECTIONS.filter(({ isEnforced }) => !isEnforced);
  expect(unenforcedSections.map(({ number }) => number)).toEqual([12, 13, 14, 15]);
});

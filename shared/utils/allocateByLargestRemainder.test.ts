import fc from 'fast-check';

import { allocateByLargestRemainder } from './allocateByLargestRemainder';

const PROPERTY_OPTIONS = { seed: 150 };
const weightsArbitrary = fc.array(fc.integer({ min: 1, max: 100 }), { minLength: 1 });
const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

describe('allocateByLargestRemainder', () => {
  it.each([
    ['domain', [20, 20, 20, 10, 10, 10, 10], [30, 30, 30, 15, 15, 15, 15]],
    ['CRCST', [15, 21, 21, 21, 9, 5, 8], [22, 32, 32, 32, 13, 7, 12]],
    ['CSPDT', [13, 9, 19, 16, 18, 11, 6, 8], [20, 13, 29, 24, 27, 16, 9, 12]],
  ])('splits 150 questions over the %s weights', (_name, weights, expected) => {
    expect(allocateByLargestRemainder(weights, 150)).toEqual(expected);
  });

  it('prefers a larger remainder to a larger weight', () => {
    expect(allocateByLargestRemainder([7, 3], 2)).toEqual([1, 1]);
  });

  it('breaks a remainder tie by weight', () => {
    expect(allocateByLargestRemainder([1, 3], 2)).toEqual([0, 2]);
  });

  it('breaks a remainder and weight tie by index', () => {
    expect(allocateByLargestRemainder([1, 1, 1], 2)).toEqual([1, 1, 0]);
  });

  it('allocates nothing to a zero weight', () => {
    expect(allocateByLargestRemainder([0, 1, 1], 3)).toEqual([0, 2, 1]);
  });

  it('returns counts that sum to totalCount', () => {
    fc.assert(
      fc.property(weightsArbitrary, fc.nat(1000), (weights, totalCount) => {
        expect(sumValues(allocateByLargestRemainder(weights, totalCount))).toBe(totalCount);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps every count within one of its exact quota', () => {
    fc.assert(
      fc.property(weightsArbitrary, fc.nat(1000), (weights, totalCount) => {
        const counts = allocateByLargestRemainder(weights, totalCount);
        weights.forEach((weight, index) => {
          const quota = (weight * totalCount) / sumValues(weights);
          expect(Math.abs((counts[index] ?? NaN) - quota)).toBeLessThan(1);
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([[[]], [[0, 0]], [[2, -1]], [[0.5, 0.5]]])('rejects the weights %j', (weights) => {
    expect(() => allocateByLargestRemainder(weights, 10)).toThrow(/weights must be/);
  });

  it.each([-1, 1.5, NaN])('rejects the totalCount %d', (totalCount) => {
    expect(() => allocateByLargestRemainder([1], totalCount)).toThrow(/totalCount must be/);
  });
});

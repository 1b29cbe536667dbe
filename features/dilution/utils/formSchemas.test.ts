import type { z } from 'zod/v3';

import { parseDecimal } from '@/shared/utils/parseDecimal';

import { createCalculatorSchema, createProductFormSchema, type ProductValues } from './formSchemas';
import { createCalculatorValues, createProductValues, formatFieldValue } from './formValues';
import { productSchema } from './productSchema';

const { ratio, target } = createCalculatorValues('metric');

function getErrorPaths(result: { error?: z.ZodError }): string[] {
  return result.error?.issues.map(({ path }) => path.join('.')) ?? [];
}

function parseProduct(changes: Partial<ProductValues>) {
  const values = { ...createProductValues(undefined, 'us'), name: 'Sink 1', ratio, ...changes };
  return createProductFormSchema(values, 'us').safeParse(values);
}

it('converts ounces per gallon to parts and ignores the hidden part fields', () => {
  const ratioValues = { ...ratio, mode: 'ouncesPerGallon', ouncesPerGallon: '0,5', waterParts: '' };
  expect(createCalculatorSchema(null).parse({ ratio: ratioValues, target })).toEqual({
    concentrateParts: 0.5,
    waterParts: 128,
    volume: 1,
    volumeUnit: 'L',
  });
});

it('reports the volume limit while another field is invalid', () => {
  const values = { ratio: { ...ratio, waterParts: '0' }, target: { ...target, volume: '101' } };
  expect(getErrorPaths(createCalculatorSchema(null).safeParse(values))).toEqual([
    'ratio.waterParts',
    'target.volume',
  ]);
});

it('uses the product ratio instead of invalid ratio fields', () => {
  const schema = createCalculatorSchema({ concentrateParts: 1, waterParts: 9 });
  expect(schema.parse({ ratio: { ...ratio, waterParts: '' }, target }).waterParts).toBe(9);
});

it.each([
  ['name', ' '],
  ['name', 'x'.repeat(61)],
  ['contactMin', '2.5'],
  ['contactMin', '0'],
  ['temperature', '31'],
  ['temperature', '213'],
  ['reuseDays', 'two'],
  ['safetyNotes', 'x'.repeat(1001)],
])('rejects an invalid %s (case %#)', (fieldName, text) => {
  expect(getErrorPaths(parseProduct({ isHLD: true, [fieldName]: text }))).toEqual([fieldName]);
});

it('counts safety notes in code points', () => {
  expect(parseProduct({ safetyNotes: '𠮷'.repeat(1000) }).success).toBe(true);
});

it('discards the values of hidden product fields', () => {
  expect(parseProduct({ temperature: 'warm', reuseDays: '14' }).data).toMatchObject({
    temperatureC: null,
    reuseDays: null,
  });
});

it('round-trips a ready-to-use product through the stored schema', () => {
  const changes = { isReadyToUse: true, contactMin: '12', temperature: '70', reuseDays: '14' };
  const product = productSchema.parse({ ...parseProduct(changes).data, id: 'product1' });
  expect(product.waterParts).toBeNull();
  expect(createProductValues(product, 'us')).toMatchObject(changes);
});

it.each([1e-14, 0.12345678901234, 3785, 999_999_999_999_999])(
  'formats %d as field text that parses back to it',
  (value) => {
    expect(parseDecimal(formatFieldValue(value))).toEqual({ value });
  },
);

import { z } from 'zod/v3';

import { isWithinSizeLimit, MAX_VALUE_BYTES, parseValue, serializeValue } from './envelope';

const schema = z.array(z.number()).nullable();

it('wraps a value with its format version', () => {
  expect(JSON.parse(serializeValue([1]))).toEqual({ formatVersion: 1, data: [1] });
});

it.each([[[1, 2]], [null]])('reads back %j', (value) => {
  expect(parseValue(serializeValue(value), schema)).toEqual({ value });
});

it.each([
  ['empty text', ''],
  ['truncated JSON', '{"formatVersion":1,"data":[1'],
  ['a value with no envelope', '[1]'],
  ['an envelope with no data', '{"formatVersion":1}'],
  ['a newer format', '{"formatVersion":2,"data":[1]}'],
  ['data that fails the schema', '{"formatVersion":1,"data":["1"]}'],
])('rejects %s', (_description, text) => {
  expect(parseValue(text, schema)).toBeNull();
});

it.each(['a', 'é', '語', '😀'])('measures %s in UTF-8 bytes', (character) => {
  const fittingCount = Math.floor(MAX_VALUE_BYTES / Buffer.byteLength(character));
  expect(isWithinSizeLimit(character.repeat(fittingCount))).toBe(true);
  expect(isWithinSizeLimit(character.repeat(fittingCount + 1))).toBe(false);
});

import { z } from 'zod/v3';

export const FORMAT_VERSION = 1;

/** Android cannot read back a value above about 2 MB. */
export const MAX_VALUE_BYTES = 1_900_000;

export type Schema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

export function serializeValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data: value });
}

/** Returns null when `text` is corrupt or has another `formatVersion`. */
export function parseValue<Value>(text: string, schema: Schema<Value>): { value: Value } | null {
  const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: schema });
  try {
    return { value: envelopeSchema.parse(JSON.parse(text)).data as Value };
  } catch {
    return null;
  }
}

export function isWithinSizeLimit(text: string): boolean {
  // A UTF-16 code unit takes at most 3 bytes in UTF-8, which settles small values without encoding.
  return text.length * 3 <= MAX_VALUE_BYTES || getByteCount(text) <= MAX_VALUE_BYTES;
}

function getByteCount(text: string): number {
  const nonAsciiText = text.replace(/[ -~]+/g, '');
  return text.length - nonAsciiText.length + new TextEncoder().encode(nonAsciiText).length;
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod/v3';

/** Creates a form resolver whose schema depends on the form's current values. */
export function createResolver<Values extends FieldValues, Output>(
  createSchema: (values: Values) => z.ZodType<Output, z.ZodTypeDef, unknown>,
): Resolver<Values, unknown, Output> {
  return (values, context, options) => {
    const schema = createSchema(values) as z.ZodType<Output, z.ZodTypeDef, Values>;
    return zodResolver(schema)(values, context, options);
  };
}

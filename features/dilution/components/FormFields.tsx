import type { ComponentProps } from 'react';
import { useController, type FieldPath } from 'react-hook-form';

import { SwitchRow, TextField } from '@/shared/components/ui';

import type { CalculatorValues, ProductValues } from '../utils/formSchemas';

type FieldName = FieldPath<CalculatorValues> | FieldPath<ProductValues>;
type FormTextFieldProps = ComponentProps<typeof TextField> & { name: FieldName };

export function FormTextField({ name, ...textFieldProps }: FormTextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}

export function DecimalField(props: FormTextFieldProps) {
  return <FormTextField selectTextOnFocus inputMode="decimal" returnKeyType="done" {...props} />;
}

interface FormSwitchProps {
  name: 'isReadyToUse' | 'isHLD';
  title: string;
  description?: string;
}

export function FormSwitch({ name, ...labelProps }: FormSwitchProps) {
  const { field } = useController<ProductValues, typeof name>({ name });
  return <SwitchRow {...labelProps} value={field.value} onChange={field.onChange} />;
}

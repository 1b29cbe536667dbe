import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import type { DilutionProduct } from '@/content/dilution';
import { useSetting } from '@/features/preferences';
import {
  Button,
  Card,
  IconButton,
  Screen,
  showToast,
  ToolDisclaimer,
} from '@/shared/components/ui';
import { useUnsavedChangesPrompt } from '@/shared/hooks/useUnsavedChangesPrompt';
import { createId } from '@/shared/utils/random';

import { productStore } from '../stores/productStore';
import type { Ratio } from '../types';
import {
  createProductFormSchema,
  hasUseConditions,
  type ProductFields,
  type ProductValues,
} from '../utils/formSchemas';
import { createResolver } from '../utils/createResolver';
import { createProductValues, createRatioValues } from '../utils/formValues';
import { TEMPERATURE_SYMBOLS } from '../utils/temperature';
import { DecimalField, FormSwitch, FormTextField } from './FormFields';
import { RatioFields } from './RatioFields';

interface ProductFormProps {
  /** The saved product to edit. Omit to create one. */
  product?: DilutionProduct;
  initialRatio?: Ratio;
}

export function ProductForm({ product, initialRatio }: ProductFormProps) {
  const units = useSetting('units');
  const form = useForm<ProductValues, unknown, ProductFields>({
    mode: 'onTouched',
    defaultValues: {
      ...createProductValues(product, units),
      ...(initialRatio && { ratio: createRatioValues(initialRatio) }),
    },
    resolver: createResolver((values) => createProductFormSchema(values, units)),
  });
  const [isReadyToUse, isHLD] = useWatch({
    control: form.control,
    name: ['isReadyToUse', 'isHLD'],
  });

  // Navigation runs in an effect, after the render that disables the unsaved changes prompt.
  const [exitParams, setExitParams] = useState<{ productId?: string } | null>(null);
  useUnsavedChangesPrompt(form.formState.isDirty && !exitParams);
  useEffect(() => {
    if (exitParams) router.dismissTo({ pathname: '/dilution', params: exitParams });
  }, [exitParams]);

  const [productId] = useState(() => product?.id ?? createId(Math.random));
  const submitForm = form.handleSubmit(
    (fields) => {
      if (productStore.saveItem({ ...fields, id: productId })) setExitParams({ productId });
    },
    () => showToast('Fix the marked fields', 'error'),
  );

  return (
    <Screen
      title={product ? 'Edit product' : 'New product'}
      headerRight={
        product && (
          <IconButton
            icon={Trash}
            color="error"
            label="Delete product"
            onPress={() => productStore.confirmDeleteItem(product, () => setExitParams({}))}
          />
        )
      }
      footer={<Button label="Save product" onPress={() => void submitForm()} />}
    >
      <FormProvider {...form}>
        <FormTextField name="name" label="Product name" returnKeyType="done" />
        <Card>
          <FormSwitch name="isReadyToUse" title="Ready to use" description="Never diluted" />
          {!isReadyToUse && <RatioFields hasSummary />}
        </Card>
        <Card>
          <DecimalField
            name="contactMin"
            label="Contact time (optional)"
            inputMode="numeric"
            suffix="min"
          />
          <FormSwitch name="isHLD" title="High-level disinfectant" />
          {hasUseConditions({ isReadyToUse, isHLD }) && (
            <>
              <DecimalField
                name="temperature"
                label="Temperature (optional)"
                suffix={TEMPERATURE_SYMBOLS[units]}
              />
              <FormTextField
                name="minimumConcentration"
                label="Minimum effective concentration (optional)"
                hint="As on the label, such as 0.3% or 500 ppm"
                autoCapitalize="none"
              />
              <DecimalField
                name="reuseDays"
                label="Reuse life (optional)"
                inputMode="numeric"
                suffix="days"
              />
            </>
          )}
        </Card>
        <FormTextField
          multiline
          name="safetyNotes"
          label="Safety notes (optional)"
          hint="Hazards, PPE and first aid from the safety data sheet"
        />
      </FormProvider>
      <ToolDisclaimer />
    </Screen>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { BUNDLED_PRODUCTS } from '@/content/dilution';
import { useSetting } from '@/features/preferences';
import { AccessGate } from '@/features/subscription';
import { Button, Caption, ListCard, Notice, Screen, ToolDisclaimer } from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';

import { CalculationSteps } from '../components/CalculationSteps';
import { MixResultCard } from '../components/MixResultCard';
import { ProductPicker } from '../components/ProductPicker';
import { RatioFields } from '../components/RatioFields';
import { ReadyToUseResult } from '../components/ReadyToUseResult';
import { SafetySheet } from '../components/SafetySheet';
import { VolumeFields } from '../components/VolumeFields';
import { productStore } from '../stores/productStore';
import type { DilutionInput, Ratio } from '../types';
import { createResolver } from '../utils/createResolver';
import {
  createCalculatorSchema,
  ratioFieldsSchema,
  type CalculatorValues,
} from '../utils/formSchemas';
import { createCalculatorValues, formatFieldValue } from '../utils/formValues';
import { describeProductRatio, formatContactTime, getProductRatio } from '../utils/productFacts';

function openNewProductForm(ratio: Ratio | undefined): void {
  router.push({
    pathname: '/dilution/products/new',
    params: ratio && {
      concentrateParts: formatFieldValue(ratio.concentrateParts),
      waterParts: formatFieldValue(ratio.waterParts),
    },
  });
}

function DilutionCalculator() {
  const { isLargeText } = useTheme();
  const { productId } = useLocalSearchParams<{ productId?: string }>();
  const savedProduct = productStore.collection.useValue().find(({ id }) => id === productId);
  const product = savedProduct ?? BUNDLED_PRODUCTS.find(({ id }) => id === productId);
  const productRatio = product ? getProductRatio(product) : null;
  const [openSheet, setOpenSheet] = useState<'products' | 'safety' | null>(null);

  const schema = createCalculatorSchema(productRatio);
  const form = useForm<CalculatorValues, unknown, DilutionInput>({
    mode: 'onChange',
    defaultValues: createCalculatorValues(useSetting('units')),
    resolver: createResolver(() => schema),
  });
  const values = useWatch({ control: form.control });
  const isReadyToUse = product !== undefined && productRatio === null;
  const input = isReadyToUse ? undefined : schema.safeParse(values).data;

  function showSheet(sheet: 'products' | 'safety') {
    Keyboard.dismiss();
    setOpenSheet(sheet);
  }

  return (
    <Screen title="Dilution Calculator" scrollKey={product?.id}>
      <ListCard
        icon={FlaskConical}
        title={product?.name ?? 'Choose a product'}
        subtitle={product ? describeProductRatio(product) : 'Or type a ratio below'}
        accessibilityLabel={product && `Change product, ${product.name}`}
        trailing={isLargeText ? false : undefined}
        onPress={() => showSheet('products')}
      />
      <FormProvider {...form}>
        {!product && <RatioFields />}
        {!isReadyToUse && <VolumeFields />}
      </FormProvider>
      {isReadyToUse && <ReadyToUseResult product={product} />}
      {input && <MixResultCard input={input} contactTime={formatContactTime(product)} />}
      {!input && !isReadyToUse && <Notice message="Fix the marked fields to see the mix." />}
      {product && !savedProduct && (
        <Caption align="center">A generic example. The product’s label governs.</Caption>
      )}
      <ListCard
        icon={ShieldAlert}
        tone="warning"
        title="Safety"
        subtitle="Hazards, PPE and first aid"
        onPress={() => showSheet('safety')}
      />
      {input && <CalculationSteps input={input} />}
      {savedProduct && (
        <Button
          variant="outlined"
          label="Edit product"
          onPress={() => router.push(`/dilution/products/${savedProduct.id}`)}
        />
      )}
      {!product && (
        <Button
          variant="outlined"
          label="Save as product"
          onPress={() => openNewProductForm(ratioFieldsSchema.safeParse(values.ratio).data)}
        />
      )}
      <ToolDisclaimer />
      {openSheet === 'products' && (
        <ProductPicker
          selectedId={product?.id}
          onSelect={(selectedId) => router.setParams({ productId: selectedId })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'safety' && (
        <SafetySheet product={product} onClose={() => setOpenSheet(null)} />
      )}
    </Screen>
  );
}

export function DilutionScreen() {
  return (
    <AccessGate>
      <DilutionCalculator />
    </AccessGate>
  );
}

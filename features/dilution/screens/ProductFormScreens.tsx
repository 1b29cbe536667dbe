import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { AccessGate } from '@/features/subscription';
import { NotFoundScreen } from '@/shared/components/ui';

import { ProductForm } from '../components/ProductForm';
import { productStore } from '../stores/productStore';
import { ratioFieldsSchema } from '../utils/formSchemas';

/** The optional `concentrateParts` and `waterParts` route parameters prefill the ratio. */
export function NewProductScreen() {
  const ratio = ratioFieldsSchema.safeParse({ ...useLocalSearchParams(), mode: 'parts' }).data;
  return (
    <AccessGate>
      <ProductForm initialRatio={ratio} />
    </AccessGate>
  );
}

export function EditProductScreen() {
  const { productId } = useLocalSearchParams<{ productId: string }>();
  // Read once, so that the form stays mounted while it navigates away after a delete.
  const [product] = useState(() =>
    productStore.collection.getValue().find(({ id }) => id === productId),
  );
  return (
    <AccessGate>{product ? <ProductForm product={product} /> : <NotFoundScreen />}</AccessGate>
  );
}

import { router } from 'expo-router';

import { FIRST_AID_STEPS, SAFETY_PROFILES, type DilutionProduct } from '@/content/dilution';
import { useSetting } from '@/features/preferences';
import {
  BulletList,
  Button,
  Caption,
  Card,
  Column,
  FactList,
  Heading,
  Notice,
  Sheet,
} from '@/shared/components/ui';

import { getUseConditions } from '../utils/productFacts';

interface SafetySheetProps {
  /** Undefined for a typed ratio. */
  product: DilutionProduct | undefined;
  onClose: () => void;
}

export function SafetySheet({ product, onClose }: SafetySheetProps) {
  const units = useSetting('units');
  const { hazards, ppe } = SAFETY_PROFILES[product?.safetyProfileId ?? 'general'];
  const topics = [
    { title: 'Hazards', items: hazards },
    { title: 'PPE', items: ppe },
    { title: 'First aid', items: FIRST_AID_STEPS },
  ];

  function openSdsReference() {
    onClose();
    router.push('/dilution/safety-data-sheet');
  }

  return (
    <Sheet
      title="Safety"
      onClose={onClose}
      footer={<Button variant="outlined" label="The 16 SDS sections" onPress={openSdsReference} />}
    >
      <Column>
        {product && <Heading>{product.name}</Heading>}
        <Caption>General guidance. The label and the safety data sheet (SDS) govern.</Caption>
      </Column>
      {product?.safetyNotes ? <Notice tone="warning" message={product.safetyNotes} /> : null}
      {topics.map(({ title, items }) => (
        <Card key={title}>
          <Heading>{title}</Heading>
          <BulletList items={items} />
        </Card>
      ))}
      {product?.isHLD && (
        <Card>
          <Heading>High-level disinfection</Heading>
          <FactList facts={getUseConditions(product, units)} />
          <Caption>
            Test the solution with its own strip before each use. Discard it when a strip fails or
            the reuse life ends, whichever comes first.
          </Caption>
        </Card>
      )}
    </Sheet>
  );
}

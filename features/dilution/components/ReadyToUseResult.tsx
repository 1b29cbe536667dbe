import DropletOff from 'lucide-react-native/icons/droplet-off';

import type { DilutionProduct } from '@/content/dilution';
import { useSetting } from '@/features/preferences';
import { AppText, Card, FactList, Heading, Icon, Row } from '@/shared/components/ui';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';

import { getUseConditions } from '../utils/productFacts';

export function ReadyToUseResult({ product }: { product: DilutionProduct }) {
  const units = useSetting('units');
  useAnnouncement(`${product.name}: do not dilute`);
  return (
    <>
      <Card isPrimary>
        <Row gap="md">
          <Icon icon={DropletOff} color="onPrimaryVariant" size={28} />
          <Heading variant="headline" color="onPrimary">
            Do not dilute
          </Heading>
        </Row>
        <AppText color="onPrimary">
          Add no water yourself. Even the water on a wet device weakens the solution, so remove
          excess moisture first.
        </AppText>
      </Card>
      <Card>
        <FactList facts={getUseConditions(product, units)} />
      </Card>
    </>
  );
}

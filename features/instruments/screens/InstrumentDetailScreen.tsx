import { router, useLocalSearchParams } from 'expo-router';

import { findInstrument, type Instrument } from '@/content';
import { useSetting } from '@/features/preferences';
import { AccessGate } from '@/features/subscription';
import {
  AppText,
  BulletList,
  Card,
  FactList,
  Heading,
  NotFoundScreen,
  RowGroup,
  Screen,
  Section,
  ToolDisclaimer,
} from '@/shared/components/ui';

import { InstrumentImage } from '../components/InstrumentImage';
import { InstrumentRow } from '../components/InstrumentRow';
import {
  CATEGORY_NAMES,
  formatEstimatedWeight,
  formatInstrumentSize,
} from '../utils/instrumentLabels';

function InstrumentDetail({ instrument }: { instrument: Instrument }) {
  const units = useSetting('units');
  const lookAlikes = instrument.similarInstrumentIds.flatMap((id) => findInstrument(id) ?? []);
  const facts = [
    { label: 'Also called', value: instrument.aliases.join(', ') },
    { label: 'Category', value: CATEGORY_NAMES[instrument.category] },
    { label: 'As shown', value: formatInstrumentSize(instrument, units) },
    { label: 'Weight', value: formatEstimatedWeight(instrument.weightGrams, units) },
  ];
  return (
    <Screen title={instrument.name}>
      <InstrumentImage instrument={instrument} />
      <AppText variant="subtitle">{instrument.use}</AppText>
      <Card>
        <Heading>How to recognize it</Heading>
        <BulletList items={instrument.distinguishingFeatures} />
      </Card>
      <Section title="Look-alikes" description="Tap one to compare the two.">
        <RowGroup>
          {lookAlikes.map((lookAlike) => (
            <InstrumentRow
              key={lookAlike.id}
              instrument={lookAlike}
              accessibilityLabel={`Compare with ${lookAlike.name}`}
              onPress={() => router.push(`/instruments/${instrument.id}/${lookAlike.id}`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Card>
        <Heading>Inspect and test</Heading>
        <BulletList items={instrument.inspectionPoints} />
      </Card>
      <Card>
        <FactList facts={facts.filter(({ value }) => value !== '')} />
      </Card>
      <ToolDisclaimer />
    </Screen>
  );
}

export function InstrumentDetailScreen() {
  const instrument = findInstrument(useLocalSearchParams<{ instrumentId: string }>().instrumentId);
  if (!instrument) return <NotFoundScreen />;
  return (
    <AccessGate>
      <InstrumentDetail instrument={instrument} />
    </AccessGate>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { findInstrument, type Instrument } from '@/content';
import { useSetting } from '@/features/preferences';
import { AccessGate } from '@/features/subscription';
import {
  AdaptiveRow,
  AppText,
  Button,
  Caption,
  Card,
  Column,
  Heading,
  NotFoundScreen,
  Row,
  Screen,
  ToolDisclaimer,
} from '@/shared/components/ui';
import { sizes, useTheme } from '@/shared/theme';

import { InstrumentImage } from '../components/InstrumentImage';
import { formatInstrumentSize } from '../utils/instrumentLabels';

/** On a phone the images stack, since serrations are invisible at half its width. */
function ImagePair({ instruments }: { instruments: readonly Instrument[] }) {
  const isWide = useWindowDimensions().width >= sizes.maxContentWidth;
  const Layout = isWide ? Row : Column;
  return (
    <Layout gap="md">
      {instruments.map((instrument) => (
        <Column key={instrument.id} gap="xs" grow={isWide}>
          <Heading>{instrument.name}</Heading>
          <InstrumentImage instrument={instrument} />
        </Column>
      ))}
    </Layout>
  );
}

function FeaturePair({ instruments }: { instruments: readonly Instrument[] }) {
  const units = useSetting('units');
  const { isLargeText } = useTheme();
  return (
    <AdaptiveRow gap="md" align="stretch">
      {instruments.map((instrument) => (
        <Card key={instrument.id} style={!isLargeText && styles.column}>
          <Column gap="xs">
            <AppText weight="semibold" color="primary">
              {instrument.name}
            </AppText>
            <AppText>{instrument.distinguishingFeatures[0]}</AppText>
            <Caption>{formatInstrumentSize(instrument, units)}</Caption>
            <Caption>{instrument.use}</Caption>
          </Column>
        </Card>
      ))}
    </AdaptiveRow>
  );
}

export function InstrumentComparisonScreen() {
  const params = useLocalSearchParams<{ instrumentId: string; otherId: string }>();
  const instrument = findInstrument(params.instrumentId);
  const lookAlike = findInstrument(params.otherId);
  if (!instrument || !lookAlike || instrument === lookAlike) return <NotFoundScreen />;
  return (
    <AccessGate>
      <Screen title="Compare">
        <ImagePair instruments={[instrument, lookAlike]} />
        <FeaturePair instruments={[instrument, lookAlike]} />
        <Button
          variant="outlined"
          label={`Open ${lookAlike.name}`}
          onPress={() => router.replace(`/instruments/${lookAlike.id}`)}
        />
        <ToolDisclaimer />
      </Screen>
    </AccessGate>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });

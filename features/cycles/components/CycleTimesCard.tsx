import { AdaptiveRow, AppText, Card, Column } from '@/shared/components/ui';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { createStyleHook, spacing } from '@/shared/theme';

import type { CycleInput } from '../types';
import { formatMinuteRange } from '../utils/cycleLabels';
import type { CycleResult, MinuteRange } from '../utils/lookUpCycle';
import { CycleDiagram } from './CycleDiagram';

const UNCONFIRMED_TIME_TEXT = 'Follow the IFU';

interface CycleTime {
  label: string;
  range: MinuteRange | null;
}

function describeTime({ label, range }: CycleTime): string {
  const time = range ? `${formatMinuteRange(range, ' to ')} minutes` : UNCONFIRMED_TIME_TEXT;
  return `${label}: ${time}`;
}

function TimeFigure(time: CycleTime) {
  const styles = useStyles();
  return (
    <Column accessible aria-label={describeTime(time)} style={styles.figure}>
      <AppText variant="caption" weight="medium" color="onPrimaryVariant">
        {time.label}
      </AppText>
      {time.range ? (
        <>
          <AppText variant="headline" color="onPrimary">
            {formatMinuteRange(time.range)}
          </AppText>
          <AppText variant="caption" color="onPrimary">
            minutes
          </AppText>
        </>
      ) : (
        <AppText variant="subtitle" color="onPrimary" style={styles.unconfirmedTime}>
          {UNCONFIRMED_TIME_TEXT}
        </AppText>
      )}
    </Column>
  );
}

export function CycleTimesCard({ input, result }: { input: CycleInput; result: CycleResult }) {
  const times = [
    { label: 'Exposure', range: result.exposure },
    { label: 'Dry', range: result.dry },
    { label: 'Total', range: result.total },
  ];
  useAnnouncement(
    [...times.map(describeTime), `Biological indicator: ${result.biRequirement}`].join('. '),
  );
  return (
    <Card isPrimary>
      <AdaptiveRow align="flex-start">
        {times.map((time) => (
          <TimeFigure key={time.label} {...time} />
        ))}
      </AdaptiveRow>
      <CycleDiagram cycleType={input.cycleType} hasDryingPhase={input.loadType !== 'unwrapped'} />
      <AppText variant="caption" color="onPrimary">
        Total is exposure plus drying. Conditioning and exhaust add to it.
      </AppText>
    </Card>
  );
}

const useStyles = createStyleHook(({ fontScale }) => ({
  figure: { flexGrow: 1, flexShrink: 1 },
  unconfirmedTime: { maxWidth: 80 * fontScale, marginTop: spacing.xs },
}));

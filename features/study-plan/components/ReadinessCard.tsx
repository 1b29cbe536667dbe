import { View } from 'react-native';

import { PASSING_PERCENT } from '@/features/history';
import { AppText, Caption, Card, Column, ProgressBar } from '@/shared/components/ui';
import { createStyleHook, radii, spacing } from '@/shared/theme';
import { formatDate } from '@/shared/utils/calendar';
import { formatCount } from '@/shared/utils/formatCount';

import { usePriorityInput } from '../hooks/usePlanInputs';
import { getReadiness, MIN_EVIDENCE_COUNT, type ReadinessRange } from '../utils/readiness';

function describeRange({ lowPercent, highPercent }: ReadinessRange): string {
  if (lowPercent >= PASSING_PERCENT) return `On or above the ${PASSING_PERCENT}% practice target`;
  if (highPercent < PASSING_PERCENT) return `Not yet at the ${PASSING_PERCENT}% practice target`;
  return `Close to the ${PASSING_PERCENT}% practice target`;
}

function RangeBar({ lowPercent, highPercent }: ReadinessRange) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.rangeBar}>
      <View style={styles.track} />
      <View style={[styles.range, { left: `${lowPercent}%`, right: `${100 - highPercent}%` }]} />
      <View style={styles.target} />
    </View>
  );
}

export function ReadinessCard() {
  const { records, outline } = usePriorityInput();
  const readiness = getReadiness(records, outline);
  if (readiness.status === 'needsAnswers') {
    return (
      <Card>
        <Column>
          <AppText role="heading" variant="subtitle" weight="semibold">
            Expected mock score
          </AppText>
          <Caption>
            Answer {formatCount(readiness.missingCount, 'more new question')} to see your range.
          </Caption>
        </Column>
        <ProgressBar color="primary" fraction={1 - readiness.missingCount / MIN_EVIDENCE_COUNT} />
      </Card>
    );
  }

  const { lowPercent, highPercent, evidenceCount, latestEvidenceAt, hasUnseenQuestions } =
    readiness;
  return (
    <Card isPrimary>
      <Column>
        <Caption role="heading" weight="medium" color="onPrimaryVariant">
          Expected mock score · {outline.name}
        </Caption>
        <AppText
          variant="display"
          color="onPrimary"
          aria-label={`${lowPercent} to ${highPercent}%`}
        >
          {lowPercent}–{highPercent}%
        </AppText>
        <AppText color="onPrimary">{describeRange(readiness)}</AppText>
      </Column>
      <RangeBar {...readiness} />
      <Caption color="onPrimary">
        From your latest {evidenceCount} first attempts. It doesn’t predict the real exam.
        {!hasUnseenQuestions &&
          ` You have seen every question, so the latest evidence is from ${formatDate(latestEvidenceAt, 'fullDate')}.`}
      </Caption>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  rangeBar: { height: 20, justifyContent: 'center' },
  track: {
    height: 6,
    borderRadius: radii.capsule,
    opacity: 0.2,
    backgroundColor: colors.onPrimary,
  },
  range: {
    position: 'absolute',
    height: spacing.md,
    borderRadius: radii.capsule,
    backgroundColor: colors.onPrimaryVariant,
  },
  target: {
    position: 'absolute',
    left: `${PASSING_PERCENT}%`,
    width: 2,
    height: '100%',
    backgroundColor: colors.onPrimary,
  },
}));

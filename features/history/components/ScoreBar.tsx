import { ProgressBar } from '@/shared/components/ui';

import { getScorePercent, isPassingScore, PASSING_PERCENT, type Score } from '../utils/score';

export function getScoreTone(score: Score): 'success' | 'warning' {
  return isPassingScore(score) ? 'success' : 'warning';
}

export function ScoreBar({ score, showsTarget }: { score: Score; showsTarget?: boolean }) {
  return (
    <ProgressBar
      fraction={getScorePercent(score) / 100}
      color={isPassingScore(score) ? 'success' : 'tertiary'}
      targetFraction={showsTarget ? PASSING_PERCENT / 100 : undefined}
    />
  );
}

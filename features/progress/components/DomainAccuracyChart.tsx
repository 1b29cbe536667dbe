import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Line, Rect, Text } from 'react-native-svg';

import type { DomainId } from '@/content';
import {
  getScorePercent,
  isPassingScore,
  PASSING_PERCENT,
  type DomainAccuracy,
  type Score,
} from '@/features/history';
import { fontFamilies, useTheme } from '@/shared/theme';
import { formatInteger } from '@/shared/utils/formatCount';

import { useChartLayout } from '../hooks/useChartLayout';
import { ChartCard } from './ChartCard';

const AXIS_LABELS: Record<DomainId, string> = {
  decontamination: 'Cleaning',
  packaging: 'Packaging',
  sterilization: 'Sterilization',
  equipment: 'Equipment',
  storage: 'Storage',
  documentation: 'Records',
  relations: 'Relations',
};

const BAR_HEIGHT = 8;
const VALUE_LABEL_SIZE = 12;

function formatAccuracy(score: Score): string {
  return score.questionCount === 0
    ? 'No answers yet'
    : `${getScorePercent(score)}% of ${formatInteger(score.questionCount)}`;
}

interface AccuracyBarProps {
  /** The full-scale rectangle that the chart laid out for this domain. */
  track: BarChartRenderBarProps['bar'];
  score: Score;
}

function AccuracyBar({ track, score }: AccuracyBarProps) {
  const { colors } = useTheme();
  const targetX = track.x + (track.width * PASSING_PERCENT) / 100;
  const barProps = {
    x: track.x,
    y: track.y + track.height / 2,
    height: BAR_HEIGHT,
    rx: BAR_HEIGHT / 2,
  };
  return (
    <G>
      <Text
        x={track.x}
        y={barProps.y - 4}
        fill={score.questionCount === 0 ? colors.onSurfaceVariant : colors.onSurface}
        fontFamily={fontFamilies.medium}
        fontSize={VALUE_LABEL_SIZE}
      >
        {formatAccuracy(score)}
      </Text>
      <Rect {...barProps} width={track.width} fill={colors.outline} />
      <Rect
        {...barProps}
        width={(track.width * getScorePercent(score)) / 100}
        fill={isPassingScore(score) ? colors.success : colors.tertiary}
      />
      <Line
        x1={targetX}
        x2={targetX}
        y1={track.y}
        y2={track.y + track.height}
        stroke={colors.onSurfaceVariant}
        strokeDasharray={[4, 4]}
      />
    </G>
  );
}

export function DomainAccuracyChart({ accuracies }: { accuracies: readonly DomainAccuracy[] }) {
  const chartLayout = useChartLayout();
  const description = accuracies
    .map(({ domain, score }) => `${domain.shortName}: ${formatAccuracy(score)}`)
    .join('. ');
  // BarChart has no reference line, so it lays out full-scale tracks that AccuracyBar fills.
  const rows = accuracies.map(({ domain }) => ({ label: AXIS_LABELS[domain.id], scale: 100 }));
  return (
    <ChartCard
      title="Accuracy by domain"
      caption={`The dashed line is the ${PASSING_PERCENT}% practice target.`}
      textEquivalent={`Bar chart. ${description}`}
    >
      <BarChart
        {...chartLayout}
        data={rows}
        xKey="label"
        yKey="scale"
        height={310}
        orientation="horizontal"
        labelStrategy="show"
        barWidthRatio={1}
        yTickCount={3}
        showHorizontalGridLines={false}
        renderBar={({ bar }) => {
          const accuracy = accuracies[bar.dataIndex];
          return accuracy && <AccuracyBar track={bar} score={accuracy.score} />;
        }}
      />
    </ChartCard>
  );
}

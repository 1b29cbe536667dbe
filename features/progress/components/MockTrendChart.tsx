import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';

import {
  getScorePercent,
  getSessionScore,
  PASSING_PERCENT,
  type Session,
} from '@/features/history';
import { MOCK_QUESTION_COUNTS } from '@/features/sessions';
import { canStartMockExam, useAccess } from '@/features/subscription';
import { ListCard } from '@/shared/components/ui';
import { useTheme } from '@/shared/theme';
import { formatDate } from '@/shared/utils/calendar';

import { useChartLayout } from '../hooks/useChartLayout';
import { ChartCard } from './ChartCard';

const MAX_POINT_COUNT = 12;

function listPoints(sessions: readonly Session[]) {
  return sessions
    .filter(({ kind }) => kind === 'mock')
    .slice(-MAX_POINT_COUNT)
    .map((session) => ({
      sessionId: session.id,
      date: formatDate(session.endedAt, 'monthDay'),
      percent: getScorePercent(getSessionScore(session)),
      isShortForm: session.questionIds.length <= MOCK_QUESTION_COUNTS.short,
    }));
}

export function MockTrendChart({ sessions }: { sessions: readonly Session[] }) {
  const { colors } = useTheme();
  const chartLayout = useChartLayout();
  const access = useAccess();
  const points = listPoints(sessions);
  const latestPoint = points[points.length - 1];
  if (!latestPoint) {
    return (
      <ListCard
        icon={ChartLine}
        title="Mock exam trend"
        subtitle="Take a mock exam to start your line"
        isLocked={!canStartMockExam(access)}
        onPress={() => router.push('/mock-exam')}
      />
    );
  }

  const description = points
    .map(
      ({ date, percent, isShortForm }) =>
        `${date}${isShortForm ? ', short form' : ''}: ${percent}%`,
    )
    .join('. ');
  const legend = points.some(({ isShortForm }) => isShortForm)
    ? ' Hollow dots are short forms.'
    : '';
  return (
    <ChartCard
      title="Mock exam trend"
      caption={`Latest ${latestPoint.percent}%, against the dashed ${PASSING_PERCENT}% target.${legend}`}
      textEquivalent={`Line chart. ${description}`}
    >
      <LineChart
        {...chartLayout}
        data={points}
        xKey="sessionId"
        yKey="percent"
        height={200}
        curve="linear"
        showHorizontalGridLines
        formatXLabel={(_sessionId, index) => points[index]?.date ?? ''}
        referenceLines={[
          { y: PASSING_PERCENT, color: colors.onSurfaceVariant, strokeDasharray: [4, 4] },
        ]}
        renderDot={({ x, y, dataIndex }) => (
          <Circle
            cx={x}
            cy={y}
            r={4.5}
            stroke={colors.primary}
            strokeWidth={2}
            fill={points[dataIndex]?.isShortForm ? colors.surface : colors.primary}
          />
        )}
      />
    </ChartCard>
  );
}

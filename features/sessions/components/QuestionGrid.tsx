import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import { useWindowDimensions, View } from 'react-native';

import { AppPressable, AppText, EmptyState, Icon, SegmentedControl } from '@/shared/components/ui';
import { createStyleHook, radii, sizes, spacing, type ColorName } from '@/shared/theme';

import type { ActiveSession } from '../types';
import { countResponses } from '../utils/sessionSummary';
import { getUnlockedCount } from '../utils/sessionTransitions';

export type GridFilter = 'all' | 'flagged' | 'unanswered';

const MIN_CELL_WIDTH = sizes.touchTarget + spacing.sm;

const EMPTY_STATES = {
  all: null,
  flagged: (
    <EmptyState
      icon={Flag}
      tone="warning"
      title="Nothing flagged"
      message="Flag a question to find it here later."
    />
  ),
  unanswered: (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title="Nothing left blank"
      message="Every question has an answer."
    />
  ),
};

interface Cell {
  index: number;
  isAnswered: boolean;
  isFlagged: boolean;
  isLocked: boolean;
  isCurrent: boolean;
}

function listCells(session: ActiveSession, filter: GridFilter): Cell[] {
  const cells = session.responses.map(({ choice, flagged }, index) => ({
    index,
    isAnswered: choice !== null,
    isFlagged: flagged,
    isLocked: index >= getUnlockedCount(session),
    isCurrent: index === session.currentIndex,
  }));
  if (filter === 'flagged') return cells.filter((cell) => cell.isFlagged);
  if (filter === 'unanswered') return cells.filter((cell) => !cell.isAnswered && !cell.isLocked);
  return cells;
}

/** FlashList mounts a few items per layout pass, so whole rows fill the sheet in far fewer passes. */
function splitIntoRows(cells: Cell[], columnCount: number): Cell[][] {
  return Array.from({ length: Math.ceil(cells.length / columnCount) }, (_row, rowIndex) =>
    cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

function getCellColor({ isCurrent, isFlagged, isAnswered }: Cell): ColorName {
  if (isCurrent) return 'onSelection';
  if (isFlagged) return 'warning';
  return isAnswered ? 'selection' : 'onSurfaceVariant';
}

function GridCell({ cell, onPress }: { cell: Cell; onPress: () => void }) {
  const styles = useStyles();
  const { index, isAnswered, isFlagged, isLocked, isCurrent } = cell;
  const color = getCellColor(cell);
  const labelParts = [
    `Question ${index + 1}`,
    isAnswered ? 'answered' : 'unanswered',
    isFlagged && 'flagged',
    isLocked && 'locked',
    isCurrent && 'current',
  ];
  return (
    <AppPressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.cell,
        isAnswered && styles.answered,
        isFlagged && styles.flagged,
        isCurrent && styles.current,
      ]}
    >
      <AppText weight={isAnswered ? 'semibold' : 'regular'} color={color} maxScale={1.3}>
        {index + 1}
      </AppText>
      {(isFlagged || isLocked) && (
        <View style={styles.corner}>
          <Icon icon={isLocked ? Lock : Flag} color={color} size={11} isFilled={!isLocked} />
        </View>
      )}
    </AppPressable>
  );
}

interface QuestionGridProps {
  session: ActiveSession;
  filter: GridFilter;
  onFilterChange: (filter: GridFilter) => void;
  onSelect: (index: number) => void;
}

export function QuestionGrid({ session, filter, onFilterChange, onSelect }: QuestionGridProps) {
  const styles = useStyles();
  const gridWidth = Math.min(useWindowDimensions().width, sizes.maxContentWidth) - spacing.xl;
  const columnCount = Math.floor(gridWidth / MIN_CELL_WIDTH);
  const firstVisibleRow = Math.max(Math.floor(session.currentIndex / columnCount) - 2, 0);
  const { flaggedCount, unansweredCount } = countResponses(session);
  return (
    <>
      <SegmentedControl
        label="Show questions"
        value={filter}
        onChange={onFilterChange}
        choices={[
          { value: 'all', label: `All ${session.questionIds.length}` },
          { value: 'flagged', label: `Flagged ${flaggedCount}` },
          { value: 'unanswered', label: `Blank ${unansweredCount}` },
        ]}
      />
      <View style={styles.grid}>
        <FlashList
          key={filter}
          data={splitIntoRows(listCells(session, filter), columnCount)}
          initialScrollIndex={filter === 'all' && firstVisibleRow > 0 ? firstVisibleRow : undefined}
          renderItem={({ item: cells }) => (
            <View style={styles.row}>
              {cells.map((cell, columnIndex) => (
                <View key={columnIndex} style={{ width: `${100 / columnCount}%` }}>
                  <GridCell cell={cell} onPress={() => onSelect(cell.index)} />
                </View>
              ))}
            </View>
          )}
          ListEmptyComponent={EMPTY_STATES[filter]}
        />
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { flex: 1, marginHorizontal: -spacing.xs },
  row: { flexDirection: 'row' },
  cell: {
    height: 50,
    margin: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  answered: {
    borderColor: colors.selection,
    backgroundColor: colors.selectionContainer,
  },
  flagged: { borderColor: colors.tertiary, backgroundColor: colors.warningContainer },
  current: { borderColor: colors.selection, backgroundColor: colors.selection },
  corner: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));

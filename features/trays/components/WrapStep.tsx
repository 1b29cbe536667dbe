import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { WRAP_METHODS, WRAP_TECHNIQUES, type FoldStep, type WrapMethod } from '@/content/trays';
import {
  AdaptiveRow,
  AppText,
  Caption,
  ChipGroup,
  Column,
  Heading,
  IconButton,
  Row,
  ToolDisclaimer,
} from '@/shared/components/ui';
import { spacing } from '@/shared/theme';

import { getOrderedSteps, shuffleFolds } from '../utils/foldOrder';
import type { StepProps } from './AssembleStep';
import { FoldDrawing } from './FoldDrawing';
import { SortableList } from './SortableList';
import type { RowPosition } from './SortableRow';

const DRAWING_SIZE = 104;
const ESTIMATED_ROW_HEIGHT = DRAWING_SIZE + 2 * spacing.sm;

const METHOD_CHOICES = WRAP_METHODS.map((value) => ({ value, label: WRAP_TECHNIQUES[value].name }));

const getStepId = (step: FoldStep) => step.side;
const getStepLabel = (step: FoldStep) => step.title;

interface FoldCardProps extends RowPosition {
  method: WrapMethod;
  step: FoldStep;
}

/** Draws the fold alone on a flat wrap, because earlier folds would reveal its index. */
function FoldCard({ method, step, index, rowCount, moveRow }: FoldCardProps) {
  return (
    <Row gap="xs" style={styles.card}>
      <AdaptiveRow grow gap="md">
        <FoldDrawing method={method} sides={[step.side]} size={DRAWING_SIZE} />
        <Column accessible style={styles.text}>
          <AppText weight="medium">{step.title}</AppText>
          <Caption>{step.instruction}</Caption>
        </Column>
      </AdaptiveRow>
      <Column>
        <IconButton
          isPlain
          icon={ChevronUp}
          label={`Move ${step.title} up`}
          disabled={index === 0}
          onPress={() => moveRow(index, index - 1)}
        />
        <IconButton
          isPlain
          icon={ChevronDown}
          label={`Move ${step.title} down`}
          disabled={index === rowCount - 1}
          onPress={() => moveRow(index, index + 1)}
        />
      </Column>
    </Row>
  );
}

export function WrapStep({ draft: { wrapMethod, foldOrder }, dispatch }: StepProps) {
  const { use, setup } = WRAP_TECHNIQUES[wrapMethod];
  const steps = useMemo(() => getOrderedSteps(wrapMethod, foldOrder), [wrapMethod, foldOrder]);
  const moveFold = useCallback(
    (fromIndex: number, toIndex: number) => dispatch({ type: 'moveFold', fromIndex, toIndex }),
    [dispatch],
  );
  const renderStep = useCallback(
    (step: FoldStep, position: RowPosition) => (
      <FoldCard method={wrapMethod} step={step} {...position} />
    ),
    [wrapMethod],
  );

  function changeMethod(method: WrapMethod) {
    if (method === wrapMethod) return;
    const fields = { wrapMethod: method, foldOrder: shuffleFolds(method, Math.random) };
    dispatch({ type: 'setFields', fields });
  }

  const header = (
    <>
      <ChipGroup label="Fold" choices={METHOD_CHOICES} value={wrapMethod} onChange={changeMethod} />
      <Column>
        <Heading>Drag the folds into order</Heading>
        <Caption>{setup} You stand at the bottom of each picture.</Caption>
      </Column>
    </>
  );
  return (
    <SortableList
      items={steps}
      getId={getStepId}
      getLabel={getStepLabel}
      renderItem={renderStep}
      onMove={moveFold}
      estimatedRowHeight={ESTIMATED_ROW_HEIGHT}
      header={header}
      footer={
        <>
          <Caption>{use}</Caption>
          <ToolDisclaimer />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  text: { flexShrink: 1 },
});

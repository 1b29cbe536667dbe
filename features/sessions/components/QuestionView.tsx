import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { getSourceCitation, type Question } from '@/content';
import { getQuestionImage } from '@/content/images';
import {
  AppText,
  Button,
  Caption,
  Card,
  Column,
  EnlargeableImage,
  Heading,
} from '@/shared/components/ui';

import { OPTION_LETTERS } from '../utils/optionOrder';
import { OptionButton, type OptionStatus } from './OptionButton';
import { RelatedLinks } from './RelatedLinks';

interface QuestionViewProps {
  question: Question;
  /** Content indexes in display order. */
  optionOrder: readonly number[];
  chosenIndex: number | null;
  /** Shows the right answer and the explanation, and accepts no choice. */
  isRevealed: boolean;
  onChoose?: (chosenIndex: number) => void;
  /** Reports the explanation's position in the parent. */
  onFeedbackLayout?: (event: LayoutChangeEvent) => void;
}

function getOptionStatus(props: QuestionViewProps, optionIndex: number): OptionStatus {
  const isChosen = optionIndex === props.chosenIndex;
  if (!props.isRevealed) return isChosen ? 'selected' : 'idle';
  if (optionIndex === props.question.correctIndex) return 'correct';
  return isChosen ? 'wrong' : 'idle';
}

/** Render with `key={question.id}`, so that the expanded rationales reset between questions. */
export function QuestionView(props: QuestionViewProps) {
  const { question, optionOrder, chosenIndex, isRevealed, onChoose } = props;
  const [showsAllRationales, setShowsAllRationales] = useState(false);
  const image = getQuestionImage(question);
  const citation = getSourceCitation(question.sourceId);
  const correctLetter = OPTION_LETTERS[optionOrder.indexOf(question.correctIndex)];

  function isRationaleShown(status: OptionStatus): boolean {
    // An instrument is explained by setting its feature beside that of the chosen one.
    const isInstrumentFeature = status === 'correct' && question.instrumentId !== undefined;
    return isRevealed && (showsAllRationales || status === 'wrong' || isInstrumentFeature);
  }

  return (
    <>
      {image !== undefined && (
        <EnlargeableImage source={image} accessibilityLabel={question.imageDescription ?? ''} />
      )}
      <AppText role="heading" variant="stem">
        {question.stem}
      </AppText>
      <Column gap="sm" role="radiogroup" aria-label="Answer options">
        {optionOrder.map((optionIndex, displayIndex) => {
          const status = getOptionStatus(props, optionIndex);
          return (
            <OptionButton
              key={optionIndex}
              letter={OPTION_LETTERS[displayIndex] ?? ''}
              text={question.options[optionIndex] ?? ''}
              status={status}
              isChosen={optionIndex === chosenIndex}
              isDisabled={isRevealed}
              rationale={
                isRationaleShown(status) ? question.optionRationales[optionIndex] : undefined
              }
              onPress={() => onChoose?.(optionIndex)}
            />
          );
        })}
      </Column>
      {isRevealed && (
        <>
          <Card onLayout={props.onFeedbackLayout}>
            <Column gap="xs">
              <Heading>Why {correctLetter} is right</Heading>
              <AppText>{question.explanation}</AppText>
              <RelatedLinks question={question} />
              {citation && <Caption>Read more: {citation}</Caption>}
            </Column>
          </Card>
          <Button
            variant="text"
            tone="selection"
            label={showsAllRationales ? 'Hide option notes' : 'Explain every option'}
            onPress={() => setShowsAllRationales(!showsAllRationales)}
          />
        </>
      )}
    </>
  );
}

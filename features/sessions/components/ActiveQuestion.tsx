import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Question } from '@/content';
import { Button, ProgressBar, Row, Screen, ToolDisclaimer } from '@/shared/components/ui';
import { useAndroidBack } from '@/shared/hooks/useAndroidBack';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';

import { useFeedbackScroll } from '../hooks/useFeedbackScroll';
import { showLeaveDialog } from '../services/sessionDialogs';
import { answerQuestion, toggleFlag } from '../stores/activeSessionStore';
import type { ActiveSession } from '../types';
import { getOptionOrder } from '../utils/optionOrder';
import { CountdownTimer } from './CountdownTimer';
import { DomainBadge, QuestionActions } from './QuestionActions';
import { QuestionView } from './QuestionView';
import { SessionFooter } from './SessionFooter';
import { SessionOverviewSheet, type OverviewPage } from './SessionOverviewSheet';

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function signalOutcome({ options, correctIndex }: Question, chosenIndex: number): void {
  const isCorrect = chosenIndex === correctIndex;
  const { Success, Error } = Haptics.NotificationFeedbackType;
  void Haptics.notificationAsync(isCorrect ? Success : Error);
  AccessibilityInfo.announceForAccessibility(
    isCorrect ? 'Correct' : `Incorrect. The answer is: ${options[correctIndex]}`,
  );
}

interface ActiveQuestionProps {
  session: ActiveSession;
  question: Question;
  /** The session has ended, and the screen is about to be removed. */
  isLeaving: boolean;
}

export function ActiveQuestion({ session, question, isLeaving }: ActiveQuestionProps) {
  const [overviewPage, setOverviewPage] = useState<OverviewPage | null>(null);
  const { scrollViewProps, requestFeedbackScroll, handleFeedbackLayout } = useFeedbackScroll();
  const { currentIndex, questionIds, mode, startedAt, timeLimitSec } = session;
  const response = session.responses[currentIndex];
  const chosenIndex = response?.choice?.chosenIndex ?? null;
  const position = `${currentIndex + 1} of ${questionIds.length}`;
  const isTimed = timeLimitSec !== undefined;
  const questionActions = <QuestionActions question={question} />;
  const confirmLeaving = () => showLeaveDialog(session);
  useAndroidBack(confirmLeaving);
  useAnnouncement(`Question ${position}. ${question.stem}`);

  function chooseOption(optionIndex: number) {
    answerQuestion(currentIndex, optionIndex);
    if (mode === 'test') return;
    signalOutcome(question, optionIndex);
    // An instrument is explained inside its options, which must stay beside the whole picture.
    if (session.kind !== 'visual') requestFeedbackScroll();
  }

  return (
    <>
      <Screen
        title={session.kind === 'visual' ? `Instrument ${position}` : position}
        backIcon="close"
        onBack={confirmLeaving}
        headerRight={
          isTimed ? (
            <CountdownTimer startedAt={startedAt} timeLimitSec={timeLimitSec} />
          ) : (
            questionActions
          )
        }
        subheader={<ProgressBar fraction={(currentIndex + 1) / questionIds.length} />}
        footer={<SessionFooter session={session} onOpenOverview={setOverviewPage} />}
        scrollKey={currentIndex}
        scrollViewProps={scrollViewProps}
      >
        {mode === 'study' ? (
          <DomainBadge question={question} />
        ) : (
          <Row wrap justify="space-between">
            <Button
              tone="selection"
              variant={response?.flagged ? 'filled' : 'text'}
              icon={Flag}
              label={response?.flagged ? 'Flagged' : 'Flag for review'}
              accessibilityLabel={response?.flagged ? 'Flagged, remove flag' : undefined}
              onPress={() => toggleFlag(currentIndex)}
            />
            {isTimed && questionActions}
          </Row>
        )}
        <QuestionView
          key={question.id}
          question={question}
          optionOrder={getOptionOrder(session.id, question.id)}
          chosenIndex={chosenIndex}
          isRevealed={mode === 'study' && chosenIndex !== null}
          onChoose={chooseOption}
          onFeedbackLayout={handleFeedbackLayout}
        />
        {session.kind === 'visual' && <ToolDisclaimer />}
      </Screen>
      {isTimed && <KeepAwake />}
      {overviewPage && !isLeaving && (
        <SessionOverviewSheet
          session={session}
          initialPage={overviewPage}
          onClose={() => setOverviewPage(null)}
        />
      )}
    </>
  );
}

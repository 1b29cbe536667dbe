import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { answersCollection } from '@/features/history';
import { activeSessionCollection } from '@/features/sessions';

import { launchOnboardedApp, press, restartApp, screen } from '../support/app';
import {
  answerQuestions,
  chooseOption,
  finishSessionEarly,
  getActiveSession,
  getOptionIndex,
  getQuestionAt,
  repeatOutcome,
  startMockExam,
} from '../support/session';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

function listOptionLabels(): string[] {
  return screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel);
}

describe('study mode', () => {
  beforeEach(async () => {
    await launchOnboardedApp();
    await press(/^Quick Quiz/);
  });

  it('shows the explanation and why the chosen option is wrong', async () => {
    const question = getQuestionAt();
    await chooseOption('wrong');

    const rationale = question.optionRationales[getOptionIndex(question, 'wrong')] ?? '';
    expect(screen.getByText(question.explanation)).toBeOnTheScreen();
    expect(screen.getByText(rationale)).toBeOnTheScreen();
  });

  it('shows the other rationales after one tap', async () => {
    await chooseOption('correct');
    await press('Explain every option');

    for (const rationale of getQuestionAt().optionRationales) {
      expect(screen.getByText(rationale)).toBeOnTheScreen();
    }
  });

  it('announces the outcome', async () => {
    await chooseOption('correct');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Correct');
  });

  it('gives haptic feedback', async () => {
    await chooseOption('wrong');

    expect(notificationAsync).toHaveBeenLastCalledWith(NotificationFeedbackType.Error);
  });

  it('makes an answer final', async () => {
    await chooseOption('wrong');
    await chooseOption('correct');

    expect(getActiveSession().responses[0]?.choice?.correct).toBe(false);
  });

  it('resumes at the same question with the same option order after a restart', async () => {
    await answerQuestions(['correct']);
    await press('Next question');
    const optionLabels = listOptionLabels();

    await restartApp();
    await press(/^Continue session/);

    expect(screen.getByText('2 of 10')).toBeOnTheScreen();
    expect(listOptionLabels()).toEqual(optionLabels);
  });

  it('scores only the answered questions when finished early', async () => {
    await answerQuestions(['correct', 'wrong', 'correct']);
    await finishSessionEarly(3);

    expect(screen.getByText('2 of 3 correct')).toBeOnTheScreen();
  });

  it('deletes a discarded session with its answers', async () => {
    await chooseOption('wrong');
    await press('Close');
    await press('Discard session');

    expect(screen).toHavePathname('/');
    expect([activeSessionCollection.getValue(), answersCollection.getValue()]).toEqual([null, []]);
  });

  it('reviews each missed question from Results', async () => {
    const { explanation } = getQuestionAt(9);
    await answerQuestions(['wrong', ...repeatOutcome('correct', 8), 'wrong']);
    await press('See results');
    await press('Review 2 missed questions');
    await press('Next question');

    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  describe('when another session is requested', () => {
    beforeEach(async () => {
      await press('Close');
      await press('Save and leave');
      await startMockExam();
    });

    it('resumes the old one', async () => {
      await press('Resume');

      expect(screen.getByText('1 of 10')).toBeOnTheScreen();
    });

    it('discards the old one', async () => {
      await press('Discard and start new');

      expect(screen.getByText('1 of 150')).toBeOnTheScreen();
    });
  });
});

describe('Domain Setup', () => {
  beforeEach(() => launchOnboardedApp({ url: '/domains/relations', scenario: 'subscribed' }));

  it('draws the chosen count from the chosen subtopic', async () => {
    await press(/^Medical terminology/, 'radio');
    await press('Decrease question count');
    await press('Start 15 questions');

    const questions = getActiveSession().questionIds.map((_id, index) => getQuestionAt(index));
    expect(questions).toEqual(
      Array(15).fill(expect.objectContaining({ subtopic: 'medical-terminology' })),
    );
  });

  it('lowers the count for a small subtopic and says so', async () => {
    await press(/^Professional development/, 'radio');
    await press('Increase question count');

    expect(screen.getByText(/^This subtopic has only \d+ questions/)).toBeOnTheScreen();
  });

  it('gives no feedback in test mode', async () => {
    await press('Test', 'radio');
    await press('Start 20 questions');
    await chooseOption('wrong');

    expect(screen.queryByText(getQuestionAt().explanation)).toBeNull();
  });
});

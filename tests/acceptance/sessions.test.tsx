import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { fireEvent } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { answersCollection, sessionsCollection } from '@/features/history';
import { activeSessionCollection } from '@/features/sessions';

import {
  advanceTime,
  launchOnboardedApp,
  press,
  restartApp,
  returnToForeground,
  screen,
} from '../support/app';
import {
  answerQuestions,
  chooseOption,
  getActiveSession,
  getOptionIndex,
  getQuestionAt,
  repeatOutcome,
  startMockExam,
  submitFromGrid,
} from '../support/session';

jest.mock('expo-keep-awake');
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const THREE_HOURS_MS = 3 * 60 * 60 * 1000;

function listOptionLabels(): string[] {
  return screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel);
}

async function pressTwice(name: string): Promise<void> {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  await advanceTime(120);
  fireEvent.press(button);
  await advanceTime(1000);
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
    await press('Close');
    await press('Finish with 3 answers');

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

describe('a mock exam', () => {
  beforeEach(async () => {
    jest.mocked(useKeepAwake).mockClear();
    await launchOnboardedApp({ scenario: 'subscribed' });
    await startMockExam();
  });

  it('keeps the screen awake', () => {
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('scores the latest choice', async () => {
    await chooseOption('wrong');
    await chooseOption('correct');
    await submitFromGrid();

    expect(screen.getByText('1 of 150 correct')).toBeOnTheScreen();
  });

  it('advances once on a double tap', async () => {
    await pressTwice('Next question');

    expect(screen.getByText('2 of 150')).toBeOnTheScreen();
  });

  it('stops at the summary on a double tap of Review and submit', async () => {
    await press('All questions');
    await pressTwice('Review and submit');

    expect(screen.getByText('Ready to submit?')).toBeOnTheScreen();
  });

  it('shows the unanswered and flagged counts before submitting', async () => {
    await answerQuestions(['correct', 'correct']);
    await press('Flag for review');
    await press('All questions');
    await press('Review and submit');

    expect(screen.getByText('148 unanswered')).toBeOnTheScreen();
    expect(screen.getByText('1 flagged')).toBeOnTheScreen();
  });

  it('jumps to a flagged question through the grid filter', async () => {
    await press('Flag for review');
    await press('Next question');
    await press('All questions');
    await press('Flagged 1', 'radio');
    expect(screen.getAllByRole('button', { name: /^Question \d/ })).toHaveLength(1);

    await press('Question 1, unanswered, flagged');

    expect(screen.getByText('1 of 150')).toBeOnTheScreen();
  });

  it('leaves answered questions out of the blank filter', async () => {
    await chooseOption('correct');
    await press('All questions');
    await press('Blank 149', 'radio');

    expect(screen.queryByRole('button', { name: /^Question 1,/ })).toBeNull();
  });

  it('counts wall-clock time spent in the background', async () => {
    jest.setSystemTime(getActiveSession().startedAt + THREE_HOURS_MS / 3);
    await returnToForeground();

    expect(screen.getByText('2:00:00')).toBeOnTheScreen();
  });

  it('leads to Results when the time runs out', async () => {
    jest.setSystemTime(Date.now() + THREE_HOURS_MS);
    await advanceTime(1000);

    expect(screen.getByText('Time ran out')).toBeOnTheScreen();
    expect(sessionsCollection.getValue()).toEqual([expect.objectContaining({ state: 'expired' })]);
  });
});

describe('the additional mock exam forms', () => {
  beforeEach(() =>
    launchOnboardedApp({
      url: '/mock-exam',
      scenario: 'subscribed',
      settings: { targetExam: 'board' },
    }),
  );

  it('preselects the seven domains and marks the target outline', () => {
    expect(screen.getByRole('radio', { name: /^Seven domains/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /^CSPDT.*Your exam/ })).not.toBeChecked();
  });

  it('gives the short form 50 questions and one hour', async () => {
    await press(/^Short form/, 'radio');
    await press('Start exam');

    expect(screen.getByText('1 of 50')).toBeOnTheScreen();
    expect(screen.getByText('1:00:00')).toBeOnTheScreen();
  });

  it('reports the sections of the outline and the pace', async () => {
    await press(/^CSPDT/, 'radio');
    await press('Start exam');
    await chooseOption('correct');
    jest.setSystemTime(getActiveSession().startedAt + 89_500);
    await submitFromGrid();

    expect(screen.getByLabelText(/^Life Science: \d of 13 correct/)).toBeOnTheScreen();
    expect(screen.getByText('Slower than the 72 s that the exam allows')).toBeOnTheScreen();
  });
});

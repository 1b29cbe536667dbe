import { useKeepAwake } from 'expo-keep-awake';
import { fireEvent } from 'expo-router/testing-library';

import { sessionsCollection } from '@/features/history';

import { advanceTime, launchOnboardedApp, press, returnToForeground, screen } from '../support/app';
import {
  answerQuestions,
  chooseOption,
  getActiveSession,
  MOCK_EXAM_DURATION_MS,
  startMockExam,
  submitFromGrid,
} from '../support/session';

jest.mock('expo-keep-awake');

async function pressTwice(name: string): Promise<void> {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  await advanceTime(120);
  fireEvent.press(button);
  await advanceTime(1000);
}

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
    jest.setSystemTime(getActiveSession().startedAt + MOCK_EXAM_DURATION_MS / 3);
    await returnToForeground();

    expect(screen.getByText('2:00:00')).toBeOnTheScreen();
  });

  it('leads to Results when the time runs out', async () => {
    jest.setSystemTime(Date.now() + MOCK_EXAM_DURATION_MS);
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

  describe('the results of an outline', () => {
    beforeEach(async () => {
      await press(/^CSPDT/, 'radio');
      await press('Start exam');
      await chooseOption('correct');
      jest.setSystemTime(getActiveSession().startedAt + 89_500);
      await submitFromGrid();
    });

    it('report its sections', () => {
      expect(screen.getByLabelText(/^Life Science: \d of 13 correct/)).toBeOnTheScreen();
    });

    it('report the pace', () => {
      expect(screen.getByText('Slower than the 72 s that the exam allows')).toBeOnTheScreen();
    });
  });
});

import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findInstrument } from '@/content';

import { advanceTime, launchOnboardedApp, press, pressTab, screen, typeText } from '../support/app';
import {
  answerQuestions,
  chooseOption,
  finishSessionEarly,
  getActiveSession,
  getOptionIndex,
  getQuestionAt,
} from '../support/session';

beforeEach(async () => {
  await launchOnboardedApp({ url: '/tools', scenario: 'subscribed' });
  await press(/^Instrument ID/);
});

async function openKelly(): Promise<void> {
  await typeText('Search by name', 'kelly');
  await press(/^Kelly forceps/);
}

describe('the instrument list', () => {
  it('finds an instrument by its alias', async () => {
    await typeText('Search by name', ' OCHSNER ');

    expect(screen.getByRole('button', { name: /^Kocher/ })).toBeOnTheScreen();
  });

  it('filters by category', async () => {
    await press('Suction tips', 'radio');

    expect(screen.getByRole('button', { name: /^Yankauer/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Allis/ })).toBeNull();
  });

  it('has a message for no results', async () => {
    await typeText('Search by name', 'zzz');

    expect(screen.getByText('No instruments found')).toBeOnTheScreen();
  });

  it('ends with the disclaimer', () => {
    expect(screen.getByText(/^Educational use only/)).toBeOnTheScreen();
  });
});

describe('an instrument', () => {
  it('is compared with a look-alike', async () => {
    await openKelly();
    await press('Compare with Crile forceps');

    for (const id of ['kelly', 'crile']) {
      const [feature = ''] = findInstrument(id)?.distinguishingFeatures ?? [];
      expect(screen.getByText(feature)).toBeOnTheScreen();
    }
  });

  it('zooms on a pinch', async () => {
    await openKelly();
    await press(/Enlarge picture$/);
    fireGestureHandler(getByGestureTestId('image-pinch'), [
      { scale: 1 },
      { scale: 1 },
      { scale: 2 },
    ]);
    await advanceTime(100);

    expect(screen.getByTestId('zoomed-image')).toHaveAnimatedStyle({
      transform: [{ scale: 2 }, { translateX: 0 }, { translateY: 0 }],
    });
  });
});

describe('the visual quiz', () => {
  it('can be limited to a category', async () => {
    await press('Scissors', 'radio');
    await press('Quiz: Scissors');

    const categories = getActiveSession().questionIds.map((id) => findInstrument(id)?.category);
    expect(categories).toEqual(Array(10).fill('scissors'));
  });

  it('names the instrument only in its option', async () => {
    await press('Start picture quiz');
    const name = findInstrument(getQuestionAt().id)?.name ?? '';

    expect(screen.getAllByLabelText(name, { exact: false })).toContainEqual(
      expect.objectContaining({ props: expect.objectContaining({ role: 'radio' }) }),
    );
    expect(screen.getByRole('button', { name: /Enlarge picture$/ })).not.toHaveAccessibleName(
      name,
      {
        exact: false,
      },
    );
  });

  it('explains a wrong answer by the features of both instruments', async () => {
    await press('Start picture quiz');
    const question = getQuestionAt();
    await chooseOption('wrong');

    for (const outcome of ['correct', 'wrong'] as const) {
      const feature = question.optionRationales[getOptionIndex(question, outcome)] ?? '';
      expect(screen.getByText(feature)).toBeOnTheScreen();
    }
  });

  describe('once finished', () => {
    let missedId: string;
    beforeEach(async () => {
      await press('Start picture quiz');
      missedId = getQuestionAt().id;
      await answerQuestions(['wrong', 'correct']);
      await finishSessionEarly(2);
      await press('Close');
    });

    it('brings the missed instrument back', async () => {
      await press('Start picture quiz');

      expect(getActiveSession().questionIds).toContain(missedId);
    });

    it('appears in the session history', async () => {
      await press('Back');
      await pressTab('Progress');

      expect(screen.getByRole('button', { name: /^Instrument quiz.*50%$/ })).toBeOnTheScreen();
    });
  });
});

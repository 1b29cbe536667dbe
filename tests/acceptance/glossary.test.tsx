import { act, fireEvent } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findTerm, TERMS } from '@/content';
import { createAlphabeticalList, sortTerms } from '@/features/glossary/utils/alphabeticalList';

import { advanceTime, launchOnboardedApp, press, pressTab, screen, typeText } from '../support/app';

const { letters } = createAlphabeticalList(sortTerms(TERMS));
const LETTER_HEIGHT = 20;
const SCROLL_DURATION_MS = 500;

const getLetterIndex = () => screen.getByRole('adjustable', { name: 'Jump to letter' });

async function openGlossary(): Promise<void> {
  await launchOnboardedApp();
  await pressTab('Reference');
  await press('Glossary', 'radio');
}

/** Touches the letter index at the first letter, and drags through the others. */
async function touchLetters(touchedLetters: string[]): Promise<void> {
  const layout = { height: letters.length * LETTER_HEIGHT };
  fireEvent(getLetterIndex(), 'layout', { nativeEvent: { layout } });
  await advanceTime(0);
  const events = touchedLetters.map((letter) => ({ y: letters.indexOf(letter) * LETTER_HEIGHT }));
  act(() => fireGestureHandler(getByGestureTestId('letter-index'), events));
  await advanceTime(SCROLL_DURATION_MS);
}

async function adjustLetter(actionName: 'increment' | 'decrement'): Promise<void> {
  fireEvent(getLetterIndex(), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(SCROLL_DURATION_MS);
}

it('acceptance check 9: "hld" shows high-level disinfection with its exam context', async () => {
  await openGlossary();
  await typeText('Search glossary', 'hld');

  expect(screen.getByText('High-level disinfection')).toBeOnTheScreen();
  expect(screen.getByText(/minimum for semicritical items/)).toBeOnTheScreen();
});

it('replaces the A–Z list with announced results while searching', async () => {
  await openGlossary();
  expect(screen.getByRole('button', { name: /^AAMI/ })).toBeOnTheScreen();

  await typeText('Search glossary', 'cholecystectomy');

  expect(screen.queryByRole('button', { name: /^AAMI/ })).toBeNull();
  expect(screen.queryByRole('adjustable')).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('1 term found');
});

it('offers the whole list when no term matches', async () => {
  await openGlossary();
  await typeText('Search glossary', 'zzz');
  expect(screen.getByText('No matching terms')).toBeOnTheScreen();

  await press('Show all terms');

  expect(screen.getByRole('button', { name: /^AAMI/ })).toBeOnTheScreen();
});

it('shows the expansion, aliases, definition and exam context of a term', async () => {
  await launchOnboardedApp({ url: '/glossary/hld' });

  const { expansion, aliases = [], definition, examContext } = findTerm('hld') ?? {};
  for (const text of [expansion, ...aliases, definition, examContext]) {
    expect(screen.getByText(String(text))).toBeOnTheScreen();
  }
});

it('keeps the query after returning from a term', async () => {
  await openGlossary();
  await typeText('Search glossary', 'hld');
  await press(/^HLD/);
  expect(screen).toHavePathname('/glossary/hld');

  await press('Back');

  expect(screen.getByLabelText('Search glossary')).toHaveDisplayValue('hld');
});

it('shows Not found for an unknown term', async () => {
  await launchOnboardedApp({ url: '/glossary/unknown' });
  expect(screen.getByText('Not found')).toBeOnTheScreen();
});

it('jumps to a tapped letter', async () => {
  await openGlossary();
  await touchLetters(['M']);
  expect(screen.getByRole('button', { name: /^Mayo scissors/ })).toBeOnTheScreen();
});

it('follows a drag along the letter index', async () => {
  await openGlossary();
  await touchLetters(['B', 'F', 'K', 'R']);
  expect(screen.getByRole('button', { name: /^Ratchet/ })).toBeOnTheScreen();
});

it('stops at the first letter with a screen reader', async () => {
  await openGlossary();
  await adjustLetter('decrement');

  expect(getLetterIndex()).toHaveAccessibilityValue({ text: 'A' });
});

it('steps through the letters with a screen reader', async () => {
  await openGlossary();
  await adjustLetter('increment');
  await adjustLetter('increment');

  expect(getLetterIndex()).toHaveAccessibilityValue({ text: 'C' });
  expect(screen.getByRole('button', { name: /^CABG/ })).toBeOnTheScreen();
});

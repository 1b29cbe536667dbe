import { act, fireEvent } from 'expo-router/testing-library';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findInstrument } from '@/content';
import * as instrumentLabels from '@/features/instruments/utils/instrumentLabels';
import { trayStore } from '@/features/trays';
import type { TrayDraft } from '@/features/trays/types';

import {
  advanceTime,
  launchOnboardedApp,
  press,
  restartApp,
  screen,
  typeText,
} from '../support/app';
import { createItems, createItemsWeighing, createTestTray } from '../support/trays';

function openUrl(url: string, myTrays: unknown[] = []) {
  return launchOnboardedApp({ url, scenario: 'subscribed', collections: { myTrays } });
}

function openTray(changes: Partial<TrayDraft> = {}) {
  return openUrl('/trays/tray1', [createTestTray(changes)]);
}

const getHandles = () => screen.getAllByRole('button', { name: /^Reorder .*, position/ });

/** The first word of each row's label, from top to bottom. */
const getRowOrder = () => getHandles().map((handle) => handle.props['aria-label'].split(' ')[1]);

/** Jest has no layout engine, so each row is told its height. */
async function measureRows(heights: number[]) {
  heights.forEach((height, index) => {
    fireEvent(getHandles()[index]!, 'layout', { nativeEvent: { layout: { height } } });
  });
  await advanceTime(100);
}

async function dragRow(id: string, translationY: number, finalState: State = State.END) {
  act(() =>
    fireGestureHandler<PanGesture>(getByGestureTestId(`drag-${id}`), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY: 0 },
      { translationY: translationY / 2 },
      { translationY },
      { state: finalState, translationY },
    ]),
  );
  await advanceTime(400);
}

async function runCheck() {
  await press('3 Check', 'radio');
  await press('Check');
}

async function saveTrayAs(name: string) {
  await press('Save tray');
  await typeText('Name', name);
  await press('Save');
}

it('acceptance check 8: instruments totalling 12 kg fail the check with the weight warning', async () => {
  await openUrl('/tools');
  await press(/^Tray Builder/);
  await press('Start a blank tray');
  await press('Add instruments');
  for (const { instrumentId, qty } of createItemsWeighing(12_000)) {
    const name = findInstrument(instrumentId)?.name ?? '';
    await typeText('Search instruments', name);
    for (let count = 0; count < qty; count += 1) await press(new RegExp(`^Add ${name}(, \\d|$)`));
  }
  await press('Done');
  expect(screen.getByText('660 g over the limit')).toBeOnTheScreen();

  await runCheck();

  expect(screen.getByText('Check failed')).toBeOnTheScreen();
  expect(screen.getByText(/^It is 660 g over the 11.3 kg limit/)).toBeOnTheScreen();
});

describe('count sheet', () => {
  it('reorders by a drag across rows of different heights', async () => {
    await openTray();
    await measureRows([64, 200, 64]);

    await dragRow('kelly', 90);
    expect(getRowOrder()).toEqual(['Kelly', 'Crile', 'Allis']);
    await dragRow('kelly', 210);
    expect(getRowOrder()).toEqual(['Crile', 'Kelly', 'Allis']);
    await dragRow('allis', -1000);
    expect(getRowOrder()).toEqual(['Allis', 'Crile', 'Kelly']);
  });

  it('restores the order when the system cancels a drag', async () => {
    await openTray();
    await dragRow('kelly', 130, State.CANCELLED);
    await dragRow('allis', -64);

    expect(getRowOrder()).toEqual(['Kelly', 'Allis', 'Crile']);
  });

  it('reorders by a screen reader action', async () => {
    await openTray();
    const nativeEvent = { actionName: 'moveToBottom' };
    fireEvent(getHandles()[0]!, 'accessibilityAction', { nativeEvent });

    expect(getRowOrder()).toEqual(['Crile', 'Allis', 'Kelly']);
  });

  it('removes an instrument', async () => {
    await openTray();
    await press(/^Crile forceps/);
    await press('Remove from tray');

    expect(getRowOrder()).toEqual(['Kelly', 'Allis']);
    expect(screen.getByText('3 instruments')).toBeOnTheScreen();
  });

  it('renders one row of 100 when its quantity changes', async () => {
    await openTray({ items: createItems(100) });
    // Each render of a row formats its instrument's size once.
    const formatSpy = jest.spyOn(instrumentLabels, 'formatInstrumentSize');
    fireEvent.press(screen.getAllByLabelText(/^Increase /)[0]!);

    expect(screen.getByText('101 instruments')).toBeOnTheScreen();
    expect(formatSpy).toHaveBeenCalledTimes(1);
    formatSpy.mockRestore();
  });

  it('shows pounds, and counts the container toward the limit', async () => {
    await launchOnboardedApp({
      url: '/trays/tray1',
      scenario: 'subscribed',
      settings: { units: 'us' },
      collections: { myTrays: [createTestTray({ items: createItemsWeighing(11_340) })] },
    });
    expect(screen.getByText('25 lb')).toBeOnTheScreen();
    expect(screen.queryByText(/over the limit/)).toBeNull();

    await press(/^Wire basket/, 'radio');

    expect(screen.getByText('2 lb over the limit')).toBeOnTheScreen();
  });
});

describe('check', () => {
  it('shows the right sequence, and passes once the folds are dragged into order', async () => {
    await openTray({ foldOrder: ['far', 'right', 'near', 'left'] });
    await runCheck();
    expect(screen.getByRole('img', { name: 'Fold 1: Near corner' })).toBeOnTheScreen();

    await press('Reorder the folds');
    await measureRows([120, 120, 120, 120]);
    await dragRow('far', 360);
    await dragRow('near', -120);
    expect(getRowOrder()).toEqual(['Near', 'Right', 'Left', 'Far']);
    await runCheck();

    expect(screen.getByText('Check passed')).toBeOnTheScreen();
  });

  it('accepts folds that are ordered with the move buttons', async () => {
    await openTray({ wrapMethod: 'square', foldOrder: ['far', 'near', 'left', 'right'] });
    await press('Wrap this tray');
    await press('Move Near edge up');
    await runCheck();

    expect(screen.getByText('Check passed')).toBeOnTheScreen();
  });

  it('shuffles the folds when the method changes', async () => {
    await openTray();
    await press('Wrap this tray');
    await press('Square fold', 'radio');
    await runCheck();

    expect(screen.getByText('The folds are out of order')).toBeOnTheScreen();
  });

  it('fails missing indicators, and only advises on a poor position', async () => {
    await openTray({ internalPosition: null, externalPosition: null });
    await runCheck();
    expect(screen.getByText('2 things to fix')).toBeOnTheScreen();

    await press('Place the strip');
    await press('On the tray’s handle', 'radio');
    await press('Across the closing fold', 'radio');
    await press('Check');

    expect(screen.getByText('Check passed')).toBeOnTheScreen();
    expect(screen.getByText('Move the internal indicator')).toBeOnTheScreen();
  });
});

describe('My Trays', () => {
  it('saves a template once, however often it is saved, and reopens it after a restart', async () => {
    await openUrl('/trays');
    await press(/^Laceration/);
    await saveTrayAs('Draft');
    await press('Increase Iris scissors');
    await saveTrayAs('  縫合セット ');
    await press('Back');
    expect(screen.queryByText('Leave without saving?')).toBeNull();

    await restartApp({ url: '/trays', scenario: 'subscribed' });
    await press(/^縫合セット, 10 instruments/);

    expect(screen.getByRole('button', { name: /^Iris scissors.*quantity 2/ })).toBeOnTheScreen();
    expect(trayStore.collection.getValue()).toHaveLength(1);
  });

  it('asks before discarding changes', async () => {
    await openUrl('/trays', [createTestTray()]);
    await press(/^Clinic set/);
    await press('Increase Kelly forceps');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByText('8 instruments')).toBeOnTheScreen();

    await press('Back');
    await press('Discard changes');

    expect(screen.getByRole('button', { name: /^Clinic set, 7 instruments/ })).toBeOnTheScreen();
  });

  it('deletes a tray after a confirmation', async () => {
    await openUrl('/trays', [createTestTray()]);
    await press('Delete Clinic set');
    await press('Delete');

    expect(screen.getByText('No saved trays yet')).toBeOnTheScreen();
  });

  it('refuses a 201st tray and keeps its changes unsaved', async () => {
    const trays = Array.from({ length: 200 }, (_, index) => createTestTray({}, `tray${index}`));
    await openUrl('/trays/new?templateId=lacerat', trays);
    await press('Increase Iris scissors');
    await saveTrayAs('One more');
    expect(screen.getByText(/You can keep 200 trays/)).toBeOnTheScreen();

    await press('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('opens a tray that names a removed instrument', async () => {
    const items = [
      { instrumentId: 'removed', qty: 2 },
      { instrumentId: 'kelly', qty: 1 },
    ];
    await openTray({ items });

    expect(getRowOrder()).toEqual(['Kelly']);
    expect(screen.getByText(/left out 1 instrument/)).toBeOnTheScreen();
  });
});

it.each(['/trays/unknown', '/trays/new?templateId=unknown'])(
  'shows Not found for %s',
  async (url) => {
    await openUrl(url);
    expect(screen.getByText('Not found')).toBeOnTheScreen();
  },
);

it.each([
  ['/trays', 'Templates'],
  ['/trays/new', 'Count sheet'],
  ['/trays/tray1', 'Count sheet'],
])('opens %s for a free learner only after a purchase', async (url, heading) => {
  await launchOnboardedApp({ url, collections: { myTrays: [createTestTray()] } });
  expect(screen.queryByText(heading)).toBeNull();

  await press(/^Subscribe/);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

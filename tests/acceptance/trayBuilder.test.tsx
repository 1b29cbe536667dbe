import { act, fireEvent } from 'expo-router/testing-library';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findInstrument } from '@/content';
import * as instrumentLabels from '@/features/instruments/utils/instrumentLabels';

import { advanceTime, launchOnboardedApp, press, screen, typeText } from '../support/app';
import { createItems, createItemsWeighing, createTestTray } from '../support/trays';
import {
  getDragHandles,
  getRowOrder,
  launchWithOpenTray,
  launchWithTrays,
} from '../support/trayScreens';

/** Jest has no layout engine, so each row is told its height. */
async function measureRows(heights: number[]) {
  heights.forEach((height, index) => {
    fireEvent(getDragHandles()[index]!, 'layout', { nativeEvent: { layout: { height } } });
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

it('acceptance check 8: instruments totalling 12 kg fail the check with the weight warning', async () => {
  await launchWithTrays('/tools');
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
    await launchWithOpenTray();
    await measureRows([64, 200, 64]);

    await dragRow('kelly', 90);
    expect(getRowOrder()).toEqual(['Kelly', 'Crile', 'Allis']);
    await dragRow('kelly', 210);
    expect(getRowOrder()).toEqual(['Crile', 'Kelly', 'Allis']);
    await dragRow('allis', -1000);
    expect(getRowOrder()).toEqual(['Allis', 'Crile', 'Kelly']);
  });

  it('restores the order when the system cancels a drag', async () => {
    await launchWithOpenTray();
    await dragRow('kelly', 130, State.CANCELLED);
    await dragRow('allis', -64);

    expect(getRowOrder()).toEqual(['Kelly', 'Allis', 'Crile']);
  });

  it('reorders by a screen reader action', async () => {
    await launchWithOpenTray();
    const nativeEvent = { actionName: 'moveToBottom' };
    fireEvent(getDragHandles()[0]!, 'accessibilityAction', { nativeEvent });

    expect(getRowOrder()).toEqual(['Crile', 'Allis', 'Kelly']);
  });

  it('removes an instrument', async () => {
    await launchWithOpenTray();
    await press(/^Crile forceps/);
    await press('Remove from tray');

    expect(getRowOrder()).toEqual(['Kelly', 'Allis']);
    expect(screen.getByText('3 instruments')).toBeOnTheScreen();
  });

  it('renders one row of 100 when its quantity changes', async () => {
    await launchWithOpenTray({ items: createItems(100) });
    // Each render of a row formats its instrument's size once.
    const formatSpy = jest.spyOn(instrumentLabels, 'formatInstrumentSize');
    fireEvent.press(screen.getAllByLabelText(/^Increase /)[0]!);

    expect(screen.getByText('101 instruments')).toBeOnTheScreen();
    expect(formatSpy).toHaveBeenCalledTimes(1);
    formatSpy.mockRestore();
  });

  describe('at the weight limit in US units', () => {
    beforeEach(async () => {
      await launchOnboardedApp({
        url: '/trays/tray1',
        scenario: 'subscribed',
        settings: { units: 'us' },
        collections: { myTrays: [createTestTray({ items: createItemsWeighing(11_340) })] },
      });
    });

    it('shows pounds and no warning', () => {
      expect(screen.getByText('25 lb')).toBeOnTheScreen();
      expect(screen.queryByText(/over the limit/)).toBeNull();
    });

    it('counts the container toward the limit', async () => {
      await press(/^Wire basket/, 'radio');

      expect(screen.getByText('2 lb over the limit')).toBeOnTheScreen();
    });
  });
});

describe('check', () => {
  it('shows the correct sequence when the folds are out of order', async () => {
    await launchWithOpenTray({ foldOrder: ['far', 'right', 'near', 'left'] });
    await runCheck();

    expect(screen.getByRole('img', { name: 'Fold 1: Near corner' })).toBeOnTheScreen();
  });

  it('passes once the folds are dragged into order', async () => {
    await launchWithOpenTray({ foldOrder: ['far', 'right', 'near', 'left'] });
    await runCheck();
    await press('Reorder the folds');
    await measureRows([120, 120, 120, 120]);
    await dragRow('far', 360);
    await dragRow('near', -120);
    expect(getRowOrder()).toEqual(['Near', 'Right', 'Left', 'Far']);
    await runCheck();

    expect(screen.getByText('Check passed')).toBeOnTheScreen();
  });

  it('accepts folds that are ordered with the move buttons', async () => {
    await launchWithOpenTray({ wrapMethod: 'square', foldOrder: ['far', 'near', 'left', 'right'] });
    await press('Wrap this tray');
    await press('Move Near edge up');
    await runCheck();

    expect(screen.getByText('Check passed')).toBeOnTheScreen();
  });

  it('shuffles the folds when the method changes', async () => {
    await launchWithOpenTray();
    await press('Wrap this tray');
    await press('Square fold', 'radio');
    await runCheck();

    expect(screen.getByText('The folds are out of order')).toBeOnTheScreen();
  });

  it('fails missing indicators', async () => {
    await launchWithOpenTray({ internalPosition: null, externalPosition: null });
    await runCheck();

    expect(screen.getByText('2 things to fix')).toBeOnTheScreen();
  });

  it('passes a poor indicator position with advice', async () => {
    await launchWithOpenTray({ internalPosition: null, externalPosition: null });
    await runCheck();
    await press('Place the strip');
    await press('On the tray’s handle', 'radio');
    await press('Across the closing fold', 'radio');
    await press('Check');

    expect(screen.getByText('Check passed')).toBeOnTheScreen();
    expect(screen.getByText('Move the internal indicator')).toBeOnTheScreen();
  });
});

import { trayStore } from '@/features/trays';

import { launchOnboardedApp, press, restartApp, screen, typeText } from '../support/app';
import { createTestTray } from '../support/trays';
import { getRowOrder, launchWithOpenTray, launchWithTrays } from '../support/trayScreens';

async function saveTrayAs(name: string) {
  await press('Save tray');
  await typeText('Name', name);
  await press('Save');
}

describe('My Trays', () => {
  it('saves a template once, however often it is saved, and reopens it after a restart', async () => {
    await launchWithTrays('/trays');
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
    await launchWithTrays('/trays', [createTestTray()]);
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
    await launchWithTrays('/trays', [createTestTray()]);
    await press('Delete Clinic set');
    await press('Delete');

    expect(screen.getByText('No saved trays yet')).toBeOnTheScreen();
  });

  it('refuses a 201st tray and keeps its changes unsaved', async () => {
    const trays = Array.from({ length: 200 }, (_item, index) => createTestTray({}, `tray${index}`));
    await launchWithTrays('/trays/new?templateId=lacerat', trays);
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
    await launchWithOpenTray({ items });

    expect(getRowOrder()).toEqual(['Kelly']);
    expect(screen.getByText(/left out 1 instrument/)).toBeOnTheScreen();
  });
});

it.each(['/trays/unknown', '/trays/new?templateId=unknown'])(
  'shows Not found for %s',
  async (url) => {
    await launchWithTrays(url);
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

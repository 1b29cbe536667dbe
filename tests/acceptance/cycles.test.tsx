import { presetStore } from '@/features/cycles';

import {
  confirmProgressReset,
  launchOnboardedApp,
  press,
  restartApp,
  screen,
  typeText,
} from '../support/app';

const LAUNCH_OPTIONS = { scenario: 'subscribed', url: '/cycle-calculator' } as const;

const PRESET = { id: 'p1', name: 'Linens', cycleType: 'gravity', loadType: 'textiles', tempC: 132 };

function launchWithPreset() {
  return launchOnboardedApp({ ...LAUNCH_OPTIONS, collections: { presets: [PRESET] } });
}

it('acceptance check 7: gravity, wrapped, 121 °C is 30 minutes and shows as 250 °F', async () => {
  await launchOnboardedApp({ scenario: 'subscribed', url: '/tools' });
  await press(/^Cycle Calculator/);
  await press('Gravity', 'radio');
  await press('Wrapped instruments', 'radio');
  await press('121 °C', 'radio');

  expect(screen.getByLabelText('Exposure: 30 minutes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dry: 15 to 30 minutes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total: 45 to 60 minutes')).toBeOnTheScreen();

  await press('°F', 'radio');

  expect(screen.getByRole('radio', { name: '250 °F' })).toBeChecked();
});

it('starts in Fahrenheit under the US units setting', async () => {
  await launchOnboardedApp({ ...LAUNCH_OPTIONS, settings: { units: 'us' } });

  expect(screen.getByRole('radio', { name: '270 °F' })).toBeChecked();
});

it('shows no times for a combination outside the table', async () => {
  await launchOnboardedApp(LAUNCH_OPTIONS);
  await press('121 °C', 'radio');

  expect(screen.getByText('Not a standard combination; follow the IFU.')).toBeOnTheScreen();
  expect(screen.queryByText('Exposure')).toBeNull();
});

it('lengthens the exposure of an unwrapped load that is porous', async () => {
  await launchOnboardedApp(LAUNCH_OPTIONS);
  await press('Gravity', 'radio');
  await press('Unwrapped', 'radio');
  expect(screen.getByLabelText('Exposure: 3 minutes')).toBeOnTheScreen();

  await press('Porous or has lumens', 'switch');

  expect(screen.getByLabelText('Exposure: 10 minutes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dry: Follow the IFU')).toBeOnTheScreen();
  expect(screen.getByText('Immediate-use sterilization')).toBeOnTheScreen();
});

it('defers to the IFU of a rigid container', async () => {
  await launchOnboardedApp(LAUNCH_OPTIONS);
  await press('Rigid container', 'radio');

  expect(screen.getByText(/container’s IFU governs/)).toBeOnTheScreen();
});

it('changes the biological indicator requirement for an implant', async () => {
  await launchOnboardedApp(LAUNCH_OPTIONS);
  await press('Load has an implant', 'switch');

  expect(screen.getByText(/Hold the implant until the BI reads negative/)).toBeOnTheScreen();
});

it('restores a saved preset after Reset progress and a restart', async () => {
  await launchOnboardedApp(LAUNCH_OPTIONS);
  await press('Textiles', 'radio');
  await press('Load has an implant', 'switch');
  await press('Save as preset');
  await typeText('Name', ' Night linens ');
  await press('Save');
  await restartApp({ ...LAUNCH_OPTIONS, url: '/settings' });
  await confirmProgressReset();
  await restartApp(LAUNCH_OPTIONS);
  await press(/^Night linens/);

  expect(screen.getByLabelText('Dry: 5 to 20 minutes')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Load has an implant' })).toBeChecked();
});

it('updates the open preset with changed inputs', async () => {
  await launchWithPreset();
  await press(/^Linens/);
  expect(screen.queryByRole('button', { name: /^Update/ })).toBeNull();

  await press('121 °C', 'radio');
  await press('Update “Linens”');
  await press('Save');

  expect(presetStore.collection.getValue()).toMatchObject([{ ...PRESET, tempC: 121 }]);
});

it('updates a default name with the inputs that it describes', async () => {
  await launchOnboardedApp(LAUNCH_OPTIONS);
  await press('Save as preset');
  await press('Save');
  await press(/^Prevacuum 132/);
  await press('135 °C', 'radio');
  await press(/^Update/);
  await press('Save');

  expect(presetStore.collection.getValue()[0]?.name).toMatch(/^Prevacuum 135/);
});

it('renames a preset without changing its inputs', async () => {
  await launchWithPreset();
  await press('Rename Linens');
  await typeText('Name', 'Towels');
  await press('Save');

  expect(presetStore.collection.getValue()).toMatchObject([{ ...PRESET, name: 'Towels' }]);
});

it('deletes a preset after confirmation', async () => {
  await launchWithPreset();
  await press('Delete Linens');
  await press('Delete');

  expect(screen.queryByText('Linens')).toBeNull();
});

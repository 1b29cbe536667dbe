import fixture from '@/tests/fixtures/storage-v1.json';
import {
  getCollectionValues,
  loadProcess,
  restartProcess,
  startProcess,
} from '@/tests/support/appProcess';
import { device } from '@/tests/support/device';

const fixtureValues = Object.fromEntries(
  Object.entries(fixture).map(([key, { data }]) => [key, data]),
);

beforeEach(() => {
  Object.entries(fixture).forEach(([key, envelope]) =>
    device.storage.values.set(key, JSON.stringify(envelope)),
  );
});

it('has a value other than the default for every collection', () => {
  const defaultValues = getCollectionValues(loadProcess());
  expect(Object.keys(fixture).sort()).toEqual(Object.keys(defaultValues).sort());
  Object.entries(defaultValues).forEach(([key, value]) =>
    expect(fixtureValues[key]).not.toEqual(value),
  );
});

it('opens format version 1 whole and writes nothing', async () => {
  expect(getCollectionValues(await startProcess())).toMatchObject(fixtureValues);
  expect(device.storage.writeLog).toEqual([]);
});

it('keeps only settings, the entitlement and saved items after Reset progress', async () => {
  (await startProcess()).resetProgress();
  const values = getCollectionValues(await restartProcess());
  const { settings, entitlement, presets, dilutionProducts, myTrays } = fixtureValues;
  expect(values).toEqual({
    ...getCollectionValues(loadProcess()),
    settings,
    entitlement,
    presets,
    dilutionProducts,
    myTrays,
  });
});

import { productStore } from '@/features/dilution';

import { launchOnboardedApp, press, restartApp, screen, typeText } from '../support/app';

const LAUNCH_OPTIONS = { scenario: 'subscribed', url: '/dilution' } as const;

const PRODUCT = {
  id: 'p1',
  name: 'Sink 1',
  concentrateParts: 1,
  waterParts: 99,
  contactMin: 5,
  isHLD: false,
  safetyNotes: 'Keep below 40 °C.',
};

function launchWithProduct(url: string) {
  return launchOnboardedApp({
    ...LAUNCH_OPTIONS,
    url,
    collections: { dilutionProducts: [PRODUCT] },
  });
}

async function selectProduct(name: RegExp) {
  await press(/^(Choose a|Change) product/);
  await press(name);
}

function expectMix(concentrate: string, water: string) {
  expect(screen.getByLabelText(`Concentrate: ${concentrate}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Water: ${water}`)).toBeOnTheScreen();
}

function expectNoMix() {
  expect(screen.queryByLabelText(/^(Concentrate|Water): /)).toBeNull();
  expect(screen.queryByText('Work it by hand')).toBeNull();
}

describe('calculator', () => {
  it('acceptance check 5: 1:127 in 4 L is 31.3 mL concentrate and 3,968.8 mL water', async () => {
    await launchOnboardedApp({ scenario: 'subscribed', url: '/tools' });
    await press(/^Dilution Calculator/);
    await typeText('Concentrate parts', '1');
    await typeText('Water parts', '127');
    await typeText('Volume to make', '4');
    await press('L', 'radio');

    expectMix('31.3 mL', '3,968.8 mL');
    expect(screen.getByText('4 L at 1 part concentrate + 127 parts water')).toBeOnTheScreen();
    expect(screen.getByText('4,000 × 1 ÷ 128 = 31.25 mL')).toBeOnTheScreen();
  });

  it('acceptance check 6: a volume of 0 shows an error and no result', async () => {
    await launchOnboardedApp(LAUNCH_OPTIONS);
    await typeText('Volume to make', '0');

    expect(screen.getByText('Enter a number greater than 0.')).toBeOnTheScreen();
    expectNoMix();
  });

  it('validates the volume limit again when the unit changes', async () => {
    await launchOnboardedApp(LAUNCH_OPTIONS);
    await typeText('Volume to make', '26.42');
    await press('gal', 'radio');
    expect(screen.getByText(/^Enter 100 L/)).toBeOnTheScreen();
    expectNoMix();

    await press('mL', 'radio');

    expect(screen.queryByText(/^Enter 100 L/)).toBeNull();
  });

  it('accepts ounces per gallon and returns ounces under the US units setting', async () => {
    await launchOnboardedApp({ ...LAUNCH_OPTIONS, settings: { units: 'us' } });
    await press('Oz per gallon', 'radio');
    await typeText('Ounces per gallon of water', '4');

    expectMix('3.9 oz', '124.1 oz');
  });

  it('carries the ratio over when its format is switched', async () => {
    await launchOnboardedApp(LAUNCH_OPTIONS);
    await typeText('Water parts', '64');
    await press('Oz per gallon', 'radio');

    expect(screen.getByLabelText('Ounces per gallon of water')).toHaveDisplayValue('2');
    expectMix('15.4 mL', '984.6 mL');
  });

  it('keeps an invalid typed ratio and its error while a product is selected', async () => {
    await launchOnboardedApp(LAUNCH_OPTIONS);
    await typeText('Water parts', '1:128');
    await selectProduct(/^Quaternary ammonium, 1:256/);
    expectMix('3.9 mL', '996.1 mL');
    expect(screen.getByText('Contact time: 10 min')).toBeOnTheScreen();
    expect(screen.getByText(/label governs/)).toBeOnTheScreen();

    await selectProduct(/^Type a ratio/);

    expect(screen.getByText(/^Enter one number/)).toBeOnTheScreen();
    expectNoMix();
  });

  it('shows use conditions and no mix for a ready-to-use product', async () => {
    await launchOnboardedApp(LAUNCH_OPTIONS);
    await selectProduct(/OPA.*manual/);

    for (const text of ['Do not dilute', '12 min', '20 °C', '0.3%', '14 days']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expectNoMix();
  });

  it('lists the safety topics of a high-level disinfectant', async () => {
    await launchOnboardedApp({ ...LAUNCH_OPTIONS, url: '/dilution?productId=opa-manual' });
    await press(/^Safety/);

    for (const name of ['Hazards', 'PPE', 'First aid', 'High-level disinfection']) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  it('opens the safety data sheet reference from the safety sheet', async () => {
    await launchOnboardedApp({ ...LAUNCH_OPTIONS, url: '/dilution?productId=opa-manual' });
    await press(/^Safety/);
    await press('The 16 SDS sections');

    expect(screen.getByText('Exposure controls and PPE')).toBeOnTheScreen();
  });
});

describe('saved products', () => {
  describe('a typed ratio saved as a product', () => {
    beforeEach(async () => {
      await launchOnboardedApp(LAUNCH_OPTIONS);
      await typeText('Water parts', '49');
      await typeText('Volume to make', '2');
      await press('Save as product');
      await typeText('Product name', ' Sink 2 ');
      await typeText(/^Contact time/, '3');
      await press('Save product');
    });

    it('is selected, with the typed volume kept', () => {
      expectMix('40.0 mL', '1,960.0 mL');
      expect(screen.getByText('Contact time: 3 min')).toBeOnTheScreen();
    });

    it('is listed after a restart', async () => {
      await restartApp(LAUNCH_OPTIONS);
      await selectProduct(/^Sink 2,/);

      expectMix('20.0 mL', '980.0 mL');
    });
  });

  it('saves a ready-to-use product with no ratio', async () => {
    await launchOnboardedApp(LAUNCH_OPTIONS);
    await selectProduct(/^Add a product/);
    await typeText('Product name', 'Scope room');
    await press('Ready to use', 'switch');
    await typeText(/^Reuse life/, '28');
    await press('Save product');

    expect(screen.getByText('Do not dilute')).toBeOnTheScreen();
    expect(screen.getByText('28 days')).toBeOnTheScreen();
  });

  it('shows inline errors and a toast when an invalid form is submitted', async () => {
    await launchOnboardedApp({ ...LAUNCH_OPTIONS, url: '/dilution/products/new' });
    await press('Save product');

    for (const text of ['Enter a name.', 'Enter a number.', 'Fix the marked fields']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(productStore.collection.getValue()).toEqual([]);
  });

  it('renames and updates a product', async () => {
    await launchWithProduct('/dilution?productId=p1');
    await press('Edit product');
    await typeText('Product name', 'Sink 3');
    await typeText('Water parts', '9');
    await press('Save product');

    expectMix('100.0 mL', '900.0 mL');
    expect(productStore.collection.getValue()).toMatchObject([{ id: 'p1', name: 'Sink 3' }]);
  });

  it('shows the safety notes of a saved product', async () => {
    await launchWithProduct('/dilution?productId=p1');
    await press(/^Safety/);

    expect(screen.getByText(PRODUCT.safetyNotes)).toBeOnTheScreen();
  });

  it('prompts before discarding unsaved changes', async () => {
    await launchWithProduct('/dilution?productId=p1');
    await press('Edit product');
    await typeText('Water parts', '9');
    await press('Back');
    await press('Discard changes');

    expectMix('10.0 mL', '990.0 mL');
  });

  it('deletes a product from a modified form without a second prompt', async () => {
    await launchWithProduct('/dilution/products/p1');
    await typeText('Water parts', '9');
    await press('Delete product');
    await press('Delete');

    expect(screen.getByText('Choose a product')).toBeOnTheScreen();
    expect(productStore.collection.getValue()).toEqual([]);
  });

  it('keeps the form open when 200 products are saved', async () => {
    const dilutionProducts = Array.from({ length: 200 }, (_item, index) => ({
      ...PRODUCT,
      id: `${index}`,
    }));
    const url = '/dilution/products/new?concentrateParts=1&waterParts=9';
    await launchOnboardedApp({ ...LAUNCH_OPTIONS, url, collections: { dilutionProducts } });
    await typeText('Product name', 'Sink 201');
    await press('Save product');

    expect(screen.getByText(/^You can keep 200 products/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Sink 201')).toBeOnTheScreen();
  });

  it('shows the not-found screen for an unknown product id', async () => {
    await launchWithProduct('/dilution/products/missing');

    expect(screen.getByText('We couldn’t find that')).toBeOnTheScreen();
  });
});

it.each([
  ['/cycle-calculator', 'Cycle Calculator'],
  ['/dilution', 'Dilution Calculator'],
  ['/dilution/safety-data-sheet', 'Safety data sheet'],
  ['/dilution/products/new', 'New product'],
  ['/dilution/products/p1', 'Edit product'],
])('locks %s until a purchase', async (url, title) => {
  await launchOnboardedApp({ url, collections: { dilutionProducts: [PRODUCT] } });
  expect(screen.queryByRole('heading', { name: title })).toBeNull();

  await press(/^Subscribe/);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByText(/^Educational use only/)).toBeOnTheScreen();
});

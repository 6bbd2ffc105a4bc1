import { act, screen } from '@testing-library/react-native';

import type { Item } from '@/domain/model';

import type { FakeServices } from '../../dev/fakes';
import { createFoodItem } from '../factories';
import { createSeededServices, loadStore } from '../loadStore';
import {
  advanceTime,
  fillField,
  installFakeClock,
  openTab,
  pressButton,
  renderApp,
} from '../renderApp';

installFakeClock('2027-03-10T12:00:00');

const BARCODE = '5000112637922';
const PROMPT_TITLE = 'Already in your inventory';

let services: FakeServices;

function createTuna(overrides: Partial<Item> = {}): Item {
  return createFoodItem({
    name: 'Canned tuna',
    quantity: 12,
    unit: 'cans',
    barcode: BARCODE,
    expiryDate: '2027-09-01',
    ...overrides,
  });
}

async function openInventory(items: Item[]): Promise<void> {
  services = createSeededServices({
    items,
    deviceState: { hasOfferedAlertSettings: true },
  });
  await renderApp(services);
  await openTab('Inventory');
}

async function openScanner(items: Item[] = []): Promise<void> {
  await openInventory(items);
  await pressButton('Scan a barcode');
}

async function scanCode(
  barcode: string = BARCODE,
  frameCount?: number,
): Promise<void> {
  await act(async () => services.camera.scan(barcode, frameCount));
  await advanceTime();
}

async function typeCode(barcode: string): Promise<void> {
  await pressButton('Enter code manually');
  await fillField('Barcode', barcode);
  await pressButton('Continue');
}

async function loadItems(): Promise<readonly Item[]> {
  return (await loadStore(services)).getState().items;
}

describe('a known code', () => {
  it('acceptance 6: offers "Add another of this" with the name prefilled', async () => {
    await openScanner([createTuna()]);

    await scanCode('5000112637922');
    await pressButton('Add another of this');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Canned tuna');
  });

  it('adds another without the photos or the expiry date', async () => {
    await openScanner([
      createTuna({ id: 'original', photoUris: ['label.jpg'] }),
    ]);

    await scanCode();
    await pressButton('Add another of this');
    await pressButton('None');
    await pressButton('Save');

    expect(
      (await loadItems()).find(item => item.id !== 'original'),
    ).toMatchObject({ barcode: BARCODE, photoUris: [], expiryDate: null });
  });

  it('returns to a running scanner after "Save and scan next"', async () => {
    await openScanner([createTuna()]);
    await scanCode();
    await pressButton('Add another of this');
    await pressButton('+1 year');

    await pressButton('Save and scan next');
    await scanCode('50487066');

    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('50487066');
  });

  it('opens the item with "Edit existing"', async () => {
    await openScanner([createTuna()]);

    await scanCode();
    await pressButton('Edit existing');

    expect(
      screen.getByRole('button', { name: 'Expires: Sep 1, 2027' }),
    ).toBeVisible();
  });

  it.each([
    ['036000291452', '0036000291452'],
    ['0036000291452', '036000291452'],
    ['012345000065', '01234565'],
  ])('matches stored %s with scanned %s', async (barcode, scannedBarcode) => {
    await openScanner([createTuna({ barcode })]);

    await scanCode(scannedBarcode);

    expect(screen.getByText(PROMPT_TITLE)).toBeVisible();
  });
});

describe('several batches', () => {
  const batches = [
    createTuna({ id: 'late', quantity: 6, expiryDate: '2028-01-01' }),
    createTuna({ id: 'expired', quantity: 2, expiryDate: '2027-03-09' }),
    createTuna({ id: 'early', quantity: 4, expiryDate: '2027-06-01' }),
    createTuna({ id: 'usedUp', quantity: 0, expiryDate: '2027-04-01' }),
  ];

  it('takes one from the non-expired batch in stock that expires first', async () => {
    await openScanner(batches);

    await scanCode();
    await pressButton('Use one');

    const quantities = (await loadItems()).map(item => [
      item.id,
      item.quantity,
    ]);
    expect(Object.fromEntries(quantities)).toEqual({
      late: 6,
      expired: 2,
      early: 3,
      usedUp: 0,
    });
  });

  it('disables "Use one" when no batch is usable', async () => {
    await openScanner([createTuna({ expiryDate: '2027-03-09' })]);

    await scanCode();

    expect(screen.getByRole('button', { name: 'Use one' })).toBeDisabled();
  });

  it('edits the batch that is tapped', async () => {
    await openScanner(batches);

    await scanCode();
    await pressButton(/^Canned tuna, 6 cans/);

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('6');
  });

  it('lists more than three batches in the Inventory', async () => {
    await openScanner([...batches, createFoodItem()]);

    await scanCode();
    await pressButton('See all 4 batches');

    expect(screen.getAllByTestId('inventory-row')).toHaveLength(4);
  });
});

describe('one prompt per scan', () => {
  it('prompts once for the same code in ten consecutive frames', async () => {
    await openScanner([createTuna()]);

    await scanCode(BARCODE, 10);

    expect(
      screen.getAllByText(PROMPT_TITLE, { includeHiddenElements: true }),
    ).toHaveLength(1);
  });

  it('plays one haptic for ten consecutive frames', async () => {
    await openScanner();

    await scanCode(BARCODE, 10);

    expect(services.haptics.state.getState().tapCount).toBe(1);
  });

  it('ignores another code while the prompt is open', async () => {
    await openScanner([createTuna()]);
    await scanCode();

    await scanCode('50487066');

    expect(
      screen.queryByText('Add item', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('keeps the first of two unknown codes in consecutive frames', async () => {
    await openScanner();

    await act(async () =>
      ['50487066', '01234565'].forEach(barcode =>
        services.camera.scan(barcode),
      ),
    );

    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('50487066');
  });

  it('does not prompt again while the code stays in view', async () => {
    await openScanner([createTuna()]);
    await scanCode();
    await pressButton('Use one');

    await scanCode();

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it('prompts again after the code has left the view', async () => {
    await openScanner([createTuna()]);
    await scanCode();
    await pressButton('Use one');

    await advanceTime(2000);
    await scanCode();

    expect(screen.getByText(PROMPT_TITLE)).toBeVisible();
  });
});

describe('an unknown code', () => {
  it('opens an empty editor with the barcode filled in', async () => {
    await openScanner([createTuna()]);

    await scanCode('CNK8181G2C');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('CNK8181G2C');
  });

  it('releases the camera while the editor is open', async () => {
    await openScanner();

    await scanCode();

    expect(services.camera.state.getState().sessionCount).toBe(0);
  });
});

describe('entry points', () => {
  it('opens from the floating button', async () => {
    await openInventory([createTuna()]);

    await pressButton('Add supplies');
    await pressButton(/^Scan, /);

    expect(screen.getByText('Hold the barcode inside the frame')).toBeVisible();
  });

  it('returns the code to an open editor, which keeps its text', async () => {
    await openInventory([createTuna()]);
    await pressButton('Add supplies');
    await pressButton(/^Add manually/);
    await fillField('Name', 'Sardines');

    await pressButton('Scan the barcode');
    await scanCode();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sardines');
    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue(BARCODE);
  });
});

describe('a typed code', () => {
  it('matches a stored UPC-A by its UPC-E form', async () => {
    await openScanner([createTuna({ barcode: '012345000065' })]);

    await typeCode('01234565');

    expect(screen.getByText(PROMPT_TITLE)).toBeVisible();
  });

  it('gets a hint when its check digit is wrong', async () => {
    await openScanner();

    await pressButton('Enter code manually');
    await fillField('Barcode', '1234567890120');

    expect(screen.getByText(/Check for a typo/)).toBeVisible();
  });

  it('can be saved with a wrong check digit', async () => {
    await openScanner();

    await typeCode('1234567890120');
    await fillField('Name', 'Beans');
    await pressButton('Save');

    expect(await loadItems()).toMatchObject([{ barcode: '1234567890120' }]);
  });

  it.each([
    [' ', 'Type the code printed under the bars'],
    ['9'.repeat(81), 'Barcode can have up to 80 characters'],
  ])('is refused as %p', async (barcode, message) => {
    await openScanner();

    await typeCode(barcode);

    expect(screen.getByText(message)).toBeVisible();
  });
});

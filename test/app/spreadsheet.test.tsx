import { fireEvent, screen } from '@testing-library/react-native';

import type { Item } from '@/domain/model';

import type { FakeServices } from '../../dev/fakes';
import { createItem } from '../factories';
import { createSeededServices, loadStore } from '../loadStore';
import {
  advanceTime,
  installFakeClock,
  pressButton,
  pressRadio,
  renderApp,
} from '../renderApp';
import {
  AMBIGUOUS_CSV,
  PLAIN_CSV,
  SIX_DRAFTS,
  UNTIDY_CSV,
} from '../spreadsheetFixtures';

installFakeClock();

async function openSettings(items: Item[] = []): Promise<FakeServices> {
  const services = createSeededServices({ items });
  await renderApp(services);
  await pressButton('Settings');
  return services;
}

async function openPreview(
  text: string,
  items: Item[] = [],
): Promise<FakeServices> {
  const services = await openSettings(items);
  services.documents.queueDocument({
    name: 'stock.csv',
    bytes: Buffer.from(text),
  });
  await pressButton(/^Import spreadsheet/);
  await pressButton('Choose a CSV file');
  return services;
}

async function mapColumn(heading: string, field: string): Promise<void> {
  await pressButton(new RegExp(`^Column ${heading}:`));
  await pressRadio(field);
}

async function readStoredItems(services: FakeServices): Promise<Item[]> {
  const { items } = (await loadStore(services)).getState();
  return [...items].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
}

describe('import', () => {
  it('stores nothing before Import is pressed', async () => {
    const services = await openPreview(PLAIN_CSV);

    expect(screen.getByLabelText('6 to import')).toBeVisible();
    expect(await readStoredItems(services)).toEqual([]);
  });

  it('stores the rows and leaves the preview', async () => {
    const services = await openPreview(PLAIN_CSV);

    await pressButton('Import 6 items');

    expect(await readStoredItems(services)).toEqual(
      expect.arrayContaining(
        SIX_DRAFTS.map(draft => expect.objectContaining(draft)),
      ),
    );
    expect(screen.queryByText('Import preview')).toBeNull();
  });

  it('imports once for a double tap', async () => {
    const services = await openPreview(PLAIN_CSV);
    const button = screen.getByRole('button', { name: 'Import 6 items' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(await readStoredItems(services)).toHaveLength(6);
  });

  it('removes only the imported items on Undo', async () => {
    const services = await openPreview(PLAIN_CSV, [createItem()]);
    await pressButton('Import 6 items');

    await pressButton('Undo');

    expect(await readStoredItems(services)).toMatchObject([
      { name: 'Bandages' },
    ]);
  });

  it('keeps the preview after a failed write, and can retry', async () => {
    const services = await openPreview(PLAIN_CSV);
    services.storage.state.setState({ isWriteFailing: true });
    await pressButton('Import 6 items');
    expect(
      screen.getByText('Could not save — storage full?'),
    ).toBeOnTheScreen();

    services.storage.state.setState({ isWriteFailing: false });
    await pressButton('Import 6 items');

    expect(await readStoredItems(services)).toHaveLength(6);
  });

  it('imports an ambiguous file once every question is answered', async () => {
    const services = await openPreview(AMBIGUOUS_CSV);

    await mapColumn('thing', 'Name');
    await mapColumn('how much', 'Quantity');
    await mapColumn('keeps until', 'Expiry date');
    await pressButton('May 4, 2029');
    await pressButton('Food');
    await pressButton('Import 2 items');

    expect(await readStoredItems(services)).toMatchObject([
      { name: 'Lentils', category: 'food', expiryDate: '2030-02-01' },
      { name: 'Oats', category: 'food', expiryDate: '2029-05-04' },
    ]);
    expect(screen.queryByText('Discard this import?')).toBeNull();
  });

  it('applies the answer about the decimal separator', async () => {
    const services = await openPreview(
      'Name\tCategory\tQty\nRice\tFood\t1,250',
    );

    await pressButton('Decimal: just over 1');
    await pressButton('Import 1 item');

    expect(await readStoredItems(services)).toMatchObject([{ quantity: 1.25 }]);
  });

  it('changes the category of a single row', async () => {
    const services = await openPreview('Name,Qty\nPropane,2\nRice,1');
    await pressButton('Food');

    await pressButton(/^Propane, line 2/);
    await pressRadio('Fuel');
    await pressButton('Import 2 items');

    expect(await readStoredItems(services)).toMatchObject([
      { category: 'fuel' },
      { category: 'food' },
    ]);
  });

  it('disables Import while a question is open', async () => {
    await openPreview(UNTIDY_CSV);

    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  it('lists a rejected row with its line number and reason', async () => {
    await openPreview('Name,Category,Qty\nRice,Food,1\n\nHoney,Food,some');

    expect(screen.getByText('Line 4')).toBeOnTheScreen();
    expect(
      screen.getByText('Quantity “some” must be a number, 0 or more'),
    ).toBeOnTheScreen();
  });

  it('points out a column that is not imported', async () => {
    await openPreview(UNTIDY_CSV);

    expect(screen.getByText(/^1 column is not imported/)).toBeOnTheScreen();
  });

  it('points out a barcode that the spreadsheet rounded', async () => {
    await openPreview(UNTIDY_CSV);

    expect(
      screen.getByText(/rounded it to “5.00011E\+12”.*Line 3$/),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Skip matches', 'Import 5 items', 6],
    ['Add them again', 'Import 6 items', 7],
  ])(
    'follows the choice "%s" for a row that matches an item',
    async (choice, importLabel, itemCount) => {
      const services = await openPreview(PLAIN_CSV, [
        createItem(SIX_DRAFTS[0]),
      ]);

      await pressButton(choice);
      await pressButton(importLabel);

      expect(await readStoredItems(services)).toHaveLength(itemCount);
    },
  );

  it('asks before Back discards an answer', async () => {
    await openPreview(UNTIDY_CSV);
    await pressButton('Medicine');

    await pressButton('Back');

    expect(
      screen.getByRole('heading', { name: 'Discard this import?' }),
    ).toBeOnTheScreen();
  });

  it('shows the mapping of recognised columns on request', async () => {
    await openPreview('Product,Type,Qty\nRice,Food,1');

    await pressButton(/^All columns recognised/);

    expect(
      screen.getByRole('button', { name: 'Column Product: Name' }),
    ).toBeOnTheScreen();
  });

  it('starts afresh with another file', async () => {
    const services = await openPreview(AMBIGUOUS_CSV);
    services.documents.queueDocument({
      name: 'other.csv',
      bytes: Buffer.from(PLAIN_CSV),
    });

    await pressButton('Choose another file');

    expect(
      screen.getByRole('button', { name: 'Import 6 items' }),
    ).toBeEnabled();
  });

  it('keeps the preview when no other file is chosen', async () => {
    await openPreview(PLAIN_CSV);

    await pressButton('Choose another file');

    expect(screen.getByLabelText('6 to import')).toBeVisible();
  });

  it('says how to save a workbook as CSV', async () => {
    await openPreview('PK\x03\x04');

    expect(screen.getByText('Save it as CSV first')).toBeVisible();
    expect(screen.getByText('File › Save As › CSV UTF-8')).toBeVisible();
  });
});

describe('export', () => {
  it('saves a dated CSV file', async () => {
    const services = await openSettings([createItem()]);

    await pressButton(/^Export spreadsheet/);

    expect(services.documents.state.getState().savedDocuments).toMatchObject([
      { name: 'stockdays-inventory-2027-03-10.csv', mimeType: 'text/csv' },
    ]);
  });

  it('reports a failed write', async () => {
    const services = await openSettings([createItem()]);
    services.files.state.setState({ failingOperations: ['writeText'] });

    await pressButton(/^Export spreadsheet/);

    expect(screen.getByText('Could not export')).toBeOnTheScreen();
  });
});

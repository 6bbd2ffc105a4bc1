import { createItem } from '../../test/factories';
import { createSeededServices, loadStore } from '../../test/loadStore';
import { PLAIN_CSV, SIX_DRAFTS } from '../../test/spreadsheetFixtures';
import { ItemLimitError } from './errors';
import { exportSpreadsheet } from './spreadsheetExport';
import { importDrafts, openSpreadsheet } from './spreadsheetImport';

const ignoreProgress = (): void => {};

async function createContext(seedData = {}) {
  const services = createSeededServices(seedData);
  const store = await loadStore(services);
  return {
    services,
    store,
    openFile(bytes: Uint8Array) {
      services.documents.queueDocument({ name: 'stock.csv', bytes });
      return openSpreadsheet(store, ignoreProgress);
    },
    listTemporaryFiles: () =>
      services.files.listFiles(services.files.temporaryDirectory),
  };
}

describe('openSpreadsheet', () => {
  it('uses the default reminder of the settings', async () => {
    const { openFile } = await createContext({
      settings: { defaultReminderDays: 7 },
    });

    const spreadsheet = await openFile(Buffer.from(PLAIN_CSV));

    expect(spreadsheet?.initialResult.drafts[0]?.reminderDays).toBe(7);
  });

  it.each([
    ['a valid file', PLAIN_CSV],
    ['a refused file', '%PDF-1.7'],
  ])('removes its copy of %s', async (_name, text) => {
    const { openFile, listTemporaryFiles } = await createContext();

    await Promise.allSettled([openFile(Buffer.from(text))]);

    expect(listTemporaryFiles()).toEqual([]);
  });

  it('refuses a file above 10 MB without reading it', async () => {
    const { services, openFile } = await createContext();
    services.files.state.setState({ failingOperations: ['readBytes'] });

    await expect(openFile(new Uint8Array(10_485_761))).rejects.toMatchObject({
      code: 'tooLarge',
    });
  });
});

describe('importDrafts', () => {
  it('stores all drafts in one write', async () => {
    const { services, store } = await createContext();
    services.storage.state.setState({ writeCount: 0 });

    await importDrafts(store, SIX_DRAFTS, ignoreProgress);

    expect((await loadStore(services)).getState().items).toHaveLength(6);
    expect(services.storage.state.getState().writeCount).toBe(1);
  });

  it('adds nothing when the item limit would be exceeded', async () => {
    const { store } = await createContext({
      items: Array.from({ length: 9_995 }, () => createItem()),
    });

    await expect(
      importDrafts(store, SIX_DRAFTS, ignoreProgress),
    ).rejects.toThrow(ItemLimitError);

    expect(store.getState().items).toHaveLength(9_995);
  });
});

describe('exportSpreadsheet', () => {
  it('orders rows by category, then by name', async () => {
    const { services, store, openFile } = await createContext({
      items: SIX_DRAFTS.map(draft => createItem(draft)),
    });

    await exportSpreadsheet(store, ignoreProgress);

    const spreadsheet = await openFile(
      services.documents.state.getState().savedDocuments[0].bytes,
    );
    expect(spreadsheet?.initialResult.drafts.map(draft => draft.name)).toEqual([
      'Beans, black',
      'Crème de marrons',
      'White rice',
      'Bottled water',
      'Ibuprofen 200 mg',
      'Propane',
    ]);
  });

  it.each(['confirm', 'cancel', 'error'] as const)(
    'leaves no temporary file after the outcome %s',
    async outcome => {
      const { services, store, listTemporaryFiles } = await createContext();
      services.documents.state.setState({ outcome });

      await Promise.allSettled([exportSpreadsheet(store, ignoreProgress)]);

      expect(listTemporaryFiles()).toEqual([]);
    },
  );
});

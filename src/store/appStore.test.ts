import { generateItems } from '../../dev/scenarios/generateItems';
import { createFoodItem, createItem } from '../../test/factories';
import { createSeededServices, loadStore } from '../../test/loadStore';
import { ItemLimitError } from './errors';
import { getShardIndex } from './itemShards';

function commit(store, change) {
  return store.runTransaction(transaction => transaction.commit(change));
}

function overwriteKey(services, key, value) {
  services.storage.state.setState(({ values }) => ({
    values: { ...values, [key]: value },
  }));
}

describe('load', () => {
  it('reads back 10,000 items with full notes and five photos', async () => {
    const items = generateItems(10_000, '2027-03-10').map(item => ({
      ...item,
      notes: '米'.repeat(500),
      photoUris: [1, 2, 3, 4, 5].map(index => `${item.id}-${index}.jpg`),
    }));

    const store = await loadStore(createSeededServices({ items }));

    expect(store.getState().items).toHaveLength(10_000);
  });

  it.each([
    ['items.3', '[{"id":', 'corrupt'],
    ['items.3', '[null]', 'corrupt'],
    ['items.3', '[{"id":"a"}]', 'corrupt'],
    ['squad', '{}', 'corrupt'],
    ['squad', '[{"id":"a","type":"pet"}]', 'corrupt'],
    ['settings', 'null', 'corrupt'],
    ['settings', '{"schemaVersion":2}', 'unsupportedVersion'],
  ])('fails when key %s holds %s', async (key, value, loadFailure) => {
    const services = createSeededServices();
    overwriteKey(services, key, value);

    expect((await loadStore(services)).getState()).toMatchObject({
      status: 'failed',
      loadFailure,
    });
  });

  it('keeps the photos of an item that has lost its photoUris', async () => {
    const services = createSeededServices({
      items: [createItem({ photoUris: undefined })],
    });
    services.files.writeBytes('/documents/photos/a.jpg', new Uint8Array(1));

    await loadStore(services);

    expect(services.files.listFiles('/documents')).toEqual([
      '/documents/photos/a.jpg',
    ]);
  });

  describe('after a failed read', () => {
    async function loadWithFailedRead() {
      const services = createSeededServices({
        items: [createItem({ photoUris: ['a.jpg'] })],
      });
      services.files.writeBytes('/documents/photos/a.jpg', new Uint8Array(1));
      services.storage.state.setState({ isReadFailing: true });
      return { services, store: await loadStore(services) };
    }

    it('refuses to write', async () => {
      const { services, store } = await loadWithFailedRead();

      await expect(commit(store, { squad: [] })).rejects.toThrow(
        'status is failed',
      );
      expect(services.storage.state.getState().writeCount).toBe(0);
    });

    it('keeps the photos', async () => {
      const { services } = await loadWithFailedRead();

      expect(services.files.listFiles('/documents')).toEqual([
        '/documents/photos/a.jpg',
      ]);
    });

    it('loads the data on retry', async () => {
      const { services, store } = await loadWithFailedRead();
      services.storage.state.setState({ isReadFailing: false });

      await store.load();

      expect(store.getState()).toMatchObject({
        status: 'ready',
        items: [{ name: 'Bandages' }],
      });
    });
  });

  it('removes photos that no item references', async () => {
    const services = createSeededServices({
      items: [createItem({ photoUris: ['kept.jpg'] })],
    });
    services.files.writeBytes('/documents/photos/kept.jpg', new Uint8Array(1));
    services.files.writeBytes(
      '/documents/photos/orphan.jpg',
      new Uint8Array(1),
    );

    await loadStore(services);

    expect(services.files.listFiles('/documents')).toEqual([
      '/documents/photos/kept.jpg',
    ]);
  });
});

describe('commit', () => {
  it('publishes nothing when the write fails', async () => {
    const services = createSeededServices();
    const store = await loadStore(services);
    const stateBefore = store.getState();
    services.storage.state.setState({ isWriteFailing: true });

    await expect(commit(store, { savedItems: [createItem()] })).rejects.toThrow(
      'SQLITE_FULL',
    );
    expect(store.getState()).toBe(stateBefore);
  });

  it('writes at most 1/16 of the data for one item', async () => {
    const items = generateItems(10_000, '2027-03-10');
    const services = createSeededServices({ items });
    const store = await loadStore(services);
    const setMany = jest.spyOn(services.storage, 'setMany');

    await commit(store, { savedItems: [{ ...items[0], quantity: 99 }] });

    const writtenLength = Object.values(setMany.mock.calls[0][0]).join(
      '',
    ).length;
    expect(writtenLength).toBeLessThan(JSON.stringify(items).length / 16);
  });

  it('refuses item 10,001', async () => {
    const store = await loadStore(
      createSeededServices({ items: generateItems(10_000, '2027-03-10') }),
    );

    await expect(commit(store, { savedItems: [createItem()] })).rejects.toThrow(
      ItemLimitError,
    );
  });

  it('refuses a value that Android could not read back', async () => {
    const store = await loadStore(createSeededServices());
    const savedItems = [createFoodItem({ notes: '米'.repeat(700_000) })];

    await expect(commit(store, { savedItems })).rejects.toThrow(RangeError);
  });
});

// Stored data depends on these values.
it.each([
  ['a', 1],
  ['3f2b8c1e-9d4a-4f6b-8a57-0c1d2e3f4a5b', 9],
])('maps the id %p to shard %d', (itemId, expected) => {
  expect(getShardIndex(itemId)).toBe(expected);
});

import { createItem } from '../../test/factories';
import { createSeededServices, loadStore } from '../../test/loadStore';
import { changeItemQuantity, deleteItem, saveItem } from './itemActions';

const OLD_PHOTO_PATH = '/documents/photos/old.jpg';

async function createStoreWithPhoto() {
  const item = createItem({ quantity: 10, photoUris: ['old.jpg'] });
  const services = {
    ...createSeededServices({ items: [item] }),
    createId: () => 'new',
  };
  services.files.writeBytes(OLD_PHOTO_PATH, new Uint8Array(2));
  const store = await loadStore(services);
  services.files.writeBytes('/cache/capture.jpg', new Uint8Array(2));

  const replacePhoto = () =>
    saveItem(store, {
      itemId: item.id,
      draft: item,
      photos: [{ kind: 'temporary', path: '/cache/capture.jpg' }],
    });
  return { item, services, store, replacePhoto };
}

describe('saveItem', () => {
  it('copies a new photo and removes the replaced one', async () => {
    const { services, replacePhoto } = await createStoreWithPhoto();

    await replacePhoto();

    expect(services.files.listFiles('/documents')).toEqual([
      '/documents/photos/new.jpg',
    ]);
  });

  it.each([
    [
      'the write',
      services => services.storage.state.setState({ isWriteFailing: true }),
    ],
    [
      'the copy',
      services =>
        services.files.state.setState({ failingOperations: ['copyFile'] }),
    ],
  ])(
    'leaves the stored photos as they were when %s fails',
    async (_step, injectFailure) => {
      const { services, replacePhoto } = await createStoreWithPhoto();
      injectFailure(services);

      await expect(replacePhoto()).rejects.toThrow();
      expect(services.files.listFiles('/documents')).toEqual([OLD_PHOTO_PATH]);
    },
  );

  it('names no removed photo when the item was deleted under an open editor', async () => {
    const { item, store } = await createStoreWithPhoto();
    await deleteItem(store, item.id);

    const savedItem = await saveItem(store, {
      itemId: item.id,
      draft: item,
      photos: [{ kind: 'stored', fileName: 'old.jpg' }],
    });

    expect(savedItem.photoUris).toEqual([]);
  });

  it('succeeds when only the removal of the replaced photo fails', async () => {
    const { services, replacePhoto } = await createStoreWithPhoto();
    services.files.state.setState({ failingOperations: ['remove'] });

    expect((await replacePhoto()).photoUris).toEqual(['new.jpg']);
  });
});

it('deleteItem removes the photos of the item', async () => {
  const { item, services, store } = await createStoreWithPhoto();

  await deleteItem(store, item.id);

  expect(services.files.listFiles('/documents')).toEqual([]);
});

describe('changeItemQuantity', () => {
  it('applies every one of several concurrent calls', async () => {
    const { item, store } = await createStoreWithPhoto();

    await Promise.all(
      [1, 2, 3].map(() => changeItemQuantity(store, item.id, -1)),
    );

    expect(store.getState().items[0].quantity).toBe(7);
  });

  it('does not bring back a deleted item', async () => {
    const { item, store } = await createStoreWithPhoto();
    await deleteItem(store, item.id);

    await changeItemQuantity(store, item.id, 1);

    expect(store.getState().items).toEqual([]);
  });
});

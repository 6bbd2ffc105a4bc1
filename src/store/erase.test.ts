import { createPhone, listPhotoFiles } from '../../test/backupHelpers';
import { createItem } from '../../test/factories';
import { loadStore } from '../../test/loadStore';
import { eraseAllData } from './erase';

function createPhoneWithPhoto() {
  return createPhone({ items: [createItem({ photoUris: ['a.jpg'] })] });
}

it('removes photos and temporary files', async () => {
  const { services, store } = await createPhoneWithPhoto();
  services.files.writeBytes('/cache/camera/capture.jpg', Uint8Array.of(1));

  await eraseAllData(store);

  expect(services.files.state.getState().files).toEqual({});
});

it('keeps the photos when the storage cannot be cleared', async () => {
  const { services, store } = await createPhoneWithPhoto();
  services.storage.state.setState({ isWriteFailing: true });

  await expect(eraseAllData(store)).rejects.toThrow('FULL');

  expect(listPhotoFiles(services)).toEqual(['/documents/photos/a.jpg']);
});

it('leaves a photo that it cannot remove to the next start', async () => {
  const { services, store } = await createPhoneWithPhoto();
  services.files.state.setState({ failingOperations: ['remove'] });
  await eraseAllData(store);
  services.files.state.setState({ failingOperations: [] });

  await loadStore(services);

  expect(listPhotoFiles(services)).toEqual([]);
});

import { createBackup, createHousehold } from '../../test/backupFactories';
import { createItem, createMember } from '../../test/factories';
import { previewImport } from './backupPreview';

it('counts the photos that the file holds and lacks', () => {
  const items = [createItem({ photoUris: ['a.jpg', 'b.jpg', 'c.jpg'] })];

  expect(
    previewImport(null, createBackup({ items }), name => name === 'a.jpg'),
  ).toMatchObject({ photoCount: 1, missingPhotoCount: 2 });
});

it('counts what a merge adds and updates', () => {
  const current = createHousehold({
    squad: [createMember()],
    items: [createItem({ id: 'updated' }), createItem({ id: 'equal' })],
  });
  const backup = createBackup({
    squad: [createMember()],
    items: [
      createItem({ id: 'updated', updatedAt: '2027-02-01T00:00:00.000Z' }),
      createItem({ id: 'equal' }),
      createItem(),
      createItem(),
    ],
  });

  expect(previewImport(current, backup, () => true).phone?.merge).toEqual({
    refusal: null,
    itemCount: 4,
    memberCount: 2,
    addedItemCount: 2,
    updatedItemCount: 1,
    addedMemberCount: 1,
  });
});

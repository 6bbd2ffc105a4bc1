import { createBackup, createHousehold } from '../../test/backupFactories';
import { createItem, createMember } from '../../test/factories';
import { choosePhotoNames, planImport } from './backupMerge';
import { DEFAULT_SETTINGS, type Item } from './model';

const EARLIER = '2027-01-01T00:00:00.000Z';
const LATER = '2027-01-01T00:00:00.001Z';

function listMergedNames(currentItems: Item[], backupItems: Item[]): string[] {
  const plan = planImport(
    'merge',
    createHousehold({ items: currentItems }),
    createBackup({ items: backupItems }),
  );
  return [...plan.keptItems, ...plan.importedItems].map(item => item.name);
}

describe('merge', () => {
  it('keeps the items that only one side has', () => {
    expect(
      listMergedNames(
        [createItem({ name: 'Phone' })],
        [createItem({ name: 'File' })],
      ),
    ).toEqual(['Phone', 'File']);
  });

  it.each([
    ['the file when it is later', EARLIER, LATER, 'File'],
    ['the phone when it is later', LATER, EARLIER, 'Phone'],
    ['the phone on a tie', LATER, LATER, 'Phone'],
  ])('takes an item from %s', (_title, phoneTime, fileTime, expectedName) => {
    expect(
      listMergedNames(
        [createItem({ id: 'a', name: 'Phone', updatedAt: phoneTime })],
        [createItem({ id: 'a', name: 'File', updatedAt: fileTime })],
      ),
    ).toEqual([expectedName]);
  });

  it('adds only the members whose id is new', () => {
    const plan = planImport(
      'merge',
      createHousehold({ squad: [createMember({ id: 'a', label: 'Phone' })] }),
      createBackup({
        squad: [
          createMember({ id: 'a', label: 'File' }),
          createMember({ id: 'b', label: 'New' }),
        ],
      }),
    );

    expect(plan.squad.map(member => member.label)).toEqual(['Phone', 'New']);
  });

  it('keeps the settings of the phone', () => {
    const settings = { ...DEFAULT_SETTINGS, targetDays: 90 };

    const plan = planImport(
      'merge',
      createHousehold(),
      createBackup({ settings }),
    );

    expect(plan.settings.targetDays).toBe(14);
  });

  it('refuses a result with 31 members of one type', () => {
    const squad = Array.from({ length: 30 }, () => createMember());

    expect(() =>
      planImport(
        'merge',
        createHousehold({ squad }),
        createBackup({ squad: [createMember()] }),
      ),
    ).toThrow(expect.objectContaining({ code: 'tooManyMembers' }));
  });

  it('refuses a result with 10,001 items', () => {
    const items = Array.from({ length: 10_000 }, () => createItem());

    expect(() => listMergedNames(items, [createItem()])).toThrow(
      expect.objectContaining({ code: 'tooManyItems' }),
    );
  });

  it('counts matching items once against the limit', () => {
    const items = Array.from({ length: 10_000 }, () => createItem());

    expect(listMergedNames(items, items)).toHaveLength(10_000);
  });
});

describe('replace', () => {
  it('keeps no item of the phone', () => {
    const current = createHousehold({ items: [createItem()] });

    const plan = planImport('replace', current, createBackup());

    expect(plan.keptItems).toEqual([]);
  });

  it('takes the settings of the file, past the tour and backed up', () => {
    const settings = { ...DEFAULT_SETTINGS, targetDays: 90 };

    const plan = planImport(
      'replace',
      createHousehold(),
      createBackup({ settings }),
    );

    expect(plan.settings).toMatchObject({
      targetDays: 90,
      tourCompleted: true,
      lastBackupAt: '2027-01-02T12:00:00.000Z',
    });
  });
});

describe('choosePhotoNames', () => {
  const currentItem = createItem({ photoUris: ['phone.jpg'] });

  it('returns the copied photos', () => {
    const importedItem = createItem({ photoUris: ['a.jpg', 'missing.jpg'] });

    expect(choosePhotoNames(importedItem, ['copy.jpg'], currentItem)).toEqual([
      'copy.jpg',
    ]);
  });

  it('keeps the photos of the phone when the file holds none that it names', () => {
    const importedItem = createItem({ photoUris: ['missing.jpg'] });

    expect(choosePhotoNames(importedItem, [], currentItem)).toEqual([
      'phone.jpg',
    ]);
  });

  it('returns no photo when the imported item names none', () => {
    expect(choosePhotoNames(createItem(), [], currentItem)).toEqual([]);
  });
});

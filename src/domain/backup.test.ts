import { readFileSync } from 'node:fs';

import {
  createBackupText,
  createHousehold,
  EXPORTED_AT,
} from '../../test/backupFactories';
import { createItem, createMember } from '../../test/factories';
import {
  BackupError,
  decodeBackupText,
  parseBackup,
  serializeBackup,
} from './backup';

async function getRefusal(text: string): Promise<BackupError> {
  const error = await parseBackup(text).catch((reason: unknown) => reason);
  expect(error).toBeInstanceOf(BackupError);
  return error as BackupError;
}

function createTextWithItem(overrides: object): string {
  return createBackupText({
    items: [createItem(), { ...createItem({ name: 'Rice' }), ...overrides }],
  });
}

describe('serializeBackup', () => {
  it('writes the five documented fields', () => {
    const json = JSON.parse(serializeBackup(createHousehold(), EXPORTED_AT));

    expect(Object.keys(json)).toEqual([
      'schemaVersion',
      'exportedAt',
      'squad',
      'items',
      'settings',
    ]);
  });
});

describe('decodeBackupText', () => {
  it('refuses Windows-1252 bytes instead of garbling them', () => {
    expect(() => decodeBackupText(Uint8Array.of(0x43, 0xe8, 0x6d))).toThrow(
      BackupError,
    );
  });
});

describe('parseBackup accepts', () => {
  it('the example in docs/data-formats.md', async () => {
    const page = readFileSync('docs/data-formats.md', 'utf8');
    const example = page.split('```json')[1].split('```')[0];

    expect(await parseBackup(example)).toEqual(JSON.parse(example));
  });

  it('a file that starts with a byte order mark', async () => {
    const backup = await parseBackup(`\uFEFF${createBackupText()}`);

    expect(backup.exportedAt).toBe('2027-01-02T12:00:00.000Z');
  });

  it('an item without storageLocation', async () => {
    const text = createTextWithItem({ storageLocation: undefined });

    expect((await parseBackup(text)).items[1]?.storageLocation).toBeNull();
  });

  it('settings without the optional fields', async () => {
    const text = createBackupText({
      settings: {
        tourCompleted: true,
        defaultReminderDays: 7,
        schemaVersion: 1,
      },
    });

    expect((await parseBackup(text)).settings).toEqual({
      schemaVersion: 1,
      tourCompleted: true,
      defaultReminderDays: 7,
      targetDays: 14,
      coordinateFormat: 'decimal',
      lastBackupAt: null,
    });
  });

  it('notificationIds, and discards them', async () => {
    const text = createTextWithItem({ notificationIds: ['foreign'] });

    expect((await parseBackup(text)).items[1]?.notificationIds).toEqual([]);
  });

  it('an unknown field, and discards it', async () => {
    const text = createTextWithItem({ price: 3 });

    expect((await parseBackup(text)).items[1]).not.toHaveProperty('price');
  });

  it('a timestamp with an offset, and converts it to UTC', async () => {
    const text = createTextWithItem({ updatedAt: '2027-03-10T06:00:00+05:30' });

    expect((await parseBackup(text)).items[1]?.updatedAt).toBe(
      '2027-03-10T00:30:00.000Z',
    );
  });
});

describe('parseBackup refuses', () => {
  it.each([
    ['an empty file', '', 'invalidJson'],
    ['truncated JSON', createBackupText().slice(0, -5), 'invalidJson'],
    ['null', 'null', 'notABackup'],
    ['an array', '[]', 'notABackup'],
    ['JSON without schemaVersion', '{"items":[]}', 'notABackup'],
    ['a file without items', createBackupText({ items: null }), 'notABackup'],
    ['schemaVersion 2', '{"schemaVersion":2}', 'newerVersion'],
    ['schemaVersion 0', '{"schemaVersion":0}', 'unsupportedVersion'],
    ['schemaVersion "1"', '{"schemaVersion":"1"}', 'unsupportedVersion'],
    ['null settings', createBackupText({ settings: null }), 'invalidRecord'],
    ['a null item', createBackupText({ items: [null] }), 'invalidRecord'],
    ['a null member', createBackupText({ squad: [null] }), 'invalidRecord'],
    ['a bad exportedAt', createBackupText({ exportedAt: 1 }), 'invalidRecord'],
  ])('%s', async (_title, text, expectedCode) => {
    expect((await getRefusal(text)).code).toBe(expectedCode);
  });

  const TIMESTAMP_REASON =
    '“updatedAt” must be a date and time, such as 2027-01-31T09:00:00Z';

  it.each([
    [{ quantity: -1 }, 'Quantity must be a number, 0 or more'],
    [{ quantity: '5' }, 'Quantity must be a number, 0 or more'],
    [{ expiryDate: '2027-02-30' }, 'Expiry date is not a valid date'],
    [{ notes: undefined }, '“notes” is missing'],
    [{ id: '' }, '“id” must be text of 1 to 100 characters'],
    [{ updatedAt: 'yesterday' }, TIMESTAMP_REASON],
    [{ updatedAt: '2027-02-30T00:00:00Z' }, TIMESTAMP_REASON],
    [{ updatedAt: '9999-12-31T23:00:00-05:00' }, TIMESTAMP_REASON],
    [{ photoUris: ['../a.jpg'] }, 'A photo name cannot contain a path'],
    [{ photoUris: ['photos\\a.jpg'] }, 'A photo name cannot contain a path'],
    [{ photoUris: ['..'] }, 'A photo name cannot contain a path'],
    [{ photoUris: [...'abcdef'] }, 'Up to 5 photos'],
  ])('an item with %j, and names it', async (overrides, expectedReason) => {
    const error = await getRefusal(createTextWithItem(overrides));

    expect(error.userMessage).toBe(
      `One record is not valid. Item 2 (“Rice”): ${expectedReason}.`,
    );
  });

  it('a member of an unknown type, and names the member', async () => {
    const squad = [{ ...createMember({ label: 'Dog' }), type: 'pet' }];

    const error = await getRefusal(createBackupText({ squad }));

    expect(error.userMessage).toBe(
      'One record is not valid. Squad member 1 (“Dog”): Type must be one of adultMale, adultFemale, child, toddler.',
    );
  });

  it('duplicate item ids, and names both items', async () => {
    const items = [
      createItem({ id: 'a', name: 'Rice' }),
      createItem({ id: 'a', name: 'Oats' }),
    ];

    const error = await getRefusal(createBackupText({ items }));

    expect(error.userMessage).toBe(
      'Two records have the same id. Item 1 (“Rice”) and Item 2 (“Oats”) both have “a”.',
    );
  });

  it('an item past the first batch, and names its position', async () => {
    const items = [...Array.from({ length: 149 }, () => createItem()), null];

    const error = await getRefusal(createBackupText({ items }));

    expect(error.userMessage).toBe(
      'One record is not valid. Item 150: It has no fields.',
    );
  });

  it('duplicate member ids', async () => {
    const squad = [createMember({ id: 'a' }), createMember({ id: 'a' })];

    const error = await getRefusal(createBackupText({ squad }));

    expect(error.code).toBe('duplicateId');
  });

  it('10,001 items without validating any', async () => {
    const items = new Array(10_001).fill(null);

    const error = await getRefusal(createBackupText({ items }));

    expect(error.userMessage).toBe(
      'Stockdays holds up to 10,000 items. This backup has 10,001.',
    );
  });

  it('31 members of one type', async () => {
    const squad = Array.from({ length: 31 }, () =>
      createMember({ type: 'child' }),
    );

    const error = await getRefusal(createBackupText({ squad }));

    expect(error.userMessage).toBe(
      'A squad has up to 30 members of each type. This backup has 31 of the type “Child”.',
    );
  });
});

it('reports progress before each 100 items', async () => {
  const items = Array.from({ length: 400 }, () => createItem());
  const onProgress = jest.fn().mockResolvedValue(undefined);

  await parseBackup(createBackupText({ items }), onProgress);

  expect(onProgress.mock.calls).toEqual([[0], [0.25], [0.5], [0.75]]);
});

import fc from 'fast-check';

import { getNotificationIds } from '@/domain/alertSchedule';
import { fromDayNumber, toDayNumber } from '@/domain/isoDate';
import { CATEGORIES, COORDINATE_FORMATS, MEMBER_TYPES } from '@/domain/model';

import {
  createPhone,
  exportZip,
  importFile,
  readHousehold,
} from '../../test/backupHelpers';
import { loadStore } from '../../test/loadStore';

const PROPERTY_OPTIONS = { seed: 20_270_310, numRuns: 100 };

/** Any UTF-16 code unit, including control characters and lone surrogates. */
const codeUnit = fc
  .oneof(fc.nat(0x7f), fc.nat(0xffff))
  .map(code => String.fromCharCode(code));

function generateText(maxLength: number, minLength: number = 0) {
  return fc.string({ unit: codeUnit, minLength, maxLength, size: 'max' });
}

function generateAmount(max: number) {
  return fc.double({ min: 0, max, noNaN: true });
}

const id = fc.oneof(
  fc.uuid(),
  fc.constantFrom('a', 'b', '__proto__'),
  generateText(100, 1),
);
const timestamp = fc
  .integer({ min: 0, max: Date.UTC(2100, 0) })
  .map(time => new Date(time).toISOString());
const reminderDays = fc.nat(90);

const itemFields = fc.record({
  id,
  name: generateText(60, 1).filter(name => /\S/.test(name)),
  category: fc.constantFrom(...CATEGORIES),
  quantity: generateAmount(1_000_000),
  unit: generateText(20),
  kcalPerUnit: fc.option(generateAmount(10_000)),
  litresPerUnit: fc.option(generateAmount(100)),
  barcode: fc.option(generateText(80)),
  expiryDate: fc.option(
    fc
      .integer({
        min: toDayNumber('2000-01-01'),
        max: toDayNumber('9999-12-31'),
      })
      .map(fromDayNumber),
  ),
  reminderDays,
  storageLocation: fc.option(generateText(40)),
  notes: generateText(500),
  photoUris: fc.array(
    fc.uuid().map(uuid => `${uuid}.jpg`),
    { maxLength: 5 },
  ),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const item = itemFields.map(fields => ({
  ...fields,
  notificationIds: getNotificationIds(fields),
}));

const member = fc.record({
  id,
  type: fc.constantFrom(...MEMBER_TYPES),
  label: fc.option(generateText(40)),
  createdAt: timestamp,
});

const household = fc.record({
  items: fc.uniqueArray(item, { selector: record => record.id }),
  squad: fc.uniqueArray(member, { selector: record => record.id }),
  settings: fc.record({
    defaultReminderDays: reminderDays,
    targetDays: fc.integer({ min: 1, max: 1095 }),
    coordinateFormat: fc.constantFrom(...COORDINATE_FORMATS),
  }),
});

it('restores any household on any other phone, across a restart', async () => {
  await fc.assert(
    fc.asyncProperty(household, household, async (exported, replaced) => {
      const source = await createPhone(exported);
      const target = await createPhone(replaced);

      await importFile(target, await exportZip(source), 'replace');

      const store = await loadStore(target.services);
      expect(readHousehold({ ...target, store })).toEqual(
        readHousehold(source),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('changes nothing when any backup is merged a second time', async () => {
  await fc.assert(
    fc.asyncProperty(household, household, async (exported, current) => {
      const zip = await exportZip(await createPhone(exported));
      const target = await createPhone(current);
      await importFile(target, zip, 'merge');
      const expected = readHousehold(target);

      await importFile(target, zip, 'merge');

      expect(readHousehold(target)).toEqual(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps every item id of both sides in a merge', async () => {
  await fc.assert(
    fc.asyncProperty(household, household, async (exported, current) => {
      const zip = await exportZip(await createPhone(exported));
      const target = await createPhone(current);
      const expectedIds = new Set(
        [...exported.items, ...current.items].map(record => record.id),
      );

      await importFile(target, zip, 'merge');

      expect(readHousehold(target).items.map(record => record.id)).toEqual(
        [...expectedIds].sort(),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

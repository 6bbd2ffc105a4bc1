import type { ImportMode } from '@/domain/backupMerge';

import type { FakeServices } from '../../dev/fakes';
import {
  createPhone,
  exportZip,
  importFile,
  listPhotoFiles,
  listTemporaryPaths,
  readHousehold,
  type Phone,
} from '../../test/backupHelpers';
import { createItem, createSquad } from '../../test/factories';
import { loadStore } from '../../test/loadStore';

const OLD_DATA = {
  squad: createSquad('adultMale'),
  items: [
    createItem({ id: 'both', name: 'Old', photoUris: ['a.jpg', 'b.jpg'] }),
    createItem({ id: 'phone', photoUris: ['c.jpg'] }),
  ],
};
const BACKUP_DATA = {
  squad: createSquad('child', 'toddler'),
  settings: { targetDays: 90 },
  items: [
    createItem({
      id: 'both',
      name: 'New',
      photoUris: ['d.jpg', 'e.jpg'],
      updatedAt: '2027-02-01T00:00:00.000Z',
    }),
    createItem({ id: 'file', photoUris: ['f.jpg'] }),
  ],
};

const INTERCEPTED_CALLS = {
  storage: ['getMany', 'setMany', 'clear'],
  documents: ['pickDocument'],
  archive: ['listEntries', 'extractEntry'],
  files: [
    'makeDirectory',
    'listDirectory',
    'getFileSize',
    'copyFile',
    'remove',
    'readBytes',
    'writeText',
  ],
};

type Interceptor = (callIndex: number) => Promise<never> | undefined;

/** Lets `intercept` answer each call instead of the fake. Returns the undo function. */
function interceptCalls(
  services: FakeServices,
  intercept: Interceptor,
): () => void {
  let callCount = 0;
  const spies = Object.entries(INTERCEPTED_CALLS).flatMap(([name, methods]) =>
    methods.map(method => {
      const original = services[name][method];
      return jest
        .spyOn(services[name], method)
        .mockImplementation(
          (...parameters) => intercept(callCount++) ?? original(...parameters),
        );
    }),
  );
  return () => spies.forEach(spy => spy.mockRestore());
}

async function restartPhone({ services }: Phone): Promise<Phone> {
  return { services, store: await loadStore(services) };
}

async function expectNoStrayFile(phone: Phone): Promise<void> {
  const photos = readHousehold(phone).items.flatMap(item => item.photos);
  expect(listPhotoFiles(phone.services)).toHaveLength(photos.length);
  expect(await listTemporaryPaths(phone.services)).toEqual([]);
}

/** Runs one undisturbed import, to learn both states and the number of calls. */
async function recordImport(mode: ImportMode) {
  const zip = await exportZip(await createPhone(BACKUP_DATA));
  const phone = await createPhone(OLD_DATA);
  const oldHousehold = readHousehold(phone);
  const callIndexes: number[] = [];
  interceptCalls(phone.services, callIndex => {
    callIndexes.push(callIndex);
    return undefined;
  });
  await importFile(phone, zip, mode);
  return { zip, callIndexes, oldHousehold, newHousehold: readHousehold(phone) };
}

describe.each(['replace', 'merge'] as const)('an import by %s', mode => {
  it('has the old data if it rejects and the new data if not, whichever call fails', async () => {
    const { zip, callIndexes, oldHousehold, newHousehold } =
      await recordImport(mode);
    const statuses = new Set<string>();

    for (const failingIndex of callIndexes) {
      const phone = await createPhone(OLD_DATA);
      const restoreCalls = interceptCalls(phone.services, callIndex =>
        callIndex === failingIndex
          ? Promise.reject(new Error(`Call ${callIndex} failed`))
          : undefined,
      );
      const [{ status }] = await Promise.allSettled([
        importFile(phone, zip, mode),
      ]);
      restoreCalls();
      statuses.add(status);

      const expected = status === 'rejected' ? oldHousehold : newHousehold;
      expect(readHousehold(phone)).toEqual(expected);
      const restartedPhone = await restartPhone(phone);
      expect(readHousehold(restartedPhone)).toEqual(expected);
      await expectNoStrayFile(restartedPhone);
    }

    expect(statuses).toEqual(new Set(['rejected', 'fulfilled']));
  });

  it('restarts with the old or the new data, whichever call the app is killed at', async () => {
    const { zip, callIndexes, oldHousehold, newHousehold } =
      await recordImport(mode);
    const households = [];

    for (const lastIndex of callIndexes) {
      const phone = await createPhone(OLD_DATA);
      // A call that never settles stops the import without running its cleanup.
      await new Promise<void>(onKilled => {
        const restoreCalls = interceptCalls(phone.services, callIndex => {
          if (callIndex !== lastIndex) {
            return undefined;
          }
          restoreCalls();
          onKilled();
          return new Promise<never>(() => undefined);
        });
        void importFile(phone, zip, mode);
      });

      const restartedPhone = await restartPhone(phone);
      households.push(readHousehold(restartedPhone));
      await expectNoStrayFile(restartedPhone);
    }

    expect(new Set(households.map(data => JSON.stringify(data)))).toEqual(
      new Set([JSON.stringify(oldHousehold), JSON.stringify(newHousehold)]),
    );
  });
});

it('removes a partly copied photo', async () => {
  const zip = await exportZip(await createPhone(BACKUP_DATA));
  const phone = await createPhone(OLD_DATA);
  phone.services.files.state.setState({ failingOperations: ['copyFile'] });

  await expect(importFile(phone, zip, 'replace')).rejects.toThrow('EIO');

  await expectNoStrayFile(phone);
});

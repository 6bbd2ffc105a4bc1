import fc from 'fast-check';

import { buildAlertSchedule } from '@/domain/alertSchedule';
import { joinShards } from '@/store/itemShards';
import { readStoredData } from '@/store/persistence';

import { readHousehold } from '../backupHelpers';
import * as actions from './simulation';

const itemInput = fc.record({
  name: fc.constantFrom('Rice', 'Crème', 'Tuna', '米'),
  quantity: fc.constantFrom(0, 0.5, 1, 2, 12),
  daysUntilExpiry: fc.option(fc.integer({ min: -5, max: 400 })),
  newPhotos: fc.array(fc.uuid(), { maxLength: 2 }),
});
const itemIndex = fc.nat(100);

function createStep(weight, action, ...argumentArbitraries) {
  const arbitrary = fc.record({
    actionName: fc.constant(action),
    args: fc.tuple(...argumentArbitraries),
    failure: fc.option(
      fc.constantFrom('storageWrite', 'copyFile', 'writeText', 'remove'),
      { freq: 2 },
    ),
  });
  return { weight, arbitrary };
}

const step = fc.oneof(
  createStep(6, 'addItem', itemInput),
  createStep(3, 'editItem', itemIndex, itemInput),
  createStep(3, 'consumeItem', itemIndex),
  createStep(2, 'removeItem', itemIndex),
  createStep(
    1,
    'importRows',
    fc.array(itemInput, { minLength: 1, maxLength: 40, size: 'max' }),
  ),
  createStep(3, 'saveBackup'),
  createStep(3, 'restoreBackup', fc.constantFrom('replace', 'merge')),
  createStep(1, 'eraseData'),
  createStep(2, 'restartStore'),
  createStep(2, 'advanceDays', fc.integer({ min: 1, max: 45 })),
);

function injectFailure({ storage, files }, failure) {
  storage.state.setState({ isWriteFailing: failure === 'storageWrite' });
  files.state.setState({
    failingOperations: failure && failure !== 'storageWrite' ? [failure] : [],
  });
}

async function runStep(simulation, { actionName, args, failure }) {
  jest.setSystemTime(Date.now() + 1000);
  injectFailure(simulation.services, failure);
  try {
    await actions[actionName](simulation, ...args);
  } catch (error) {
    if (failure === null) {
      throw error;
    }
  }
  injectFailure(simulation.services, null);
  // The alert reconciler runs on promises that no action awaits.
  await new Promise(resolve => setImmediate(resolve));
}

function checkAfterEveryStep(expectInvariant) {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 40, size: 'max' }),
    async steps => {
      jest.setSystemTime(new Date(2027, 2, 10, 12));
      const simulation = await actions.startSimulation();
      for (const nextStep of steps) {
        await runStep(simulation, nextStep);
        await expectInvariant(simulation);
      }
    },
  );
  return fc.assert(property, { seed: 20270310, numRuns: 60 });
}

function mapById(items, select) {
  return Object.fromEntries(items.map(item => [item.id, select(item)]));
}

function listConfirmedItems({ model }) {
  return Array.from(model, ([id, item]) => ({ id, ...item }));
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setTimeout', 'setImmediate', 'nextTick'] });
});

it('stores exactly the confirmed items after every step', () =>
  checkAfterEveryStep(async simulation => {
    const selectFields = ({ name, quantity, expiryDate, updatedAt }) => ({
      name,
      quantity,
      expiryDate,
      updatedAt,
    });
    const { itemShards } = await readStoredData(simulation.services.storage);

    expect(mapById(joinShards(itemShards), selectFields)).toEqual(
      mapById(listConfirmedItems(simulation), selectFields),
    );
  }));

it('has every confirmed photo, whole, after every step', () =>
  checkAfterEveryStep(simulation => {
    const selectPhotos = item => item.photos;

    expect(mapById(readHousehold(simulation).items, selectPhotos)).toEqual(
      mapById(listConfirmedItems(simulation), selectPhotos),
    );
  }));

it('has pending alerts equal to the schedule after every step', () =>
  checkAfterEveryStep(({ services, store }) => {
    const selectContent = ({ timestamp, title, body }) => ({
      timestamp,
      title,
      body,
    });
    const schedule = buildAlertSchedule(store.getState().items, new Date());

    expect(
      mapById(services.notifications.state.getState().pending, selectContent),
    ).toEqual(mapById(schedule, selectContent));
  }));

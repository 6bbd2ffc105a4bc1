import { createSeededServices, loadStore } from '../../test/loadStore';
import { createPositionStore, LAST_FIX_KEY } from './positionStore';

async function setUpStore() {
  const services = createSeededServices();
  services.location.state.setState({ permission: 'precise' });
  const appStore = await loadStore(services);
  return { ...services, appStore, position: createPositionStore(appStore) };
}

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse('2027-03-10T12:00:00Z') }),
);
afterEach(() => jest.clearAllTimers());

it('saves only the first fix while tracking', async () => {
  const { position, storage } = await setUpStore();

  position.startTracking();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(storage.state.getState().writeCount).toBe(1);
});

it('saves the newest fix when tracking stops', async () => {
  const { position, storage } = await setUpStore();
  const stopTracking = position.startTracking();
  await jest.advanceTimersByTimeAsync(62_000);

  stopTracking();

  expect(storage.state.getState().values[LAST_FIX_KEY]).toContain(
    '2027-03-10T12:01:02.000Z',
  );
});

it('keeps tracking until the last screen stops', async () => {
  const { position, location } = await setUpStore();
  const stopFirst = position.startTracking();
  position.startTracking();

  stopFirst();

  expect(location.state.getState().watchCount).toBe(1);
});

it('refreshes while a long transaction holds the write queue', async () => {
  const { position, appStore } = await setUpStore();
  void appStore.runTransaction(() => new Promise(() => {}));

  position.startTracking();
  await jest.advanceTimersByTimeAsync(5000);

  expect(position.state.getState().fix?.timestamp).toMatch(/12:00:0[45]/);
});

it('ignores a corrupt stored fix', async () => {
  const { position, location, storage } = await setUpStore();
  location.state.setState({ position: null });
  await storage.setMany({ [LAST_FIX_KEY]: '{"latitude":' });

  position.startTracking();
  await jest.advanceTimersByTimeAsync(0);

  expect(position.state.getState().fix).toBeNull();
});

it('neither shows nor rewrites the fix after an erase', async () => {
  const { position, appStore, location, storage } = await setUpStore();
  position.startTracking()();
  location.state.setState({ position: null });

  await appStore.runTransaction(({ clear }) => clear());
  position.startTracking()();
  await jest.advanceTimersByTimeAsync(0);

  expect(position.state.getState().fix).toBeNull();
  expect(storage.state.getState().values).toEqual({});
});

it('follows the stored format again once the choice is saved', async () => {
  const { position } = await setUpStore();

  await position.selectFormat('utm');

  expect(position.choices.getState().unsavedFormat).toBeNull();
});

import type { FakeServices } from '../../dev/fakes';
import { createItem } from '../../test/factories';
import { createSeededServices, loadStore } from '../../test/loadStore';
import { createAlertStore } from './alertStore';
import type { AppStore } from './appStore';

const tuna = createItem({ expiryDate: '2027-06-30' });

function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

async function startAlerts(services: FakeServices): Promise<AppStore> {
  const appStore = await loadStore(services);
  createAlertStore(appStore).start();
  await flushPromises();
  return appStore;
}

async function returnToForeground({ lifecycle }: FakeServices): Promise<void> {
  lifecycle.state.setState({ isActive: false });
  lifecycle.state.setState({ isActive: true });
  await flushPromises();
}

function getPendingCount(services: FakeServices): number {
  return services.notifications.state.getState().pending.length;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
});

afterEach(() => {
  jest.restoreAllMocks();
});

it('registers the alerts of stored items on launch', async () => {
  const services = createSeededServices({ items: [tuna] });

  await startAlerts(services);

  expect(getPendingCount(services)).toBe(2);
});

it('does not write to storage when it reconciles', async () => {
  const services = createSeededServices({ items: [tuna] });
  const setMany = jest.spyOn(services.storage, 'setMany');

  await startAlerts(services);
  await returnToForeground(services);

  expect(setMany).not.toHaveBeenCalled();
});

it('registers the alerts when permission is granted after the items were saved', async () => {
  const services = createSeededServices({ items: [tuna] });
  services.notifications.state.setState({ permission: 'denied' });
  await startAlerts(services);

  services.notifications.state.setState({ permission: 'granted' });
  await returnToForeground(services);

  expect(getPendingCount(services)).toBe(2);
});

it('cancels the alerts on erase', async () => {
  const services = createSeededServices({ items: [tuna] });
  const appStore = await startAlerts(services);

  await appStore.runTransaction(({ clear }) => clear());
  await flushPromises();

  expect(getPendingCount(services)).toBe(0);
});

describe('after a failed load', () => {
  async function restartWithReadFailure(
    services: FakeServices,
  ): Promise<AppStore> {
    await startAlerts(services);
    services.storage.state.setState({ isReadFailing: true });
    return startAlerts(services);
  }

  it('keeps the pending alerts', async () => {
    const services = createSeededServices({ items: [tuna] });

    await restartWithReadFailure(services);

    expect(getPendingCount(services)).toBe(2);
  });

  it('cancels the alerts on erase', async () => {
    const services = createSeededServices({ items: [tuna] });
    const appStore = await restartWithReadFailure(services);

    await appStore.runTransaction(({ clear }) => clear());
    await flushPromises();

    expect(getPendingCount(services)).toBe(0);
  });
});

describe('while permission is undetermined', () => {
  /** Android 13 still reports 'undetermined' after a refusal. */
  function createRefusingServices(items = [tuna]): FakeServices {
    const services = createSeededServices({ items });
    services.notifications.state.setState({
      permission: 'undetermined',
      promptAnswer: 'undetermined',
    });
    return services;
  }

  function getRequestCount(services: FakeServices): number {
    return services.notifications.state.getState().requestCount;
  }

  it('does not prompt without a dated item', async () => {
    const services = createRefusingServices([createItem()]);

    await startAlerts(services);

    expect(getRequestCount(services)).toBe(0);
  });

  it('does not prompt in the background', async () => {
    const services = createRefusingServices();
    services.lifecycle.state.setState({ isActive: false });

    await startAlerts(services);

    expect(getRequestCount(services)).toBe(0);
  });

  it('registers the alerts when the prompt is accepted', async () => {
    const services = createRefusingServices();
    services.notifications.state.setState({ promptAnswer: 'granted' });

    await startAlerts(services);

    expect(getPendingCount(services)).toBe(2);
  });

  it('does not prompt again on the foreground event of an open prompt', async () => {
    const services = createRefusingServices();
    const requestPermission = jest
      .spyOn(services.notifications, 'requestPermission')
      .mockReturnValue(new Promise(() => {}));
    await startAlerts(services);

    await returnToForeground(services);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('does not prompt again after a restart', async () => {
    const services = createRefusingServices();
    await startAlerts(services);

    await startAlerts(services);

    expect(getRequestCount(services)).toBe(1);
  });
});

import { Linking, Platform } from 'react-native';

import { createNativeLinking } from './linking';

const linking = createNativeLinking();
const openURL = jest.mocked(Linking.openURL);

function installMapApps(...schemes: string[]): void {
  openURL.mockImplementation(async link => {
    if (!schemes.some(scheme => link.startsWith(`${scheme}:`))) {
      throw new Error(`Unable to open URL: ${link}`);
    }
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking.openSettings).mockResolvedValue();
  jest.mocked(Linking.sendIntent).mockResolvedValue();
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('opens one geo link', async () => {
    installMapApps('geo');

    await linking.openMap(48.1, -11.5);

    expect(openURL.mock.calls).toEqual([
      ['geo:48.10000,-11.50000?q=48.10000,-11.50000'],
    ]);
  });

  it('opens the page with the location switch', async () => {
    await linking.openLocationSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });

  it('opens the app settings on a phone without that page', async () => {
    jest
      .mocked(Linking.sendIntent)
      .mockRejectedValue(new Error('Could not launch Intent'));

    await linking.openLocationSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('prefers an offline map app', async () => {
    installMapApps('maps', 'comgooglemaps', 'osmandmaps');

    await linking.openMap(48.1, -11.5);

    expect(openURL).toHaveBeenLastCalledWith(
      'osmandmaps://?lat=48.10000&lon=-11.50000',
    );
  });

  it('falls back to Apple Maps', async () => {
    installMapApps('maps');

    expect(await linking.openMap(48.1, -11.5)).toBe(true);
  });

  it('opens the app settings for the location switch', async () => {
    await linking.openLocationSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe.each(['ios', 'android'] as const)('failures on %s', os => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  it('resolves false without a map app', async () => {
    installMapApps();

    expect(await linking.openMap(48.1, -11.5)).toBe(false);
  });

  it('does not reject when the settings fail to open', async () => {
    jest
      .mocked(Linking.openSettings)
      .mockRejectedValue(new Error('Unable to open app settings'));

    await expect(linking.openSettings()).resolves.toBeUndefined();
  });
});

import { screen, within } from '@testing-library/react-native';

import { AppText } from '@/components/AppText';

import { MOUNT_RAINIER } from '../../dev/fakes/location';
import { createFamilyOfFour, createFoodItem } from '../factories';
import { createFieldServices, setAppActive } from '../fieldApp';
import {
  advanceTime,
  installFakeClock,
  openTab,
  pressButton,
  renderApp,
} from '../renderApp';

installFakeClock();

describe('re-rendering', () => {
  /** Returns the text components that re-render in `durationMs`, other than those inside `testId`. */
  async function findRendersOutside(
    testId: string,
    durationMs: number,
  ): Promise<unknown[]> {
    const allowedTexts = new Set(
      within(screen.getByTestId(testId)).UNSAFE_getAllByType(AppText),
    );
    const otherTexts = screen
      .UNSAFE_getAllByType(AppText)
      .filter(text => !allowedTexts.has(text));
    // A parent that renders again passes a new props object.
    const previousProps = otherTexts.map(text => text.props);
    await advanceTime(durationMs);
    return otherTexts
      .filter((text, index) => text.props !== previousProps[index])
      .map(text => text.props.children);
  }

  it('confines a new fix and battery reading to the status card', async () => {
    const services = createFieldServices({
      squad: createFamilyOfFour(),
      items: [createFoodItem({ expiryDate: '2027-03-20' })],
    });
    await renderApp(services);

    services.location.state.setState({
      position: { ...MOUNT_RAINIER, latitude: 47 },
    });
    services.battery.state.setState({ level: 0.5 });

    expect(await findRendersOutside('position-card', 5000)).toEqual([]);
    expect(screen.getByTestId('position-card')).toHaveTextContent(
      /50%.*47\.00000/,
    );
  });

  it('confines an SOS symbol to the signal panel', async () => {
    await renderApp(createFieldServices());
    await pressButton('SOS');
    // Stop renders once more when its double-tap timeout ends.
    await advanceTime(500);

    expect(await findRendersOutside('signal-panel', 3000)).toEqual([]);
    expect(screen.getByTestId('signal-panel')).toHaveTextContent(/00:03/);
  });
});

describe('when nothing shows the position', () => {
  it('stops the watch and the battery readings on another tab', async () => {
    const services = createFieldServices();
    await renderApp(services);

    await openTab('Guides');
    await advanceTime(60_000);

    expect(services.location.state.getState().watchCount).toBe(0);
    expect(services.battery.state.getState().readCount).toBe(1);
  });

  it.each(['the Dashboard', 'SOS'])(
    'leaves no timer, watch or camera in the background of %s',
    async screenName => {
      const services = createFieldServices();
      await renderApp(services);
      if (screenName === 'SOS') {
        await pressButton('SOS');
      }
      await advanceTime(2000);

      await setAppActive(services, false);

      expect(jest.getTimerCount()).toBe(0);
      expect(services.location.state.getState().watchCount).toBe(0);
      expect(services.camera.state.getState().sessionCount).toBe(0);
    },
  );
});

it('runs one watch while SOS covers the Dashboard', async () => {
  const services = createFieldServices();
  await renderApp(services);

  await pressButton('SOS');

  expect(services.location.state.getState().watchCount).toBe(1);
});

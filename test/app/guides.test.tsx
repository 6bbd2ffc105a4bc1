import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakes';
import { setAppActive } from '../fieldApp';
import { createSeededServices } from '../loadStore';
import {
  advanceTime,
  fillField,
  installFakeClock,
  openTab,
  pressButton,
  renderApp,
} from '../renderApp';

installFakeClock();

let services: FakeServices;

const getHeading = (name: string) => screen.getByRole('heading', { name });
const getBeatCount = (): number => services.haptics.state.getState().beatCount;
const getKeepAwakeCount = (): number =>
  services.keepAwake.state.getState().holderCount;

async function openGuides(): Promise<void> {
  services = createSeededServices();
  await renderApp(services);
  await openTab('Guides');
}

async function pressLink(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('link', { name }));
  await advanceTime();
}

describe('the guide list', () => {
  beforeEach(openGuides);

  it('acceptance 10: searching "burn" opens the burns article', async () => {
    await fillField('Search guides', 'burn');

    await pressButton(/^Burns,/);

    expect(
      screen.getByText('Cool it under cool running water for 20 minutes,'),
    ).toBeVisible();
  });

  it('counts the guides of each group', () => {
    const counts = screen.getAllByText(/^\d+ guides$/);

    expect(counts[0]).toHaveTextContent('24 guides');
    expect(counts[1]).toHaveTextContent('16 guides');
  });

  it('says that no clinician has reviewed the guides', () => {
    expect(
      screen.getByText(
        /general information and have not been reviewed by a clinician/,
      ),
    ).toBeVisible();
  });

  it.each([
    ['CPR', 'CPR for adults'],
    ['Bleeding', 'Bleeding control'],
    ['Choking', 'Choking'],
  ])('opens a guide from the %s shortcut', async (label, expectedTitle) => {
    fireEvent.press(screen.getByLabelText(label));
    await advanceTime();

    expect(getHeading(expectedTitle)).toBeVisible();
  });

  it('opens a guide once for a double tap', async () => {
    const shortcut = screen.getByRole('button', { name: 'CPR' });
    fireEvent.press(shortcut);
    fireEvent.press(shortcut);
    await advanceTime();

    await pressButton('Back');

    expect(getHeading('Right now')).toBeVisible();
  });

  it('says so when no guide matches', async () => {
    await fillField('Search guides', 'xylophone');

    expect(getHeading('No guide found')).toBeVisible();
  });

  it('returns to every guide from the no-results state', async () => {
    await fillField('Search guides', 'xylophone');

    await pressButton('Show all guides');

    expect(getHeading('Survival')).toBeVisible();
  });
});

describe('a guide', () => {
  beforeEach(async () => {
    await openGuides();
    await pressButton('Bleeding');
  });

  it('opens a linked guide in the app', async () => {
    await pressLink('shock');

    expect(getHeading('Shock')).toBeVisible();
  });

  it('is shown again on Back from a related guide', async () => {
    await pressButton(/^Wound care,/);

    await pressButton('Back');

    expect(getHeading('Bleeding control')).toBeVisible();
  });

  it('names its issuing bodies', () => {
    expect(
      screen.getByText(/guidance from: American Heart Association/),
    ).toBeVisible();
  });

  it('keeps the screen awake', () => {
    expect(getKeepAwakeCount()).toBe(1);
  });

  it('lets the screen sleep after leaving', async () => {
    await pressButton('Back');

    expect(getKeepAwakeCount()).toBe(0);
  });
});

describe('the CPR metronome', () => {
  beforeEach(async () => {
    await openGuides();
    await pressButton('CPR');
    await pressButton('Start');
  });

  it('plays 110 beats a minute after the first', async () => {
    await advanceTime(60_000);

    expect(getBeatCount()).toBe(1 + 110);
  });

  it.each([
    ['on Stop', () => pressButton('Stop')],
    ['on Back', () => pressButton('Back')],
    ['under another guide', () => pressLink('AED')],
    ['in the background', () => setAppActive(services, false)],
  ])('stops %s', async (_condition, interrupt) => {
    await interrupt();

    await advanceTime(5000);

    expect(getBeatCount()).toBe(1);
  });

  it('resumes on Back from another guide', async () => {
    await pressLink('AED');

    await pressButton('Back');

    expect(getBeatCount()).toBe(2);
  });

  it('resumes when the app returns to the foreground', async () => {
    await setAppActive(services, false);

    await setAppActive(services, true);

    expect(getBeatCount()).toBe(2);
  });
});

it('opens a guide from the storage error screen', async () => {
  services = createSeededServices();
  services.storage.state.setState({ isReadFailing: true });
  await renderApp(services);

  await pressButton(/^Guides/);
  await pressButton('CPR');

  expect(getHeading('CPR for adults')).toBeVisible();
});

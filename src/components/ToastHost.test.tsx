import { act, render } from '@testing-library/react-native';
import { Animated } from 'react-native';

import { showToast } from './toast';
import { ToastHost } from './ToastHost';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => true }));
jest.useFakeTimers();

it('shows a toast without a slide when motion is reduced', () => {
  const timing = jest.spyOn(Animated, 'timing');
  render(<ToastHost />);

  act(() => showToast('Saved Rice'));

  expect(timing.mock.lastCall?.[1]).toMatchObject({ toValue: 1, duration: 0 });
});

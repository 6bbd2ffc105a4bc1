import { AppState, BackHandler } from 'react-native';

import { createNativeLifecycle } from './lifecycle';

function recordActiveChanges(statuses) {
  AppState.currentState = 'active';
  const changes = [];
  createNativeLifecycle().subscribeToActive(isActive => changes.push(isActive));
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  statuses.forEach(status => emitChange(status));
  return changes;
}

it.each([
  ['an Android pause and resume', ['background', 'active'], [false, true]],
  [
    'iOS going to the home screen and back',
    ['inactive', 'background', 'active'],
    [false, true],
  ],
  ['iOS opening Control Centre', ['inactive', 'active'], []],
])('reports %s', (_name, statuses, expected) => {
  expect(recordActiveChanges(statuses)).toEqual(expected);
});

it("consumes Android's Back while intercepting", () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  createNativeLifecycle().interceptBack(listener);

  const isConsumed = addEventListener.mock.lastCall[1]();

  expect([isConsumed, listener.mock.calls.length]).toEqual([true, 1]);
});

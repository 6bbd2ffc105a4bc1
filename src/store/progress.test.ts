import { createYieldingListener } from './progress';

it('reports progress only after a time slice has passed', async () => {
  jest.useFakeTimers();
  const onProgress = jest.fn();
  const listener = createYieldingListener(onProgress);

  await listener(0.1);
  jest.advanceTimersByTime(40);
  await Promise.all([listener(0.2), jest.runAllTimersAsync()]);
  await listener(0.3);

  expect(onProgress.mock.calls).toEqual([[0.2]]);
});

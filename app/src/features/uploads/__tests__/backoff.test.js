import { createBackoff } from '../queue/createBackoff';

test('waits double from a quarter of a second, up to five minutes', () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const backoff = createBackoff(() => {});

  const waits = Array.from({ length: 13 }, () => {
    const failedAt = Date.now();
    backoff.holdAfterFailure('photo');
    jest.runAllTimers();
    return (Date.now() - failedAt) / 1000;
  });

  expect(waits).toEqual([
    0.25, 0.5, 1, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300,
  ]);
});

import { createHttp, UNREACHABLE } from '../http';

beforeEach(() => jest.useFakeTimers());

/** A transfer that moves every nine seconds, `moves` times, and ends after ten minutes. */
function outcomeOfTransfer({ moves }) {
  const httpAdapter = ({ signal, onUploadProgress }) =>
    new Promise((resolve, reject) => {
      for (let move = 1; move <= moves; move++)
        setTimeout(() => onUploadProgress({ loaded: move }), move * 9000);
      setTimeout(() => resolve({ status: 200, data: { ok: true } }), 600_000);
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });

  const outcome = createHttp({ device: { httpAdapter } })({
    url: '/attachments',
  }).catch(failure => failure);
  return jest.advanceTimersByTimeAsync(600_000).then(() => outcome);
}

test('a slow transfer is never given up', async () => {
  expect(await outcomeOfTransfer({ moves: 66 })).toMatchObject({ status: 200 });
});

test('a transfer that stops moving is given up', async () => {
  expect(await outcomeOfTransfer({ moves: 3 })).toBe(UNREACHABLE);
});

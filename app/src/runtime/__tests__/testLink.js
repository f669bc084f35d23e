import { AxiosError, getAdapter } from 'axios';

const sendForReal = getAdapter('http');

const noAnswer = config =>
  Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config));
const answer = data => config => ({ status: 200, headers: {}, data, config });

function refusal(status, config) {
  const error = {
    code: status === 401 ? 'signed_out' : 'refused',
    message: `Refused with ${status}.`,
  };

  return Promise.reject(
    new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, {
      status,
      data: { error },
    }),
  );
}

const FAULTS = {
  offline: noAnswer,
  lostReply: config => sendForReal(config).finally(() => noAnswer(config)),
  loginPage: answer('<html>Sign in to this Wi-Fi</html>'),
  blankPage: answer(''),
  strangersJson: answer({ id: 'another', ok: true }),
  hang: config =>
    new Promise(resolve =>
      config.signal.addEventListener('abort', resolve),
    ).then(() => noAnswer(config)),

  /** Half of a chunk arrives. */
  cut: config =>
    config.method === 'patch'
      ? FAULTS.lostReply({
          ...config,
          data: config.data.slice(0, config.data.byteLength / 2),
        })
      : noAnswer(config),
};

/** The way to the real server. `fault(request)` may name one of FAULTS, or a status to refuse with. */
export function createLink() {
  const link = {
    fault: () => null,
    requests: [],

    async adapter(config) {
      const fault = link.fault(config);
      link.requests.push(config);

      if (typeof fault === 'number') return refusal(fault, config);
      return (FAULTS[fault] ?? sendForReal)(config);
    },
  };

  return link;
}

/** A fault for the first request that `matches`, and for no other. */
export function once(fault, matches = () => true) {
  let isSpent = false;

  return request => {
    if (isSpent || !matches(request)) return null;

    isSpent = true;
    return fault;
  };
}

export const isUpload = request => request.url === '/attachments';

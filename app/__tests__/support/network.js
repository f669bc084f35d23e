// The native half of the phone's networking, so that requests reach the server through axios
// and React Native's own XMLHttpRequest and FormData.
import { File } from 'expo-file-system';
import { setTimeout as sleep } from 'node:timers/promises';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { send } from './server';

const BOUNDARY = 'zonebook-test-boundary';

let requestCount = 0;
let openCount = 0;

async function carry(url, options) {
  openCount += 1;
  try {
    return await send(url, options);
  } finally {
    openCount -= 1;
  }
}

/** Waits for every reply, so that none arrives in the next test. */
export async function networkIsQuiet() {
  do await sleep(10);
  while (openCount > 0);
}

// Android is given headers as pairs, and iOS as an object.
const pairsOf = headers =>
  Platform.OS === 'android' ? headers : Object.entries(headers);

const encodePart = ({ headers, string, uri }) => [
  `--${BOUNDARY}\r\n`,
  ...pairsOf(headers).map(([name, value]) => `${name}: ${value}\r\n`),
  '\r\n',
  string ?? new File(uri).bytesSync(),
  '\r\n',
];

function encode({ formData, base64, string }, headers) {
  if (base64) return { headers, body: Buffer.from(base64, 'base64') };
  if (!formData) return { headers, body: string };

  const pieces = [...formData.flatMap(encodePart), `--${BOUNDARY}--\r\n`];
  const type = headers['content-type'] ?? 'multipart/form-data';
  return {
    headers: { ...headers, 'content-type': `${type}; boundary=${BOUNDARY}` },
    body: Buffer.concat(pieces.map(piece => Buffer.from(piece))),
  };
}

async function answer(id, { method, url, headers, data }) {
  const emit = (event, ...details) =>
    DeviceEventEmitter.emit(event, [id, ...details]);

  try {
    const reply = await carry(url, {
      method,
      ...encode(data, Object.fromEntries(pairsOf(headers))),
    });

    emit('didReceiveNetworkResponse', reply.status, reply.headers, url);
    emit('didReceiveNetworkData', reply.bytes.toString());
    emit('didCompleteNetworkResponse');
  } catch (error) {
    emit('didCompleteNetworkResponse', error.message);
  }
}

NativeModules.Networking.sendRequest = Platform.select({
  android: (method, url, id, headers, data) =>
    answer(id, { method, url, headers, data }),
  ios(request, onCreated) {
    requestCount += 1;
    onCreated(requestCount);
    answer(requestCount, request);
  },
});

File.downloadFileAsync = async (url, file, { headers }) => {
  const { status, bytes } = await carry(url, { headers });
  if (status !== 200) throw new Error(`response has status: ${status}`);

  file.write(bytes);
};

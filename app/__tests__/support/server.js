import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Node's own client: under the phone presets, `fetch` is Expo's and needs native code. */
export async function send(url, { body, ...options }) {
  const [response] = await once(
    request(url, { ...options, agent: false }).end(body),
    'response',
  );

  return {
    status: response.statusCode,
    headers: response.headers,
    bytes: await buffer(response),
  };
}

async function jsonFrom(url, options) {
  const { status, bytes } = await send(url, options);
  if (status >= 300) throw new Error(`${url} gave ${status} ${bytes}`);

  return JSON.parse(bytes);
}

const post = (url, data) =>
  jsonFrom(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(data),
  });

const API_URL = process.env.EXPO_PUBLIC_API_URL;

const asMember = ({ token }) => ({
  headers: { Authorization: `Bearer ${token}` },
});

export const read = (member, path) =>
  jsonFrom(API_URL + path, asMember(member));

export const readBytes = async (member, path) =>
  (await send(API_URL + path, asMember(member))).bytes;

export const logIn = (email, password) =>
  post(`${API_URL}/auth/login`, { email, password });

/** A fresh company, with a member in each role and an intervention that starts now. */
export const givenIntervention = (fields = {}) =>
  post(process.env.GIVEN_URL, fields);

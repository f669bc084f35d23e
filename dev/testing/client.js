import supertest from 'supertest';
import { server } from './testServer.js';

/** Calls the test server with a session token, or signed out without one. */
export function clientFor(token) {
  function request(method, path) {
    const pending = supertest(server.url)[method](path);

    return token ? pending.auth(token, { type: 'bearer' }) : pending;
  }

  return {
    request,
    get: (path, query = {}) => request('get', path).query(query),
    post: (path, body) => request('post', path).send(body),
    put: (path, body) => request('put', path).send(body),
    patch: (path, body) => request('patch', path).send(body),
    delete: (path, body) => request('delete', path).send(body),
  };
}

export const visitor = clientFor(null);

/** The body of a request that sets a test up, and so must succeed. */
export async function bodyOf(request) {
  const response = await request;
  if (!response.ok)
    throw new Error(
      `${response.request.method} ${response.request.url} gave ${response.status} ${response.text}`,
    );

  return response.body;
}

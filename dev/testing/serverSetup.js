// Gives each Jest file of the server a server and a database of its own.
import { server, startTestServer, stopTestServer } from './testServer.js';

beforeAll(startTestServer);
afterEach(() => server.clock.reset());
afterAll(stopTestServer);

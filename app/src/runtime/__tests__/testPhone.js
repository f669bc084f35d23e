import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  createDisk,
  createMemoryDevice,
  pickOf,
} from '@zonebook/dev/testing/memoryDevice';
import { create } from 'axios';
import sharp from 'sharp';
import { keepPick, sendPick } from '../../features/uploads/queue/picks';
import { createRuntime } from '../createRuntime';
import { createLink } from './testLink';

export const LARGE = 5 * 1024 * 1024;

const running = new Set();

afterEach(() => running.forEach(phone => phone.kill()));

export async function until(condition) {
  while (!(await condition())) await sleep(5);
}

/** A real JPEG, padded with bytes of its own. */
export async function photoBytes(sizeBytes = 2000) {
  const jpeg = await sharp({
    create: { width: 40, height: 30, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();

  return Buffer.concat([jpeg, randomBytes(sizeBytes - jpeg.length)]);
}

/** A company with a job that starts now. Each member has an axios `api`. */
async function givenWorld(fields = {}) {
  const { data: world } = await create().post(process.env.GIVEN_URL, fields);

  for (const role of ['admin', 'manager', 'technician']) {
    world[role].api = create({
      baseURL: process.env.EXPO_PUBLIC_API_URL,
      headers: { Authorization: `Bearer ${world[role].token}` },
    });
  }
  return world;
}

/** The real runtime on a phone that can be killed, filled or cut off, signed in to the real server. */
export async function givenPhone({ role = 'technician', ...fields } = {}) {
  const world = await givenWorld(fields);
  const [disk, link] = [createDisk(), createLink()];
  let life;

  const phone = {
    world,
    disk,
    link,
    isFull: false,

    get queue() {
      return phone.runtime.workspace.queue;
    },

    async launch() {
      const thisLife = { writesLeft: Infinity };
      life = thisLife;

      async function beforeWrite() {
        thisLife.writesLeft -= 1;
        if (phone.isFull || thisLife.writesLeft < 0)
          throw new Error('Nothing was written.');
      }

      phone.device = createMemoryDevice({
        apiUrl: process.env.EXPO_PUBLIC_API_URL,
        disk,
        httpAdapter: link.adapter,
        beforeWrite,
      });
      phone.runtime = createRuntime(phone.device);
      running.add(phone);
      await phone.runtime.ready;
    },

    /** After `count` more writes, nothing more of this launch reaches the disk. */
    dieAfterWrites(count) {
      life.writesLeft = count;
    },

    kill() {
      life.writesLeft = 0;
      running.delete(phone);
      phone.runtime.workspace?.close();
    },

    async restart() {
      phone.kill();
      await phone.launch();
    },

    async signIn({ token, api }) {
      await phone.runtime.session.begin({
        token,
        ...(await api.get('/me')).data,
      });
      await phone.runtime.refresh();
    },

    pick: (fileName, bytes, destination) =>
      keepPick(phone, pickOf(fileName, bytes), {
        systemId: world.system.id,
        kind: 'photo',
        ...destination,
      }),

    /** Gives the queue item's `id`, and the `bytes`. */
    async addPhoto({ sizeBytes, ...destination } = {}) {
      const bytes = await photoBytes(sizeBytes);
      const id = await phone.pick('Photo.jpg', bytes, destination);
      await sendPick(phone.queue, id);

      return { id, bytes };
    },

    /** Mends the link, and waits for all that can be sent. */
    async reconnect() {
      link.fault = () => null;
      await phone.queue.whenIdle();
      await phone.runtime.workInBackground();
    },

    async bytesOf(id) {
      return Buffer.from(
        await disk.files.get(phone.queue.get(id).filePath).blob.arrayBuffer(),
      );
    },

    pathsIn: folder =>
      [...disk.files.keys()].filter(path => path.startsWith(folder)),

    filesOnServer: async () =>
      (await world.admin.api.get(`/systems/${world.system.id}/attachments`))
        .data.items,

    jobOnServer: async () =>
      (await world.admin.api.get(`/interventions/${world.intervention.id}`))
        .data,
  };

  await phone.launch();
  await phone.signIn(world[role]);
  return phone;
}

import { addAttachment, submit } from '@zonebook/dev/testing/actions';
import {
  addSystem,
  givenIntervention,
  givenStartedIntervention,
  givenSystem,
} from '@zonebook/dev/testing/given';

async function givenPlan() {
  const world = await givenIntervention();
  const addPlan = fields =>
    addAttachment(world.manager, world.system, { kind: 'plan', ...fields });
  const idsSeenBy = async (member, query) =>
    (
      await member.get(`/systems/${world.system.id}/attachments`, query)
    ).body.items.map(item => item.id);

  return {
    ...world,
    addPlan,
    idsSeenBy,
    first: await addPlan({ caption: 'Rez-de-chaussée' }),
  };
}

test('the list shows only the current version', async () => {
  const { technician, addPlan, idsSeenBy, first } = await givenPlan();

  const second = await addPlan({ replacesId: first.id });

  expect(await idsSeenBy(technician)).toEqual([second.id]);
});

test('an earlier version stays viewable, marked as replaced', async () => {
  const { technician, addPlan, first } = await givenPlan();
  const second = await addPlan({ replacesId: first.id });

  const { body } = await technician.get(`/attachments/${second.id}`);

  expect(body.versions).toMatchObject([
    { version: 2, replacedAt: null },
    { version: 1, replacedAt: expect.any(String) },
  ]);
});

test('a new version keeps the caption', async () => {
  const { addPlan, first } = await givenPlan();

  const second = await addPlan({ replacesId: first.id });

  expect(second.caption).toBe('Rez-de-chaussée');
});

test('two replacements of one version are both kept, in turn', async () => {
  const { addPlan, first } = await givenPlan();

  const both = await Promise.all([
    addPlan({ replacesId: first.id }),
    addPlan({ replacesId: first.id }),
  ]);

  expect(both.map(plan => plan.version).sort()).toEqual([2, 3]);
});

test('a file is found by its edited caption', async () => {
  const { manager, addPlan, idsSeenBy, first } = await givenPlan();
  await addPlan();

  await manager.patch(`/attachments/${first.id}`, {
    caption: 'Deuxième étage',
  });

  expect(await idsSeenBy(manager, { search: 'ETAGE' })).toEqual([first.id]);
});

test('a document cannot be made a photo', async () => {
  const { manager, addPlan } = await givenPlan();
  const { id } = await addPlan({
    fileName: 'Codes.txt',
    bytes: Buffer.from('text'),
  });

  const response = await manager.patch(`/attachments/${id}`, { kind: 'photo' });

  expect(response.body.error.fields).toEqual({
    kind: 'Codes.txt is not a photo.',
  });
});

test('only managers can list a withdrawn file', async () => {
  const { manager, technician, idsSeenBy, first } = await givenPlan();

  await manager.post(`/attachments/${first.id}/withdraw`);

  expect(await idsSeenBy(manager, { withdrawn: true })).toEqual([first.id]);
  expect(await idsSeenBy(technician, { withdrawn: true })).toEqual([]);
});

test('a technician cannot download any version of a withdrawn file', async () => {
  const { manager, technician, addPlan, first } = await givenPlan();
  const second = await addPlan({ replacesId: first.id });
  await manager.post(`/attachments/${second.id}/withdraw`);

  const response = await technician.get(`/files/${first.storageKey}`);

  expect(response.status).toBe(403);
});

describe('a withdrawn file stays hidden from technicians', () => {
  async function givenWithdrawnThenReplaced() {
    const world = await givenPlan();
    await world.manager.post(`/attachments/${world.first.id}/withdraw`);

    return {
      ...world,
      second: await world.addPlan({ replacesId: world.first.id }),
    };
  }

  test('when a new version of it arrives', async () => {
    const { technician, first } = await givenWithdrawnThenReplaced();

    const response = await technician.get(`/files/${first.storageKey}`);

    expect(response.status).toBe(403);
  });

  test('when that new version is withdrawn and restored', async () => {
    const { manager, technician, first, second } =
      await givenWithdrawnThenReplaced();
    await manager.post(`/attachments/${second.id}/withdraw`);
    await manager.post(`/attachments/${second.id}/restore`);

    const response = await technician.get(`/files/${first.storageKey}`);

    expect(response.status).toBe(403);
  });
});

test('a restored file is back on the list', async () => {
  const { manager, technician, idsSeenBy, first } = await givenPlan();
  await manager.post(`/attachments/${first.id}/withdraw`);

  await manager.post(`/attachments/${first.id}/restore`);

  expect(await idsSeenBy(technician)).toEqual([first.id]);
});

test('a submitted report keeps a photo that is withdrawn later', async () => {
  const world = await givenStartedIntervention();
  const photo = await addAttachment(world.technician, world.system);
  await submit(world, { photoIds: [photo.id] });
  await world.manager.post(`/attachments/${photo.id}/withdraw`);

  const response = await world.office.get(`/files/${photo.storageKey}`);

  expect(response.status).toBe(200);
});

test('the overview counts every file, and holds the newest six of each kind', async () => {
  const { manager, system } = await givenPlan();
  for (let count = 0; count < 7; count++) await addAttachment(manager, system);

  const { body } = await manager.get(
    `/systems/${system.id}/attachments/overview`,
  );

  expect(body.counts).toEqual({
    photo: 7,
    plan: 1,
    zoning: 0,
    document: 0,
    instructions: 0,
  });
  expect(body.newest).toHaveLength(6 + 1);
});

test('a site lists the files of all its systems', async () => {
  const { manager, site, system } = await givenSystem();
  await addAttachment(manager, system);
  await addAttachment(manager, await addSystem(manager, site));

  const { body } = await manager.get(`/sites/${site.id}/attachments`);

  expect(body.items).toHaveLength(2);
});

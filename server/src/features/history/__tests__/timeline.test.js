import { submit } from '@zonebook/dev/testing/actions';
import { givenStartedIntervention } from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';

async function givenFile() {
  const world = await givenStartedIntervention();
  const path = `/systems/${world.system.id}`;

  return {
    ...world,
    edit: (member, changes) => member.patch(path, changes),
    timeline: async query =>
      (await world.manager.get(`${path}/history`, query)).body,
  };
}

test('an edit says who changed what, from what to what', async () => {
  const { admin, edit, timeline } = await givenFile();

  await edit(admin, { model: 'Galaxy Flex 100' });

  expect((await timeline()).items[0]).toMatchObject({
    memberName: admin.name,
    edits: [
      {
        changes: [
          { field: 'model', from: 'Galaxy Flex 50', to: 'Galaxy Flex 100' },
        ],
      },
    ],
  });
});

test('history says that notes changed, but not to what', async () => {
  const { admin, edit, timeline } = await givenFile();

  await edit(admin, { notes: 'Engineer code 112233' });

  expect((await timeline()).items[0].edits[0].changes).toEqual([
    { field: 'notes' },
  ]);
});

test('a run of edits by one person is one entry', async () => {
  const { admin, edit, timeline } = await givenFile();

  for (const serial of 'abcde') await edit(admin, { serial });

  expect((await timeline()).items.map(entry => entry.editCount)).toEqual([
    5, 1,
  ]);
});

test('every edit of a long run can be read', async () => {
  const { admin, edit, timeline } = await givenFile();
  for (const serial of 'abcde') await edit(admin, { serial });
  const [run] = (await timeline()).items;

  const { body } = await admin.get(`/history/${run.id}/edits`);

  expect(body.items.map(item => item.changes[0].to).join('')).toBe('abcde');
});

test('an edit on another day starts a new entry', async () => {
  const { manager, edit, timeline } = await givenFile();
  server.clock.advance({ days: 1 });

  await edit(manager, { serial: 'GF-1' });

  expect((await timeline()).items).toHaveLength(2);
});

test('a visit stands between the edits before and after it', async () => {
  const file = await givenFile();
  await submit(file);

  await file.edit(file.manager, { serial: 'GF-1' });

  expect((await file.timeline()).items.map(entry => entry.kind)).toEqual([
    'edits',
    'visit',
    'edits',
  ]);
});

test('the second page goes on with visits and edits alike', async () => {
  const file = await givenFile();
  await submit(file);
  for (let turn = 0; turn < 30; turn++)
    await file.edit(turn % 2 ? file.admin : file.manager, {
      serial: `${turn}`,
    });

  const { items } = await file.timeline({
    cursor: (await file.timeline()).nextCursor,
  });

  expect(items.map(entry => entry.kind)).toEqual(['visit', 'edits']);
});

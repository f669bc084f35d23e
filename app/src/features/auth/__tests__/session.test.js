import { givenPhone } from '../../../runtime/__tests__/testPhone';

const memberOn = phone => phone.runtime.store.getState().session.member;

test('a full phone can still be signed out', async () => {
  const phone = await givenPhone();
  phone.isFull = true;

  await phone.runtime.session.signOut();

  expect([memberOn(phone), phone.disk.token]).toEqual([null, null]);
});

test('a sign-in that fails never sends one member’s work in another’s name', async () => {
  const phone = await givenPhone();
  phone.link.fault = () => 'offline';
  await phone.addPhoto();
  phone.isFull = true;
  await phone.runtime.session.signOut().catch(() => {});
  await phone.signIn(phone.world.manager).catch(() => {});
  phone.isFull = false;

  await phone.restart();
  phone.link.fault = () => null;
  await phone.runtime.workspace?.queue.whenIdle();
  await phone.runtime.workInBackground();

  expect(await phone.filesOnServer()).toEqual([]);
});

test('a late reply to the last member does not become the next one’s profile', async () => {
  const phone = await givenPhone();
  const lastMember = memberOn(phone);
  await phone.runtime.session.signOut();
  await phone.signIn(phone.world.manager);

  await phone.runtime.session.update({ member: lastMember });

  expect(memberOn(phone).id).toBe(phone.world.manager.id);
});

test('a full phone still forgets a site that its manager has lost', async () => {
  const phone = await givenPhone({ role: 'manager' });
  const { admin, manager, site } = phone.world;
  await phone.runtime.workspace.read({ url: `/sites/${site.id}` });
  await admin.api.patch(`/users/${manager.id}`, { siteScope: [] });
  phone.isFull = true;

  await phone.runtime.refresh();

  expect(phone.disk.cache.size).toBe(0);
});

import {
  givenCompany,
  givenIntervention,
  givenMember,
  givenSite,
} from '@zonebook/dev/testing/given';

test.each([{ role: 'manager' }, { active: false }])(
  'the last administrator cannot be changed to %j',
  async changes => {
    const { admin } = await givenCompany();

    expect(
      (await admin.patch(`/users/${admin.id}`, changes)).body.error.code,
    ).toBe('last_admin');
  },
);

test('when two administrators demote each other at once, one remains', async () => {
  const { company, admin } = await givenCompany();
  const other = await givenMember(company, 'admin');

  const responses = await Promise.all([
    admin.patch(`/users/${other.id}`, { role: 'office' }),
    other.patch(`/users/${admin.id}`, { role: 'office' }),
  ]);

  expect(responses.filter(response => response.ok)).toHaveLength(1);
});

test('a deactivated member’s next request is refused', async () => {
  const { admin, manager } = await givenCompany();

  await admin.patch(`/users/${manager.id}`, { active: false });

  expect((await manager.get('/sites')).status).toBe(401);
});

test('reactivating does not revive the session on a lost phone', async () => {
  const { admin, manager } = await givenCompany();
  await admin.patch(`/users/${manager.id}`, { active: false });

  await admin.patch(`/users/${manager.id}`, { active: true });

  expect((await manager.get('/sites')).status).toBe(401);
});

test('a site limit applies to the next request', async () => {
  const { admin, manager, site } = await givenSite();

  await admin.patch(`/users/${manager.id}`, { siteScope: [] });

  expect((await manager.get(`/sites/${site.id}`)).status).toBe(403);
});

test('an administrator is never limited to sites', async () => {
  const { company, admin } = await givenCompany();
  const scoped = await givenMember(company, 'manager', { siteScope: [] });

  expect(
    (await admin.patch(`/users/${scoped.id}`, { role: 'admin' })).body
      .siteScope,
  ).toBeNull();
});

test('another company’s site cannot be put in a limit', async () => {
  const { admin, manager } = await givenCompany();
  const { site } = await givenSite();

  expect(
    (await admin.patch(`/users/${manager.id}`, { siteScope: [site.id] }))
      .status,
  ).toBe(422);
});

test('a technician is shown with their open jobs by site', async () => {
  const { admin, technician, site } = await givenIntervention();

  expect((await admin.get(`/users/${technician.id}`)).body.openJobs).toEqual([
    { siteId: site.id, count: 1 },
  ]);
});

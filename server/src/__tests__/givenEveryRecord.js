import { addAttachment, submit } from '@zonebook/dev/testing/actions';
import { bodyOf } from '@zonebook/dev/testing/client';
import {
  givenStartedIntervention,
  uniqueEmail,
} from '@zonebook/dev/testing/given';
import { server } from '@zonebook/dev/testing/testServer';
import { notifications } from '../db/schema/notifications.js';

/** A company with one of every record that a route can name. */
export async function givenEveryRecord() {
  const world = await givenStartedIntervention();
  const { company, admin, manager, technician, system, intervention } = world;

  const attachment = await addAttachment(manager, system);
  const upload = await technician
    .post('/uploads')
    .set({ 'Tus-Resumable': '1.0.0', 'Upload-Length': 1 });
  const [notice] = await server.db
    .insert(notifications)
    .values({
      companyId: company.id,
      interventionId: intervention.id,
      channel: 'sms',
      kind: 'visit',
      status: 'sent',
    })
    .returning();

  return {
    ...world,
    attachment,
    notice,
    user: world.office,
    file: { id: attachment.storageKey },
    upload: { id: upload.get('Location').split('/').at(-1) },
    zone: await bodyOf(
      manager.post(`/systems/${system.id}/zones`, { number: 1, name: 'Hall' }),
    ),
    editRun: (await bodyOf(manager.get(`/systems/${system.id}/history`)))
      .items[0],
    invite: await bodyOf(
      admin.post('/users/invite', { email: uniqueEmail(), role: 'office' }),
    ),
    report: await bodyOf(submit(world)),
  };
}

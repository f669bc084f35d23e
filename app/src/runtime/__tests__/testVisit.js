import { SIGNATURE_PREFIX } from '@zonebook/domain/reports';
import sharp from 'sharp';
import { selectMyJobs } from '../../features/interventions/myJobs';
import {
  editDraft,
  signDraft,
  startJob,
  submitDraft,
} from '../../features/reports/steps';
import { givenPhone } from './testPhone';

export const jobsOn = phone => selectMyJobs(phone.runtime.store.getState());

export async function givenOfflineJob() {
  const phone = await givenPhone();
  phone.link.fault = () => 'offline';

  return { phone, job: jobsOn(phone)[0] };
}

export async function writeAndSign(phone, job, photoIds = []) {
  const ink = await sharp({
    create: { width: 90, height: 4, channels: 3, background: 'black' },
  })
    .png()
    .toBuffer();

  await startJob(phone.queue, job);
  await editDraft(phone.queue, job, () => ({
    workDone: 'Serviced.',
    minutesSpent: 40,
    signerName: 'Hana',
    photoIds,
  }));
  await signDraft(phone, job, SIGNATURE_PREFIX + ink.toString('base64'));
}

export async function doTheVisit(phone, job, photoIds) {
  await writeAndSign(phone, job, photoIds);
  await submitDraft(phone, job);
  await phone.queue.whenIdle();
}

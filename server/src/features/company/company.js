import { isPicture } from '@zonebook/domain/fileTypes';
import { eq } from 'drizzle-orm';
import { companies } from '../../db/schema/companies.js';
import { invalid, signedOut, wrongType } from '../../http/errors.js';
import { companyFields } from '../auth/profile.js';
import { detectType } from '../files/detectType.js';
import {
  claimFileKey,
  removeFilesLater,
  storeUnclaimed,
} from '../files/jobs.js';

/** Makes changes that concern the whole company take turns. */
export async function lockCompany(tx, member) {
  const [company] = await tx
    .select()
    .from(companies)
    .where(eq(companies.id, member.companyId))
    .for('no key update');
  if (!company) throw signedOut();

  return company;
}

export async function updateCompany(db, member, changes) {
  const [company] = await db
    .update(companies)
    .set({ ...changes, id: member.companyId })
    .where(eq(companies.id, member.companyId))
    .returning(companyFields);

  return company;
}

export function setLogo(db, member, logoPath) {
  return db.transaction(async tx => {
    const before = await lockCompany(tx, member);

    if (logoPath) await claimFileKey(tx, logoPath);
    await removeFilesLater(tx, [before.logoPath]);
    return updateCompany(tx, member, { logoPath });
  });
}

export async function uploadLogo(services, member, file) {
  if (!file) throw invalid({ file: 'Choose a picture for the logo.' });

  const mime = await detectType(file.path, '');
  const logo =
    isPicture(mime) &&
    (await services.renderer
      .makeLogo({ path: file.path, mime })
      .catch(() => null));
  if (!logo)
    throw wrongType(
      'This picture could not be read. Use a PNG or JPEG for the logo.',
    );

  return setLogo(services.db, member, await storeUnclaimed(services, logo));
}

// A link's token is the report's id followed by a signature of that id and of when
// the link was issued. Issuing a fresh link therefore ends the earlier ones.
import { LIFETIME } from '@zonebook/domain/limits';
import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import { reports } from '../../db/schema/reports.js';
import { isSameSecret } from '../../services/secrets.js';

const TOKEN = /^[\w-]{43}$/;
const ID_BYTES = 16;

export function linkTo({ config, secrets }, { id, linkIssuedAt }) {
  const token = Buffer.concat([
    Buffer.from(id.replaceAll('-', ''), 'hex'),
    secrets.sign(`report:${id}:${linkIssuedAt.getTime()}`),
  ]).toString('base64url');

  return {
    token,
    url: `${config.publicUrl}/r/${token}`,
    expiresAt: addHours(linkIssuedAt, LIFETIME.reportLinkDays * 24),
  };
}

/** Gives `{ report, link }`, or null for a link that is altered, replaced or expired. */
export async function followLink(services, token) {
  if (!TOKEN.test(token)) return null;

  const id = Buffer.from(token, 'base64url').toString('hex', 0, ID_BYTES);
  const [report] = await services.db
    .select()
    .from(reports)
    .where(eq(reports.id, id));
  if (!report?.linkIssuedAt) return null;

  const link = linkTo(services, report);
  const isLive =
    isSameSecret(token, link.token) && services.clock.now() < link.expiresAt;
  return isLive ? { report, link } : null;
}

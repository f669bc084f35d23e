import {
  ATTACHMENT_KINDS,
  FILES_PER_GROUP,
} from '@zonebook/domain/attachments';
import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  isNull,
  sql,
} from 'drizzle-orm';
import {
  inCompany,
  unlessWithdrawn,
  visibleAttachments,
  visibleSystems,
} from '../../access/conditions.js';
import {
  requireAttachment,
  requireSite,
  requireSystem,
} from '../../access/records.js';
import { countsOf } from '../../db/grouping.js';
import { pageBy, toPage } from '../../db/paging.js';
import {
  attachments,
  isCurrentAttachment,
} from '../../db/schema/attachments.js';
import { members } from '../../db/schema/members.js';
import { systems } from '../../db/schema/systems.js';
import { holdsWords } from '../../db/search.js';

const { companyId, searchText, ...publicColumns } =
  getTableColumns(attachments);

export const NEWEST_FIRST = [
  desc(attachments.uploadedAt),
  desc(attachments.id),
];

/** The caller has checked that the member may see what `condition` picks. */
export const selectAttachments = (db, member, condition) =>
  db
    .select({
      ...publicColumns,
      uploaderName: members.name,
      uploadState: sql`'done'`,
    })
    .from(attachments)
    .innerJoin(members, eq(members.id, attachments.uploadedBy))
    .where(and(inCompany(member, attachments), condition));

/** One attachment, with every version of it, newest first. */
export async function getAttachment(db, member, id) {
  const wanted = await requireAttachment(db, member, id);
  const versions = await selectAttachments(
    db,
    member,
    and(
      eq(attachments.firstVersionId, wanted.firstVersionId),
      visibleAttachments(member),
    ),
  ).orderBy(desc(attachments.version));

  return { ...versions.find(version => version.id === wanted.id), versions };
}

async function pageOfAttachments(
  db,
  member,
  place,
  { kind, withdrawn, search, cursor },
) {
  const page = pageBy(attachments.uploadedAt, cursor, { descending: true });
  const isWithdrawn = and(
    isNull(attachments.replacedAt),
    isNotNull(attachments.withdrawnAt),
    unlessWithdrawn(member),
  );

  const rows = await selectAttachments(
    db,
    member,
    and(
      place,
      withdrawn ? isWithdrawn : isCurrentAttachment,
      kind && eq(attachments.kind, kind),
      holdsWords(attachments.searchText, search),
      page.after,
    ),
  )
    .orderBy(...page.order)
    .limit(page.limit);

  return toPage(rows, row => row.uploadedAt);
}

export async function listSystemAttachments(db, member, systemId, filter) {
  await requireSystem(db, member, systemId);

  return pageOfAttachments(
    db,
    member,
    eq(attachments.systemId, systemId),
    filter,
  );
}

export async function listSiteAttachments(db, member, siteId, filter) {
  await requireSite(db, member, siteId);
  const itsSystems = db
    .select({ id: systems.id })
    .from(systems)
    .where(and(eq(systems.siteId, siteId), visibleSystems(member)));

  return pageOfAttachments(
    db,
    member,
    inArray(attachments.systemId, itsSystems),
    filter,
  );
}

/** What a technical file opens on: each kind's count, and its newest few files. */
export async function getFileOverview(db, member, systemId) {
  await requireSystem(db, member, systemId);

  const isOnFile = and(eq(attachments.systemId, systemId), isCurrentAttachment);
  const newestOfKind = db
    .select({ id: attachments.id })
    .from(attachments)
    .where(and(isOnFile, eq(attachments.kind, sql`each_kind`)))
    .orderBy(...NEWEST_FIRST)
    .limit(FILES_PER_GROUP);
  const isAmongNewest = sql`${attachments.id} = any(array(
    select newest.id from unnest(enum_range(null::attachment_kind)) each_kind, lateral ${newestOfKind} newest))`;

  const [newest, counts] = await Promise.all([
    selectAttachments(db, member, isAmongNewest).orderBy(...NEWEST_FIRST),
    db
      .select({ value: attachments.kind, count: count() })
      .from(attachments)
      .where(isOnFile)
      .groupBy(attachments.kind),
  ]);

  return { newest, counts: countsOf(ATTACHMENT_KINDS, counts) };
}

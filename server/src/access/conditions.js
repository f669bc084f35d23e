// Turns a member into query conditions. Every query over company data uses one.
import { isManager, isTechnician } from '@zonebook/domain/roles';
import { OPEN_STATUSES } from '@zonebook/domain/statuses';
import {
  and,
  arrayContains,
  eq,
  exists,
  inArray,
  isNotNull,
  isNull,
  ne,
  or,
  sql,
} from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';
import { attachments } from '../db/schema/attachments.js';
import { interventions } from '../db/schema/interventions.js';
import { reports } from '../db/schema/reports.js';
import { customers, sites } from '../db/schema/sites.js';
import { systems } from '../db/schema/systems.js';

const NOTHING = sql`false`;
const EVERYTHING = sql`true`;

const job = alias(interventions, 'job');

const any = (table, ...conditions) =>
  exists(
    new QueryBuilder()
      .select({ id: table.id })
      .from(table)
      .where(and(...conditions)),
  );

const inScope = (member, siteId) =>
  member.siteScope ? inArray(siteId, member.siteScope) : EVERYTHING;

const hasJob = (member, place) =>
  any(job, place, eq(job.technicianId, member.id), ne(job.status, 'cancelled'));

const wasEverAssigned = (member, table) =>
  or(
    eq(table.technicianId, member.id),
    arrayContains(table.formerTechnicianIds, [member.id]),
  );

export const inCompany = (member, table) =>
  eq(table.companyId, member.companyId);

function readsFilesAt(member, place) {
  if (isTechnician(member)) return hasJob(member, place);
  return isManager(member) ? EVERYTHING : NOTHING;
}

export const visibleSites = member =>
  and(
    inCompany(member, sites),
    inScope(member, sites.id),
    readsFilesAt(member, eq(job.siteId, sites.id)),
  );

export const visibleCustomers = member =>
  and(
    inCompany(member, customers),
    any(sites, eq(sites.customerId, customers.id), visibleSites(member)),
  );

/** Covers a system's whole technical file: zones, attachments and history. */
export const visibleSystems = member =>
  and(
    inCompany(member, systems),
    inScope(member, systems.siteId),
    readsFilesAt(member, eq(job.systemId, systems.id)),
  );

/** Photos taken offline still count once their job is cancelled or reassigned. */
export function systemsOpenToUploads(member) {
  if (!isTechnician(member)) return visibleSystems(member);

  return and(
    inCompany(member, systems),
    inScope(member, systems.siteId),
    any(job, eq(job.systemId, systems.id), wasEverAssigned(member, job)),
  );
}

export const visibleInterventions = member =>
  and(
    inCompany(member, interventions),
    inScope(member, interventions.siteId),
    isTechnician(member)
      ? eq(interventions.technicianId, member.id)
      : EVERYTHING,
  );

/** A report signed offline still counts once its job is reassigned. */
export const interventionsOpenToReports = member =>
  and(
    inCompany(member, interventions),
    inScope(member, interventions.siteId),
    wasEverAssigned(member, interventions),
  );

/** A technician sees their own reports, and the past reports of their systems. */
export function visibleReports(member) {
  const ownOrOnFile = or(
    eq(reports.technicianId, member.id),
    and(
      isNotNull(reports.number),
      hasJob(member, eq(job.systemId, reports.systemId)),
    ),
  );
  const byRole = { technician: ownOrOnFile, office: isNotNull(reports.number) };

  return and(
    inCompany(member, reports),
    any(job, eq(job.id, reports.interventionId), inScope(member, job.siteId)),
    byRole[member.role] ?? EVERYTHING,
  );
}

/** Only managers see a withdrawn file. */
export const unlessWithdrawn = member =>
  isManager(member) ? EVERYTHING : isNull(attachments.withdrawnAt);

/** A file is seen in its technical file, or as a photo of a signed report. */
export function visibleAttachments(member) {
  const inItsFile = and(
    unlessWithdrawn(member),
    any(systems, eq(systems.id, attachments.systemId), visibleSystems(member)),
  );
  const inAReport = any(
    reports,
    sql`${reports.photoIds} @> array[${attachments.id}]`,
    isNotNull(reports.submittedAt),
    visibleReports(member),
  );

  return and(inCompany(member, attachments), or(inItsFile, inAReport));
}

/** Notes hold alarm codes: a technician gets them only while a job is open there. */
function secretNotes(member, column, place) {
  if (isManager(member)) return column;
  if (!isTechnician(member)) return sql`null`;

  const hasOpenJob = any(
    job,
    place,
    eq(job.technicianId, member.id),
    inArray(job.status, OPEN_STATUSES),
  );
  return sql`case when ${hasOpenJob} then ${column} end`;
}

export const accessNotesFor = member =>
  secretNotes(member, sites.accessNotes, eq(job.siteId, sites.id));

export const systemNotesFor = member =>
  secretNotes(member, systems.notes, eq(job.systemId, systems.id));

export const jobNotesFor = member =>
  member.role === 'office' ? sql`null` : interventions.notes;

export const invoiceRefFor = member =>
  isTechnician(member) ? sql`null` : interventions.invoiceRef;

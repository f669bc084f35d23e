import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId, sameCompanyKey } from '../columns.js';
import { companyId } from './companies.js';
import { interventions } from './interventions.js';

export const noticeChannel = pgEnum('notice_channel', ['sms', 'email']);
export const noticeKind = pgEnum('notice_kind', [
  'visit',
  'cancellation',
  'report',
]);
export const noticeStatus = pgEnum('notice_status', [
  'queued',
  'sent',
  'failed',
]);

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    companyId: companyId(),
    interventionId: uuid().notNull(),
    channel: noticeChannel().notNull(),
    kind: noticeKind().notNull(),
    status: noticeStatus().notNull().default('queued'),
    failedTries: integer().notNull().default(0),
    error: text(),
    createdAt: instant().notNull().defaultNow(),
    sentAt: instant(),
    dismissedAt: instant(),
  },
  table => [
    sameCompanyKey(
      'notifications_intervention',
      table,
      table.interventionId,
      interventions,
    ),
    index('notifications_by_intervention').on(table.interventionId),
    index('notifications_failed')
      .on(table.companyId)
      .where(sql`${table.status} = 'failed'`),
  ],
);

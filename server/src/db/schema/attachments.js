import { ATTACHMENT_KINDS } from '@zonebook/domain/attachments';
import { and, isNull } from 'drizzle-orm';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  companyRowKey,
  instant,
  optionalText,
  primaryId,
  sameCompanyKey,
} from '../columns.js';
import { companyId } from './companies.js';
import { members } from './members.js';
import { systems } from './systems.js';

export const attachmentKind = pgEnum('attachment_kind', ATTACHMENT_KINDS);

export const previewState = pgEnum('preview_state', [
  'pending',
  'ready',
  'none',
]);

export const attachments = pgTable(
  'attachments',
  {
    id: primaryId(),
    companyId: companyId(),
    systemId: uuid().notNull(),
    kind: attachmentKind().notNull(),
    fileName: text().notNull(),
    caption: optionalText(),
    // The folded name and caption.
    searchText: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    sha256: text().notNull(),
    storageKey: text().notNull().unique(),
    previewState: previewState().notNull(),
    version: integer().notNull().default(1),
    // Shared by every version of a file.
    firstVersionId: uuid().notNull(),
    replacesId: uuid(),
    uploadedBy: uuid().notNull(),
    uploadedAt: instant().notNull(),
    replacedAt: instant(),
    withdrawnAt: instant(),
  },
  table => [
    companyRowKey(table),
    sameCompanyKey(
      'attachments_system',
      table,
      table.systemId,
      systems,
    ).onDelete('cascade'),
    sameCompanyKey('attachments_uploader', table, table.uploadedBy, members),
    unique('attachments_versions').on(table.firstVersionId, table.version),
    index('attachments_current')
      .on(table.systemId, table.kind, table.uploadedAt, table.id)
      .where(and(isNull(table.replacedAt), isNull(table.withdrawnAt))),
    index('attachments_in_order').on(
      table.systemId,
      table.uploadedAt,
      table.id,
    ),
  ],
);

export const isCurrentAttachment = and(
  isNull(attachments.replacedAt),
  isNull(attachments.withdrawnAt),
);

import { ATTACHMENT_KINDS } from '@zonebook/domain/attachments';

const PHOTOS_PER_ROW = 3;

function photoRows(photos) {
  const rowCount = Math.ceil(photos.length / PHOTOS_PER_ROW);

  return Array.from({ length: rowCount }, (_, row) => ({
    id: `photos-${row}`,
    photos: photos.slice(row * PHOTOS_PER_ROW, (row + 1) * PHOTOS_PER_ROW),
    among: photos,
  }));
}

const documentRows = files =>
  files.map((file, index) => ({
    id: file.id,
    file,
    among: files,
    isFirst: index === 0,
    isLast: index === files.length - 1,
  }));

/**
 * Lays files out as the rows of one list: a heading for each kind, then its grid or its rows.
 * An overview, which has `counts`, keeps to one row of photos, so the plans show without scrolling.
 */
export function toFileRows(files, counts) {
  const rows = ATTACHMENT_KINDS.flatMap(kind => {
    const group = files.filter(file => file.kind === kind);
    if (group.length === 0) return [];

    const isCutToOneRow = counts && kind === 'photo';
    const body = kind === 'photo' ? photoRows(group) : documentRows(group);
    const hasMore =
      counts?.[kind] > (isCutToOneRow ? PHOTOS_PER_ROW : group.length);

    return [
      { id: kind, heading: kind, total: hasMore && counts[kind] },
      ...(isCutToOneRow ? body.slice(0, 1) : body),
    ];
  });

  return rows.map(row => ({ ...row, hasOwnSpacing: true }));
}

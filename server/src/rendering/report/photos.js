import { countOf } from '@zonebook/domain/words';
import { drawHeading } from './sections.js';
import { MARGIN, WIDTH } from './sheet.js';

const GAP = 12;
const MOST_PHOTOS_SHOWN_LARGE = 4;

function drawPhoto(sheet, photo, { x, y, width, height }) {
  const { doc, palette } = sheet;

  doc.save().roundedRect(x, y, width, height, 5).clip();
  doc.rect(x, y, width, height).fill(palette.page);
  // The whole photo shows: a crop could cut off what it was taken for.
  if (photo.path)
    doc.image(photo.path, x, y, {
      fit: [width, height],
      align: 'center',
      valign: 'center',
    });
  doc.restore();

  if (!photo.path) {
    sheet.write('This photo could not be shown.', 'small', {
      x,
      y: y + height / 2 - 5,
      width,
      align: 'center',
      color: palette.muted,
    });
  }
  sheet.write(photo.label, 'small', {
    x,
    y: y + height + 4,
    width,
    color: palette.muted,
  });
}

export function drawPhotos(sheet, { photos, report: { omittedPhotoCount } }) {
  if (photos.length + omittedPhotoCount === 0) return;

  const columns = photos.length <= MOST_PHOTOS_SHOWN_LARGE ? 2 : 3;
  const width = (WIDTH - (columns - 1) * GAP) / columns;
  const height = width * 0.75;

  const labelled = photos.map((photo, index) => ({
    ...photo,
    label: photo.caption
      ? `${index + 1}. ${photo.caption}`
      : `Photo ${index + 1}`,
  }));
  const rowAt = first => labelled.slice(first, first + columns);
  const heightOf = row =>
    Math.max(
      16,
      ...row.map(
        photo => height + 6 + sheet.heightOf(photo.label, 'small', width),
      ),
    );

  drawHeading(sheet, 'Photos', { keepWith: heightOf(rowAt(0)) });

  for (let first = 0; first < labelled.length; first += columns) {
    const row = rowAt(first);
    const y = sheet.makeRoom(heightOf(row));

    row.forEach((photo, column) =>
      drawPhoto(sheet, photo, {
        x: MARGIN + column * (width + GAP),
        y,
        width,
        height,
      }),
    );
    sheet.doc.y = y + heightOf(row) + GAP / 2;
  }

  if (omittedPhotoCount > 0) {
    const omission = `${countOf(omittedPhotoCount, 'photo')} shown at signing could not be sent from the technician’s phone.`;
    sheet.write(omission, 'small', { color: sheet.palette.muted });
  }
}

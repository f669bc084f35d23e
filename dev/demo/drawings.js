// The demo company's photos, logo and documents are drawn here.
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

const INK = '#22304C';

const repeat = (count, draw) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
const svg = (width, height, body) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`,
    ),
  );

export const SCENES = {
  'Panel with the new battery': `<rect width="1200" height="900" fill="#9AA3AB"/>
    <rect x="270" y="90" width="660" height="720" rx="14" fill="#E9E9E4"/>
    <rect x="330" y="150" width="540" height="290" fill="#1F6B45"/><rect x="390" y="200" width="110" height="110" fill="#16181C"/>
    ${repeat(9, index => `<rect x="${354 + index * 56}" y="380" width="42" height="46" fill="#6FB1F2"/>`)}
    <rect x="350" y="560" width="340" height="200" rx="10" fill="#20242B"/>
    <path d="M420 560C410 490 470 490 470 440" fill="none" stroke="#D33" stroke-width="12"/>`,
  'Stock room detector': `<rect width="1200" height="900" fill="#CFC4B0"/>
    <path d="M0 120L600 280L1200 120M600 280V900" fill="none" stroke="#B3A68E" stroke-width="14"/>
    <rect x="475" y="310" width="250" height="410" rx="70" fill="#FFF"/><rect x="520" y="500" width="160" height="170" rx="50" fill="#D5DAE0"/>
    <circle cx="600" cy="410" r="16" fill="#E33"/>`,
  'Keypad by the staff door': `<rect width="1200" height="900" fill="#7F9097"/>
    <rect x="330" y="120" width="540" height="660" rx="50" fill="#F4F4F0"/><rect x="395" y="185" width="410" height="140" rx="18" fill="#8FD3C8"/>
    ${repeat(9, index => `<rect x="${400 + (index % 3) * 145}" y="${390 + Math.floor(index / 3) * 120}" width="110" height="84" rx="16" fill="#BAC0C4"/>`)}`,
};

export const drawPhoto = caption =>
  svg(1200, 900, SCENES[caption]).jpeg({ quality: 90 }).toBuffer();

export const drawLogo = () =>
  svg(
    760,
    200,
    `<path d="M90 14l72 26v58c0 44-30 74-72 90-42-16-72-46-72-90V40z" fill="#0B6672"/>
    <path d="M62 134V66l56 68V66" fill="none" stroke="#FFF" stroke-width="14" stroke-linejoin="round" stroke-linecap="round"/>
    <text x="190" y="108" font-family="sans-serif" font-size="84" font-weight="bold" fill="#0B1B32">Northgate</text>
    <text x="194" y="164" font-family="sans-serif" font-size="36" letter-spacing="14" fill="#0B6672">SECURITY</text>`,
  )
    .png()
    .toBuffer();

export function drawPlan(title) {
  const doc = new PDFDocument({ size: 'A4' })
    .fillColor(INK)
    .fontSize(18)
    .text(title, 50, 44);

  doc.lineWidth(8).rect(50, 90, 495, 660).stroke(INK);
  doc
    .lineWidth(4)
    .path(
      'M50 330H150M220 330H420M490 330H545M320 90V330M410 330V460M410 530V750',
    )
    .stroke(INK);
  doc
    .lineWidth(1)
    .path(
      'M150 330V260A70 70 0 0 1 220 330M420 330V260A70 70 0 0 1 490 330M220 750V650A100 100 0 0 1 320 750',
    );
  doc.rect(100, 410, 240, 44).stroke('#7A8496');

  const rooms = [
    ['DISPENSARY', 130, 190],
    ['STOCK ROOM', 380, 190],
    ['SHOP FLOOR', 170, 550],
    ['OFFICE', 448, 590],
  ];
  for (const [name, x, y] of rooms)
    doc.fontSize(16).text(name, x, y, { lineBreak: false });

  doc.end();
  return buffer(doc);
}

export function drawSheet(title, lines) {
  const doc = new PDFDocument({ size: 'A4' })
    .fillColor(INK)
    .fontSize(24)
    .text(title)
    .moveDown();

  doc.fontSize(15).list(lines, { lineGap: 10, bulletRadius: 2 }).end();
  return buffer(doc);
}

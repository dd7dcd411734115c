import {PDFDocument, rgb, StandardFonts} from 'pdf-lib';
import sharp from 'sharp';

const [PAGE_WIDTH, PAGE_HEIGHT] = [595, 842];
const NAVY = rgb(0.09, 0.2, 0.36);
const GOLD = rgb(0.69, 0.53, 0.2);
const GREY = rgb(0.36, 0.41, 0.46);
const PROGRAM_SESSIONS = [
  ['9:00', 'Diagnosing the cracked molar'],
  ['10:30', 'Onlay or crown?'],
  ['12:00', 'Lunch and trade display'],
  ['13:00', 'Bonding to ceramics'],
  ['14:30', 'Deep margin elevation'],
  ['16:00', 'Panel: cases that failed'],
];

function formatDate(date) {
  return new Date(date).toLocaleDateString('en-AU', {dateStyle: 'long', timeZone: 'UTC'});
}

async function buildCertificate(activity, user) {
  const document = await PDFDocument.create();
  const page = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
  const regular = await document.embedFont(StandardFonts.TimesRoman);
  const bold = await document.embedFont(StandardFonts.TimesRomanBold);
  const border = {x: 28, y: 28, width: PAGE_WIDTH - 56, height: PAGE_HEIGHT - 56, borderColor: GOLD, borderWidth: 2};
  page.drawRectangle(border);
  page.drawRectangle({...border, y: 724, height: 90, color: NAVY});
  page.drawCircle({x: PAGE_WIDTH / 2, y: 230, size: 52, color: GOLD});
  const lines = [
    [activity.providerName, 760, 24, bold, rgb(1, 1, 1)],
    ['Certificate of attendance', 640, 36, bold, NAVY],
    ['This certifies that', 570, 15, regular, GREY],
    [`Dr ${user.fullName}`, 522, 32, bold, NAVY],
    ['completed', 475, 15, regular, GREY],
    [activity.title, 432, 22, bold, NAVY],
    [`on ${formatDate(activity.endDate)}`, 395, 15, regular, GREY],
    [String(activity.hours), 228, 32, bold, rgb(1, 1, 1)],
    ['CPD hours', 208, 13, regular, rgb(1, 1, 1)],
    ['Sample certificate with invented details', 56, 10, regular, GREY],
  ];
  for (const [text, y, size, font, color] of lines) {
    page.drawText(text, {x: (PAGE_WIDTH - font.widthOfTextAtSize(text, size)) / 2, y, size, font, color});
  }
  return document.save();
}

/** Draws a printed program that lies on a table, as a phone would photograph it. */
function buildProgramPhoto(activity) {
  const rows = PROGRAM_SESSIONS.map(
    ([time, topic], index) =>
      `<g transform="translate(0 ${620 + index * 125})">
        <text x="230" font-weight="bold">${time}</text><text x="390">${topic}</text>
        <rect x="230" y="45" width="740" height="2" fill="#d5d0c5"/>
      </g>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600" font-family="sans-serif">
    <rect width="1200" height="1600" fill="#a47c55"/>
    <g transform="rotate(-2 600 800)" font-size="36" fill="#2b2f36">
      <rect x="162" y="164" width="900" height="1300" fill="#7c5a3a"/>
      <rect x="150" y="150" width="900" height="1300" fill="#faf7f0"/>
      <rect x="150" y="150" width="900" height="300" fill="#17335c"/>
      <text x="230" y="290" font-size="39" font-weight="bold" fill="#fff">${activity.title}</text>
      <text x="230" y="365" fill="#d9c08a">Program, ${formatDate(activity.startDate)}</text>
      ${rows.join('')}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Returns the bytes of a certificate for a `.pdf` name, and of a photo otherwise. */
export function buildSampleEvidence(fileName, activity, user) {
  return fileName.endsWith('.pdf') ? buildCertificate(activity, user) : buildProgramPhoto(activity);
}

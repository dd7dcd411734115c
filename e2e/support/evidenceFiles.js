const {randomBytes} = require('node:crypto');
const {PDFDocument, rgb, StandardFonts} = require('pdf-lib');

const TEAL = rgb(0.04, 0.45, 0.45);

/** Builds a certificate as `{name, mimeType, buffer}`. `paddingBytes` of incompressible data increase its size. */
async function buildCertificatePdf({name = 'Certificate.pdf', pageCount = 1, paddingBytes = 0} = {}) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const page = pdf.addPage();
    page.drawRectangle({x: 24, y: 24, width: 547, height: 794, borderColor: TEAL, borderWidth: 6});
    page.drawText('Certificate of attendance', {x: 70, y: 720, size: 36, font, color: TEAL});
    page.drawText(`Dr Mia Nguyen\nCoastal Dental Learning\nPart ${pageNumber}`, {x: 70, y: 640, lineHeight: 44});
  }
  if (paddingBytes > 0) {
    await pdf.attach(randomBytes(paddingBytes), 'padding.bin');
  }
  return {name, mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save())};
}

/** Builds a JPEG of a conference program as `{name, mimeType, buffer}`, by drawing it in `page`'s browser. */
async function buildProgramPhoto(page, {name = 'Program.jpg'} = {}) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {width: 900, height: 1200});
    const context = canvas.getContext('2d');
    context.fillStyle = '#8A6F52';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = '#FBF7EE';
    context.fillRect(70, 70, 760, 1060);
    context.fillStyle = '#22303A';
    context.font = '52px sans-serif';
    ['Conference program', '9.00 Onlays and crowns', '11.00 Bonding', '1.30 Cracked teeth', '3.30 Case review'].forEach(
      (line, index) => context.fillText(line, 130, 260 + index * 160),
    );
    return canvas.toDataURL('image/jpeg');
  });
  return {name, mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1], 'base64')};
}

module.exports = {buildCertificatePdf, buildProgramPhoto};

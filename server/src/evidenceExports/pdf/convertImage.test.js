import sharp from 'sharp';
import {expect, it} from 'vitest';
import {buildJpeg, buildTransparentPng} from '../../../test/fixtures/files.js';
import {readPdfPages} from '../../../test/readPdf.js';
import {convertImage} from './convertImage.js';

async function convertToBytes(bytes, mimeType) {
  return Buffer.from(await (await convertImage(bytes, mimeType)).save());
}

it('turns a sideways photo upright on a portrait A4 page', async () => {
  const photo = await buildJpeg({width: 120, height: 80, orientation: 6});

  expect(await readPdfPages(await convertToBytes(photo, 'image/jpeg'))).toMatchObject([
    {width: 595.28, height: 841.89},
  ]);
});

it('removes the metadata of a photo, which holds its location', async () => {
  const photo = await sharp(await buildJpeg())
    .withExif({IFD3: {GPSLatitudeRef: 'S', GPSLatitude: '33/1 52/1 0/1'}})
    .toBuffer();

  expect([photo, await convertToBytes(photo, 'image/jpeg')].map(bytes => bytes.includes('Exif'))).toEqual([
    true,
    false,
  ]);
});

it('shows transparency as white', async () => {
  const [page] = await readPdfPages(await convertToBytes(await buildTransparentPng(), 'image/png'), {renderScale: 0.2});

  expect(page.getPixel(400, 300)).toEqual([255, 255, 255]);
});

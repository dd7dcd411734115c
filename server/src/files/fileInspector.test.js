import {crc32} from 'node:zlib';
import {pino} from 'pino';
import sharp from 'sharp';
import {describe, expect, it} from 'vitest';
import {
  buildExecutable,
  buildJpeg,
  buildPdf,
  buildTransparentPng,
  readHeic,
  writeTemporaryFile,
} from '../../test/fixtures/files.js';
import {createFileInspector} from './fileInspector.js';

const inspectFile = createFileInspector({logger: pino({level: 'silent'})});

async function inspectBytes(bytes) {
  return inspectFile(await writeTemporaryFile(bytes));
}

async function openPreview(bytes) {
  return sharp((await inspectBytes(bytes)).previewPath);
}

function truncateBytes(bytes) {
  return bytes.subarray(0, Math.floor(bytes.length * 0.9));
}

async function concatenateBytes(...parts) {
  return Buffer.concat((await Promise.all(parts)).map(part => Buffer.from(part)));
}

/** Builds a small PNG whose header declares `edgePixels` by `edgePixels`. */
async function buildPngWithDeclaredEdge(edgePixels) {
  const png = await buildTransparentPng();
  png.writeUInt32BE(edgePixels, 16);
  png.writeUInt32BE(edgePixels, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe('inspectFile', () => {
  it.each([
    ['a PDF', buildPdf, 'application/pdf'],
    ['a PDF with only an owner password', () => buildPdf({ownerPassword: 'owner'}), 'application/pdf'],
    ['a PDF with a blank line before its header', () => concatenateBytes('\r\n', buildPdf()), 'application/pdf'],
    ['a PDF with a warning before its header', () => concatenateBytes('Warning: x\n', buildPdf()), 'application/pdf'],
    ['a PDF with HTML after its end', () => concatenateBytes(buildPdf(), '\n<html></html>'), 'application/pdf'],
    ['a JPEG', buildJpeg, 'image/jpeg'],
    ['a PNG', buildTransparentPng, 'image/png'],
    ['a HEIC', readHeic, 'image/heic'],
  ])('accepts %s', async (_name, buildBytes, expectedMimeType) => {
    expect(await inspectBytes(await buildBytes())).toMatchObject({mimeType: expectedMimeType});
  });

  it.each([
    ['an executable', buildExecutable, 'unsupported_file_type'],
    [
      'an executable that contains a PDF',
      () => concatenateBytes(buildExecutable(), buildPdf()),
      'unsupported_file_type',
    ],
    ['an empty file', () => '', 'unsupported_file_type'],
    ['an SVG image', () => '<svg xmlns="http://www.w3.org/2000/svg"/>', 'unsupported_file_type'],
    ['a truncated PDF', async () => truncateBytes(await buildPdf()), 'pdf_damaged'],
    ['a PDF cut in its second section', () => concatenateBytes(buildPdf(), '\n9 0 obj\n<<>>\nendobj'), 'pdf_damaged'],
    ['a PDF without objects', () => '%PDF-1.7\n%%EOF', 'pdf_damaged'],
    ['a PDF without pages', () => buildPdf({pageCount: 0}), 'pdf_damaged'],
    ['a PDF with a user password', () => buildPdf({userPassword: 'secret'}), 'pdf_password_protected'],
    ['a truncated JPEG', async () => truncateBytes(await buildJpeg()), 'image_damaged'],
    ['a truncated PNG', async () => (await buildTransparentPng()).subarray(0, 80), 'image_damaged'],
    ['a truncated HEIC', async () => truncateBytes(await readHeic()), 'image_damaged'],
    ['an image over the pixel limit', () => buildPngWithDeclaredEdge(20_000), 'image_too_large'],
  ])('rejects %s', async (_name, buildBytes, expectedCode) => {
    await expect(inspectBytes(await buildBytes())).rejects.toMatchObject({code: expectedCode});
  });

  it('turns the preview of a sideways photo upright', async () => {
    const preview = await openPreview(await buildJpeg({width: 120, height: 80, orientation: 6}));

    expect(await preview.metadata()).toMatchObject({width: 80, height: 120});
  });

  it('omits EXIF data from the preview', async () => {
    const preview = await openPreview(await buildJpeg());

    expect(await preview.metadata()).not.toHaveProperty('exif');
  });

  it('limits the longer edge of the preview to 1600 pixels', async () => {
    const preview = await openPreview(await buildTransparentPng({width: 3200, height: 200}));

    expect(await preview.metadata()).toMatchObject({width: 1600, height: 100});
  });

  it('renders transparency as white', async () => {
    const preview = await openPreview(await buildTransparentPng());

    expect((await preview.stats()).channels.map(channel => channel.min)).toEqual([255, 255, 255]);
  });

  it('converts a HEIC to a JPEG preview', async () => {
    const preview = await openPreview(await readHeic());

    expect(await preview.metadata()).toMatchObject({format: 'jpeg', width: 96, height: 64});
  });
});

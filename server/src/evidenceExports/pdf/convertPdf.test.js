import {randomBytes} from 'node:crypto';
import {
  concatTransformationMatrix,
  degrees,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFString,
  pushGraphicsState,
  rgb,
} from '@cantoo/pdf-lib';
import {describe, expect, it} from 'vitest';
import {readPdfPages} from '../../../test/readPdf.js';
import {convertPdf} from './convertPdf.js';
import {EVIDENCE_MARGINS} from './pageLayout.js';

const [RED, BLUE, WHITE] = [
  [255, 0, 0],
  [0, 0, 255],
  [255, 255, 255],
];

/** Converts a PDF whose one page, of 600 x 800 points, `draw` has filled. */
async function convertDrawing(draw) {
  const document = await PDFDocument.create();
  await draw(document.addPage([600, 800]), document);
  return convertPdf(Buffer.from(await document.save({useObjectStreams: false, updateFieldAppearances: false})));
}

async function readConvertedPage(draw) {
  const [page] = await readPdfPages(await (await convertDrawing(draw)).save(), {renderScale: 0.5});
  return page;
}

function addAnnotation(page, entries) {
  const {context} = page.doc;
  page.node.addAnnot(
    context.register(context.obj({Type: 'Annot', P: page.ref, Rect: [100, 380, 500, 420], ...entries})),
  );
}

function addTextField(page, value, entries) {
  addAnnotation(page, {Subtype: 'Widget', FT: 'Tx', V: PDFHexString.fromText(value), ...entries});
}

function createBlueAppearance({doc: {context}}) {
  return context.register(context.stream('0 0 1 rg 0 0 10 10 re f', {BBox: [0, 0, 10, 10]}));
}

function getCentrePixel(page) {
  return page.getPixel(page.width / 2, page.height / 2);
}

describe('a page', () => {
  it.each([0, 90, 180, 270, -90])('that is rotated by %i degrees reads upright', async rotation => {
    const page = await readConvertedPage(source => {
      source.drawText('Certified', {x: 300, y: 400, rotate: degrees(rotation)});
      source.setRotation(degrees(rotation));
    });

    expect(page.items).toMatchObject([{text: 'Certified', angle: 0}]);
  });

  it('that is landscape gets a landscape A4 page', async () => {
    const page = await readConvertedPage(source => source.setSize(3500, 2480));

    expect([page.width, page.height]).toEqual([841.89, 595.28]);
  });

  it.each([0, 90])(
    'leaves the margins free at a rotation of %i degrees, whatever lies outside its crop box',
    async rotation => {
      const page = await readConvertedPage(source => {
        source.drawRectangle({x: -500, y: -500, width: 2000, height: 2000, color: rgb(1, 0, 0)});
        source.setCropBox(100, 150, 300, 420);
        source.setRotation(degrees(rotation));
      });

      const contentTop = page.height - EVIDENCE_MARGINS.top;
      const pixels = [contentTop + 4, contentTop - 4, EVIDENCE_MARGINS.bottom - 4].map(y =>
        page.getPixel(page.width / 2, y),
      );
      expect(pixels).toEqual([WHITE, RED, WHITE]);
    },
  );

  it('keeps a hidden layer hidden', async () => {
    const page = await readConvertedPage((source, {context, catalog}) => {
      const layer = context.register(context.obj({Type: 'OCG', Name: PDFString.of('Void')}));
      catalog.set(PDFName.of('OCProperties'), context.obj({OCGs: [layer], D: {OFF: [layer]}}));
      source.node.Resources().set(PDFName.of('Properties'), context.obj({Void: layer}));
      source.pushOperators(PDFOperator.of('BDC', [PDFName.of('OC'), PDFName.of('Void')]));
      source.drawRectangle({width: 600, height: 800, color: rgb(1, 0, 0)});
      source.pushOperators(PDFOperator.of('EMC'));
    });

    expect(getCentrePixel(page)).toEqual(WHITE);
  });

  it('drops the shared images that it does not draw', async () => {
    const document = await convertDrawing((source, {context}) => {
      source.node.newXObject('Image', context.register(context.stream(randomBytes(100_000), {Subtype: 'Image'})));
    });

    expect((await document.save()).length).toBeLessThan(5000);
  });
});

describe('a form field', () => {
  it('keeps the appearance that the file has for it', async () => {
    const page = await readConvertedPage(source =>
      addTextField(source, 'Mia', {AP: {N: createBlueAppearance(source)}}),
    );

    expect([getCentrePixel(page), page.annotations]).toEqual([BLUE, []]);
  });

  it('stays in position after content with an unbalanced graphics state', async () => {
    const page = await readConvertedPage(source => {
      source.pushOperators(concatTransformationMatrix(9, 0, 0, 9, 0, 0), pushGraphicsState(), pushGraphicsState());
      addTextField(source, 'Mia', {AP: {N: createBlueAppearance(source)}});
    });

    expect(getCentrePixel(page)).toEqual(BLUE);
  });

  it.each([
    ['Yes', BLUE],
    ['Off', WHITE],
  ])('that is a checkbox shows its state %s', async (state, expectedPixel) => {
    const page = await readConvertedPage(source =>
      addAnnotation(source, {Subtype: 'Widget', FT: 'Btn', AS: state, AP: {N: {Yes: createBlueAppearance(source)}}}),
    );

    expect(getCentrePixel(page)).toEqual(expectedPixel);
  });

  it('without an appearance shows its value in any script', async () => {
    const page = await readConvertedPage(source => addTextField(source, 'Nguyễn 王小明'));

    expect(page.text).toBe('Nguyễn 王小明');
  });

  it('shows its value when the form says that appearances are out of date', async () => {
    const page = await readConvertedPage((source, {catalog, context}) => {
      catalog.set(PDFName.of('AcroForm'), context.obj({NeedAppearances: true}));
      addTextField(source, 'Mia Tran', {AP: {N: createBlueAppearance(source)}});
    });

    expect(page.text).toBe('Mia Tran');
  });

  it('that is a choice shows the text of its option', async () => {
    const option = [PDFString.of('c'), PDFString.of('Clinical')];
    const page = await readConvertedPage(source => addTextField(source, 'c', {FT: 'Ch', Opt: [option]}));

    expect(page.text).toBe('Clinical');
  });

  it('that is hidden stays hidden', async () => {
    const page = await readConvertedPage(source => addTextField(source, 'Internal reference', {F: 2}));

    expect(page.text).toBe('');
  });
});

describe('an annotation', () => {
  it('without an appearance moves with the content', async () => {
    const page = await readConvertedPage(source => {
      source.drawText('Highlighted', {x: 100, y: 380});
      addAnnotation(source, {Subtype: 'Highlight', C: [1, 1, 0], QuadPoints: [100, 420, 500, 420, 100, 380, 500, 380]});
    });

    const [left, bottom] = page.annotations[0].rect;
    expect(page.items[0]).toMatchObject({x: expect.closeTo(left), y: expect.closeTo(bottom)});
  });

  it('does not copy the page that it refers to', async () => {
    const document = await convertDrawing((source, {context}) => {
      source.node.set(PDFName.of('Thumb'), context.register(context.stream(randomBytes(100_000))));
      addAnnotation(source, {Subtype: 'Text', Contents: PDFString.of('Signed')});
      addAnnotation(source, {Subtype: 'Link', Dest: [source.ref, 'Fit']});
    });

    expect((await document.save()).length).toBeLessThan(5000);
  });
});

describe('a file', () => {
  it('with an owner password keeps its content and loses its encryption', async () => {
    const document = await convertDrawing(async (source, sourceDocument) => {
      source.drawText('Certified');
      await sourceDocument.flush();
      sourceDocument.encrypt({ownerPassword: 'provider'});
    });

    const bytes = Buffer.from(await document.save());
    expect([(await readPdfPages(bytes))[0].text, bytes.includes('/Encrypt')]).toEqual(['Certified', false]);
  });

  it('that is a dynamic XFA form is refused', async () => {
    const conversion = convertDrawing((source, {catalog, context}) =>
      catalog.set(PDFName.of('NeedsRendering'), context.obj(true)),
    );

    await expect(conversion).rejects.toThrow('dynamic XFA form');
  });
});

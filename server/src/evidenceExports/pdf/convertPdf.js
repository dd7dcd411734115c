import {deflateSync} from 'node:zlib';
import {
  clip,
  concatTransformationMatrix,
  decodePDFRawStream,
  drawObject,
  endPath,
  PDFArray,
  PDFBool,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFRawStream,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
} from '@cantoo/pdf-lib';
import {loadPdf} from '../../files/loadPdf.js';
import {flattenAnnotations} from './annotations.js';
import {createCopier} from './createCopier.js';
import {repairDecryptedStrings} from './decryptedStrings.js';
import {getCorners, getMappingMatrix, getRotationMatrix, hasArea, intersectBoxes, transformBox} from './geometry.js';
import {addEvidencePage, COLORS} from './pageLayout.js';
import {getEntry, getName, listElements, readBox} from './pdfObjects.js';

/** What readers assume for a page without a valid media box: US Letter. */
const DEFAULT_MEDIA_BOX = {x: 0, y: 0, width: 612, height: 792};

function getInheritedEntry({node}, key) {
  return node.context.lookup(node.getInheritableAttribute(PDFName.of(key)));
}

function getVisibleBox(page) {
  const mediaBox = [readBox(getInheritedEntry(page, 'MediaBox')), DEFAULT_MEDIA_BOX].find(hasArea);
  return [intersectBoxes(readBox(getInheritedEntry(page, 'CropBox')), mediaBox), mediaBox].find(hasArea);
}

function decodeContent(page) {
  const contents = page.node.Contents();
  const streams = (contents instanceof PDFArray ? listElements(contents) : [contents]).filter(
    stream => stream instanceof PDFRawStream && stream.contents.length > 0,
  );
  return Buffer.concat(streams.flatMap(stream => [decodePDFRawStream(stream).decode(), Buffer.from('\n')]));
}

/** Some generators give every page the images of the whole file, which would make each page as large as the file. */
function removeUnusedXObjects(resources, content) {
  const xObjects = getEntry(resources, 'XObject', PDFDict);
  if (!xObjects) {
    return resources;
  }
  const nameTokens = new Set(content.toString('latin1').match(/(?<=\/)[^\0\t\n\f\r /<>[\](){}%]+/g));
  const usedNames = new Set(Array.from(nameTokens, token => PDFName.of(token)));
  const usedEntries = xObjects.entries().filter(([name]) => usedNames.has(name));
  const inheritsResources = ([name]) => {
    const dictionary = xObjects.lookup(name)?.dict;
    return getName(dictionary, 'Subtype') === 'Form' && !getEntry(dictionary, 'Resources', PDFDict);
  };
  if (usedEntries.some(inheritsResources)) {
    return resources;
  }
  const usedResources = resources.clone();
  usedResources.set(PDFName.of('XObject'), PDFDict.fromMapWithContext(new Map(usedEntries), resources.context));
  return usedResources;
}

/** A form XObject confines the content's graphics state, so an unbalanced `q` cannot displace what follows it. */
function embedContent(sourcePage, {context}, copy, visibleBox) {
  const content = decodeContent(sourcePage);
  const resources = getInheritedEntry(sourcePage, 'Resources');
  const group = getEntry(sourcePage.node, 'Group', PDFDict);
  const stream = context.stream(deflateSync(content), {
    Type: 'XObject',
    Subtype: 'Form',
    Filter: 'FlateDecode',
    BBox: getCorners(visibleBox),
    Resources: resources instanceof PDFDict ? copy(removeUnusedXObjects(resources, content)) : {},
    Group: group && copy(group),
  });
  return context.register(stream);
}

async function addPage(document, sourcePage, copy) {
  const visibleBox = getVisibleBox(sourcePage);
  const rotationMatrix = getRotationMatrix(getInheritedEntry(sourcePage, 'Rotate')?.asNumber?.() ?? 0);
  const {page, box} = addEvidencePage(document, transformBox(visibleBox, rotationMatrix));
  const matrix = getMappingMatrix(visibleBox, box, rotationMatrix);
  page.pushOperators(
    pushGraphicsState(),
    rectangle(box.x, box.y, box.width, box.height),
    clip(),
    endPath(),
    concatTransformationMatrix(...matrix),
    drawObject(page.node.newXObject('Content', embedContent(sourcePage, document, copy, visibleBox))),
  );
  await flattenAnnotations(sourcePage, {page, copy, matrix});
  page.pushOperators(popGraphicsState());
  page.drawRectangle({...box, borderColor: COLORS.divider, borderWidth: 0.5});
}

/** The pages of a dynamic XFA form or a portfolio hold only a request to open the file in Adobe's reader. */
function assertPagesHoldContent({catalog}) {
  if (getEntry(catalog, 'NeedsRendering', PDFBool)?.asBoolean() || getEntry(catalog, 'Collection', PDFDict)) {
    throw new Error('file is a dynamic XFA form or a portfolio, whose content is not in its pages');
  }
}

/** Returns an unencrypted document that shows each page of the PDF `bytes` as a reader does, fitted to A4. */
export async function convertPdf(bytes) {
  const source = await loadPdf(bytes);
  assertPagesHoldContent(source);
  repairDecryptedStrings(source, bytes);
  const document = await PDFDocument.create();
  const copy = createCopier(source, document);
  for (const sourcePage of source.getPages()) {
    await addPage(document, sourcePage, copy);
  }
  return document;
}

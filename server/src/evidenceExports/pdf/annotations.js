import {
  concatTransformationMatrix,
  drawObject,
  PDFArray,
  PDFBool,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
} from '@cantoo/pdf-lib';
import {drawFieldValue, readField} from './formFields.js';
import {getCorners, getMappingMatrix, hasArea, transformBox, transformCoordinates} from './geometry.js';
import {getEntry, getName, listElements, listNumbers, readBox} from './pdfObjects.js';

const HIDDEN_FLAG = 2;
const NO_VIEW_FLAG = 32;
/** They lead to other pages or annotations, and are not part of the page's content. */
const DISCARDED_SUBTYPES = ['Link', 'Popup'];
/** An allowlist: most other entries are actions or refer to a page, and copying a page would copy the whole file. */
const STYLE_KEYS = ['Subtype', 'Contents', 'T', 'F', 'C', 'IC', 'CA', 'BS', 'Border', 'DA', 'Q', 'LE', 'Name', 'OC'];
const COORDINATE_KEYS = ['QuadPoints', 'Vertices', 'L', 'CL', 'InkList'];

function isVisible(annotation) {
  const flags = getEntry(annotation, 'F', PDFNumber)?.asNumber() ?? 0;
  return !(flags & (HIDDEN_FLAG | NO_VIEW_FLAG)) && !DISCARDED_SUBTYPES.includes(getName(annotation, 'Subtype'));
}

/** A checkbox or radio button has one appearance for each state. */
function findAppearance(annotation) {
  const appearance = getEntry(getEntry(annotation, 'AP', PDFDict), 'N', PDFStream, PDFDict);
  const state = getName(annotation, 'AS') ?? getName(annotation, 'V') ?? 'Off';
  return appearance instanceof PDFDict ? getEntry(appearance, state, PDFStream) : appearance;
}

/** Follows the algorithm of ISO 32000-1, 12.5.5. */
function drawAppearance({page, copy, form}, annotation, appearance, box) {
  const {dict} = appearance;
  const boundingBox = readBox(getEntry(dict, 'BBox', PDFArray));
  const matrix = listNumbers(getEntry(dict, 'Matrix', PDFArray));
  const appearanceBox = matrix.length === 6 ? transformBox(boundingBox, matrix) : boundingBox;
  if (!hasArea(appearanceBox)) {
    return;
  }
  // Unlike an appearance, an XObject must state its subtype, and inherits neither the form's fonts nor a layer.
  const entries = {
    Subtype: PDFName.of('Form'),
    Resources: getEntry(dict, 'Resources', PDFDict) ?? getEntry(form, 'DR', PDFDict),
    OC: annotation.get(PDFName.of('OC')),
  };
  Object.entries(entries).forEach(([key, value]) => value && dict.set(PDFName.of(key), value));
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(...getMappingMatrix(appearanceBox, box)),
    drawObject(page.node.newXObject('Annotation', page.doc.context.register(copy(appearance)))),
    popGraphicsState(),
  );
}

function transformNestedCoordinates(array, matrix) {
  const elements = listElements(array);
  return elements[0] instanceof PDFArray
    ? elements.map(element => transformNestedCoordinates(element, matrix))
    : transformCoordinates(listNumbers(array), matrix);
}

function copyAnnotation({page, copy, matrix}, annotation, box) {
  const readEntries = (keys, convert) =>
    keys.filter(key => annotation.has(PDFName.of(key))).map(key => [key, convert(PDFName.of(key))]);
  const entries = [
    ['Type', 'Annot'],
    ['Rect', getCorners(transformBox(box, matrix))],
    ...readEntries(STYLE_KEYS, key => copy(annotation.get(key))),
    ...readEntries(COORDINATE_KEYS, key => transformNestedCoordinates(annotation.lookup(key), matrix)),
  ];
  const {context} = page.doc;
  page.node.addAnnot(context.register(context.obj(Object.fromEntries(entries))));
}

async function drawWidget(target, widget, box) {
  const field = readField(widget, target.form);
  const appearance = findAppearance(widget);
  const isStale = getEntry(target.form, 'NeedAppearances', PDFBool)?.asBoolean() && !field.isButton;
  if (field.text && (!appearance || isStale)) {
    await drawFieldValue(target.page, field, box);
  } else if (appearance) {
    drawAppearance(target, widget, appearance, box);
  }
}

/**
 * Draws the form fields and annotations of `sourcePage` into the content of `target.page`, where every reader shows them
 * and the fields of two certificates cannot collide. A note, or markup that readers draw themselves, stays an annotation.
 * @param {{page: object, copy: Function, matrix: number[]}} target `matrix`, from source to target coordinates, is
 *   already in effect in the page's content.
 */
export async function flattenAnnotations(sourcePage, target) {
  const formTarget = {...target, form: getEntry(sourcePage.doc.catalog, 'AcroForm', PDFDict)};
  const annotations = listElements(getEntry(sourcePage.node, 'Annots', PDFArray));
  for (const annotation of annotations.filter(element => element instanceof PDFDict && isVisible(element))) {
    const box = readBox(getEntry(annotation, 'Rect', PDFArray));
    const subtype = getName(annotation, 'Subtype');
    const appearance = findAppearance(annotation);
    if (!hasArea(box)) {
      continue;
    }
    if (subtype === 'Widget') {
      await drawWidget(formTarget, annotation, box);
    } else if (appearance && subtype !== 'Text') {
      drawAppearance(formTarget, annotation, appearance, box);
    } else {
      copyAnnotation(target, annotation, box);
    }
  }
}

import {drawLine, drawObject, drawText, PDFContentStream, PDFName, degrees, rgb, StandardFonts} from 'pdf-lib';
import {FONT_SIZES, PAGE_MARGINS, PRINT_COLORS} from './pageLayout';

const HEADINGS_NAME = PDFName.of('CuspidHeadings');
const HEADINGS_BASELINE_OFFSET = 7;
const FOOTER_BASELINE = 30;
const RULE_THICKNESS = 0.75;

function parseColor(hexColor) {
  return rgb(...[1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255));
}

function createTextOperators(text, {font, size, color, x, y, align}) {
  return drawText(font.encodeText(text), {
    font: font.name,
    size,
    color: parseColor(color),
    x: align === 'right' ? x - font.widthOfTextAtSize(text, size) : x,
    y,
    rotate: degrees(0),
    xSkew: degrees(0),
    ySkew: degrees(0),
  });
}

/** Leaves the stream uncompressed: deflating a few bytes for each page is slow on an interpreter and saves nothing. */
function appendOperators(page, operators) {
  const {context} = page.doc;
  page.node.addContentStream(context.register(PDFContentStream.of(context.obj({}), operators, false)));
}

function createHeadingsForm(document, columns) {
  const font = document.embedStandardFont(StandardFonts.HelveticaBold);
  const {width, height} = document.getPage(0).getSize();
  const printableWidth = width - PAGE_MARGINS.left - PAGE_MARGINS.right;
  const ruleY = height - PAGE_MARGINS.top + RULE_THICKNESS;
  const textOperators = columns.flatMap(({heading, leftPct, widthPct, align}) => {
    const anchorPct = align === 'right' ? leftPct + widthPct : leftPct;
    return createTextOperators(heading, {
      font,
      size: FONT_SIZES.table,
      color: PRINT_COLORS.text,
      x: PAGE_MARGINS.left + (printableWidth * anchorPct) / 100,
      y: ruleY + HEADINGS_BASELINE_OFFSET,
      align,
    });
  });
  const ruleOperators = drawLine({
    start: {x: PAGE_MARGINS.left, y: ruleY},
    end: {x: PAGE_MARGINS.left + printableWidth, y: ruleY},
    thickness: RULE_THICKNESS,
    color: parseColor(PRINT_COLORS.text),
  });
  return document.context.register(
    document.context.formXObject([...textOperators, ...ruleOperators], {
      BBox: [0, 0, width, height],
      Resources: {Font: {[font.name]: font.ref}},
    }),
  );
}

/**
 * Draws the headings of `columns` in the top margin of every page after the first, as one shared form XObject.
 * Positions are percentages of the printable width, like those of the HTML, so the engine's scale does not matter.
 * @param {{heading: string, leftPct: number, widthPct: number, align?: 'right'}[]} columns
 */
export function stampColumnHeadings(document, columns) {
  const continuationPages = document.getPages().slice(1);
  if (continuationPages.length === 0) {
    return;
  }
  const formRef = createHeadingsForm(document, columns);
  for (const page of continuationPages) {
    page.node.setXObject(HEADINGS_NAME, formRef);
    appendOperators(page, [drawObject(HEADINGS_NAME)]);
  }
}

/** Draws `footerText` and the page number on every page. A standard font throws on a character outside WinAnsi. */
export function stampFooters(document, {footerText, formatPageNumber}) {
  const font = document.embedStandardFont(StandardFonts.Helvetica);
  const textStyle = {font, size: FONT_SIZES.footer, color: PRINT_COLORS.textSecondary, y: FOOTER_BASELINE};
  const footerOperators = createTextOperators(footerText, {...textStyle, x: PAGE_MARGINS.left});
  const pages = document.getPages();
  pages.forEach((page, pageIndex) => {
    page.node.setFontDictionary(PDFName.of(font.name), font.ref);
    appendOperators(page, [
      ...footerOperators,
      ...createTextOperators(formatPageNumber(pageIndex + 1, pages.length), {
        ...textStyle,
        x: page.getWidth() - PAGE_MARGINS.right,
        align: 'right',
      }),
    ]);
  });
}

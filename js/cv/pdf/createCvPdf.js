import {normalizeSearchText} from 'cpd-rules';
import {createPdf} from '../../reports/pdf/createPdf';
import {cvStrings} from '../../strings/cv';
import {renderCvHtml} from './renderCvHtml';

/** "CV-Dr-Mia-Nguyen.pdf": ASCII only, since recruitment portals refuse other file names. */
export function getCvFileName(fullName) {
  const words = normalizeSearchText(fullName).match(/[a-z0-9]+/g) ?? [];
  return `${['CV', ...words.map(word => word[0].toUpperCase() + word.slice(1))].join('-')}.pdf`;
}

/** Writes the PDF of `cv` (see `renderCvHtml`) into `outputDirectory`, and resolves to its `{path}`. */
export async function createCvPdf(services, cv, outputDirectory) {
  const {fullName} = cv.user;
  const path = `${outputDirectory}/${getCvFileName(fullName)}`;
  await createPdf(services, {
    html: renderCvHtml(cv),
    path,
    title: cvStrings.document.title(fullName),
    author: fullName,
    footerText: cvStrings.document.footer(cv),
  });
  return {path};
}

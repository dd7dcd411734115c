import {randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import {getCycleForDate} from 'cpd-rules';
import {PDFDocument} from '@cantoo/pdf-lib';

async function buildSummaryPdf(pageCount) {
  const document = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    document.addPage().drawText(`CPD summary, page ${pageNumber}`, {x: 50, y: 700});
  }
  return document.save();
}

/** Builds the body of `POST /evidence-exports` for `activities`, which are numbered in order unless they have a `number`. */
export async function buildExportForm(activities, {summaryPageCount = 1, summaryBytes} = {}) {
  const manifest = {
    cycleStartDate: getCycleForDate('2027-01-11').startDate,
    activities: activities.map(({number, title, evidence}, index) => ({
      number: number ?? index + 1,
      title,
      evidence: evidence.map(({id, fileName, uploadState}) => ({id, fileName, isUploaded: uploadState === 'uploaded'})),
    })),
  };
  const form = new FormData();
  form.append('id', randomUUID());
  form.append('manifest', JSON.stringify(manifest));
  form.append('file', new Blob([summaryBytes ?? (await buildSummaryPdf(summaryPageCount))]), 'summary.pdf');
  return form;
}

/** Returns the response. `options` are those of `buildExportForm`. */
export async function startTestExport(client, activities, options) {
  return client.post('/evidence-exports', await buildExportForm(activities, options));
}

/** Runs an export to its end with the jobs of `context`, and returns its status with the `bytes` of each part. */
export async function runTestExport(context, client, activities, options) {
  const path = `/evidence-exports/${(await startTestExport(client, activities, options)).body.id}`;
  await context.runJobs();
  const {body} = await client.get(path);
  const downloadPart = async (part, index) => ({...part, bytes: (await client.get(`${path}/parts/${index + 1}`)).body});
  return {...body, path, parts: await Promise.all(body.parts.map(downloadPart))};
}

/** Lists the stored summaries and parts of every user. */
export function listStoredExportFiles({config}) {
  return readdir(`${config.storage.directory}/exports`);
}

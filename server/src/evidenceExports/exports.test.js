import {randomBytes, randomUUID} from 'node:crypto';
import {drawObject, PDFDocument} from '@cantoo/pdf-lib';
import {beforeEach, describe, expect, it} from 'vitest';
import {buildJpeg, writeTemporaryFile} from '../../test/fixtures/files.js';
import {readPdfPages} from '../../test/readPdf.js';
import {getOutcome} from '../../test/testAccount.js';
import {setUpTestContext} from '../../test/testContext.js';
import {buildExportForm, runTestExport, startTestExport} from '../../test/testExport.js';
import {createTestActivity, createTestEvidence} from '../../test/testLogbook.js';
import {createTestUser} from '../../test/testUser.js';
import {MAX_PART_BYTES} from './assembleExport.js';

const context = setUpTestContext();
let user;
let client;
let activity;

beforeEach(async () => {
  ({user, client} = await createTestUser(context));
  activity = await createTestActivity(client);
});

function exportEvidence(evidence) {
  return runTestExport(context, client, [{...activity, evidence}]);
}

async function readIndexText({parts}) {
  return (await readPdfPages(parts[0].bytes))[1].text;
}

async function findFileKey({id}) {
  return (await context.repositories.evidence.findEvidence(user.id, id)).fileKey;
}

async function buildPageOfSize(sizeBytes) {
  const document = await PDFDocument.create();
  const page = document.addPage();
  const entries = {
    Subtype: 'Image',
    Width: 1000,
    Height: sizeBytes / 1000,
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 8,
  };
  const image = document.context.register(document.context.stream(randomBytes(sizeBytes), entries));
  page.pushOperators(drawObject(page.node.newXObject('Scan', image)));
  return document.save();
}

describe('an export', () => {
  it('that fits is one PDF without a part number', async () => {
    const {status, parts} = await exportEvidence([await createTestEvidence(client, activity)]);

    expect({status, parts}).toMatchObject({
      status: 'ready',
      parts: [{fileName: 'CPD-evidence-2025-2028-DEN0001234567.pdf', pageCount: 3, sizeBytes: parts[0].bytes.length}],
    });
  });

  it('gives a page over the limit a numbered part of its own, and says which file it is', async () => {
    const scan = await createTestEvidence(client, activity, {bytes: await buildPageOfSize(MAX_PART_BYTES)});

    const {parts} = await exportEvidence([scan, await createTestEvidence(client, activity)]);

    expect(
      parts.map(({fileName, pageCount, oversizedEvidenceId}) => [fileName, pageCount, oversizedEvidenceId]),
    ).toEqual([
      ['CPD-evidence-2025-2028-DEN0001234567-part-1-of-3.pdf', 2, null],
      ['CPD-evidence-2025-2028-DEN0001234567-part-2-of-3.pdf', 1, scan.id],
      ['CPD-evidence-2025-2028-DEN0001234567-part-3-of-3.pdf', 1, null],
    ]);
  });

  it('leaves out a file that was added after the summary was made', async () => {
    await createTestEvidence(client, activity, {fileName: 'Later.pdf'});

    const result = await exportEvidence([await createTestEvidence(client, activity)]);

    expect(await readIndexText(result)).toContain('1 file for 1 activity');
  });

  it('has no part to download before it is ready', async () => {
    const {body} = await startTestExport(client, []);

    expect((await client.get(`/evidence-exports/${body.id}/parts/1`)).status).toBe(404);
  });

  it('fails when the summary is not a readable PDF', async () => {
    const {status} = await runTestExport(context, client, [], {summaryBytes: Buffer.from('%PDF-1.7\n')});

    expect(status).toBe('failed');
  });
});

describe('a file that cannot be included', () => {
  it('is named in the index when it was never uploaded', async () => {
    const failedUpload = {id: randomUUID(), fileName: 'Letter.pdf', uploadState: 'failed'};

    const result = await exportEvidence([failedUpload]);

    expect(result.omittedFiles).toEqual([{evidenceId: failedUpload.id, reason: 'not_uploaded'}]);
    expect(await readIndexText(result)).toContain('Letter.pdf Not included\nIt could not be uploaded');
  });

  it('does not affect the next file when it is damaged', async () => {
    const damagedFile = await createTestEvidence(client, activity);
    await context.storage.putFile(await findFileKey(damagedFile), await writeTemporaryFile('%PDF-1.7 damaged'));

    const result = await exportEvidence([
      damagedFile,
      await createTestEvidence(client, activity, {fileName: 'Next.pdf'}),
    ]);

    expect(result.omittedFiles).toEqual([{evidenceId: damagedFile.id, reason: 'unreadable'}]);
    expect(await readIndexText(result)).toContain('Next.pdf Page 3');
  });

  it('is reported when the storage has lost it', async () => {
    const evidence = await createTestEvidence(client, activity);
    await context.storage.deleteFile(await findFileKey(evidence));

    expect((await exportEvidence([evidence])).omittedFiles).toEqual([{evidenceId: evidence.id, reason: 'not_found'}]);
  });

  it('is reported as not found when it is another user’s', async () => {
    const {client: otherClient} = await createTestUser(context);
    const evidence = await createTestEvidence(otherClient, await createTestActivity(otherClient));

    expect((await exportEvidence([evidence])).omittedFiles).toEqual([{evidenceId: evidence.id, reason: 'not_found'}]);
  });
});

describe('POST /evidence-exports', () => {
  const buildEvidence = (id = randomUUID()) => ({id, fileName: 'Certificate of attendance.pdf'});

  it('accepts the manifest of a full logbook', async () => {
    const activities = Array.from({length: 5000}, () => ({title: 'x'.repeat(120), evidence: [buildEvidence()]}));

    const {status, body} = await startTestExport(client, activities);
    await client.delete(`/evidence-exports/${body.id}`);

    expect([status, body.fileCount]).toEqual([202, 5000]);
  });

  it('accepts a name that PostgreSQL cannot store', async () => {
    expect((await startTestExport(client, [{title: 'a\0b\ud800', evidence: []}])).status).toBe(202);
  });

  it('refuses a manifest that lists a file twice', async () => {
    const evidence = buildEvidence();

    const response = await startTestExport(client, [{title: 'Course', evidence: [evidence, evidence]}]);

    expect(response.body.fields).toEqual({'manifest.activities': 'must list each evidence id once'});
  });

  it('refuses a manifest that is not JSON', async () => {
    const form = await buildExportForm([]);
    form.set('manifest', '{');

    expect(Object.keys((await client.post('/evidence-exports', form)).body.fields)).toEqual(['manifest']);
  });

  it('refuses a summary that is an image', async () => {
    const response = await startTestExport(client, [], {summaryBytes: await buildJpeg()});

    expect(getOutcome(response)).toEqual({status: 422, error: 'unsupported_file_type'});
  });
});

import {randomUUID} from 'node:crypto';
import {LIMITS} from 'cpd-rules';
import sharp from 'sharp';
import {beforeEach, describe, expect, it} from 'vitest';
import {buildExecutable, buildJpeg, buildPdf, buildPdfOfSize, readHeic} from '../../test/fixtures/files.js';
import {setUpTestContext} from '../../test/testContext.js';
import {createTestActivity, createTestEvidence, uploadEvidence} from '../../test/testLogbook.js';
import {createTestUser} from '../../test/testUser.js';

const context = setUpTestContext();
let client;
let activity;

beforeEach(async () => {
  ({client} = await createTestUser(context));
  activity = await createTestActivity(client);
});

async function listEvidence() {
  return (await client.get(`/activities/${activity.id}`)).body.evidence;
}

function listErrorCodes(responses) {
  return responses.map(response => response.body.error).filter(Boolean);
}

describe('POST /activities/{id}/evidence', () => {
  it('attaches the file to the activity', async () => {
    const [id, bytes] = [randomUUID(), await buildPdf()];

    await uploadEvidence(client, activity, {id, bytes, partName: 'Chứng chỉ.pdf'});

    expect(await listEvidence()).toMatchObject([
      {id, fileName: 'Chứng chỉ.pdf', mimeType: 'application/pdf', sizeBytes: bytes.length, uploadState: 'uploaded'},
    ]);
  });

  it("prefers the fileName field to the part's name", async () => {
    const evidence = await createTestEvidence(client, activity, {partName: 'upload.pdf', fileName: '証明書.pdf'});

    expect(evidence.fileName).toBe('証明書.pdf');
  });

  it('accepts a HEIC that is named .jpg as a HEIC', async () => {
    const evidence = await createTestEvidence(client, activity, {bytes: await readHeic(), partName: 'IMG_1.jpg'});

    expect(evidence).toMatchObject({mimeType: 'image/heic', fileName: 'IMG_1.heic'});
  });

  it.each([
    ['a program that is named .pdf', buildExecutable, 'unsupported_file_type'],
    ['a password-protected PDF', () => buildPdf({userPassword: 'secret'}), 'pdf_password_protected'],
  ])('refuses %s with the cause', async (_name, buildBytes, expectedError) => {
    const response = await uploadEvidence(client, activity, {bytes: await buildBytes()});

    expect(response).toMatchObject({status: 422, body: {error: expectedError}});
  });

  it('accepts a file of exactly the size limit', async () => {
    const evidence = await createTestEvidence(client, activity, {
      bytes: await buildPdfOfSize(LIMITS.evidenceFileBytes),
    });

    expect(evidence.sizeBytes).toBe(LIMITS.evidenceFileBytes);
  });

  it('refuses a file that is one byte over the size limit', async () => {
    const response = await uploadEvidence(client, activity, {
      bytes: await buildPdfOfSize(LIMITS.evidenceFileBytes + 1),
    });

    expect(response).toMatchObject({status: 413, body: {error: 'file_too_large'}});
  });

  it('stores one file when the same upload arrives several times at once', async () => {
    const id = randomUUID();

    const answers = await Promise.all([1, 2, 3].map(() => createTestEvidence(client, activity, {id})));

    const [storedEvidence, ...others] = await listEvidence();
    expect([answers, others]).toEqual([[storedEvidence, storedEvidence, storedEvidence], []]);
  });

  it('admits ten of twelve concurrent uploads', async () => {
    const responses = await Promise.all(Array.from({length: 12}, () => uploadEvidence(client, activity)));

    expect(listErrorCodes(responses)).toEqual(['evidence_limit_reached', 'evidence_limit_reached']);
    expect(await listEvidence()).toHaveLength(LIMITS.evidenceFilesPerActivity);
  });

  it('accepts a repeat of the tenth upload', async () => {
    const [evidence] = await Promise.all(Array.from({length: 10}, () => createTestEvidence(client, activity)));

    expect((await uploadEvidence(client, activity, {id: evidence.id})).body).toEqual(evidence);
  });

  it('admits only the concurrent upload that fits the quota', async () => {
    const bytes = await buildPdf();
    const {id} = await createTestEvidence(client, activity, {bytes});
    const sizeBytes = LIMITS.evidenceBytesPerUser - bytes.length;
    await context.db.updateTable('evidence').set({sizeBytes}).where('id', '=', id).execute();
    const activities = await Promise.all([1, 2, 3].map(() => createTestActivity(client)));

    const responses = await Promise.all(activities.map(target => uploadEvidence(client, target, {bytes})));

    expect(listErrorCodes(responses)).toEqual(['storage_quota_exceeded', 'storage_quota_exceeded']);
  });

  it('refuses an id that belongs to another activity', async () => {
    const {id} = await createTestEvidence(client, await createTestActivity(client));

    expect((await uploadEvidence(client, activity, {id})).body.fields).toHaveProperty('id');
  });

  it('refuses an id that is not a UUID', async () => {
    expect((await uploadEvidence(client, activity, {id: '../1'})).body.fields).toHaveProperty('id');
  });

  it('answers 410 for a deleted activity', async () => {
    await client.delete(`/activities/${activity.id}`);

    expect(await uploadEvidence(client, activity)).toMatchObject({status: 410, body: {error: 'activity_deleted'}});
  });

  it("answers 404 for another user's activity", async () => {
    const otherUser = await createTestUser(context);

    expect((await uploadEvidence(otherUser.client, activity)).status).toBe(404);
  });
});

describe('GET /evidence/{id}', () => {
  it('returns the original byte for byte', async () => {
    const bytes = await buildJpeg({orientation: 6});
    const {id} = await createTestEvidence(client, activity, {bytes});

    expect((await client.get(`/evidence/${id}`)).body).toEqual(bytes);
  });

  it('sends the file as an attachment whose name cannot alter the headers', async () => {
    const bytes = await buildPdf();
    const {id} = await createTestEvidence(client, activity, {bytes, fileName: 'é";\r\nX-A: 1.pdf'});

    const {headers} = await client.get(`/evidence/${id}`);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-disposition': `attachment; filename="_\\";X-A: 1.pdf"; filename*=UTF-8''%C3%A9%22%3BX-A%3A%201.pdf`,
      'content-length': String(bytes.length),
      'content-type': 'application/pdf',
      'x-content-type-options': 'nosniff',
    });
  });
});

describe('GET /evidence/{id}/preview', () => {
  it('returns a JPEG of a HEIC', async () => {
    const {id} = await createTestEvidence(client, activity, {bytes: await readHeic()});

    const {body} = await client.get(`/evidence/${id}/preview`);

    expect((await sharp(body).metadata()).format).toBe('jpeg');
  });

  it('answers 404 for a PDF', async () => {
    const {id} = await createTestEvidence(client, activity);

    expect((await client.get(`/evidence/${id}/preview`)).status).toBe(404);
  });
});

describe("another user's evidence", () => {
  it.each([
    ['GET', '/evidence/{id}'],
    ['GET', '/evidence/{id}/preview'],
    ['DELETE', '/evidence/{id}'],
  ])('answers 404 to %s %s', async (method, path) => {
    const {id} = await createTestEvidence(client, activity, {bytes: await buildJpeg()});
    const otherUser = await createTestUser(context);

    expect((await otherUser.client.request(method, path.replace('{id}', id))).status).toBe(404);
  });
});

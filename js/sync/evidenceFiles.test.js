import {LIMITS} from 'cpd-rules';
import {buildActivity, buildEvidence} from '../../test/builders';
import {delayNextReply, flushPromises, startPhone} from '../../test/startPhone';

async function startWithEvidence(overrides, options) {
  const evidence = buildEvidence(overrides);
  const activity = buildActivity({evidence: [evidence]});
  return {evidence, activity, ...(await startPhone({activities: [activity], ...options}))};
}

test('an attached file moves from the cache to a path that holds none of its name', async () => {
  const {phone, activity} = await startWithEvidence();
  await phone.actions.attachEvidence(activity.id, await phone.pickFiles([{fileName: '../Nguyễn?.pdf'}]));
  expect(phone.services.files.listPaths()).toEqual([expect.stringMatching(/^documents\/[\w/-]+\/original\.pdf$/)]);
});

test.each([
  ['file_too_large', [{sizeBytes: LIMITS.evidenceFileBytes + 1}]],
  ['evidence_limit_reached', Array(LIMITS.evidenceFilesPerActivity).fill({})],
])('attaching is refused with %s, and stores nothing', async (code, files) => {
  const {phone, activity} = await startWithEvidence();
  await expect(phone.actions.attachEvidence(activity.id, await phone.pickFiles(files))).rejects.toMatchObject({code});
  expect(phone.listEvidencePaths()).toEqual([]);
});

test('a file that was opened once opens offline after a restart', async () => {
  const {phone, evidence} = await startWithEvidence();
  const path = await phone.actions.getEvidencePath(evidence.id);
  await phone.setOnline(false);
  await phone.restart();
  expect(await phone.actions.getEvidencePath(evidence.id)).toBe(path);
});

test('a file that was never opened rejects offline', async () => {
  const {phone, evidence} = await startWithEvidence({}, {isOnline: false});
  await expect(phone.actions.getEvidencePath(evidence.id)).rejects.toMatchObject({code: 'network_error'});
});

test('concurrent requests for one file share a download', async () => {
  const {phone, api, evidence} = await startWithEvidence();
  await Promise.all([phone.actions.getEvidencePath(evidence.id), phone.actions.getEvidencePreviewPath(evidence.id)]);
  expect(api.getRequests('GET /evidence/:id')).toHaveLength(1);
});

test.each([
  ['a JPEG on the phone', {mimeType: 'image/jpeg', isDownloaded: true}, true, 'original'],
  ['a JPEG on the server', {mimeType: 'image/jpeg'}, true, 'preview'],
  ['an uploaded HEIC', {mimeType: 'image/heic', isDownloaded: true}, true, 'preview'],
  ['an uploaded HEIC while offline', {mimeType: 'image/heic', isDownloaded: true}, false, 'original'],
])('the preview of %s', async (_, overrides, isOnline, expectedName) => {
  const {phone, evidence} = await startWithEvidence(overrides, {isOnline});
  expect(await phone.actions.getEvidencePreviewPath(evidence.id)).toContain(`/${expectedName}`);
});

test('deleting an activity removes originals and previews, also offline', async () => {
  const {phone, activity, evidence} = await startWithEvidence({mimeType: 'image/heic', isDownloaded: true});
  await phone.actions.getEvidencePreviewPath(evidence.id);
  await phone.setOnline(false);
  await phone.actions.deleteActivity(activity.id);
  expect(phone.listEvidencePaths()).toEqual([]);
});

test('a file that could not be removed is removed at the next launch', async () => {
  const {phone, activity} = await startWithEvidence({isDownloaded: true}, {isOnline: false});
  jest.spyOn(phone.services.files, 'remove').mockRejectedValueOnce(new Error('EBUSY'));
  await phone.actions.deleteActivity(activity.id);
  expect(phone.listEvidencePaths()).toHaveLength(1);

  await phone.restart();
  expect(phone.listEvidencePaths()).toEqual([]);
});

test('evidence removed on another phone is removed from this one', async () => {
  const {phone, api, activity} = await startWithEvidence({isDownloaded: true});
  api.database.putActivity({...activity, evidence: []});
  await phone.actions.sync();
  expect(phone.listEvidencePaths()).toEqual([]);
});

test('a download that outlasts its activity leaves no file', async () => {
  const {phone, api, activity, evidence} = await startWithEvidence();
  const releaseReply = delayNextReply(api, 'GET /evidence/:id');
  const result = phone.actions.getEvidencePath(evidence.id).catch(error => error);
  await flushPromises();
  await phone.actions.deleteActivity(activity.id);
  await releaseReply();
  expect([(await result).code, phone.listEvidencePaths()]).toEqual(['evidence_not_found', []]);
});

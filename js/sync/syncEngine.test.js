import {buildActivity, buildActivityFields, buildEvidence} from '../../test/builders';
import {failWithNetworkError, replyError} from '../../test/fakeApi';
import {delayNextReply, flushPromises, startPhone} from '../../test/startPhone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a failed sync is retried on a timer until it succeeds', async () => {
  const {phone, api} = await startPhone({routes: {'POST /activities': () => replyError(503, 'unavailable')}});
  await phone.actions.saveActivity(buildActivityFields());
  await jest.advanceTimersByTimeAsync(600_000);
  api.resetRoute('POST /activities');
  await jest.advanceTimersByTimeAsync(60_000);
  expect([api.database.listActivities().length, jest.getTimerCount()]).toEqual([1, 0]);
});

test('a connection that answers nothing counts as offline until it answers again', async () => {
  const {phone, api} = await startPhone({routes: {'GET /sync': failWithNetworkError}});
  expect(phone.read('syncStatus').isOnline).toBe(false);

  api.resetRoute('GET /sync');
  await phone.actions.sync();
  expect(phone.read('syncStatus').isOnline).toBe(true);
});

test('sync resolves to false while offline', async () => {
  const {phone} = await startPhone({isOnline: false});
  expect(await phone.actions.sync()).toBe(false);
});

test('sync resolves to false after timeoutMs, and continues', async () => {
  const {phone, api} = await startPhone();
  delayNextReply(api, 'GET /sync');
  const result = phone.actions.sync({timeoutMs: 500});
  await jest.advanceTimersByTimeAsync(500);
  expect([await result, phone.read('syncStatus').isSyncing]).toEqual([false, true]);
});

test('sync calls during a pass share one further pass, which sees later changes', async () => {
  const {phone, api} = await startPhone();
  const releaseReply = delayNextReply(api, 'GET /sync');
  phone.actions.sync();
  await flushPromises();
  api.database.putActivity(buildActivity());
  const results = Promise.all([phone.actions.sync(), phone.actions.sync()]);
  await releaseReply();
  expect(await results).toEqual([true, true]);
  expect([phone.read('activities').length, api.getRequests('GET /sync').length]).toEqual([1, 3]);
});

test('sync waits for a slow upload only with includeUploads', async () => {
  const {phone, api} = await startPhone();
  const releaseReply = delayNextReply(api, 'POST /activities/:id/evidence');
  await phone.actions.saveActivity(buildActivityFields(), await phone.pickFiles());
  expect(await phone.actions.sync()).toBe(true);

  const onSynced = jest.fn();
  phone.actions.sync({includeUploads: true}).then(onSynced);
  await flushPromises();
  expect(onSynced).not.toHaveBeenCalled();

  await releaseReply();
  expect(onSynced).toHaveBeenCalledWith(true);
});

test('the status counts each kind of unsynced work', async () => {
  const evidence = ['pending', 'pending', 'failed'].map(uploadState => buildEvidence({uploadState}));
  const activities = ['pending', 'rejected', 'deleted_elsewhere'].map(syncState => buildActivity({syncState}));
  const {phone} = await startPhone({isOnline: false, activities: [...activities, buildActivity({evidence})]});
  await phone.actions.updateProfile({fullName: 'Dr Mia Tran'});
  expect(phone.read('syncStatus')).toMatchObject({
    pendingChangeCount: 2,
    rejectedChangeCount: 2,
    pendingFileCount: 2,
    failedFileCount: 1,
  });
});

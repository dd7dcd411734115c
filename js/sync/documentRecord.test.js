import {DEFAULT_REMINDER_SETTINGS} from 'cpd-rules';
import {buildUser} from '../../test/builders';
import {createTokens, replyError} from '../../test/fakeApi';
import {flushPromises, startPhone} from '../../test/startPhone';

const buildSettings = shortfallLeadDays => ({settings: {...DEFAULT_REMINDER_SETTINGS, shortfallLeadDays}});

/** Backs up the server, lets the phone sync `changes` to the document `key`, then restores the backup. */
async function loseChanges(key, changes, options) {
  const {phone, api} = await startPhone(options);
  const restoreBackup = api.database.createBackup();
  api.database.updateDocument(key, changes);
  await phone.actions.sync();
  restoreBackup();
  return {phone, api};
}

describe.each([
  ['user', {fullName: 'Dr First'}, {fullName: 'Dr Second'}],
  ['cvProfile', {summary: 'First'}, {summary: 'Second'}],
  ['reminders', buildSettings([90]), buildSettings([30])],
])('after a server restore, the document %s', (key, firstChanges, secondChanges) => {
  test('gets back the version that the backup lacks, with its edit time', async () => {
    const {phone, api} = await loseChanges(key, firstChanges);
    const {editTimes} = phone.read(key);
    await phone.actions.sync();
    expect(api.database.getDocument(key)).toMatchObject({...firstChanges, editTimes});
  });

  test('keeps an edit that this phone had not pulled', async () => {
    const {phone, api} = await loseChanges(key, firstChanges);
    api.database.updateDocument(key, secondChanges);
    await phone.actions.sync();
    expect(api.database.getDocument(key)).toMatchObject(secondChanges);
  });
});

describe('after a server restore', () => {
  test('a first registration date that was removed stays removed', async () => {
    const user = buildUser({firstRegistrationDate: '2026-06-01'});
    const {phone, api} = await loseChanges('user', {firstRegistrationDate: null}, {user});
    await phone.actions.sync();
    expect(api.database.getDocument('user').firstRegistrationDate).toBeNull();
  });

  test('a lost profile change survives the sign-in that the restore forces', async () => {
    const {phone, api} = await loseChanges('user', {fullName: 'Dr First'});
    const rejectedRoutes = ['GET /sync', 'POST /auth/refresh'];
    rejectedRoutes.forEach(route => api.setRoute(route, () => replyError(401, 'invalid_token')));
    await phone.actions.sync();
    await flushPromises();
    rejectedRoutes.forEach(api.resetRoute);

    await phone.session.signIn(createTokens());
    await phone.actions.sync();

    expect(api.database.getDocument('user').fullName).toBe('Dr First');
  });

  test('a CV that the backup lacks altogether is sent again', async () => {
    const {phone, api} = await loseChanges('cvProfile', {summary: 'First'});
    api.setRoute('GET /sync', (request, callDefault) => ({...callDefault(), cvProfile: null}));
    await phone.actions.sync();
    expect(api.database.getDocument('cvProfile').summary).toBe('First');
  });

  test('a CV from before the server kept edit times is sent again', async () => {
    const {phone, api} = await startPhone({cvProfile: {summary: 'Undated'}});
    api.database.createBackup()();
    Object.assign(api.database.getDocument('cvProfile'), {summary: 'Older'});
    await phone.actions.sync();
    expect(api.database.getDocument('cvProfile').summary).toBe('Undated');
  });

  test('lost settings are sent again when a list of reminders reaches the server before any pull', async () => {
    const {phone, api} = await loseChanges('reminders', buildSettings([90]));
    api.setRoute('GET /sync', () => replyError(503, 'service_unavailable'));
    await phone.actions.updateReminders({items: [{key: 'cycle_end:2028-11-30'}]});
    await phone.actions.sync();
    expect(api.database.getDocument('reminders')).toMatchObject(buildSettings([90]));
  });

  test('a new edit of a queued lost field is sent without the lost edit time', async () => {
    const {phone, api} = await loseChanges('user', {fullName: 'Dr First', registrationNo: 'DEN0007654321'});
    const lostTime = phone.read('user').editTimes.registrationNo;
    api.setRoute('PUT /me', () => replyError(503, 'service_unavailable'));
    await phone.actions.sync();
    api.resetRoute('PUT /me');

    await phone.actions.updateProfile({fullName: 'Dr Second'});
    await flushPromises();

    expect(api.getRequests('PUT /me').at(-1).body.editTimes).toEqual({registrationNo: lostTime});
  });
});

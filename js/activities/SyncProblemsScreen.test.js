import {screen} from '@testing-library/react-native';
import {renderActivityDetail} from '../../test/activityScreens';
import {buildActivity, buildEvidence, buildUser} from '../../test/builders';
import {replyError} from '../../test/fakeApi';
import {renderApp} from '../../test/renderApp';
import {enterText, pressButton} from '../../test/userActions';

const DATE_ERROR = {code: 'validation_failed', fields: {endDate: 'endDate must be on or before 2027-01-11'}};
const REJECTED_ACTIVITY = buildActivity({title: 'Rejected course', syncState: 'rejected', syncError: DATE_ERROR});
const ORPHANED_ACTIVITY = buildActivity({
  title: 'Orphaned course',
  syncState: 'deleted_elsewhere',
  evidence: [buildEvidence({uploadState: 'pending'})],
});

async function renderProblem(activity) {
  const app = await renderApp({activities: [activity]});
  await pressButton('Review');
  await pressButton(new RegExp(activity.title));
  return app;
}

test('the dashboard has no banner for changes that are only waiting', async () => {
  await renderApp({isOnline: false, activities: [buildActivity({syncState: 'pending'})]});

  expect(screen.queryByText(/couldn’t be backed up/)).toBeNull();
});

test('the dashboard’s banner leads to rejected changes, remote deletions and failed uploads', async () => {
  const evidence = [buildEvidence({uploadState: 'failed', errorCode: 'upload_failed'})];
  await renderApp({activities: [REJECTED_ACTIVITY, ORPHANED_ACTIVITY, buildActivity({evidence}), buildActivity()]});
  expect(screen.getByText('3 items couldn’t be backed up')).toBeOnTheScreen();

  await pressButton('Review');

  expect(screen.getAllByText(/^(Couldn’t be backed up|Deleted on another phone|Upload failed)$/)).toHaveLength(3);
});

describe('a rejected activity', () => {
  test('gives the reason in the user’s words', async () => {
    await renderProblem(REJECTED_ACTIVITY);

    expect(screen.getByText(/^Cuspid couldn’t accept the end date\. .* check your phone’s date/)).toBeOnTheScreen();
  });

  test('names the activity limit, which editing cannot fix', async () => {
    await renderProblem({...REJECTED_ACTIVITY, syncError: {code: 'activity_limit_reached', fields: null}});

    expect(screen.getByText(/at its limit of 5,000 activities/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Fix it'})).toBeNull();
  });

  test('reaches the server once it is fixed, which empties the list of problems', async () => {
    const {api} = await renderProblem(REJECTED_ACTIVITY);

    await pressButton('Fix it');
    await enterText('Hours', '3');
    await pressButton('Save');
    await pressButton('Back');

    expect(api.database.listActivities()).toMatchObject([{hours: 3}]);
    expect(screen.getByText('All sorted')).toBeOnTheScreen();
  });

  test('can be sent again unchanged', async () => {
    const {api} = await renderProblem(REJECTED_ACTIVITY);

    await pressButton('Try again');

    expect(api.database.listActivities()).toHaveLength(1);
  });

  test('warns that discarding deletes it when the server has no version', async () => {
    await renderProblem(REJECTED_ACTIVITY);

    await pressButton('Discard');

    expect(screen.getByText('Delete this activity?')).toBeOnTheScreen();
  });

  test('returns to the server’s version when its edit is discarded', async () => {
    const routes = {'PUT /activities/:id': () => replyError(422, DATE_ERROR.code, DATE_ERROR.fields)};
    await renderActivityDetail(buildActivity({hours: 2}), {routes});
    await pressButton('Edit activity');
    await enterText('Hours', '3');
    await pressButton('Save');

    await pressButton('Discard');
    await pressButton('Discard change');

    expect(screen.getByText('2 h')).toBeOnTheScreen();
    expect(screen.queryByText('This couldn’t be backed up')).toBeNull();
  });
});

describe('an activity deleted on another phone', () => {
  test('is saved as new with its file, and stays open', async () => {
    const {api} = await renderProblem(ORPHANED_ACTIVITY);

    await pressButton('Save as new');

    expect(api.database.listActivities()).toMatchObject([
      {title: 'Orphaned course', evidence: [{fileName: 'certificate.pdf'}]},
    ]);
    expect(screen.getByRole('button', {name: 'certificate.pdf, Uploaded'})).toBeOnTheScreen();
  });

  test('can be discarded', async () => {
    await renderProblem(ORPHANED_ACTIVITY);

    await pressButton('Discard');
    await pressButton('Delete');

    expect(screen.getByText('All sorted')).toBeOnTheScreen();
  });
});

test('a rejected profile change is listed, and can be discarded', async () => {
  await renderApp({
    user: buildUser({registrationExpiry: '2020-11-30'}),
    routes: {'PUT /me': () => replyError(422, 'validation_failed')},
  });
  await pressButton(/^Yes, to/);
  await pressButton('Review');
  expect(screen.getByText('Your profile')).toBeOnTheScreen();

  await pressButton('Discard');
  await pressButton('Discard change');

  expect(screen.getByText('All sorted')).toBeOnTheScreen();
});

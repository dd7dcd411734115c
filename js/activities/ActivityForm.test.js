import {screen} from '@testing-library/react-native';
import {addDays} from 'cpd-rules';
import {reconnect, renderActivityDetail, TODAY} from '../../test/activityScreens';
import {buildActivity} from '../../test/builders';
import {enterText, pressButton} from '../../test/userActions';

async function renderEditForm(activity) {
  const app = await renderActivityDetail(activity);
  await pressButton('Edit activity');
  return app;
}

test('saving an edit shows it on the detail screen', async () => {
  await renderEditForm(buildActivity());
  await enterText('Notes', 'Book the follow-up');

  await pressButton('Save');

  expect(screen.getByText('Book the follow-up')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', {name: 'Edit activity'})).toBeNull();
});

test('an activity dated tomorrow by another time zone stays editable', async () => {
  const {api} = await renderEditForm(buildActivity({endDate: addDays(TODAY, 1)}));
  await enterText('Notes', 'Logged in Sydney');

  await pressButton('Save');

  expect(api.database.listActivities()).toMatchObject([{notes: 'Logged in Sydney'}]);
});

test('deleting from a changed form closes the form and the detail screen', async () => {
  const {api} = await renderEditForm(buildActivity());
  await enterText('Notes', 'Unsaved');

  await pressButton('Delete activity');
  await pressButton('Delete');

  expect(api.database.listActivities()).toEqual([]);
  expect(screen.getByText('No activities yet')).toBeOnTheScreen();
});

describe('a verified activity', () => {
  const activity = buildActivity({verified: true, hours: 6.5});

  test('has a read-only title, provider and dates', async () => {
    await renderEditForm(activity);

    expect(screen.getByLabelText('Title')).toHaveProp('readOnly', true);
    expect(screen.getByLabelText('Provider')).toHaveProp('readOnly', true);
    expect(screen.getAllByRole('button', {name: /^(Start|End) date/, disabled: true})).toHaveLength(2);
  });

  test('stays verified, without a warning, when its notes change', async () => {
    const {api} = await renderEditForm(activity);
    await enterText('Notes', 'Good speaker');

    await pressButton('Save');

    expect(api.database.listActivities()).toMatchObject([{notes: 'Good speaker', verified: true}]);
  });

  test('loses its badge after the warning about changed hours is confirmed', async () => {
    const {api} = await renderEditForm(activity);
    await enterText('Hours', '7');
    expect(screen.getByText('Changing this removes the Verified badge.')).toBeOnTheScreen();

    await pressButton('Save');
    await pressButton('Save without badge');

    expect(api.database.listActivities()).toMatchObject([{hours: 7, verified: false}]);
    expect(screen.getByText('QR code, then edited')).toBeOnTheScreen();
  });

  test('is not saved when the warning about a changed category is declined', async () => {
    const {api} = await renderEditForm(activity);
    await pressButton(/^Non-clinical/, 'radio');

    await pressButton('Save');
    await pressButton('Keep editing');

    expect(api.database.listActivities()).toMatchObject([{category: 'clinical', verified: true}]);
    expect(screen.getByRole('button', {name: 'Save'})).toBeEnabled();
  });
});

describe('a sync while the form is open', () => {
  const activity = buildActivity({courseId: '00000000-0000-4000-8000-0000000000aa'});

  async function renderFormWithUnsavedNotes(changeOnServer) {
    const app = await renderEditForm(activity);
    await enterText('Notes', 'Typed on this phone');
    changeOnServer(app.api.database);
    await reconnect(app);
    return app;
  }

  const editOnServer = database =>
    database.putActivity({...activity, hours: 5, notes: 'Other phone', updatedAt: new Date().toISOString()});
  const deleteOnServer = database => database.deleteActivity(activity.id);

  test('keeps the edited fields and takes the other phone’s change to the rest', async () => {
    const {api} = await renderFormWithUnsavedNotes(editOnServer);
    expect(screen.getByText(/was just changed on another phone/)).toBeOnTheScreen();

    await pressButton('Save');

    expect(api.database.listActivities()).toMatchObject([{hours: 5, notes: 'Typed on this phone'}]);
  });

  test('still asks before discarding the edited fields', async () => {
    await renderFormWithUnsavedNotes(editOnServer);

    await pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('offers "Save as new" when the activity was deleted, and opens the new one', async () => {
    const {api} = await renderFormWithUnsavedNotes(deleteOnServer);
    expect(screen.getByText(/was just deleted on another phone/)).toBeOnTheScreen();

    await pressButton('Save as new');

    expect(api.database.getActivity(activity.id)).toBeNull();
    expect(api.database.listActivities()).toMatchObject([{title: activity.title, courseId: activity.courseId}]);
    expect(screen.getByText('Typed on this phone')).toBeOnTheScreen();
  });
});

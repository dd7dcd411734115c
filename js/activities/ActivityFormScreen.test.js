import {fireEvent, screen} from '@testing-library/react-native';
import {addDays, LIMITS} from 'cpd-rules';
import {attachFiles, PREVIOUS_CYCLE, renderActivityList, TODAY} from '../../test/activityScreens';
import {buildActivity, buildUser} from '../../test/builders';
import {waitForever} from '../../test/fakeApi';
import {flushPromises, renderApp} from '../../test/renderApp';
import {enterText, pressButton, pickDate} from '../../test/userActions';
import {commonStrings} from '../strings/common';
import {formatCycleYears, formatDate} from '../strings/format';

async function renderForm(options) {
  const app = await renderApp(options);
  await pressButton('Add manually');
  return app;
}

async function fillRequiredFields() {
  await enterText('Title', 'CPR refresher');
  await pressButton(/^Clinical/, 'radio');
  await enterText('Hours', '2');
}

async function renderFilledForm(options) {
  const app = await renderForm(options);
  await fillRequiredFields();
  return app;
}

const queryFormHeading = () => screen.queryByRole('heading', {name: 'Add activity'});

test('saving a 2-hour clinical webinar stores it for today and updates the dashboard', async () => {
  const {api} = await renderFilledForm();
  await pressButton('Webinar', 'radio');

  await pressButton('Save');

  expect(api.database.listActivities()).toMatchObject([
    {title: 'CPR refresher', type: 'webinar', category: 'clinical', hours: 2, startDate: TODAY, endDate: TODAY},
  ]);
  expect(screen.getByLabelText('2 of 60 hours logged')).toBeOnTheScreen();
  expect(screen.getByText('Activity saved')).toBeOnTheScreen();
});

test('View opens a new activity that the list’s search hides', async () => {
  await renderActivityList({activities: [buildActivity()]});
  await enterText('Search title or provider', 'infection');
  await pressButton('Add activity');
  await fillRequiredFields();
  await pressButton('Save');

  await pressButton('View');

  expect(screen.getByRole('heading', {name: 'CPR refresher'})).toBeOnTheScreen();
});

test('no category is preselected', async () => {
  await renderForm();

  expect(screen.queryByRole('radio', {name: /linical/, checked: true})).toBeNull();
});

test('the category’s hint says what counts as clinical', async () => {
  await renderForm();

  expect(screen.getByText(/^Infection control, CPR and patient record keeping/)).toBeOnTheScreen();
});

test('saving an empty form shows an error at each required field', async () => {
  const {api} = await renderForm();

  await pressButton('Save');

  expect(screen.getAllByText(/^(Enter a title|Choose a category|Enter the hours)\.$/)).toHaveLength(3);
  expect(api.database.listActivities()).toEqual([]);
});

describe('dates', () => {
  test('an end date before the start date blocks saving', async () => {
    const {api, services} = await renderFilledForm();
    await pickDate(services, 'End date', addDays(TODAY, -1));

    await pressButton('Save');

    expect(screen.getByText('The end date can’t be before the start date.')).toBeOnTheScreen();
    expect(api.database.listActivities()).toEqual([]);
  });

  test('the end date follows the start date', async () => {
    const {services} = await renderForm();

    await pickDate(services, 'Start date', addDays(TODAY, -9));

    expect(screen.getByLabelText(`End date: ${formatDate(addDays(TODAY, -9))}`)).toBeOnTheScreen();
  });

  test('a chosen end date stays when the start date moves before it, and its error clears', async () => {
    const {services} = await renderForm();
    await pickDate(services, 'End date', addDays(TODAY, -8));

    await pickDate(services, 'Start date', addDays(TODAY, -9));

    expect(screen.getByLabelText(`End date: ${formatDate(addDays(TODAY, -8))}`)).toBeOnTheScreen();
    expect(screen.queryByText('The end date can’t be before the start date.')).toBeNull();
  });

  test('shortening the dates reports hours that no longer fit', async () => {
    const {services} = await renderForm();
    await pickDate(services, 'Start date', addDays(TODAY, -1));
    await pickDate(services, 'End date', TODAY);
    await enterText('Hours', '30');

    await pickDate(services, 'Start date', TODAY);

    expect(screen.getByText('These dates allow at most 24 h.')).toBeOnTheScreen();
  });

  test('saving into an earlier cycle says so, and View lists that cycle', async () => {
    const {services} = await renderFilledForm();
    const cycleYears = formatCycleYears(PREVIOUS_CYCLE);
    await pickDate(services, 'Start date', PREVIOUS_CYCLE.endDate);
    expect(screen.getByText(new RegExp(`count towards your ${cycleYears} cycle`))).toBeOnTheScreen();

    await pressButton('Save');
    expect(screen.getByText(new RegExp(`^Saved to your ${cycleYears} cycle`))).toBeOnTheScreen();
    await pressButton('View');

    expect(screen.getByLabelText(`Cycle: ${cycleYears}`)).toBeOnTheScreen();
    expect(screen.getByText('CPR refresher')).toBeOnTheScreen();
  });
});

test('the step buttons change the hours by a quarter', async () => {
  await renderFilledForm();

  await pressButton('Subtract a quarter hour');

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('1.75');
});

test('pressing a suggested provider fills the field', async () => {
  await renderForm({activities: [buildActivity({providerName: 'Yarra Clinical Education'})]});
  await enterText('Provider', 'yar');

  await pressButton('Use Yarra Clinical Education');

  expect(screen.getByLabelText('Provider')).toHaveDisplayValue('Yarra Clinical Education');
});

test('a double tap on Save creates one activity', async () => {
  const {api} = await renderFilledForm();
  const saveButton = screen.getByRole('button', {name: 'Save'});

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushPromises();

  expect(api.database.listActivities()).toHaveLength(1);
});

test('"Save and add another" keeps the date and provider, and clears the rest', async () => {
  const {api, services} = await renderFilledForm();
  const date = addDays(TODAY, -1);
  await enterText('Provider', 'Banksia Study Club');
  await pickDate(services, 'Start date', date);
  await attachFiles(services, [{fileName: 'first.pdf'}]);

  await pressButton('Save and add another');
  expect(screen.getByText('Saved “CPR refresher”')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  expect(screen.queryByRole('radio', {name: /linical/, checked: true})).toBeNull();
  await fillRequiredFields();
  await pressButton('Save');

  expect(api.database.listActivities()).toMatchObject([
    {providerName: 'Banksia Study Club', endDate: date, evidence: [{fileName: 'first.pdf'}]},
    {providerName: 'Banksia Study Club', endDate: date, evidence: []},
  ]);
});

describe('leaving', () => {
  test('an unchanged form closes without a question', async () => {
    await renderForm();

    await pressButton('Cancel');

    expect(queryFormHeading()).toBeNull();
  });

  test('"Keep editing" keeps what was typed', async () => {
    await renderFilledForm();

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('CPR refresher');
  });

  test('discarding a form with a picked file removes the file', async () => {
    const {services} = await renderForm();
    await attachFiles(services, [{fileName: 'certificate.pdf'}]);

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(queryFormHeading()).toBeNull();
    expect(services.files.listPaths()).toEqual([]);
  });
});

test('a picked file that is removed again is not attached', async () => {
  const {api, services} = await renderFilledForm();
  await attachFiles(services, [{fileName: 'wrong.pdf'}, {fileName: 'right.pdf'}]);

  await pressButton('Remove wrong.pdf');
  await pressButton('Save');

  expect(api.database.listActivities()).toMatchObject([{evidence: [{fileName: 'right.pdf'}]}]);
});

test('Save is unavailable while a picked file is still being copied', async () => {
  const {services} = await renderFilledForm();
  services.pickers.pickDocuments = waitForever;

  await attachFiles(services, []);

  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

test('a save that fails on a full phone says so, and succeeds with its file once there is room', async () => {
  const {api, services} = await renderFilledForm();
  await attachFiles(services, [{fileName: 'certificate.pdf'}]);
  services.storage.setFull(true);

  await pressButton('Save');
  expect(screen.getByText(commonStrings.storageFailed)).toBeOnTheScreen();
  services.storage.setFull(false);
  await pressButton('Save');

  expect(api.database.listActivities()).toMatchObject([
    {title: 'CPR refresher', evidence: [{fileName: 'certificate.pdf'}]},
  ]);
});

test('a full logbook says so before anything is typed, and refuses the save', async () => {
  const activities = Array.from({length: LIMITS.activitiesPerUser}, () => buildActivity());
  const {api} = await renderForm({activities});
  expect(screen.getByText(/^Your logbook is at its limit of 5,000 activities/)).toBeOnTheScreen();

  await fillRequiredFields();
  await pressButton('Save');

  expect(queryFormHeading()).toBeOnTheScreen();
  expect(api.getRequests('POST /activities')).toEqual([]);
});

test('a date before first registration gets a warning', async () => {
  const {services} = await renderForm({user: buildUser({firstRegistrationDate: TODAY})});
  await pickDate(services, 'Start date', addDays(TODAY, -1));
  expect(screen.getByText(new RegExp(`You first registered on ${formatDate(TODAY)}`))).toBeOnTheScreen();
});

test('the previous activity’s saved message does not show over a new form', async () => {
  await renderFilledForm();
  await pressButton('Save');
  expect(screen.getByText('Activity saved')).toBeOnTheScreen();

  await pressButton('Add manually');

  expect(screen.queryByText('Activity saved')).toBeNull();
});

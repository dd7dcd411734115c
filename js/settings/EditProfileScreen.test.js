import {screen} from '@testing-library/react-native';
import {buildUser} from '../../test/builders';
import {NAME_LABEL} from '../../test/onboardingScreens';
import {renderSettings} from '../../test/settingsScreens';
import {enterText, pickDate, pressButton} from '../../test/userActions';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-11T10:00:00+11:00'), advanceTimers: true}));
afterEach(() => jest.useRealTimers());

function renderEditProfile(options) {
  return renderSettings({rowName: /^Edit profile/, ...options});
}

function selectFirstRegistrationDate({services}, date) {
  return pickDate(services, 'First registration date', date);
}

test('a change made offline shows at once and is sent on reconnecting', async () => {
  const {api, setOnline} = await renderEditProfile({isOnline: false});
  await enterText(NAME_LABEL, ' Mia  Trần ');
  await pressButton('Save');
  expect(screen.getByText('Mia Trần')).toBeOnTheScreen();
  await setOnline(true);
  expect(api.getRequests('PUT /me')[0].body).toEqual({fullName: 'Mia Trần'});
});

test('saving keeps a field that another phone changed while the form was open', async () => {
  const {api, setOnline} = await renderEditProfile({isOnline: false});
  api.database.updateDocument('user', {division: 'endodontics'});
  await setOnline(true);
  await enterText(NAME_LABEL, 'Mia Tran');
  await pressButton('Save');
  expect(api.database.getDocument('user')).toMatchObject({fullName: 'Mia Tran', division: 'endodontics'});
});

test('an invalid registration number blocks saving', async () => {
  const {api} = await renderEditProfile();
  await enterText('Registration number', 'DEN123');
  await pressButton('Save');
  expect(screen.getByText('That has 3 digits. It needs ten.')).toBeOnTheScreen();
  expect(api.getRequests('PUT /me')).toEqual([]);
});

test('a date in this cycle shows the pro-rated hours before saving', async () => {
  await selectFirstRegistrationDate(await renderEditProfile(), '2027-01-04');
  expect(screen.getByText('39 h')).toBeOnTheScreen();
  expect(screen.getByText('An estimate, for 23 of 36 months')).toBeOnTheScreen();
});

test('a date in an earlier cycle lists each cycle that changes', async () => {
  await selectFirstRegistrationDate(await renderEditProfile(), '2024-06-15');
  const cycleTitles = screen.getAllByText(/^\d{4}–\d{4} cycle$/).map(element => element.props.children);
  expect(cycleTitles).toEqual(['2022–2025 cycle', '2019–2022 cycle', '2016–2019 cycle']);
  expect(screen.getByText('30 h')).toBeOnTheScreen();
});

test('new hours are saved only after a confirmation', async () => {
  const app = await renderEditProfile();
  await selectFirstRegistrationDate(app, '2027-01-04');
  await pressButton('Save');
  expect(screen.getByText(/^2025–2028: 39 h \(was 60 h\)/)).toBeOnTheScreen();
  expect(app.api.getRequests('PUT /me')).toEqual([]);
  await pressButton('Save changes');
  expect(app.api.getRequests('PUT /me')[0].body).toEqual({firstRegistrationDate: '2027-01-04'});
});

test('a date before every cycle is saved without a question', async () => {
  const app = await renderEditProfile();
  await selectFirstRegistrationDate(app, '1998-02-02');
  await pressButton('Save');
  expect(app.api.getRequests('PUT /me')[0].body).toEqual({firstRegistrationDate: '1998-02-02'});
});

test('the date can be cleared', async () => {
  const {api} = await renderEditProfile({user: buildUser({firstRegistrationDate: '2027-01-04'})});
  await pressButton('Clear date');
  await pressButton('Save');
  await pressButton('Save changes');
  expect(api.getRequests('PUT /me')[0].body).toEqual({firstRegistrationDate: null});
});

test('a full phone keeps what was typed', async () => {
  const {services} = await renderEditProfile();
  services.storage.setFull(true);
  await enterText(NAME_LABEL, 'Mia Tran');
  await pressButton('Save');
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Mia Tran');
});

test('leaving with changes asks first', async () => {
  await renderEditProfile();
  await enterText(NAME_LABEL, 'Mia Tran');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

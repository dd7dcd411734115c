import {screen} from '@testing-library/react-native';
import {buildActivity} from '../../test/builders';
import {renderSettings} from '../../test/settingsScreens';
import {pressButton} from '../../test/userActions';

const EXPORT_BUTTON = /Export a spreadsheet/;

function openSettings(options) {
  return renderSettings({activities: [buildActivity({title: 'Earlier cycle', endDate: '2020-01-01'})], ...options});
}

function readSharedText({share, files}) {
  return files.readBytes(share.getCalls()[0].paths[0]).toString();
}

test('an earlier cycle’s activity is exported offline', async () => {
  const {services} = await openSettings({isOnline: false});
  await pressButton(EXPORT_BUTTON);
  expect(readSharedText(services)).toContain('Earlier cycle');
});

test('an activity added on another phone is pulled first', async () => {
  const {services, api} = await openSettings();
  api.database.putActivity(buildActivity({title: 'From another phone'}));
  await pressButton(EXPORT_BUTTON);
  expect(readSharedText(services)).toContain('From another phone');
});

test.each([
  ['before the first pull', {hasPulled: false, isOnline: false}, /would be missing activities/],
  ['for an empty logbook', {activities: []}, 'You have no activities to export yet.'],
])('nothing is shared %s, and the reason shows', async (_, options, expectedText) => {
  const {services} = await openSettings(options);
  await pressButton(EXPORT_BUTTON);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(services.share.getCalls()).toEqual([]);
});

test('a full disk is reported', async () => {
  const {services} = await openSettings();
  services.files.setFull(true);
  await pressButton(EXPORT_BUTTON);
  expect(screen.getByText(/couldn’t save this/)).toBeOnTheScreen();
});

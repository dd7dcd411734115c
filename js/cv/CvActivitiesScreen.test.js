import {fireEvent, screen} from '@testing-library/react-native';
import {buildActivity, buildEvidence} from '../../test/builders';
import {openCvEditor} from '../../test/cvScreens';
import {waitForever} from '../../test/fakeApi';
import {findShareButton, getPrintedHtml} from '../../test/reportScreens';
import {pressButton} from '../../test/userActions';

const VERIFIED = buildActivity({title: 'Scanned course', verified: true, endDate: '2026-05-01'});
const EVIDENCED = buildActivity({title: 'Earlier webinar', evidence: [buildEvidence()], endDate: '2021-05-01'});
const UNSUPPORTED = buildActivity({title: 'Journal reading', endDate: '2026-04-01'});
const ACTIVITIES = [VERIFIED, EVIDENCED, UNSUPPORTED];

async function openPicker(options) {
  const app = await openCvEditor({activities: ACTIVITIES, ...options});
  await pressButton(/Choose activities|Review activities/);
  return app;
}

test('one tap in the editor includes every eligible activity, of any cycle', async () => {
  const {getServerCv} = await openCvEditor({activities: ACTIVITIES});
  await pressButton('Include all 2');
  expect(getServerCv().includedActivityIds).toEqual([VERIFIED.id, EVIDENCED.id]);
});

test('a preview without any chosen activity says so, and leads to the choice', async () => {
  await openCvEditor({activities: ACTIVITIES});
  await pressButton('Preview CV');
  await findShareButton();
  expect(screen.getByText('This CV lists none of your CPD activities.')).toBeOnTheScreen();
  await pressButton('Choose activities');
  expect(screen.getByText('0 of 2 chosen')).toBeOnTheScreen();
});

test('a ticked activity is saved', async () => {
  const {getServerCv} = await openPicker();
  await pressButton(/Earlier webinar/, 'checkbox');
  await pressButton('Save');
  expect(getServerCv().includedActivityIds).toEqual([EVIDENCED.id]);
});

test('leaving with unsaved choices asks first', async () => {
  await openPicker();
  await pressButton('Select all');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a failed save is reported, and the choices stay', async () => {
  const {services} = await openPicker();
  services.storage.setFull(true);
  await pressButton('Select all');
  await pressButton('Save');
  expect(screen.getByText(/couldn’t save this/)).toBeOnTheScreen();
  expect(screen.getByText('2 of 2 chosen')).toBeOnTheScreen();
});

test('"Select all" during a search selects only the matches', async () => {
  const {getServerCv} = await openPicker();
  fireEvent.changeText(screen.getByRole('searchbox'), 'scanned');
  await pressButton('Select all');
  await pressButton('Save');
  expect(getServerCv().includedActivityIds).toEqual([VERIFIED.id]);
});

test('an activity without evidence opens, so that evidence can be added', async () => {
  await openPicker();
  expect(screen.getByText('No evidence')).toBeOnTheScreen();
  await pressButton('Add evidence');
  expect(screen.getByRole('heading', {name: 'Journal reading'})).toBeOnTheScreen();
});

test('an activity whose only file failed to upload cannot be chosen', async () => {
  const evidence = [buildEvidence({uploadState: 'failed', errorCode: 'pdf_damaged'})];
  await openPicker({activities: [buildActivity({evidence})], isOnline: false});
  expect(screen.getByText('Evidence didn’t upload')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('an included activity that stops qualifying drops out of the PDF', async () => {
  const cvProfile = {includedActivityIds: [VERIFIED.id, EVIDENCED.id]};
  const {api, services, setOnline} = await openCvEditor({activities: ACTIVITIES, cvProfile, isOnline: false});
  api.database.putActivity({...EVIDENCED, evidence: []});
  await setOnline(true);
  await pressButton('Preview CV');
  await findShareButton();
  expect(getPrintedHtml(services)).toContain('2 hours in 1 activity');
});

test('a chosen activity stays chosen while the server omits it for its pending upload', async () => {
  const routes = {
    'POST /activities/:id/evidence': waitForever,
    'PUT /cv-profile': () => ({summary: '', qualifications: [], includedActivityIds: []}),
  };
  await openCvEditor({activities: [buildActivity({evidence: [buildEvidence({uploadState: 'pending'})]})], routes});
  await pressButton('Include it');
  expect(screen.getByText('1 of 1 chosen')).toBeOnTheScreen();
});

test('only a few rows of a long logbook are rendered', async () => {
  await openPicker({activities: Array.from({length: 1000}, () => buildActivity({verified: true}))});
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
});

import {act, screen} from '@testing-library/react-native';
import {changeAppState} from '../../test/appState';
import {openCvEditor} from '../../test/cvScreens';
import {flushPromises} from '../../test/renderApp';
import {findShareButton, getPrintedHtml} from '../../test/reportScreens';
import {enterText, pressButton} from '../../test/userActions';

const SUMMARY = 'Professional summary';

beforeEach(() => jest.useFakeTimers({advanceTimers: true}));
afterEach(() => jest.useRealTimers());

test('the CV cannot be edited before the first pull', async () => {
  await openCvEditor({hasPulled: false, isOnline: false});
  expect(screen.getByText('Your logbook hasn’t reached this phone')).toBeOnTheScreen();
});

describe('the summary', () => {
  async function pauseTyping() {
    act(() => jest.advanceTimersByTime(1000));
    await flushPromises();
  }

  test.each([
    ['a pause in typing', pauseTyping],
    ['leaving the screen', () => pressButton('Back')],
    ['leaving the app', () => changeAppState('inactive')],
  ])('is saved by %s', async (_, performAction) => {
    const {getServerCv} = await openCvEditor();
    await enterText(SUMMARY, ' Ten years in practice. ');
    await performAction();
    expect(getServerCv().summary).toBe('Ten years in practice.');
  });

  test('is in the preview straight after typing', async () => {
    const {services} = await openCvEditor({isOnline: false});
    await enterText(SUMMARY, 'Ten years in practice.');
    await pressButton('Preview CV');
    await findShareButton();
    expect(getPrintedHtml(services)).toContain('Ten years in practice.');
  });

  test('over the limit shows an error, and leaving asks first', async () => {
    await openCvEditor();
    await enterText(SUMMARY, 'a'.repeat(4001));
    expect(screen.getByText('Keep this to 4,000 characters or fewer.')).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('that could not be saved shows an error, and leaving asks first', async () => {
    const {services} = await openCvEditor();
    services.storage.setFull(true);
    await enterText(SUMMARY, 'Ten years in practice.');
    await pressButton('Preview CV');
    expect(screen.getByText(/couldn’t save this/)).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test.each([
    ['replaces an untouched field', 'Original', 'From another phone'],
    ['does not replace what is being typed', 'Typed here', 'Typed here'],
  ])('from another phone %s', async (_, typedText, expectedText) => {
    const {api, setOnline} = await openCvEditor({cvProfile: {summary: 'Original'}, isOnline: false});
    await enterText(SUMMARY, typedText);
    api.database.updateDocument('cvProfile', {summary: 'From another phone'});
    await setOnline(true);
    expect(screen.getByLabelText(SUMMARY)).toHaveDisplayValue(expectedText);
  });
});

describe('a qualification', () => {
  const openWithQualifications = (qualifications = ['BDS', 'MDSc']) => openCvEditor({cvProfile: {qualifications}});

  async function saveQualification(buttonName, text) {
    await pressButton(buttonName);
    await enterText('Qualification', text);
    await pressButton('Save');
  }

  test('is added last, on one line', async () => {
    const {getServerCv} = await openWithQualifications();
    await saveQualification('Add a qualification', ' FRACDS,\n2020 ');
    expect(getServerCv().qualifications).toEqual(['BDS', 'MDSc', 'FRACDS, 2020']);
  });

  test('keeps its position when edited', async () => {
    const {getServerCv} = await openWithQualifications();
    await saveQualification('BDS', 'BDS (Hons)');
    expect(getServerCv().qualifications).toEqual(['BDS (Hons)', 'MDSc']);
  });

  test('is removed after a confirmation', async () => {
    const {getServerCv} = await openWithQualifications();
    await pressButton('BDS');
    await pressButton('Remove qualification');
    await pressButton('Remove');
    expect(getServerCv().qualifications).toEqual(['MDSc']);
  });

  test('is moved up', async () => {
    const {getServerCv} = await openWithQualifications();
    await pressButton('Reorder');
    await pressButton('Move up: MDSc');
    expect(getServerCv().qualifications).toEqual(['MDSc', 'BDS']);
  });

  test.each([
    ['blank', ' ', 'Enter the qualification.'],
    ['a duplicate', 'BDS ', 'That qualification is already on your CV.'],
    ['too long', 'a'.repeat(201), 'Keep this to 200 characters or fewer.'],
  ])('that is %s is refused', async (_, text, expectedMessage) => {
    await openWithQualifications();
    await saveQualification('Add a qualification', text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('that is typed is not closed without a question', async () => {
    await openWithQualifications();
    await pressButton('Add a qualification');
    await enterText('Qualification', 'FRACDS');
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('cannot be added past the limit', async () => {
    await openWithQualifications(Array.from({length: 30}, (_, index) => `Certificate ${index}`));
    expect(screen.queryByRole('button', {name: 'Add a qualification'})).toBeNull();
    expect(screen.getByText(/holds up to 30 qualifications/)).toBeOnTheScreen();
  });
});

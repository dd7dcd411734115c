import {act, fireEvent, screen} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {reconnect, renderActivityDetail} from '../../test/activityScreens';
import {buildActivity, buildEvidence} from '../../test/builders';
import {replyError} from '../../test/fakeApi';
import {flushPromises} from '../../test/renderApp';
import {pressButton} from '../../test/userActions';

const PDF = buildEvidence({fileName: 'Day 1/2: certificate.pdf'});
const PHOTO = buildEvidence({fileName: 'program.jpg', mimeType: 'image/jpeg'});
const HEIC_PHOTO = buildEvidence({fileName: 'letter.heic', mimeType: 'image/heic'});

/** Opens the first of `evidence`. */
async function renderViewer(evidence, options) {
  const activity = buildActivity({evidence});
  const app = await renderActivityDetail(activity, options);
  await pressButton(new RegExp(`^${evidence[0].fileName},`));
  return {...app, activity};
}

const getImageUri = () => screen.getByTestId('full-image').props.source.uri;

test('a PDF shows its page number', async () => {
  const {services} = await renderViewer([PDF]);

  act(() => services.pdfViewer.emitLoad({pageCount: 3}));
  act(() => services.pdfViewer.emitPageChange(2));

  expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
});

test('Next steps to the activity’s other file', async () => {
  await renderViewer([PDF, PHOTO]);

  await pressButton('Next file');

  expect(screen.getByText('File 2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('img', {name: 'program.jpg'})).toBeOnTheScreen();
});

describe('a photo', () => {
  const getScale = () => screen.getByTestId('zoomed-image').props.style.transform[2].scale;

  test('from another phone is shown as its original once that has downloaded', async () => {
    await renderViewer([PHOTO]);

    expect(getImageUri()).toMatch(/original\.jpg$/);
  });

  test('zooms by pinch', async () => {
    await renderViewer([PHOTO]);

    act(() => fireGestureHandler(getByGestureTestId('image-pinch'), [{scale: 1}, {scale: 1}, {scale: 1}, {scale: 3}]));

    expect(getScale()).toBe(3);
  });

  test('in HEIC is shown as the server’s JPEG', async () => {
    await renderViewer([{...HEIC_PHOTO, isDownloaded: true}]);

    expect(getImageUri()).toMatch(/preview\.jpg$/);
  });

  test('in HEIC that the phone cannot decode appears once it has uploaded', async () => {
    const {setOnline} = await renderViewer([{...HEIC_PHOTO, uploadState: 'pending'}], {isOnline: false});
    fireEvent(screen.getByTestId('full-image'), 'error');
    expect(screen.getByText(/It will appear here once it has uploaded/)).toBeOnTheScreen();

    await setOnline(true);

    expect(getImageUri()).toMatch(/preview\.jpg$/);
  });
});

describe('a file that is not on this phone', () => {
  test('asks for a connection, and opens when there is one', async () => {
    const {setOnline} = await renderViewer([PDF], {isOnline: false});
    expect(screen.getByText('Connect to open this file')).toBeOnTheScreen();

    await setOnline(true);

    expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('opens on Retry after a server error', async () => {
    const {api} = await renderViewer([PDF], {routes: {'GET /evidence/:id': () => replyError(500, 'internal_error')}});
    expect(screen.getByText('This file didn’t open')).toBeOnTheScreen();

    api.resetRoute('GET /evidence/:id');
    await pressButton('Retry');

    expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('cannot be shared offline, and says so', async () => {
    await renderViewer([PDF], {isOnline: false});

    await pressButton('Share file');

    expect(screen.getByText('Connect to the internet to share this file.')).toBeOnTheScreen();
  });
});

test('a PDF that the server refused shows the cause instead of its pages', async () => {
  await renderViewer([buildEvidence({uploadState: 'failed', errorCode: 'pdf_password_protected'})]);

  expect(screen.getByText(/needs a password to open/)).toBeOnTheScreen();
  expect(screen.queryByTestId('pdf-view')).toBeNull();
});

test('Share hands over the original under a safe version of its name', async () => {
  const {services} = await renderViewer([PDF]);

  await pressButton('Share file');

  expect(services.share.getCalls()).toMatchObject([
    {paths: [expect.stringMatching(/\/Day 1 2 certificate\.pdf$/)], mimeType: 'application/pdf'},
  ]);
});

test('a double tap on Share opens one share sheet', async () => {
  const {services} = await renderViewer([PDF]);
  const shareButton = screen.getByRole('button', {name: 'Share file'});

  fireEvent.press(shareButton);
  fireEvent.press(shareButton);
  await flushPromises();

  expect(services.share.getCalls()).toHaveLength(1);
});

test('Remove asks, deletes the file and returns to the activity', async () => {
  const {api} = await renderViewer([PHOTO, PDF]);

  await pressButton('Remove program.jpg');
  await pressButton('Remove file');

  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  expect(api.database.listActivities()).toMatchObject([{evidence: [{id: PDF.id}]}]);
});

test('says so when another phone removes the open file', async () => {
  const app = await renderViewer([PDF]);

  app.api.database.putActivity({...app.activity, evidence: []});
  await reconnect(app);

  expect(screen.getByText('This file is gone')).toBeOnTheScreen();
});

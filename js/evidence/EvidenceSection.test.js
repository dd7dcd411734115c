import {fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {attachFiles, renderActivityDetail} from '../../test/activityScreens';
import {buildActivity, buildEvidence} from '../../test/builders';
import {replyError, waitForever} from '../../test/fakeApi';
import {pressButton} from '../../test/userActions';
import {commonStrings} from '../strings/common';

const MEGABYTE = 1024 * 1024;
const PHOTO = {fileName: 'photo.jpg', mimeType: 'image/jpeg'};

const renderEvidence = (evidence = [], options = {}) => renderActivityDetail(buildActivity({evidence}), options);
const buildEvidenceList = length => Array.from({length}, () => buildEvidence({isDownloaded: true}));

test('a PDF attached offline is pending, then uploaded after reconnecting', async () => {
  const {services, setOnline} = await renderEvidence([], {isOnline: false});

  await attachFiles(services, [{sizeBytes: 2 * MEGABYTE}]);
  expect(screen.getByLabelText('certificate.pdf, Pending')).toBeOnTheScreen();
  await setOnline(true);

  expect(screen.getByLabelText('certificate.pdf, Uploaded')).toBeOnTheScreen();
});

test('an upload in flight shows its progress', async () => {
  const routes = {'POST /activities/:id/evidence': waitForever};
  const {services} = await renderEvidence([], {routes});

  await attachFiles(services, [{}]);

  expect(screen.getByRole('progressbar', {name: 'Uploading certificate.pdf'})).toBeOnTheScreen();
});

test('thumbnails show the first page of a PDF and the picture of a photo', async () => {
  await renderEvidence([buildEvidence(), buildEvidence(PHOTO)]);

  const options = {includeHiddenElements: true};
  expect(screen.getByTestId('pdf-thumbnail', options)).toBeOnTheScreen();
  expect(screen.getByTestId('image-thumbnail', options).props.source.uri).toMatch(/preview\.jpg$/);
});

test('a badge that is wide at a large text size gets a whole row', async () => {
  await renderEvidence([buildEvidence()]);
  const measurer = screen.getByTestId('badge-measurer', {includeHiddenElements: true});

  fireEvent(measurer, 'layout', {nativeEvent: {layout: {width: Dimensions.get('window').width / 2}}});

  expect(screen.getAllByTestId('tile-cell')[0]).toHaveStyle({width: '100%'});
});

describe('limits', () => {
  test('a 12 MB file is refused by name, while the file picked with it is attached', async () => {
    const {api, services} = await renderEvidence();

    await attachFiles(services, [{fileName: 'handbook.pdf', sizeBytes: 12 * MEGABYTE}, PHOTO]);

    expect(screen.getByText('“handbook.pdf” is 12 MB. The limit is 10 MB for each file.')).toBeOnTheScreen();
    expect(api.database.listActivities()).toMatchObject([{evidence: [{fileName: 'photo.jpg'}]}]);
    expect(services.files.listPaths().filter(path => path.startsWith('cache/'))).toEqual([]);
  });

  test('a file one byte over the limit is not reported as 10 MB', async () => {
    const {services} = await renderEvidence();

    await attachFiles(services, [{sizeBytes: 10 * MEGABYTE + 1}]);

    expect(screen.getByText(/is 10\.1 MB/)).toBeOnTheScreen();
  });

  test('the eleventh file is refused by name, and no more can be picked', async () => {
    const {services} = await renderEvidence(buildEvidenceList(9));

    await attachFiles(services, [{fileName: 'tenth.pdf'}, {fileName: 'eleventh.pdf'}]);

    expect(screen.getByText('“eleventh.pdf” doesn’t fit: an activity can have up to 10 files.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Add evidence'})).toBeNull();
  });

  test('the photo library offers only as many photos as fit', async () => {
    const {services} = await renderEvidence(buildEvidenceList(7));

    await attachFiles(services, [], 'Choose from photos');

    expect(services.pickers.getCalls()).toEqual([{method: 'pickPhotos', limit: 3}]);
  });
});

describe('the camera', () => {
  test('is opened once the permission is granted', async () => {
    const {services} = await renderEvidence();

    await attachFiles(services, [PHOTO], 'Take a photo');

    expect(services.permissions.getRequestedNames()).toEqual(['camera']);
    expect(screen.getByLabelText('photo.jpg, Uploaded')).toBeOnTheScreen();
  });

  test.each([
    ['denied', /^Cuspid needs the camera/],
    ['blocked', /^Camera access is off/],
    ['unavailable', /camera isn’t available/],
  ])('stays closed, with an explanation, when its permission is %s', async (status, expectedMessage) => {
    const {services} = await renderEvidence();
    services.permissions.setAnswer('camera', status);

    await attachFiles(services, [PHOTO], 'Take a photo');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.pickers.getCalls()).toEqual([]);
  });

  test('offers Settings when its permission is blocked', async () => {
    const {services} = await renderEvidence();
    services.permissions.setStatus('camera', 'blocked');

    await attachFiles(services, [], 'Take a photo');
    await pressButton('Open Settings');

    expect(services.permissions.getSettingsOpenCount()).toBe(1);
  });
});

test('a picker that fails says what to try', async () => {
  const {services} = await renderEvidence();
  services.pickers.queueError(new Error('Could not copy the picked document'));

  await attachFiles(services, []);

  expect(screen.getByText(/^That couldn’t be added/)).toBeOnTheScreen();
});

test('a full phone says that the file was not saved', async () => {
  const {services} = await renderEvidence();
  services.storage.setFull(true);

  await attachFiles(services, [PHOTO]);

  expect(screen.getByText(commonStrings.storageFailed)).toBeOnTheScreen();
  expect(screen.getByText('0 of 10')).toBeOnTheScreen();
});

describe('a failed upload', () => {
  async function renderRefusedUpload(status, code) {
    const routes = {'POST /activities/:id/evidence': () => replyError(status, code)};
    const {services} = await renderEvidence([], {routes});
    await attachFiles(services, [{}]);
  }

  test.each([
    [413, 'file_too_large', /The limit is 10 MB/],
    [422, 'unsupported_file_type', /isn’t a PDF, JPEG, PNG or HEIC file/],
    [422, 'pdf_damaged', /is damaged or incomplete/],
    [422, 'pdf_password_protected', /needs a password/],
    [422, 'image_damaged', /is damaged and can’t be read/],
    [422, 'image_too_large', /has too many pixels/],
    [409, 'evidence_limit_reached', /up to 10 files/],
    [409, 'storage_quota_exceeded', /past its 2 GB limit/],
  ])('refused with %d %s explains the cause', async (status, code, expectedMessage) => {
    await renderRefusedUpload(status, code);

    expect(screen.getByText(/^“certificate\.pdf” /)).toHaveTextContent(expectedMessage);
  });

  test('has no Retry when the file itself is at fault', async () => {
    await renderRefusedUpload(422, 'pdf_damaged');

    expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
  });

  test('has Retry when making room would fix it', async () => {
    await renderRefusedUpload(409, 'storage_quota_exceeded');

    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  });

  test('is uploaded by Retry', async () => {
    await renderEvidence([buildEvidence({uploadState: 'failed', errorCode: 'upload_failed'})]);

    await pressButton('Retry');

    expect(screen.getByLabelText('certificate.pdf, Uploaded')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await renderEvidence([buildEvidence({uploadState: 'failed', errorCode: 'file_missing'})]);

    await pressButton('Remove');
    await pressButton('Remove file');

    expect(screen.getByText('0 of 10')).toBeOnTheScreen();
  });
});

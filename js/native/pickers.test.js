import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {getTextByPath, resetFileSystem, writeContent} from '../../test/mocks/blobUtil';
import {pickers} from './pickers';

jest.mock('react-native-blob-util', () => require('../../test/mocks/blobUtil'));
jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn(), launchImageLibrary: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {pdf: 'application/pdf', images: 'image/*'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

function answerDocument(fields) {
  const uri = 'content://documents/7';
  pick.mockResolvedValue([{uri, name: 'CPR 50%.PDF', type: 'application/pdf', size: null, ...fields}]);
  writeContent('/app/Caches/copy 1/document', '%PDF');
  keepLocalCopy.mockResolvedValue([
    {status: 'success', sourceUri: uri, localUri: 'file:///app/Caches/copy%201/document'},
  ]);
}

function buildAsset(fileName, type) {
  writeContent(`/app/tmp/${fileName}`, 'pixels');
  return {uri: `file:///app/tmp/${fileName}`, fileName, type, fileSize: 6};
}

beforeEach(() => {
  resetFileSystem();
  jest.useFakeTimers({now: new Date(2027, 0, 11, 14, 30)});
});

afterEach(() => jest.useRealTimers());

describe('pickDocuments', () => {
  test('describes the document, measuring a size that the provider omits', async () => {
    answerDocument();

    expect(await pickers.pickDocuments()).toEqual([
      {
        path: expect.stringMatching(/^cache\/picked\/[\da-f-]+\.pdf$/),
        fileName: 'CPR 50%.PDF',
        mimeType: 'application/pdf',
        sizeBytes: 4,
      },
    ]);
  });

  test('leaves only the copy under cache/picked', async () => {
    answerDocument();

    const [{path}] = await pickers.pickDocuments();

    expect(getTextByPath()).toEqual({[path.replace('cache', '/app/Caches')]: '%PDF'});
  });

  test('fills in a name and a type that the provider omits', async () => {
    answerDocument({name: null, type: null});

    expect(await pickers.pickDocuments()).toMatchObject([{fileName: 'Document', mimeType: 'application/octet-stream'}]);
  });

  test('answers an empty list when cancelled', async () => {
    pick.mockRejectedValue(Object.assign(new Error('user canceled'), {code: 'OPERATION_CANCELED'}));

    expect(await pickers.pickDocuments()).toEqual([]);
  });

  test('answers an empty file, which Android refuses to copy, beside the other files', async () => {
    answerDocument();
    pick.mockResolvedValue([
      {uri: 'content://documents/6', name: 'Empty.pdf', type: 'application/pdf', size: 0},
      {uri: 'content://documents/7', name: 'CPR.pdf', type: 'application/pdf', size: 4},
    ]);
    keepLocalCopy.mockResolvedValueOnce([
      {status: 'error', sourceUri: 'content://documents/6', copyError: 'No data was copied to the destination file'},
    ]);

    expect(await pickers.pickDocuments()).toMatchObject([
      {fileName: 'Empty.pdf', sizeBytes: 0},
      {fileName: 'CPR.pdf', sizeBytes: 4},
    ]);
  });

  test('rejects when the library resolves with a failed copy', async () => {
    answerDocument();
    keepLocalCopy.mockResolvedValue([{status: 'error', sourceUri: 'content://documents/7', copyError: 'Offline'}]);

    await expect(pickers.pickDocuments()).rejects.toThrow('Offline');
  });
});

describe('photos', () => {
  test('names photos after the time and numbers them', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [buildAsset('1.jpg', 'image/jpeg'), buildAsset('2.png', 'image/png')],
    });

    expect(await pickers.pickPhotos({limit: 3})).toMatchObject([
      {fileName: 'Photo 11 Jan 2027 2.30 pm.jpg', mimeType: 'image/jpeg', sizeBytes: 6},
      {fileName: 'Photo 11 Jan 2027 2.30 pm (2).png', mimeType: 'image/png', sizeBytes: 6},
    ]);
  });

  test('passes the limit and a quality that forces JPEG', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});

    await pickers.pickPhotos({limit: 3});

    expect(launchImageLibrary).toHaveBeenLastCalledWith(expect.objectContaining({selectionLimit: 3, quality: 0.9}));
  });

  test.each(['image/jpg', 'image/heic'])('labels a re-encoded %s photo as JPEG', async type => {
    launchCamera.mockResolvedValue({assets: [buildAsset('photo', type)]});

    expect(await pickers.takePhoto()).toMatchObject([{mimeType: 'image/jpeg', path: expect.stringMatching(/\.jpg$/)}]);
  });

  test('answers an empty list when cancelled', async () => {
    launchCamera.mockResolvedValue({didCancel: true});

    expect(await pickers.takePhoto()).toEqual([]);
  });

  test('rejects with the code that the library resolves with', async () => {
    launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});

    await expect(pickers.takePhoto()).rejects.toMatchObject({code: 'camera_unavailable'});
  });
});

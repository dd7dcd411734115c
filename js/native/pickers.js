import {errorCodes, keepLocalCopy, pick, types} from '@react-native-documents/picker';
import moment from 'moment';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import uuid from 'react-native-uuid';

import {nativeStrings} from '../strings/native';
import {files} from './files';
import {getParentDirectory, getSizeBytes, importFile, parseFileUri, removeIfExists, resolvePath} from './fileSystem';

const PHOTO_OPTIONS = {
  mediaType: 'photo',
  // A quality below 1 re-encodes HEIC as JPEG. Otherwise iOS returns HEIC bytes labelled image/jpg.
  quality: 0.9,
  // Keeps a 12-megapixel photo whole, and scales larger ones to fit the evidence size limit.
  maxWidth: 4096,
  maxHeight: 4096,
};

// Every other format comes back as JPEG, though labelled image/jpg on iOS and with its original type on Android.
const KEPT_PHOTO_FORMATS = [
  {mimeType: 'image/png', extension: 'png'},
  {mimeType: 'image/gif', extension: 'gif'},
];
const JPEG_FORMAT = {mimeType: 'image/jpeg', extension: 'jpg'};

// iOS copies an empty file, which the caller then refuses by name while it keeps the other files.
const ANDROID_EMPTY_FILE_ERROR = 'No data was copied to the destination file';

function getExtension(fileName) {
  return fileName.match(/\.[a-z0-9]{1,5}$/i)?.[0].toLowerCase() ?? '';
}

function createPickedPath(fileName) {
  return `cache/picked/${uuid.v4()}${getExtension(fileName)}`;
}

async function importPickedFile(absolutePath, {fileName, mimeType}) {
  const path = createPickedPath(fileName);
  await importFile(absolutePath, path);
  return {path, fileName, mimeType, sizeBytes: await getSizeBytes(resolvePath(path))};
}

async function importDocument({uri, name, type}) {
  const description = {fileName: name ?? nativeStrings.unnamedDocument, mimeType: type ?? 'application/octet-stream'};
  // The document's own name may not be a valid file name here.
  const [copy] = await keepLocalCopy({files: [{uri, fileName: 'document'}], destination: 'cachesDirectory'});
  if (copy.copyError === ANDROID_EMPTY_FILE_ERROR) {
    const path = createPickedPath(description.fileName);
    await files.writeText(path, '');
    return {path, ...description, sizeBytes: 0};
  }
  if (copy.status !== 'success') {
    throw new Error(`Could not copy the picked document: ${copy.copyError}`);
  }
  const copyPath = parseFileUri(copy.localUri);
  try {
    return await importPickedFile(copyPath, description);
  } finally {
    // `keepLocalCopy` creates a directory per call.
    await removeIfExists(getParentDirectory(copyPath));
  }
}

/** The library names photos with a UUID, so they are renamed after the time of picking. */
function importPhoto({uri, type}, index) {
  const {extension, mimeType} = KEPT_PHOTO_FORMATS.find(format => format.mimeType === type) ?? JPEG_FORMAT;
  const baseName = nativeStrings.getPhotoName(moment().format('D MMM YYYY h.mm a'), index + 1);
  return importPickedFile(parseFileUri(uri), {fileName: `${baseName}.${extension}`, mimeType});
}

async function importPhotos({didCancel, errorCode, errorMessage, assets}) {
  if (errorCode) {
    throw Object.assign(new Error(`Image picker failed: ${errorMessage ?? errorCode}`), {code: errorCode});
  }
  return didCancel ? [] : Promise.all(assets.map(importPhoto));
}

export const pickers = {
  /** Android's providers may ignore the type filter, so the caller still checks each `mimeType`. */
  async pickDocuments() {
    try {
      const documents = await pick({type: [types.pdf, types.images], allowMultiSelection: true});
      return await Promise.all(documents.map(importDocument));
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },
  pickPhotos: async ({limit}) => importPhotos(await launchImageLibrary({...PHOTO_OPTIONS, selectionLimit: limit})),
  takePhoto: async () => importPhotos(await launchCamera({...PHOTO_OPTIONS, presentationStyle: 'fullScreen'})),
};

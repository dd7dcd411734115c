import BlobUtil from 'react-native-blob-util';
import uuid from 'react-native-uuid';

const {fs} = BlobUtil;

/** Resolves at each call, because the app's directories move between iOS updates. */
export function resolvePath(path) {
  const [root, ...segments] = path.split('/');
  if (!['documents', 'cache'].includes(root) || segments.includes('..')) {
    throw new Error(`path must be inside documents/ or cache/, received "${path}"`);
  }
  return [root === 'documents' ? fs.dirs.DocumentDir : fs.dirs.CacheDir, ...segments].join('/');
}

export function getFileUri(path) {
  return `file://${resolvePath(path).split('/').map(encodeURIComponent).join('/')}`;
}

export function parseFileUri(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function getParentDirectory(absolutePath) {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}

export async function getSizeBytes(absolutePath) {
  return (await fs.stat(absolutePath)).size;
}

/** `unlink` rejects a missing path on Android. */
export async function removeIfExists(absolutePath) {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

async function ensureDirectory(absolutePath) {
  try {
    await fs.mkdir(absolutePath);
  } catch (error) {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  }
}

/** Lets `write` fill a temporary sibling of `path`, then renames it, so that `path` never holds a partial file. */
export async function writeAtomically(path, write) {
  const targetPath = resolvePath(path);
  const directory = getParentDirectory(targetPath);
  const temporaryPath = `${directory}/${uuid.v4()}.partial`;
  await ensureDirectory(directory);
  try {
    await write(temporaryPath);
    // `mv` does not overwrite on iOS.
    await removeIfExists(targetPath);
    await fs.mv(temporaryPath, targetPath);
  } finally {
    await removeIfExists(temporaryPath);
  }
}

export function copyFile(absoluteSourcePath, path) {
  return writeAtomically(path, temporaryPath => fs.cp(absoluteSourcePath, temporaryPath));
}

/** Takes over a temporary file that a library wrote, leaving no copy behind. */
export async function importFile(absoluteSourcePath, path) {
  try {
    await copyFile(absoluteSourcePath, path);
  } finally {
    await removeIfExists(absoluteSourcePath);
  }
}

import {Platform} from 'react-native';

/** react-native-blob-util in memory, with the differences between its iOS and Android implementations. */
const contents = new Map();
const directories = new Set();

function listPathsUnder(path) {
  return [...contents.keys(), ...directories].filter(candidate => `${candidate}/`.startsWith(`${path}/`));
}

function readContent(path) {
  if (!contents.has(path)) {
    throw new Error(`No such file '${path}'`);
  }
  return contents.get(path);
}

/** React Native converts a string with `stringWithUTF8String:` on iOS, which drops a leading byte order mark. */
function toNativeString(text) {
  return Platform.OS === 'ios' ? text.replace(/^\uFEFF/, '') : text;
}

function copyContent(sourcePath, targetPath) {
  if (!directories.has(targetPath.slice(0, targetPath.lastIndexOf('/')))) {
    throw new Error('The destination directory does not exist');
  }
  if (Platform.OS === 'ios' && contents.has(targetPath)) {
    throw new Error('An item with the same name already exists');
  }
  contents.set(targetPath, readContent(sourcePath));
}

const fs = {
  dirs: {DocumentDir: '/app/Documents', CacheDir: '/app/Caches'},
  exists: async path => listPathsUnder(path).length > 0,
  stat: async path => ({size: readContent(path).length}),
  readFile: async (path, encoding) => readContent(path).toString(encoding),
  writeFile: async (path, content, encoding) => contents.set(path, Buffer.from(toNativeString(content), encoding)),
  cp: async (sourcePath, targetPath) => copyContent(sourcePath, targetPath),
  async mv(sourcePath, targetPath) {
    copyContent(sourcePath, targetPath);
    contents.delete(sourcePath);
  },
  async mkdir(path) {
    if (directories.has(path)) {
      throw Object.assign(new Error(`Folder '${path}' already exists`), {code: 'EEXIST'});
    }
    directories.add(path);
  },
  async unlink(path) {
    const removedPaths = listPathsUnder(path);
    if (Platform.OS === 'android' && removedPaths.length === 0) {
      throw new Error(`Failed to delete '${path}'`);
    }
    for (const removedPath of removedPaths) {
      contents.delete(removedPath);
      directories.delete(removedPath);
    }
  },
};

export function writeContent(absolutePath, text) {
  contents.set(absolutePath, Buffer.from(text));
}

/** The text of every file, by absolute path. */
export function getTextByPath() {
  return Object.fromEntries([...contents].map(([path, content]) => [path, content.toString()]));
}

export function resetFileSystem() {
  contents.clear();
  directories.clear();
}

export default {fs, config: jest.fn()};

/** Tells a key that does not exist from an outage, given an error of `openFile` in either kind of storage. */
export function isMissingFileError(error) {
  return error.code === 'ENOENT' || error.name === 'NoSuchKey';
}

/** Every picker answers the oldest queued result, or `[]` (cancelled) when the queue is empty. */
export function createFakePickers(files) {
  const queuedResults = [];
  const calls = [];
  let pickedFileCount = 0;

  function storePickedFile({fileName = 'certificate.pdf', mimeType = 'application/pdf', content, sizeBytes}) {
    pickedFileCount += 1;
    const path = `cache/picked/${pickedFileCount}`;
    files.writeBytes(path, content ?? `Content of ${fileName}`);
    return {path, fileName, mimeType, sizeBytes: sizeBytes ?? files.readBytes(path).length};
  }

  async function takeResult(call) {
    calls.push(call);
    const result = queuedResults.shift() ?? [];
    if (result instanceof Error) {
      throw result;
    }
    return result.slice(0, call.limit).map(storePickedFile);
  }

  return {
    pickDocuments: () => takeResult({method: 'pickDocuments'}),
    pickPhotos: ({limit}) => takeResult({method: 'pickPhotos', limit}),
    takePhoto: () => takeResult({method: 'takePhoto'}),

    /** @param {{fileName?: string, mimeType?: string, content?: string | Uint8Array, sizeBytes?: number}[]} pickedFiles */
    queueFiles(pickedFiles) {
      queuedResults.push(pickedFiles);
    },
    queueError(error) {
      queuedResults.push(error);
    },
    getCalls: () => [...calls],
  };
}

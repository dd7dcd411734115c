import {getDeviceState} from '../deviceState';
import {writeBlob} from './files';

function chooseFiles(inputProperties) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', ...inputProperties});
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function copyToCache(file) {
  const path = `cache/picked/${crypto.randomUUID()}/${file.name}`;
  await writeBlob(path, new Blob([await file.arrayBuffer()], {type: file.type}));
  return {path, fileName: file.name, mimeType: file.type || 'application/octet-stream', sizeBytes: file.size};
}

async function pickFiles({accept, limit = Infinity}) {
  const chosenFiles = await chooseFiles({accept, multiple: limit > 1});
  return Promise.all(chosenFiles.slice(0, limit).map(copyToCache));
}

export const pickers = {
  pickDocuments: () => pickFiles({accept: 'application/pdf,image/*,.heic'}),
  pickPhotos: ({limit} = {}) => pickFiles({accept: 'image/*,.heic', limit}),
  async takePhoto() {
    if (!getDeviceState().hasCamera) {
      throw new Error('The device has no camera');
    }
    return pickFiles({accept: 'image/*', limit: 1});
  },
};

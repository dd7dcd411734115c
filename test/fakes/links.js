import {createEmitter} from './emitter.js';

export function createFakeLinks({initialUrl = null} = {}) {
  const urls = createEmitter();
  return {
    getInitialUrl: async () => initialUrl,
    subscribe: urls.subscribe,

    emitUrl: urls.emit,
  };
}

import {createEmitter} from './emitter.js';

export function createFakeConnectivity({isOnline: initialIsOnline = true} = {}) {
  const changes = createEmitter();
  let isOnline = initialIsOnline;
  return {
    subscribe(listener) {
      const unsubscribe = changes.subscribe(listener);
      listener(isOnline);
      return unsubscribe;
    },

    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      changes.emit(value);
    },
  };
}

import {createEmitter} from './emitter.js';

export function createFakeNotifications({initialData = null} = {}) {
  const scheduled = new Map();
  const displayed = new Map();
  const presses = createEmitter();

  return {
    listScheduled: async () => [...scheduled.values()].map(({id, fireAt, title, body}) => ({id, fireAt, title, body})),
    async schedule(notification) {
      if (!(notification.fireAt > Date.now())) {
        throw new Error(`fireAt must be in the future, got ${notification.fireAt}`);
      }
      scheduled.set(notification.id, notification);
    },
    async display(notification) {
      displayed.set(notification.id, notification);
    },
    async cancel(ids) {
      ids.forEach(id => scheduled.delete(id));
    },
    async cancelAll() {
      scheduled.clear();
      displayed.clear();
    },
    getInitialData: async () => initialData,
    subscribeToPress: presses.subscribe,

    getScheduled: () => [...scheduled.values()],
    getDisplayed: () => [...displayed.values()],
    emitPress: presses.emit,
  };
}

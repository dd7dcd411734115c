import uuid from 'react-native-uuid';
import {createLogbookActions} from './logbookActions';
import {createLogbookView} from './logbookView';
import {createSyncEngine} from './syncEngine';

/** Starts syncing an open record store, and returns what the signed-in app reads (`view`) and does (`actions`). */
export function startLogbook({store, client, services, getNow}) {
  const view = createLogbookView(store);
  const engine = createSyncEngine({store, view, client, services, getNow});
  store.removeObsoleteFiles();
  return {
    instanceId: uuid.v4(),
    view,
    actions: createLogbookActions({store, view, client, engine, files: services.files, getNow}),
    /** Cancels every request. Once it resolves, nothing more is written to the store. */
    close() {
      engine.stop();
      client.close();
      return store.close();
    },
  };
}

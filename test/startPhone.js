import {setImmediate} from 'node:timers/promises';
import {createSession} from '../js/sync/session';
import {createTestServices} from './createTestServices';

const runningSessions = [];

afterEach(() => Promise.all(runningSessions.splice(0).map(session => session.stop())));

/** Lets all work finish that waits for no timer, which includes every request that the fake API answers at once. */
export const flushPromises = () => setImmediate();

/** Runs the session and sync without React, on `services`. */
export async function launchPhone(services, {getNow} = {}) {
  const phone = {
    services,
    getState: () => phone.session.getState(),
    read: topic => phone.getState().logbook.view.read(topic),
    getActivity: id => phone.read(`activity/${id}`),
    listEvidencePaths: () => services.files.listPaths().filter(path => path.startsWith('documents/')),
    get actions() {
      return phone.getState().logbook.actions;
    },
    pickFiles(files = [{}]) {
      services.pickers.queueFiles(files);
      return services.pickers.pickDocuments();
    },
    async setOnline(isOnline) {
      services.connectivity.setOnline(isOnline);
      await flushPromises();
    },
    async restart() {
      await phone.session?.stop();
      phone.session = createSession(services, {getNow});
      runningSessions.push(phone.session);
      await phone.session.start();
      await flushPromises();
    },
  };
  await phone.restart();
  return phone;
}

/** Launches a phone against the fake API. createTestServices.js describes the other options. */
export async function startPhone({getNow, ...options} = {}) {
  const {services, api} = await createTestServices(options);
  return {phone: await launchPhone(services, {getNow}), api};
}

/** The next request to `route` takes effect at once, but its reply arrives only when the returned function is called. */
export function delayNextReply(api, route) {
  let release;
  const released = new Promise(resolve => {
    release = resolve;
  });
  api.setRoute(route, async (request, callDefault) => {
    api.resetRoute(route);
    const result = callDefault();
    await released;
    return result;
  });
  return () => {
    release();
    return flushPromises();
  };
}

/** The next request to `route` takes effect, but the phone sees a network error. */
export function dropNextReply(api, route) {
  api.setRoute(route, (request, callDefault) => {
    api.resetRoute(route);
    callDefault();
    throw new Error('Network Error');
  });
}

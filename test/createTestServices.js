import {buildUser} from './builders';
import {createFakeApi} from './fakeApi';
import {createFakeConnectivity, createFakeServices} from './fakes';
import {listServerActivities, seedPhone} from './seedPhone';

/**
 * Creates a phone's services, connected to a fake API that is unreachable while the phone is offline.
 * @param {object} options
 * @param {object[]} options.activities On the phone and the server. One with a `syncState` other than `synced`, and
 *   evidence that is `pending` or `failed`, is only on the phone; evidence with `isDownloaded` has a local file.
 * @param {boolean} options.hasPulled When false, the activities are only on the server.
 * @param {object} options.routes Handlers that extend or replace the fake API's.
 * @param {object} options.services Services that replace the fakes.
 */
export async function createTestServices({
  isSignedIn = true,
  isOnline = true,
  hasPulled = true,
  user = buildUser(),
  activities = [],
  cvProfile,
  reminders,
  localValues,
  routes,
  services: overrides,
} = {}) {
  const fakes = createFakeServices({connectivity: createFakeConnectivity({isOnline}), ...overrides});
  const api = createFakeApi({
    user,
    activities: listServerActivities(activities),
    cvProfile,
    reminders,
    routes,
    isReachable: fakes.connectivity.isOnline,
  });
  const services = {...fakes, httpClient: api.httpClient};
  services.files.setFetch(api.fetchFile);
  if (isSignedIn) {
    await seedPhone({services, api, activities, localValues, hasPulled});
  }
  return {services, api};
}

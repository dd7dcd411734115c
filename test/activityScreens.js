/** Steps on the activity and evidence screens that several test files share. */
import {addDays, getCycleForDate, getLocalDate} from 'cpd-rules';
import {renderApp} from './renderApp';
import {pressButton} from './userActions';

export const TODAY = getLocalDate(new Date());
export const PREVIOUS_CYCLE = getCycleForDate(addDays(getCycleForDate(TODAY).startDate, -1));

/** Queues `files` in the fake picker and chooses `source` in the "Add evidence" sheet. */
export async function attachFiles(services, files, source = 'Choose a file') {
  services.pickers.queueFiles(files);
  await pressButton('Add evidence');
  await pressButton(source);
}

export async function renderActivityList(options) {
  const app = await renderApp(options);
  await pressButton('Activities', 'tab');
  return app;
}

/** Opens `activity` from the dashboard, so it must be in the current cycle. */
export async function renderActivityDetail(activity, options) {
  const app = await renderApp({activities: [activity], ...options});
  await pressButton(new RegExp(activity.title));
  return app;
}

/** Runs a sync, as a reconnection does. */
export async function reconnect({setOnline}) {
  await setOnline(false);
  await setOnline(true);
}

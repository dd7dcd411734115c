import {act} from '@testing-library/react-native';
import {buildActivity} from './builders';
import {flushPromises, renderApp} from './renderApp';
import {pressButton} from './userActions';

export const PAYLOAD = {v: 1, code: 'EVT-8F3K2', courseId: 'course-1', hours: 6.5, category: 'clinical', sig: 'ab12'};
export const QR_TEXT = JSON.stringify(PAYLOAD);
export const SCANNED_ACTIVITY = buildActivity({title: 'Rotary endodontics hands-on', hours: 6.5, verified: true});

export function buildScanPreview(overrides) {
  const {title, providerName, type, category, startDate, endDate, hours} = SCANNED_ACTIVITY;
  return {
    status: 'valid',
    title,
    providerName,
    type,
    category,
    startDate,
    endDate,
    hours,
    manualActivity: null,
    ...overrides,
  };
}

/** Opens Scan from the dashboard, with an API that accepts QR_TEXT unless `routes` say otherwise. */
export async function openScanScreen({routes, ...options} = {}) {
  const app = await renderApp({
    routes: {
      'POST /scans/preview': () => buildScanPreview(),
      'POST /scans': () => ({status: 'logged', ...SCANNED_ACTIVITY}),
      ...routes,
    },
    ...options,
  });
  await pressButton('Scan');

  async function showCode(text = QR_TEXT, frameCount = 1) {
    act(() => Array(frameCount).fill(text).forEach(app.services.scanner.emitCode));
    await flushPromises();
  }

  return {...app, showCode};
}

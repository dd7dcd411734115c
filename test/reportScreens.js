import {fireEvent, screen} from '@testing-library/react-native';
import {flushPromises, renderApp} from './renderApp';

export async function press(role, name) {
  fireEvent.press(screen.getByRole(role, {name}));
  await flushPromises();
}

/** Launches the app with `renderApp`'s options and opens the Reports tab. */
export async function openReports(options) {
  const app = await renderApp(options);
  await press('tab', 'Reports');
  return app;
}

/** Resolves once the preview is showing. */
export function findShareButton() {
  return screen.findByRole('button', {name: 'Share PDF'});
}

export function getPrintedHtml(services) {
  return services.pdfGenerator.getCalls().at(-1).html;
}

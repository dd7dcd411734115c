import {screen} from '@testing-library/react-native';
import {renderApp} from './renderApp';
import {pressButton} from './userActions';

/** Launches the app with `renderApp`'s options and opens the Reports tab. */
export async function openReports(options) {
  const app = await renderApp(options);
  await pressButton('Reports', 'tab');
  return app;
}

/** Resolves once the preview is showing. */
export function findShareButton() {
  return screen.findByRole('button', {name: 'Share PDF'});
}

export function getPrintedHtml(services) {
  return services.pdfGenerator.getCalls().at(-1).html;
}

export function listExportPaths(services) {
  return services.files.listPaths().filter(path => path.startsWith('cache/exports/'));
}

import {renderApp} from './renderApp';
import {pressButton} from './userActions';

/** Renders the app on Settings, or on the page behind its row `rowName`. Other options go to `renderApp`. */
export async function renderSettings({rowName, ...options} = {}) {
  const app = await renderApp(options);
  await pressButton('Settings');
  if (rowName) {
    await pressButton(rowName);
  }
  return app;
}

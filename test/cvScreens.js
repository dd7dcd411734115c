import {openReports} from './reportScreens';
import {pressButton} from './userActions';

/** Launches the app with `renderApp`'s options and opens the CV editor. `getServerCv()` reads what the server has. */
export async function openCvEditor(options) {
  const app = await openReports(options);
  await pressButton(/Create CV/);
  return {...app, getServerCv: () => app.api.database.getDocument('cvProfile')};
}

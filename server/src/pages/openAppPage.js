import {html} from 'hono/html';
import {renderPage} from './layout.js';

/** Shown when the phone did not hand the emailed link to the app itself. */
export function renderOpenAppPage(token) {
  if (!token) {
    return renderPage(
      'This link is incomplete',
      html`<p>Go back to the email and tap its button, or open Cuspid and ask for a new link.</p>`,
    );
  }
  return renderPage(
    'Continue in the app',
    html`<p>Tap the button to finish in Cuspid.</p>
      <a class="button" href="cuspid://sign-in?${new URLSearchParams({token})}">Open Cuspid</a>
      <p class="note">
        On a computer, or nothing happens? Open the email on the phone where Cuspid is installed. Viewing this page
        doesn’t use up your link.
      </p>`,
  );
}

import {html} from 'hono/html';
import {DELETION_LINK_PATH} from '../links/linkPurposes.js';
import {renderPage} from './layout.js';

export const DELETION_REQUEST_PATH = '/delete-account';

const EXPORT_WARNING = html`<p class="warning">
  You may need your CPD records for an audit for five years. Export them from the app’s Reports tab first.
</p>`;

const START_AGAIN_LINK = html`<a class="button tonal" href="${DELETION_REQUEST_PATH}">Start again</a>`;

export function renderDeletionRequestPage({email = '', isEmailInvalid = false} = {}) {
  return renderPage(
    'Delete your account',
    html`<p>This erases your profile, activities, certificates and bookings. We’ll email you a link to confirm.</p>
      ${EXPORT_WARNING}
      <form method="post" action="${DELETION_REQUEST_PATH}">
        <label for="email">Email</label>
        <input
          id="email"
          name="email"
          type="email"
          autocomplete="email"
          required
          value="${email}"
          aria-invalid="${String(isEmailInvalid)}"
          aria-errormessage="email-error" />
        ${isEmailInvalid && html`<p id="email-error" class="field-error" role="alert">Enter an email address, such as name@example.com.</p>`}
        <button class="button">Email me the link</button>
      </form>
      <p class="note">You can also delete your account in the app, under Settings.</p>`,
  );
}

export function renderDeletionRequestedPage(email) {
  return renderPage(
    'Check your email',
    html`<p>
        If <strong>${email}</strong> has a Cuspid account, we’ve sent it a link. Nothing is deleted until you open the
        link and confirm.
      </p>
      ${START_AGAIN_LINK}`,
  );
}

export function renderDeletionConfirmationPage({email, token}) {
  return renderPage(
    'Delete this account?',
    html`<p>
        The profile, activities, certificates and bookings of <strong>${email}</strong> will be erased. This can’t be
        undone.
      </p>
      ${EXPORT_WARNING}
      <form method="post" action="${DELETION_LINK_PATH}">
        <input type="hidden" name="token" value="${token}" />
        <button class="button destructive">Delete my account</button>
      </form>
      <p class="note">To keep your account, close this page.</p>`,
  );
}

export function renderAccountDeletedPage() {
  return renderPage(
    'Your account is deleted',
    html`<p>
      Your records have been erased, and they’ll be gone from our backups within 30 days. Cuspid will clear your phone’s
      copy when it next connects.
    </p>`,
  );
}

const LINK_FAILURE = ['This link no longer works', 'It has expired, or the account has already been deleted.'];
const FAILURES_BY_STATUS = {
  401: LINK_FAILURE,
  410: LINK_FAILURE,
  429: ['Too many requests', 'Check your inbox for an earlier link, or try again in 15 minutes.'],
};
const GENERAL_FAILURE = ['Something went wrong', 'We couldn’t complete your request. Please try again in a moment.'];

export function renderDeletionErrorPage(status) {
  const [title, explanation] = FAILURES_BY_STATUS[status] ?? GENERAL_FAILURE;
  return renderPage(
    title,
    html`<p>${explanation}</p>
      ${START_AGAIN_LINK}`,
  );
}

import {fileURLToPath} from 'node:url';
import {html} from 'hono/html';
import {HOUR_MS, MINUTE_MS} from '../clock.js';

const LOGO_ATTACHMENT = {cid: 'logo@cuspid', path: fileURLToPath(new URL('logo.png', import.meta.url))};

const EMAIL_STRINGS = {
  sign_in: {
    subject: 'Your Cuspid sign-in link',
    heading: 'Sign in to Cuspid',
    getIntroduction: email => `Open this email on your phone and tap the button to sign in as ${email}.`,
    action: 'Sign in',
    reassurance: 'Didn’t ask for this? You can ignore it. Nobody can use the link unless you share it.',
  },
  confirm_email: {
    subject: 'Confirm your email for Cuspid',
    heading: 'Welcome to Cuspid',
    getIntroduction: email =>
      `Confirm that ${email} is yours, so you can always get back into your logbook. Tap the button on the phone you signed up with.`,
    action: 'Confirm my email',
    reassurance: 'Didn’t create a Cuspid account? You can ignore this email.',
  },
  change_email: {
    subject: 'Confirm your new email for Cuspid',
    heading: 'Confirm your new email',
    getIntroduction: email =>
      `Tap the button on a phone where you’re signed in to Cuspid, and your email will change to ${email}.`,
    action: 'Confirm new email',
    reassurance: 'Didn’t ask for this? You can ignore it, and nothing will change.',
  },
  delete_account: {
    subject: 'Confirm deleting your Cuspid account',
    heading: 'Delete your account?',
    getIntroduction: email =>
      `We received a request to delete the Cuspid account of ${email}, with all its CPD records and certificates. You’ll be asked once more before anything is deleted.`,
    action: 'Review and delete',
    reassurance: 'Didn’t ask for this? You can ignore it, and your account will stay as it is.',
  },
};

function formatLifetime(lifetimeMs) {
  return lifetimeMs > HOUR_MS ? `${lifetimeMs / HOUR_MS} hours` : `${lifetimeMs / MINUTE_MS} minutes`;
}

// Mail clients need tables and inline styles.
function renderHtml({subject, heading, introduction, action, validity, reassurance, url}) {
  return html`<!doctype html>
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="margin: 0; padding: 24px 12px; background: #f3f8f8">
        <table
          role="presentation"
          align="center"
          cellpadding="0"
          cellspacing="0"
          style="width: 100%; max-width: 520px; table-layout: fixed; overflow-wrap: break-word; font: 16px/24px -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; color: #10282b">
          <tr>
            <td style="padding: 24px 28px; border-radius: 20px 20px 0 0; background: #073b3e">
              <img src="cid:${LOGO_ATTACHMENT.cid}" alt="" width="36" height="36" style="vertical-align: middle" />
              <strong style="padding-left: 6px; font-size: 24px; vertical-align: middle; color: #ffffff">Cuspid</strong>
            </td>
          </tr>
          <tr>
            <td style="padding: 28px; border-radius: 0 0 20px 20px; background: #ffffff">
              <h1 style="margin: 0 0 12px; font-size: 24px; line-height: 30px">${heading}</h1>
              <p style="margin: 0 0 24px">${introduction}</p>
              <a
                href="${url}"
                style="display: block; padding: 14px; border-radius: 26px; background: #0a7373; font-weight: 600; text-align: center; text-decoration: none; color: #ffffff"
                >${action}</a
              >
              <p style="margin: 12px 0 24px; font-size: 14px; text-align: center; color: #5d6975">${validity}</p>
              <p
                style="margin: 0; padding-top: 20px; border-top: 1px solid #e0e9ea; font-size: 14px; line-height: 20px; color: #5d6975">
                If the button doesn’t work, copy this address into your browser:<br />
                <a href="${url}" style="word-break: break-all; color: #0a7373">${url}</a>
              </p>
            </td>
          </tr>
          <tr>
            <td style="padding: 20px 28px; font-size: 14px; line-height: 20px; color: #5d6975">${reassurance}</td>
          </tr>
        </table>
      </body>
    </html>`.toString();
}

/** Returns a nodemailer message. */
export function renderLinkEmail({purpose, email, url, lifetimeMs}) {
  const {subject, heading, getIntroduction, action, reassurance} = EMAIL_STRINGS[purpose];
  const introduction = getIntroduction(email);
  const validity = `The link works once, for ${formatLifetime(lifetimeMs)}.`;
  return {
    to: email,
    subject,
    text: [heading, introduction, `${action}: ${url}`, validity, reassurance].join('\n\n'),
    html: renderHtml({subject, heading, introduction, action, validity, reassurance, url}),
    attachments: [LOGO_ATTACHMENT],
  };
}

import {HOUR_MS, MINUTE_MS} from '../clock.js';
import {renderEmail} from './renderEmail.js';

const EMAIL_STRINGS = {
  sign_in: {
    subject: 'Your Cuspid sign-in link',
    heading: 'Sign in to Cuspid',
    getIntroduction: email => `Open this email on your phone and tap the button to sign in as ${email}.`,
    action: 'Sign in',
    footnote: 'Didn’t ask for this? You can ignore it. Nobody can use the link unless you share it.',
  },
  reset_password: {
    subject: 'Choose a new Cuspid password',
    heading: 'Forgot your password?',
    getIntroduction: email =>
      `Open this email on your phone and tap the button to sign in as ${email} and choose a new password.`,
    action: 'Choose a new password',
    footnote: 'Didn’t ask for this? You can ignore it, and your password will stay as it is.',
  },
  confirm_email: {
    subject: 'Confirm your email for Cuspid',
    heading: 'Welcome to Cuspid',
    getIntroduction: email =>
      `Confirm that ${email} is yours, so you can always get back into your logbook. Tap the button on the phone you signed up with.`,
    action: 'Confirm my email',
    footnote: 'Didn’t create a Cuspid account? You can ignore this email.',
  },
  change_email: {
    subject: 'Confirm your new email for Cuspid',
    heading: 'Confirm your new email',
    getIntroduction: email =>
      `Tap the button on a phone where you’re signed in to Cuspid, and your email will change to ${email}.`,
    action: 'Confirm new email',
    footnote: 'Didn’t ask for this? You can ignore it, and nothing will change.',
  },
  delete_account: {
    subject: 'Confirm deleting your Cuspid account',
    heading: 'Delete your account?',
    getIntroduction: email =>
      `We received a request to delete the Cuspid account of ${email}, with all its CPD records and certificates. You’ll be asked once more before anything is deleted.`,
    action: 'Review and delete',
    footnote: 'Didn’t ask for this? You can ignore it, and your account will stay as it is.',
  },
};

function formatLifetime(lifetimeMs) {
  return lifetimeMs > HOUR_MS ? `${lifetimeMs / HOUR_MS} hours` : `${lifetimeMs / MINUTE_MS} minutes`;
}

export function renderLinkEmail({purpose, email, url, lifetimeMs}) {
  const {getIntroduction, action, ...content} = EMAIL_STRINGS[purpose];
  const validity = `The link works once, for ${formatLifetime(lifetimeMs)}.`;
  return renderEmail(email, {...content, introduction: getIntroduction(email), link: {url, action, validity}});
}

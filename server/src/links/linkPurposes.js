import {DAY_MS, MINUTE_MS} from '../clock.js';

export const APP_LINK_PATH = '/sign-in';
export const DELETION_LINK_PATH = '/delete-account/confirm';

/** Where each kind of emailed link leads, and how long it is valid after it is sent. */
export const LINK_PURPOSES = {
  sign_in: {path: APP_LINK_PATH, lifetimeMs: 15 * MINUTE_MS},
  reset_password: {path: APP_LINK_PATH, lifetimeMs: 15 * MINUTE_MS},
  confirm_email: {path: APP_LINK_PATH, lifetimeMs: DAY_MS},
  change_email: {path: APP_LINK_PATH, lifetimeMs: DAY_MS},
  delete_account: {path: DELETION_LINK_PATH, lifetimeMs: 15 * MINUTE_MS},
};

export const APP_LINK_PURPOSES = Object.keys(LINK_PURPOSES).filter(name => LINK_PURPOSES[name].path === APP_LINK_PATH);

import {renderEmail} from './renderEmail.js';

/** Has no link and omits the new address, because the previous mailbox may now be a former employer's. */
export function renderEmailChangeNotice(previousEmail) {
  return renderEmail(previousEmail, {
    subject: 'Your Cuspid email has changed',
    heading: 'Your email has changed',
    introduction: `Your Cuspid account has a new email, so ${previousEmail} no longer signs in to it. Your logbook is unchanged. If you made this change, there’s nothing more to do.`,
    footnote:
      'Wasn’t you? Open Cuspid on your phone straight away. In Settings, change your password, which signs out every other phone, then change your email back.',
  });
}

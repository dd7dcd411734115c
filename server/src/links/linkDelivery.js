import {generateToken, hashToken} from '../auth/tokens.js';
import {addMilliseconds} from '../clock.js';
import {enqueueMailJob} from '../mail/enqueueMailJob.js';
import {renderLinkEmail} from '../mail/linkEmail.js';
import {LINK_PURPOSES} from './linkPurposes.js';

export const SEND_LINK_TASK = 'sendLinkEmail';

function getExpiryTime(clock, purpose) {
  return addMilliseconds(clock.now(), LINK_PURPOSES[purpose].lifetimeMs);
}

/** Call it in a transaction. The link has no token until the job sends it, so no job holds a usable one. */
export async function enqueueLinkEmail(transaction, {purpose, email, userId = null}) {
  const {repositories, clock} = transaction;
  const link = await repositories.emailLinks.insertLink({
    purpose,
    email,
    userId,
    expiresAt: getExpiryTime(clock, purpose),
  });
  await enqueueMailJob(transaction, SEND_LINK_TASK, {linkId: link.id});
}

/**
 * Each attempt generates a new token and restarts the link's lifetime. A job whose completion was not recorded runs
 * again, and `sentAt` keeps it from replacing a link that is already in the inbox.
 */
export async function sendLinkEmail({repositories, mailer, config, clock}, {linkId}) {
  const link = await repositories.emailLinks.findLink(linkId);
  if (!link || link.sentAt) {
    return;
  }
  const token = generateToken();
  const changes = {tokenHash: hashToken(token), expiresAt: getExpiryTime(clock, link.purpose)};
  if (await repositories.emailLinks.updateUnusedLink(linkId, changes)) {
    const {path, lifetimeMs} = LINK_PURPOSES[link.purpose];
    const url = `${config.publicUrl}${path}?token=${token}`;
    await mailer.sendMail(renderLinkEmail({purpose: link.purpose, email: link.email, url, lifetimeMs}));
    await repositories.emailLinks.updateUnusedLink(linkId, {sentAt: clock.now()});
  }
}

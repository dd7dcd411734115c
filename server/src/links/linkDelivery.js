import {generateToken, hashToken} from '../auth/tokens.js';
import {addMilliseconds} from '../clock.js';
import {renderLinkEmail} from '../mail/linkEmail.js';
import {LINK_PURPOSES} from './linkPurposes.js';

export const SEND_LINK_TASK = 'send_link_email';
// graphile-worker's backoff spreads these attempts over about three and a half hours.
const MAX_SEND_ATTEMPTS = 10;

function getExpiryTime(clock, purpose) {
  return addMilliseconds(clock.now(), LINK_PURPOSES[purpose].lifetimeMs);
}

/** Call it in a transaction. The link has no token until the job sends it, so no job holds a usable one. */
export async function enqueueLinkEmail({repositories, clock}, {purpose, email, userId = null}) {
  const link = await repositories.emailLinks.insertLink({
    purpose,
    email,
    userId,
    expiresAt: getExpiryTime(clock, purpose),
  });
  await repositories.jobs.enqueueJob(SEND_LINK_TASK, {linkId: link.id}, {maxAttempts: MAX_SEND_ATTEMPTS});
}

/** Each attempt generates a new token and restarts the link's lifetime. */
export async function sendLinkEmail({repositories, mailer, config, clock}, {linkId}) {
  const link = await repositories.emailLinks.findLink(linkId);
  if (!link) {
    return;
  }
  const token = generateToken();
  const changes = {tokenHash: hashToken(token), expiresAt: getExpiryTime(clock, link.purpose)};
  if (await repositories.emailLinks.updateUnusedLink(linkId, changes)) {
    const {path, lifetimeMs} = LINK_PURPOSES[link.purpose];
    const url = `${config.publicUrl}${path}?token=${token}`;
    await mailer.sendMail(renderLinkEmail({purpose: link.purpose, email: link.email, url, lifetimeMs}));
  }
}

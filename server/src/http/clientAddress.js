import {getConnInfo} from '@hono/node-server/conninfo';

/**
 * Each trusted proxy appends its peer's address to X-Forwarded-For, so the client's is `trustedProxyCount` entries
 * from the end. Entries before that one come from the client and can be forged.
 */
export function getClientAddress(context, {trustedProxyCount}) {
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const address = forwardedAddresses[forwardedAddresses.length - trustedProxyCount];
  return address?.trim() ?? getConnInfo(context).remote.address ?? '';
}

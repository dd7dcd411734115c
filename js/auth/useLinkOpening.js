import {useEffect, useRef} from 'react';
import {previewLink, verifyLink} from '../api/emailLinks';
import {useApiClient, useSession} from '../sync';
import {useAccountAction} from './useAccountAction';

/**
 * Resolves to the link's preview with `tokens` once it is used. It is left unused, with a `blockedReason`, when it
 * needs its owner to be signed in, or would replace the signed-in user without `isSwitchConfirmed`.
 */
async function exchangeLink(client, token, {userId, isSwitchConfirmed}) {
  const link = await previewLink(client, token);
  const isSignedIn = userId !== null;
  const isOwnerSignedIn = isSignedIn && userId === link.userId;
  if (link.purpose === 'change_email' && !isOwnerSignedIn) {
    return {...link, blockedReason: 'sign_in_required'};
  }
  if (isSignedIn && !isOwnerSignedIn && !isSwitchConfirmed) {
    return {...link, blockedReason: 'other_user'};
  }
  const tokens = await verifyLink(client, token, {isOwnerSignedIn});
  return {...link, tokens, isPasswordRemoved: link.isAccountUnconfirmed && !isOwnerSignedIn};
}

/** Opens the link of `token` on mount, and calls `onOpened({purpose, email, isPasswordRemoved})` after the sign-in. */
export function useLinkOpening(token, onOpened) {
  const client = useApiClient();
  const {userId, signIn} = useSession();
  // A link works once, so a retry after a failed sign-in continues with the tokens that it already gave.
  const usedLinkRef = useRef(null);
  const attemptClientRef = useRef(client);

  const {mutate, data, error, errorMessage, variables} = useAccountAction(async ({isSwitchConfirmed}) => {
    attemptClientRef.current = client;
    const link = usedLinkRef.current ?? (await exchangeLink(client, token, {userId, isSwitchConfirmed}));
    if (link.tokens) {
      usedLinkRef.current = link;
      await signIn(link.tokens);
      onOpened(link);
    }
    return link;
  });

  useEffect(() => mutate({isSwitchConfirmed: false}), [mutate]);

  // A link can start the app with a revoked session, whose end fails the attempt. The next client repeats it.
  useEffect(() => {
    if (error && attemptClientRef.current !== client) {
      mutate({isSwitchConfirmed: false});
    }
  }, [error, client, mutate]);

  return {
    linkEmail: data?.email,
    blockedReason: data?.blockedReason ?? error?.code,
    errorMessage,
    retry: () => mutate(variables),
    confirmSwitch: () => mutate({isSwitchConfirmed: true}),
  };
}

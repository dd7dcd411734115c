import {createTestClient} from './testClient.js';
import {generateEmail} from './testUser.js';

export const TEST_PASSWORD = 'correct horse battery';

/** Returns `{status, error}`, which makes a failed assertion show both. */
export function getOutcome({status, body}) {
  return {status, error: body.error};
}

/** Sends the queued emails and returns the link token of the last one to `email`. */
export async function receiveLinkToken(context, email) {
  await context.runJobs();
  return context.sentMail.findLast(message => message.to === email).text.match(/token=([\w-]+)/)[1];
}

export async function requestLinkToken(context, email) {
  await context.client.post('/auth/magic-link', {email});
  return receiveLinkToken(context, email);
}

/** Returns `{accessToken, refreshToken, client}` from the response of a route that answers tokens. */
export function toSession(context, {body: tokens}) {
  return {...tokens, client: createTestClient(context.app, tokens)};
}

/** Signs up through the API, leaving the email unconfirmed. */
export async function signUpTestUser(context, email = generateEmail()) {
  return {email, ...toSession(context, await context.client.post('/auth/signup', {email, password: TEST_PASSWORD}))};
}

export async function signUpConfirmedUser(context) {
  const account = await signUpTestUser(context);
  await account.client.post('/auth/magic-link/verify', {token: await receiveLinkToken(context, account.email)});
  return account;
}

export async function signInByLink(context, email) {
  const token = await requestLinkToken(context, email);
  return toSession(context, await context.client.post('/auth/magic-link/verify', {token}));
}

export function logIn(context, email, password = TEST_PASSWORD) {
  return context.client.post('/auth/login', {email, password});
}

import {describe, expect, it} from 'vitest';
import {listTablesContaining} from '../../test/databaseContents.js';
import {
  getOutcome,
  logIn,
  receiveLinkToken,
  signUpConfirmedUser,
  signUpTestUser,
  TEST_PASSWORD,
} from '../../test/testAccount.js';
import {setUpTestContext} from '../../test/testContext.js';
import {createTestUser, generateEmail} from '../../test/testUser.js';

const context = setUpTestContext();
const EMAIL_TAKEN = {status: 409, error: 'email_taken'};

const verifyToken = (client, token) => client.post('/auth/magic-link/verify', {token});

async function startEmailChange() {
  const account = await signUpConfirmedUser(context);
  const newEmail = generateEmail();
  await account.client.put('/me/email', {email: newEmail, currentPassword: TEST_PASSWORD});
  return {...account, newEmail, token: await receiveLinkToken(context, newEmail)};
}

describe('correcting an unconfirmed email', () => {
  it('takes effect at once, without the password', async () => {
    const {client} = await signUpTestUser(context);
    const email = generateEmail();

    const {body} = await client.put('/me/email', {email});

    expect(body).toMatchObject({email, emailConfirmed: false, pendingEmail: null});
  });

  it('sends a confirmation link to the corrected email', async () => {
    const {client} = await signUpTestUser(context);
    const email = generateEmail();
    await client.put('/me/email', {email});

    await verifyToken(client, await receiveLinkToken(context, email));

    expect((await client.get('/me')).body.emailConfirmed).toBe(true);
  });

  it('refuses the email of another account', async () => {
    const {client} = await signUpTestUser(context);
    const {user: otherUser} = await createTestUser(context);

    expect(getOutcome(await client.put('/me/email', {email: otherUser.email}))).toEqual(EMAIL_TAKEN);
  });
});

describe('changing a confirmed email', () => {
  it('requires the current password', async () => {
    const {client} = await signUpConfirmedUser(context);

    const response = await client.put('/me/email', {email: generateEmail()});

    expect(getOutcome(response)).toEqual({status: 403, error: 'current_password_required'});
  });

  it('keeps the current email until the link is opened', async () => {
    const {client, email, newEmail} = await startEmailChange();

    expect((await client.get('/me')).body).toMatchObject({email, emailConfirmed: true, pendingEmail: newEmail});
  });

  it('moves the login to the new email when the link is opened', async () => {
    const {client, email, newEmail, token} = await startEmailChange();

    await verifyToken(client, token);

    expect([(await logIn(context, email)).status, (await logIn(context, newEmail)).status]).toEqual([401, 200]);
  });

  it('gives no access to a stranger who receives the link by mistake', async () => {
    const {token} = await startEmailChange();

    expect(getOutcome(await verifyToken(context.client, token))).toEqual({status: 403, error: 'sign_in_required'});
  });

  it('is cancelled by sending the current email', async () => {
    const {client, email, token} = await startEmailChange();

    const {body} = await client.put('/me/email', {email});

    expect([body.pendingEmail, (await verifyToken(client, token)).body.error]).toEqual([null, 'link_expired']);
  });

  it('revokes the link of an earlier change', async () => {
    const {client, token} = await startEmailChange();

    await client.put('/me/email', {email: generateEmail(), currentPassword: TEST_PASSWORD});

    expect((await verifyToken(client, token)).body.error).toBe('link_expired');
  });

  it('is refused when the new email has got an account in the meantime', async () => {
    const {client, newEmail, token} = await startEmailChange();
    await createTestUser(context, {email: newEmail});

    expect(getOutcome(await verifyToken(client, token))).toEqual(EMAIL_TAKEN);
  });
});

describe('the notice of an email change', () => {
  async function listNotices(email) {
    await context.runJobs();
    return context.sentMail.filter(({to, subject}) => to === email && subject === 'Your Cuspid email has changed');
  }

  it('goes to the previous email once the change is confirmed', async () => {
    const {client, email, token} = await startEmailChange();

    await verifyToken(client, token);

    expect(await listNotices(email)).toHaveLength(1);
  });

  it('does not reveal the new email', async () => {
    const {client, email, newEmail, token} = await startEmailChange();

    await verifyToken(client, token);

    const [{text, html}] = await listNotices(email);
    expect(text + html).not.toContain(newEmail);
  });

  it('leaves the previous email in no table once it is sent', async () => {
    const {client, email, token} = await startEmailChange();

    await verifyToken(client, token);
    await context.runJobs();

    expect(await listTablesContaining(context.pool, [email])).toEqual([]);
  });

  it('is not sent to a mistyped email that was never confirmed', async () => {
    const {client, email} = await signUpTestUser(context);

    await client.put('/me/email', {email: generateEmail()});

    expect(await listNotices(email)).toEqual([]);
  });
});

describe('POST /me/email-confirmation', () => {
  async function resendConfirmation(client) {
    await context.runJobs();
    context.sentMail.length = 0;
    await client.post('/me/email-confirmation');
    await context.runJobs();
    return context.sentMail.map(message => message.to);
  }

  it('writes to an unconfirmed email', async () => {
    const {client, email} = await signUpTestUser(context);

    expect(await resendConfirmation(client)).toEqual([email]);
  });

  it('writes to a pending email', async () => {
    const {client, newEmail} = await startEmailChange();

    expect(await resendConfirmation(client)).toEqual([newEmail]);
  });

  it('sends nothing when there is nothing to confirm', async () => {
    const {client} = await createTestUser(context);

    expect(await resendConfirmation(client)).toEqual([]);
  });
});

import {describe, expect, it} from 'vitest';
import {receiveLinkToken, requestLinkToken} from '../../test/testAccount.js';
import {createTestClient} from '../../test/testClient.js';
import {setUpTestContext} from '../../test/testContext.js';
import {createTestUser, generateEmail} from '../../test/testUser.js';
import {createApp} from '../app.js';
import {MINUTE_MS} from '../clock.js';

const context = setUpTestContext();

const submitForm = (path, fields) => context.client.post(path, new URLSearchParams(fields));
const readPage = async request => String((await request).body);
const hasAccount = async user =>
  (await context.db.selectFrom('users').select('id').where('id', '=', user.id).executeTakeFirst()) !== undefined;

async function requestDeletionLink() {
  const {user} = await createTestUser(context);
  await submitForm('/delete-account', {email: user.email});
  return {user, token: await receiveLinkToken(context, user.email)};
}

describe('the page of an emailed link', () => {
  it('links to the app with the token', async () => {
    expect(await readPage(context.client.get('/sign-in?token=abc-123'))).toContain(
      'href="cuspid://sign-in?token=abc-123"',
    );
  });

  it('does not use the link', async () => {
    const token = await requestLinkToken(context, generateEmail());

    await context.client.get(`/sign-in?token=${token}`);

    expect((await context.client.post('/auth/magic-link/verify', {token})).status).toBe(200);
  });

  it('is neither cached nor passed on as a referrer', async () => {
    const {headers} = await context.client.get('/sign-in?token=abc');

    expect([headers.get('Cache-Control'), headers.get('Referrer-Policy')]).toEqual(['no-store', 'no-referrer']);
  });

  it('keeps markup in the token out of the page', async () => {
    expect(await readPage(context.client.get('/sign-in?token="><b>'))).not.toContain('<b>');
  });

  it('explains a link without a token', async () => {
    expect(await readPage(context.client.get('/sign-in'))).toContain('This link is incomplete');
  });
});

describe('the account deletion page', () => {
  it('asks for the email', async () => {
    expect(await readPage(context.client.get('/delete-account'))).toContain('name="email"');
  });

  it('keeps an invalid email in the field, as text', async () => {
    expect(await readPage(submitForm('/delete-account', {email: '"><b>mia'}))).toContain(
      'value="&quot;&gt;&lt;b&gt;mia"',
    );
  });

  it('answers the same whether or not the email has an account', async () => {
    const email = generateEmail();
    const pageWithoutAccount = await readPage(submitForm('/delete-account', {email}));
    await createTestUser(context, {email});

    expect(await readPage(submitForm('/delete-account', {email}))).toBe(pageWithoutAccount);
  });

  it('sends nothing to an email without an account', async () => {
    const email = generateEmail();

    await submitForm('/delete-account', {email});
    await context.runJobs();

    expect(context.sentMail.map(message => message.to)).not.toContain(email);
  });

  it('only asks for confirmation when the link is fetched', async () => {
    const {user, token} = await requestDeletionLink();

    const page = await readPage(context.client.get(`/delete-account/confirm?token=${token}`));

    expect([page.includes(user.email), await hasAccount(user)]).toEqual([true, true]);
  });

  it('deletes the account when the confirmation is submitted', async () => {
    const {user, token} = await requestDeletionLink();

    await submitForm('/delete-account/confirm', {token});

    expect(await hasAccount(user)).toBe(false);
  });

  it('explains an expired link', async () => {
    const {token} = await requestDeletionLink();
    context.clock.advanceTime(15 * MINUTE_MS);

    expect(await readPage(submitForm('/delete-account/confirm', {token}))).toContain('This link no longer works');
  });

  it('does not accept a sign-in link', async () => {
    const {user} = await createTestUser(context);

    await submitForm('/delete-account/confirm', {token: await requestLinkToken(context, user.email)});

    expect(await hasAccount(user)).toBe(true);
  });

  it('sends a link that cannot sign in', async () => {
    const {token} = await requestDeletionLink();

    expect((await context.client.post('/auth/magic-link/verify', {token})).status).toBe(410);
  });
});

describe('the app association files', () => {
  function getFile(name, settings) {
    const app = createApp({...context.dependencies, config: {...context.config, ...settings}});
    return createTestClient(app).get(`/.well-known/${name}`);
  }

  it('give the iOS app the sign-in path only', async () => {
    const {body} = await getFile('apple-app-site-association', {appleTeamId: 'ABCDE12345'});

    expect(body.applinks.details).toEqual([
      {appIDs: ['ABCDE12345.au.cuspid.logbook'], components: [{'/': '/sign-in'}]},
    ]);
  });

  it('name the Android app and its certificates', async () => {
    const {body} = await getFile('assetlinks.json', {androidCertificateFingerprints: ['AA:BB']});

    expect(body[0].target).toMatchObject({package_name: 'au.cuspid.logbook', sha256_cert_fingerprints: ['AA:BB']});
  });

  it.each(['apple-app-site-association', 'assetlinks.json'])('omit %s without its setting', async name => {
    expect((await getFile(name, {})).status).toBe(404);
  });
});

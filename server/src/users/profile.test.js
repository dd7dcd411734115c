import {describe, expect, it} from 'vitest';
import {setUpTestContext} from '../../test/testContext.js';
import {createTestUser} from '../../test/testUser.js';

const context = setUpTestContext();

describe('GET /me', () => {
  it('omits the columns that the schema does not declare', async () => {
    const {client} = await createTestUser(context, {passwordHash: 'stored-hash'});

    const {body} = await client.get('/me');

    expect(JSON.stringify(body)).not.toMatch(/stored-hash|syncVersion/);
  });

  it('reports that the user has a password', async () => {
    const {client} = await createTestUser(context, {passwordHash: 'stored-hash'});

    expect((await client.get('/me')).body.hasPassword).toBe(true);
  });
});

describe('PUT /me', () => {
  it('changes only the fields that it receives', async () => {
    const {client} = await createTestUser(context);

    const {body} = await client.put('/me', {fullName: ' Nguyễn Thị Mai '});

    expect(body).toMatchObject({fullName: 'Nguyễn Thị Mai', registrationNo: 'DEN0001234567'});
  });

  it('accepts an empty change', async () => {
    const {client} = await createTestUser(context);

    expect((await client.put('/me', {})).body.fullName).toBe('Test Dentist');
  });

  it('ignores fields outside the profile', async () => {
    const {client, user} = await createTestUser(context, {emailConfirmed: false});

    const {body} = await client.put('/me', {email: 'other@example.com', emailConfirmed: true});

    expect(body).toMatchObject({email: user.email, emailConfirmed: false});
  });

  it('normalises a pasted registration number', async () => {
    const {client} = await createTestUser(context);

    const {body} = await client.put('/me', {registrationNo: ' den-000 765 4321'});

    expect(body.registrationNo).toBe('DEN0007654321');
  });

  it('returns a date unchanged in a time zone east of UTC', async () => {
    const {client} = await createTestUser(context);

    const {body} = await client.put('/me', {firstRegistrationDate: '2025-12-01'});

    expect(body.firstRegistrationDate).toBe('2025-12-01');
  });

  it('clears the first registration date with null', async () => {
    const {client} = await createTestUser(context, {firstRegistrationDate: '2026-03-01'});

    const {body} = await client.put('/me', {firstRegistrationDate: null});

    expect(body.firstRegistrationDate).toBeNull();
  });

  it.each([
    ['fullName', '  '],
    ['fullName', 'x'.repeat(121)],
    ['fullName', 'Mia\0Tran'],
    ['fullName', 'Mia \ud83d'],
    ['profession', 'pilot'],
    ['division', 7],
    ['registrationNo', 'DEN123'],
    ['registrationExpiry', '2027-02-30'],
    ['firstRegistrationDate', '2027-01-12'],
  ])('names %s when its value is %j', async (field, value) => {
    const {client} = await createTestUser(context);

    const {status, body} = await client.put('/me', {[field]: value});

    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });
});

import {createHmac} from 'node:crypto';
import {expect, test} from 'vitest';
import {signQrPayload, verifyQrSignature} from './qrSignature.js';

const SECRET = 'example-secret';
const COURSE_ID = '3f2b8c1e-5a47-4d09-9c66-0e7d1b2a4f58';
const payload = signQrPayload({code: 'EVT-8F3K2', courseId: COURSE_ID, hours: 6.5, category: 'clinical'}, SECRET);

test('the signature is the hex HMAC-SHA256 of the fields, with hours to two decimals', () => {
  const message = `1|EVT-8F3K2|${COURSE_ID}|6.50|clinical`;
  expect(payload.sig).toBe(createHmac('sha256', SECRET).update(message).digest('hex'));
});

test('an upper-case signature is accepted', () => {
  expect(verifyQrSignature({...payload, sig: payload.sig.toUpperCase()}, SECRET)).toBe(true);
});

test.each([
  ['v', 2],
  ['code', 'EVT-8F3K3'],
  ['courseId', '00000000-0000-4000-8000-000000000000'],
  ['hours', 7],
  ['category', 'non_clinical'],
  ['sig', payload.sig.slice(0, 32)],
])('a payload with a changed %s is rejected', (field, value) => {
  expect(verifyQrSignature({...payload, [field]: value}, SECRET)).toBe(false);
});

test('a payload signed with another secret is rejected', () => {
  expect(verifyQrSignature(payload, 'another-secret')).toBe(false);
});

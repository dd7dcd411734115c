import {createHmac, timingSafeEqual} from 'node:crypto';

/** @typedef {{v: 1, code: string, courseId: string, hours: number, category: string, sig: string}} QrPayload */

function calculateSignature({v, code, courseId, hours, category}, secret) {
  const message = [v, code, courseId, hours.toFixed(2), category].join('|');
  return createHmac('sha256', secret).update(message).digest();
}

/** @returns {QrPayload} The JSON value that the provider portal encodes in a QR code. */
export function signQrPayload({code, courseId, hours, category}, secret) {
  const fields = {v: 1, code, courseId, hours, category};
  return {...fields, sig: calculateSignature(fields, secret).toString('hex')};
}

/** Compares `payload.sig` with the expected signature in constant time. */
export function verifyQrSignature(payload, secret) {
  const expectedSignature = calculateSignature(payload, secret);
  const signature = Buffer.from(payload.sig, 'hex');
  return signature.length === expectedSignature.length && timingSafeEqual(signature, expectedSignature);
}

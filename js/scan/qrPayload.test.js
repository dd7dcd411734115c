import {parseQrPayload} from './qrPayload';

const payload = {v: 1, code: 'EVT-8F3K2', courseId: 'course-1', hours: 6.5, category: 'clinical', sig: 'ab12'};

test.each([
  ['compact JSON', JSON.stringify(payload)],
  ['indented JSON with a byte order mark', `\ufeff${JSON.stringify(payload, null, 2)}\n`],
  ['JSON with an unsigned extra field', JSON.stringify({...payload, replaceActivityId: 'activity-1'})],
])('parseQrPayload returns the signed fields of %s', (_description, text) => {
  expect(parseQrPayload(text)).toEqual(payload);
});

test.each(['', 'https://example.com/menu', 'WIFI:S:Congress;;', '42', 'null', '[]', '{"v":1}'])(
  'parseQrPayload returns null for %p',
  text => {
    expect(parseQrPayload(text)).toBeNull();
  },
);

import {getEvidenceMimeType, getSharedFileName} from './fileTypes';

test.each([
  ['scan', 'application/pdf', 'application/pdf'],
  ['scan.PDF', 'application/octet-stream', 'application/pdf'],
  ['photo', 'image/jpg', 'image/jpeg'],
  ['photo.jpg', 'image/heif', 'image/heic'],
  ['notes.docx', 'application/msword', undefined],
  ['animation.gif', 'image/gif', undefined],
])('"%s" reported as %s has type %s', (fileName, mimeType, expectedMimeType) => {
  expect(getEvidenceMimeType({fileName, mimeType})).toBe(expectedMimeType);
});

test.each([
  ['Chứng chỉ (2026).pdf', 'Chứng chỉ (2026).pdf'],
  ['Certificate v1.2', 'Certificate v1.2.pdf'],
  ['certificate.JPG', 'certificate.pdf'],
  ['../../day 1/2: "CPR"?.pdf', 'day 1 2 CPR.pdf'],
  ['100% #1\n\u202Eexe.pdf', '100 1 exe.pdf'],
  ['...pdf', 'Evidence.pdf'],
])('a PDF named %j is shared as "%s"', (fileName, expectedName) => {
  expect(getSharedFileName({fileName, mimeType: 'application/pdf'})).toBe(expectedName);
});

test('a long name is shortened by whole characters to fit a file system', () => {
  expect(getSharedFileName({fileName: `${'🦷'.repeat(200)}.heic`, mimeType: 'image/heic'})).toBe(
    `${'🦷'.repeat(60)}.heic`,
  );
});

import {LIMITS} from 'cpd-rules';
import {checkPickedFiles} from './pickedFileChecks';

const buildFile = overrides => ({fileName: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 1000, ...overrides});

test('a file of exactly the size limit is accepted', () => {
  const file = buildFile({sizeBytes: LIMITS.evidenceFileBytes});

  expect(checkPickedFiles([file], 0)).toEqual({acceptedFiles: [file], refusals: []});
});

test.each([
  [{sizeBytes: LIMITS.evidenceFileBytes + 1}, 'file_too_large'],
  [{sizeBytes: 0}, 'file_empty'],
  [{fileName: 'a.docx', mimeType: 'application/msword'}, 'unsupported_file_type'],
])('a file with %j is refused as %s', (overrides, code) => {
  expect(checkPickedFiles([buildFile(overrides)], 0)).toMatchObject({acceptedFiles: [], refusals: [{code}]});
});

test('only accepted files count towards the limit', () => {
  const files = [buildFile({sizeBytes: 0}), buildFile({fileName: 'b.pdf'}), buildFile({fileName: 'c.pdf'})];

  expect(checkPickedFiles(files, LIMITS.evidenceFilesPerActivity - 1)).toMatchObject({
    acceptedFiles: [{fileName: 'b.pdf'}],
    refusals: [{code: 'file_empty'}, {code: 'evidence_limit_reached'}],
  });
});

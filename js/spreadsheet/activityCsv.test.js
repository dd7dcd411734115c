import Papa from 'papaparse';
import {buildActivity, buildEvidence, buildUser} from '../../test/builders';
import {renderActivityCsv} from './activityCsv';

const renderCsv = overrides => renderActivityCsv([buildActivity({endDate: '2026-03-14', ...overrides})], buildUser());
const readRow = overrides => Papa.parse(renderCsv(overrides), {header: true}).data[0];

test('the file has a byte order mark, headings and labelled values', () => {
  const evidence = [buildEvidence({fileName: 'a.pdf'}), buildEvidence({fileName: 'b.jpg'})];
  expect(renderCsv({hours: 1.25, category: 'non_clinical', verified: true, evidence})).toBe(
    '\uFEFFCycle,Start date,End date,Title,Provider,Type,Category,Hours,Verified,Evidence files,Learning outcome,Notes\r\n' +
      '2025–2028,2026-03-14,2026-03-14,Infection control update,Harbour Dental Education,Course,Non-clinical,1.25,Yes,a.pdf; b.jpg,,',
  );
});

test.each(['Crowns, "bridges"', 'First line\nSecond line', 'Điều trị 根管治疗'])('%j is read back unchanged', notes => {
  expect(readRow({notes}).Notes).toBe(notes);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1+1', '=1+1\nSecond line'])('%j is marked as text', title => {
  expect(readRow({title}).Title).toBe(`'${title}`);
});

import {buildActivity, buildUser} from '../../../test/builders';
import {getCvFileName} from './createCvPdf';
import {renderCvHtml} from './renderCvHtml';

function renderCv({user, ...overrides} = {}) {
  const defaults = {today: '2027-01-11', summary: '', qualifications: [], activities: []};
  return renderCvHtml({user: buildUser({registrationExpiry: '2027-11-30', ...user}), ...defaults, ...overrides});
}

test('typed markup stays text in every field', () => {
  const markup = '<img src=x>';
  const html = renderCv({
    user: {fullName: markup, email: markup},
    summary: markup,
    qualifications: [markup],
    activities: [buildActivity({title: markup, providerName: markup})],
  });
  expect(html).not.toContain('<img');
});

test('an empty section has no heading', () => {
  expect(renderCv()).not.toContain('<h2');
});

test('hours are totalled by the calendar year of the end date', () => {
  const activities = [
    buildActivity({endDate: '2026-12-31', hours: 1.25}),
    buildActivity({startDate: '2025-12-31', endDate: '2026-01-01', hours: 3}),
    buildActivity({endDate: '2025-12-30', hours: 1}),
  ];
  expect(renderCv({activities})).toMatch(/5\.25 hours in 3 activities.*2026<.*4\.25 hours.*2025<.*1 hour</s);
});

test('notes are never printed', () => {
  expect(renderCv({activities: [buildActivity({notes: 'Private note'})]})).not.toContain('Private note');
});

test('a passed registration expiry is left out', () => {
  expect(renderCv({today: '2027-12-01'})).not.toContain('Registered until');
});

test.each([
  ['Dr Đặng Thị Mai', 'CV-Dr-Dang-Thi-Mai.pdf'],
  ['../O’Brien', 'CV-O-Brien.pdf'],
  ['王芳', 'CV.pdf'],
])('the file for %s is %s', (fullName, expectedName) => {
  expect(getCvFileName(fullName)).toBe(expectedName);
});

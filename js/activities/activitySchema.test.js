import {activitySchema, stepHours, toActivityFields, toFormValues} from './activitySchema';

const TODAY = '2027-01-11';
const VALID_VALUES = toFormValues({title: 'CPR refresher', category: 'clinical', hours: 2}, TODAY);

function validateValues(overrides) {
  return activitySchema.validate({...VALID_VALUES, ...overrides}, {abortEarly: false, context: {latestDate: TODAY}});
}

const parseFields = overrides => toActivityFields(validateValues(overrides).value);

test.each([
  [{title: '  '}, 'title', 'Enter a title.'],
  [{title: 'a'.repeat(121)}, 'title', 'Keep this to 120 characters or fewer.'],
  [{providerName: 'a'.repeat(121)}, 'providerName', 'Keep this to 120 characters or fewer.'],
  [{learningOutcome: 'a'.repeat(4001)}, 'learningOutcome', 'Keep this to 4,000 characters or fewer.'],
  [{notes: 'a'.repeat(4001)}, 'notes', 'Keep this to 4,000 characters or fewer.'],
  [{category: null}, 'category', 'Choose a category.'],
  [{startDate: '2026-02-30'}, 'startDate', 'Choose a date.'],
  [{startDate: '2016-11-30'}, 'startDate', 'Choose a date from 1 Dec 2016 onwards.'],
  [{endDate: '2027-01-12'}, 'endDate', 'Dates can’t be in the future. Log the activity once it has ended.'],
  [{endDate: '2027-01-10'}, 'endDate', 'The end date can’t be before the start date.'],
  [{hours: ''}, 'hours', 'Enter the hours.'],
  [{hours: 'two'}, 'hours', 'Enter hours as a number, such as 2 or 1.5.'],
  [{hours: '0'}, 'hours', 'Hours must be more than 0.'],
  [{hours: '1.3'}, 'hours', 'Enter hours in quarters, such as 1.25 or 1.5.'],
  [{startDate: '2027-01-10', hours: '48.25'}, 'hours', 'These dates allow at most 48 h.'],
])('invalid values, case %#, give one message on their field', (overrides, field, message) => {
  expect(validateValues(overrides).error.details).toMatchObject([{path: [field], message}]);
});

test.each(['1.5', '1,5', '1:30', ' 1.5 h'])('hours typed as "%s" are saved as 1.5', hours => {
  expect(parseFields({hours}).hours).toBe(1.5);
});

test('a pasted title becomes one line and keeps its accents', () => {
  expect(parseFields({title: ' Café\0  study\nclub '}).title).toBe('Café study club');
});

test('notes keep their line breaks', () => {
  expect(parseFields({notes: 'First\nSecond\n'}).notes).toBe('First\nSecond');
});

test('blank optional text is saved as no text', () => {
  const overrides = {providerName: ' ', learningOutcome: '\n', notes: ''};

  expect(validateValues(overrides).error).toBeUndefined();
  expect(parseFields(overrides)).toMatchObject({providerName: '', learningOutcome: null, notes: null});
});

test.each([
  ['', 1, '0.25'],
  ['2', 1, '2.25'],
  ['1:30', -1, '1.25'],
  ['1.3', 1, '1.5'],
  ['1.3', -1, '1.25'],
  ['0.25', -1, '0.25'],
])('stepping "%s" in direction %d gives %s', (text, direction, expectedText) => {
  expect(stepHours(text, direction)).toBe(expectedText);
});

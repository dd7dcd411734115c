import {getOffsetShowingField} from './useFieldScrolling';

test.each([
  ['a visible field keeps the offset', {fieldTop: 200, fieldHeight: 80}, 100],
  ['a field behind the keyboard scrolls up to clear it', {fieldTop: 500, fieldHeight: 80}, 296],
  ['a field above the viewport scrolls down to its label', {fieldTop: 50, fieldHeight: 80}, 42],
  ['a field taller than the viewport shows its top', {fieldTop: 500, fieldHeight: 400}, 492],
])('%s', (_, field, expectedOffset) => {
  expect(getOffsetShowingField({offset: 100, viewportHeight: 300, ...field})).toBe(expectedOffset);
});

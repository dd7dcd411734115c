import {buildActivity} from '../../test/builders';
import {createActivitySearch} from './activityFilters';

const ACTIVITY = buildActivity({title: 'Children’s dentistry', providerName: 'Nguyễn Study Club'});

test.each(['', '  ', 'CHILDREN', "children's", 'nguyen', 'club dentistry'])('searching "%s" matches', searchText => {
  expect(createActivitySearch()([ACTIVITY], searchText)).toEqual([ACTIVITY]);
});

test.each(['club implants', '.*'])('searching "%s" does not match', searchText => {
  expect(createActivitySearch()([ACTIVITY], searchText)).toEqual([]);
});

test('an edited activity is searched by its new title', () => {
  const searchActivities = createActivitySearch();
  searchActivities([ACTIVITY], 'children');

  expect(searchActivities([{...ACTIVITY, title: 'Implants'}], 'implants')).toHaveLength(1);
});

test('an activity is normalised before the first keystroke, and not again', () => {
  const getTitle = jest.fn(() => 'Implants');
  const activities = [Object.defineProperty({...ACTIVITY}, 'title', {get: getTitle})];
  const searchActivities = createActivitySearch();
  searchActivities(activities, '');
  getTitle.mockClear();

  ['i', 'im', 'imp'].forEach(searchText => searchActivities(activities, searchText));

  expect(getTitle).not.toHaveBeenCalled();
});

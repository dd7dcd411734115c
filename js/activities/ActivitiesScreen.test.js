import {act, screen, within} from '@testing-library/react-native';
import {getCycleForDate} from 'cpd-rules';
import {PREVIOUS_CYCLE, renderActivityList, TODAY} from '../../test/activityScreens';
import {buildActivity, buildEvidence} from '../../test/builders';
import {waitForever} from '../../test/fakeApi';
import {renderApp} from '../../test/renderApp';
import {enterText, pressButton} from '../../test/userActions';
import {formatCycleYears} from '../strings/format';

const SEARCH_LABEL = 'Search title or provider';
const ACTIVITIES = [
  buildActivity({
    title: 'Course: team leadership',
    category: 'non_clinical',
    endDate: getCycleForDate(TODAY).startDate,
    createdAt: '2020-01-01T00:00:00.000Z',
    hours: 1,
  }),
  buildActivity({
    title: 'Course: endodontics',
    providerName: 'Café Dental',
    verified: true,
    evidence: [buildEvidence()],
  }),
  buildActivity({title: 'Course: implants', endDate: PREVIOUS_CYCLE.endDate}),
];

function listTitles() {
  const rows = within(screen.getByTestId('activity-list')).queryAllByText(/^Course: /);
  return rows.map(row => row.props.children.replace('Course: ', ''));
}

async function selectFilter(name, option) {
  await pressButton(name);
  await pressButton(option, 'radio');
}

function refreshList() {
  return act(() => screen.getByTestId('activity-list').props.refreshControl.props.onRefresh());
}

test('lists the current cycle, newest first, with its total', async () => {
  await renderActivityList({activities: ACTIVITIES});

  expect(listTitles()).toEqual(['endodontics', 'team leadership']);
  expect(screen.getByText('2 activities · 3 h')).toBeOnTheScreen();
});

test('each row says whether it is verified or manual, and whether it has evidence', async () => {
  await renderActivityList({activities: ACTIVITIES});

  const verifiedRow = screen.getByRole('button', {name: /endodontics/});
  expect(verifiedRow).toHaveTextContent(/Verified/);
  expect(within(verifiedRow).getByLabelText('1 file')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /team leadership/})).toHaveTextContent(/ManualNo evidence$/);
});

test('a row shows that it is not backed up until the phone reconnects', async () => {
  const {setOnline} = await renderActivityList({isOnline: false, activities: [buildActivity({syncState: 'pending'})]});
  expect(screen.getByText('Not backed up yet')).toBeOnTheScreen();

  await setOnline(true);

  expect(screen.queryByText('Not backed up yet')).toBeNull();
});

test.each([
  [/^Cycle/, formatCycleYears(PREVIOUS_CYCLE), ['implants']],
  [/^Cycle/, 'All cycles', ['endodontics', 'team leadership', 'implants']],
  ['Category', 'Non-clinical', ['team leadership']],
  ['Evidence', 'With evidence', ['endodontics']],
  ['Evidence', 'Without evidence', ['team leadership']],
])('the filter %s set to "%s" lists %j', async (name, option, expectedTitles) => {
  await renderActivityList({activities: ACTIVITIES});

  await selectFilter(name, option);

  expect(listTitles()).toEqual(expectedTitles);
});

describe('search', () => {
  test('matches the provider, ignoring case and accents', async () => {
    await renderActivityList({activities: ACTIVITIES});

    await enterText(SEARCH_LABEL, 'CAFE');

    expect(listTitles()).toEqual(['endodontics']);
  });

  test('without results names the search and the filters, and offers to clear them', async () => {
    await renderActivityList({activities: ACTIVITIES});
    await selectFilter('Category', 'Non-clinical');

    await enterText(SEARCH_LABEL, 'veneers');
    expect(screen.getByText(/^Nothing matches “veneers”\.\s.* · Non-clinical$/)).toBeOnTheScreen();
    await pressButton('Clear search and filters');

    expect(listTitles()).toHaveLength(2);
  });

  test('offers matches in other cycles', async () => {
    await renderActivityList({activities: ACTIVITIES});

    await enterText(SEARCH_LABEL, 'implants');
    await pressButton('Show 1 match in other cycles');

    expect(listTitles()).toEqual(['implants']);
  });

  test('renders only a window of a long logbook', async () => {
    const activities = Array.from({length: 2000}, (_, index) => buildActivity({title: `Course: ${index}`}));
    await renderActivityList({activities});

    await enterText(SEARCH_LABEL, 'course');

    expect(screen.getByText('2,000 activities · 4,000 h')).toBeOnTheScreen();
    expect(listTitles().length).toBeLessThan(50);
  });
});

describe('links from the audit check', () => {
  const activities = [
    buildActivity({title: 'Course: first', providerName: ''}),
    buildActivity({title: 'Course: second', providerName: ''}),
    buildActivity({title: 'Course: complete', evidence: [buildEvidence()]}),
  ];

  async function openFinding(name) {
    await pressButton('Reports', 'tab');
    await pressButton(name);
  }

  test('selected activities are labelled, and "Show all" clears the selection', async () => {
    await renderApp({activities});

    await openFinding(/have no provider/);
    expect(screen.getByText('No provider')).toBeOnTheScreen();
    expect(listTitles().sort()).toEqual(['first', 'second']);
    await pressButton('Show all');

    expect(listTitles()).toHaveLength(3);
  });

  test('the same link works again, replacing the search and filters set since', async () => {
    await renderApp({activities});
    await openFinding(/have no evidence/);
    await selectFilter('Evidence: Without evidence', 'With evidence');
    await enterText(SEARCH_LABEL, 'complete');

    await openFinding(/have no evidence/);

    expect(listTitles().sort()).toEqual(['first', 'second']);
  });

  test('a cleared link does not return with the tab', async () => {
    await renderApp({activities});
    await openFinding(/have no provider/);
    await pressButton('Show all');

    await pressButton('Dashboard', 'tab');
    await pressButton('Activities', 'tab');

    expect(listTitles()).toHaveLength(3);
  });
});

describe('without rows', () => {
  test('an empty logbook offers to add an activity', async () => {
    await renderActivityList();

    await pressButton('Add activity');

    expect(screen.getByRole('heading', {name: 'Add activity'})).toBeOnTheScreen();
  });

  test('an empty cycle offers the other cycles', async () => {
    await renderActivityList({activities: [ACTIVITIES[2]]});

    await pressButton('Show all cycles');

    expect(listTitles()).toEqual(['implants']);
  });

  test('the first pull shows a skeleton, not an empty logbook', async () => {
    await renderActivityList({hasPulled: false, routes: {'GET /sync': waitForever}});

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('No activities yet')).toBeNull();
  });

  test('being offline before the first pull says that the logbook has not arrived', async () => {
    await renderActivityList({hasPulled: false, isOnline: false, activities: ACTIVITIES});

    expect(screen.getByText('Your logbook isn’t here yet')).toBeOnTheScreen();
  });
});

describe('pull to refresh', () => {
  test('fetches another phone’s activity', async () => {
    const {api} = await renderActivityList();
    api.database.putActivity(ACTIVITIES[1]);

    await refreshList();

    expect(listTitles()).toEqual(['endodontics']);
  });

  test('says so when the server is unreachable', async () => {
    await renderActivityList({isOnline: false, activities: ACTIVITIES});

    await refreshList();

    expect(screen.getByText(/^Couldn’t refresh/)).toBeOnTheScreen();
  });
});

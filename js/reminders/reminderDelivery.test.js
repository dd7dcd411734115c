import {areItemsEqual, planDelivery} from './reminderDelivery';

const KEY = 'shortfall:2028-11-30:90';
const getTime = time => Date.parse(`2028-09-01T${time}+10:00`);
const buildReminder = (time, title = '50 hours outstanding') => ({
  key: KEY,
  kind: 'shortfall',
  fireAt: getTime(time),
  title,
  body: 'Body',
});
const toNotification = ({key, fireAt, title, body}) => ({id: key, fireAt, title, body});
const REMINDER = buildReminder('09:00');
const SCHEDULED_STATE = {scheduled: [toNotification(REMINDER)], ledger: [REMINDER]};
const NO_CHANGE = {idsToCancel: [], toSchedule: [], toDisplay: []};

function planDeliveryAt(time, overrides) {
  const defaults = {plan: [REMINDER], isPermitted: true, scheduled: [], ledger: [], storedItems: [], dismissedKeys: []};
  return planDelivery({now: getTime(time), ...defaults, ...overrides});
}

test('an unchanged notification is left alone', () => {
  expect(planDeliveryAt('08:00', SCHEDULED_STATE)).toMatchObject(NO_CHANGE);
});

test('a notification whose text changed is scheduled again', () => {
  const plan = [buildReminder('09:00', '48 hours outstanding')];
  expect(planDeliveryAt('08:00', {...SCHEDULED_STATE, plan}).toSchedule).toEqual(plan);
});

test('a reminder due on an earlier day is not displayed', () => {
  const plan = [{...REMINDER, fireAt: Date.parse('2028-08-31T09:00+10:00')}];
  expect(planDeliveryAt('08:00', {plan})).toMatchObject(NO_CHANGE);
});

test('a notification that the system fired is marked sent, and not displayed again', () => {
  expect(planDeliveryAt('10:00', {ledger: [REMINDER]})).toMatchObject({...NO_CHANGE, items: [{key: KEY, sent: true}]});
});

test('a notification that the system is about to fire is left to it', () => {
  expect(planDeliveryAt('09:00:20', SCHEDULED_STATE)).toMatchObject(NO_CHANGE);
});

test('a notification that the system holds back is cancelled and displayed', () => {
  expect(planDeliveryAt('10:00', SCHEDULED_STATE)).toMatchObject({idsToCancel: [KEY], toDisplay: [REMINDER]});
});

test('a reminder that another phone sent is cancelled', () => {
  const storedItems = [{...REMINDER, sent: true}];
  expect(planDeliveryAt('08:00', {...SCHEDULED_STATE, storedItems}).idsToCancel).toEqual([KEY]);
});

test('a sent reminder stays stored after it leaves the plan', () => {
  const storedItems = [{...REMINDER, sent: true}];
  expect(planDeliveryAt('10:00', {plan: [], storedItems}).items).toMatchObject([{key: KEY, sent: true}]);
});

test('the stored list stays within the server’s 200 items', () => {
  const storedItems = Array.from({length: 200}, (_, index) => ({...REMINDER, key: `sent:${index}`, sent: true}));
  expect(planDeliveryAt('08:00', {storedItems}).items.length).toBeLessThanOrEqual(200);
});

test('after permission is withdrawn, a passed notification does not count as sent', () => {
  const {items} = planDeliveryAt('10:00', {ledger: [REMINDER], isPermitted: false});
  expect(items).toMatchObject([{key: KEY, sent: false}]);
});

describe('after a time zone change', () => {
  test('a pending notification moves to the new 9 am', () => {
    const plan = [buildReminder('11:00')];
    expect(planDeliveryAt('08:00', {...SCHEDULED_STATE, plan}).toSchedule).toEqual(plan);
  });

  test('a fired notification is not repeated at the new 9 am', () => {
    expect(planDeliveryAt('10:00', {ledger: [REMINDER], plan: [buildReminder('11:00')]})).toMatchObject(NO_CHANGE);
  });

  test('a pending notification is displayed at once when the new 9 am has passed', () => {
    const plan = [buildReminder('07:00')];
    expect(planDeliveryAt('08:00', {...SCHEDULED_STATE, plan})).toMatchObject({idsToCancel: [KEY], toDisplay: plan});
  });
});

test('items are equal whatever their order and server ids', () => {
  const items = ['first', 'second'].map(key => ({key, kind: 'shortfall', fireAt: '2028-09-01T00:00:00Z', sent: false}));
  expect(areItemsEqual(items, items.map(item => ({id: item.key, ...item})).reverse())).toBe(true);
});

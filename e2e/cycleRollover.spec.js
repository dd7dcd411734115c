const {addDays, getCycleForDate, getYear} = require('cpd-rules');
const {test, expect, expectAccessible, getDate} = require('./fixtures');

const cycle = getCycleForDate(getDate());
const nextCycle = getCycleForDate(addDays(cycle.endDate, 1));

function getCycleDates({startDate, endDate}) {
  return `1 Dec ${getYear(startDate)} – 30 Nov ${getYear(endDate)}`;
}

for (const [timeZone, utcOffset] of [
  ['Australia/Perth', '+08:00'],
  ['Australia/Sydney', '+11:00'],
]) {
  test(`the cycle rolls over at local midnight in ${timeZone}, offline`, async ({page, phone, api}) => {
    await phone.setTimeZone(timeZone);
    await phone.setTime(`${cycle.endDate}T23:58:00${utcOffset}`);
    await phone.openApp({user: await api.createUser({activities: [{hours: 6}]})});
    await expect(page.getByRole('img', {name: '6 of 60 hours logged'})).toBeVisible();
    await expect(page.getByText(getCycleDates(cycle))).toBeVisible();

    await phone.goOffline();
    await phone.setTime(`${nextCycle.startDate}T00:00:01${utcOffset}`);
    await phone.resumeApp();

    await expect(page.getByText(getCycleDates(nextCycle))).toBeVisible();
    await expect(page.getByRole('img', {name: '0 of 60 hours logged'})).toBeVisible();
    await expect(page.getByText('You logged 6 of 60 hours. It ended 54 hours short.')).toBeVisible();
    await expectAccessible(page);
  });
}

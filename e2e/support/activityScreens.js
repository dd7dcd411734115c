/** Steps on the activity and evidence screens that several specs share. */

function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).click();
}

function openActivitiesTab(page) {
  return page.getByRole('tab', {name: 'Activities'}).click();
}

async function openActivity(page, title) {
  await openActivitiesTab(page);
  await page.getByTestId('activity-list').getByRole('button', {name: title}).click();
  await page.getByRole('heading', {name: title}).waitFor();
}

/** Picks `files` (`{name, mimeType, buffer}`) on the open form or detail screen. */
async function attachFiles({page, phone}, files) {
  await pressButton(page, 'Add evidence');
  await phone.pickFiles(files, () => pressButton(page, 'Choose a file'));
}

module.exports = {attachFiles, openActivitiesTab, openActivity, pressButton};

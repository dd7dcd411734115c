/** Steps on the Reports tab and its previews that several specs share. */
const {pressButton} = require('./activityScreens');
const {readPdf} = require('./pdf');

function openReportsTab(page) {
  return page.getByRole('tab', {name: 'Reports'}).click();
}

/** Launches the app with `phone.openApp`'s options and opens the Reports tab. */
async function openReports({page, phone}, options) {
  await phone.openApp(options);
  await openReportsTab(page);
}

async function openCvEditor({page, phone}, options) {
  await openReports({page, phone}, options);
  await pressButton(page, /Create CV/);
}

async function selectCycle(page, years) {
  await pressButton(page, /^Cycle: /);
  await page.getByRole('radio', {name: years}).click();
}

/** Shares the previewed PDF, and resolves to its `name` with `readPdf`'s result. */
async function sharePdf({page, phone}) {
  const {name, buffer} = await phone.getSharedFile(() => pressButton(page, 'Share PDF'));
  return {name, ...(await readPdf(buffer))};
}

module.exports = {openCvEditor, openReports, openReportsTab, selectCycle, sharePdf};

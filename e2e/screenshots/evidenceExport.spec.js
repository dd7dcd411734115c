const {buildCertificatePdf, buildProgramPhoto} = require('../support/evidenceFiles');
const {pressButton} = require('../support/activityScreens');
const {openReports} = require('../support/reportScreens');
const {expect, expectAccessible, test} = require('./fixtures');

const POLL_URL = '**/api/evidence-exports/*';
const EXPORT_TIMEOUT = {timeout: 90000};

async function openEvidencedReports({page, phone, api}) {
  const activities = [
    {title: 'Medical emergencies in the dental chair', files: [await buildCertificatePdf()]},
    {
      title: 'Restorative dentistry conference',
      files: [await buildCertificatePdf({name: 'Chứng nhận tham dự.pdf', pageCount: 2}), await buildProgramPhoto(page)],
    },
  ];
  const user = await api.createUser({activities});
  await openReports({page, phone}, {user});
  return user.activities.flatMap(activity => activity.evidence);
}

function startExport(page) {
  return pressButton(page, /^Export with/);
}

/** Replaces fields of the server's answer to each poll with `getChanges(answer)`. */
function changePolls(page, getChanges) {
  return page.route(POLL_URL, async route => {
    if (route.request().method() !== 'GET') {
      return route.continue();
    }
    const answer = await (await route.fetch()).json();
    return route.fulfill({json: {...answer, ...getChanges(answer)}});
  });
}

test('progress, failure and offline', async ({page, phone, api, capture}) => {
  await openEvidencedReports({page, phone, api});
  let status = 'running';
  await changePolls(page, () => ({status, processedFileCount: 11, fileCount: 31}));
  await startExport(page);
  await expect(page.getByText('Adding file 12 of 31')).toBeVisible(EXPORT_TIMEOUT);
  await capture('progress');

  status = 'failed';
  await expect(page.getByText('Couldn’t finish the export')).toBeVisible();
  await capture('failed');

  await phone.goOffline();
  await pressButton(page, 'Retry');
  await expect(page.getByText('This export needs a connection')).toBeVisible();
  await capture('offline');
});

test('one PDF', async ({page, phone, api, capture}) => {
  await openEvidencedReports({page, phone, api});
  await startExport(page);
  await expect(page.getByText('Page 1 of 6')).toBeVisible(EXPORT_TIMEOUT);
  await capture('preview');
});

test('parts with problems', async ({page, phone, api, capture}) => {
  const evidence = await openEvidencedReports({page, phone, api});
  await changePolls(page, ({parts}) => ({
    parts: [1, 2, 3].map(partNumber => ({
      fileName: parts[0]?.fileName.replace('.pdf', `-part-${partNumber}-of-3.pdf`),
      oversizedEvidenceId: partNumber === 2 ? evidence[0].id : null,
    })),
    omittedFiles: [
      {evidenceId: evidence[1].id, reason: 'unreadable'},
      {evidenceId: evidence[2].id, reason: 'not_uploaded'},
    ],
  }));
  await page.route(`${POLL_URL}/parts/*`, route => route.continue({url: route.request().url().replace(/\d+$/, '1')}));
  await startExport(page);
  await expect(page.getByText('Page 1 of 6')).toBeVisible(EXPORT_TIMEOUT);
  await capture('parts');
  await expectAccessible(page);

  await pressButton(page, 'See why');
  await capture('omitted-files');
  await expectAccessible(page);
});

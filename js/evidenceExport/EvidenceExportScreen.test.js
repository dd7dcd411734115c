import {act, screen} from '@testing-library/react-native';
import {buildActivity, buildEvidence} from '../../test/builders';
import {failWithNetworkError, replyError, waitForever} from '../../test/fakeApi';
import {findShareButton, listExportPaths, openReports} from '../../test/reportScreens';
import {pressButton} from '../../test/userActions';
import {flushPromises} from '../../test/renderApp';
import {MAX_REQUEST_ATTEMPTS, POLL_INTERVAL_MS, RETRY_DELAY_MS} from './runEvidenceExport';

const CREATE_ROUTE = 'POST /evidence-exports';
const POLL_ROUTE = 'GET /evidence-exports/:id';
const PART_ROUTE = 'GET /evidence-exports/:id/parts/:partNumber';
const DELETE_ROUTE = 'DELETE /evidence-exports/:id';
const UPLOAD_ROUTE = 'POST /activities/:id/evidence';

const certificate = buildEvidence({fileName: 'Certificate.pdf'});
const course = buildActivity({title: 'Rotary endodontics', endDate: '2026-12-04', evidence: [certificate]});

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-11T01:00:00Z'), advanceTimers: true}));
afterEach(() => jest.useRealTimers());

function replyWithExport(overrides) {
  return ({params}) => ({
    id: params.id,
    status: 'ready',
    fileCount: 1,
    processedFileCount: 1,
    parts: [{fileName: 'CPD-evidence.pdf', oversizedEvidenceId: null}],
    omittedFiles: [],
    ...overrides,
  });
}

async function advanceTime(delayMs) {
  await act(() => jest.advanceTimersByTimeAsync(delayMs));
  await flushPromises();
}

function openReportsWithExportRoutes({routes, ...options} = {}) {
  return openReports({
    activities: [course],
    routes: {
      [CREATE_ROUTE]: replyWithExport({status: 'queued'}),
      [POLL_ROUTE]: replyWithExport(),
      [PART_ROUTE]: ({params}) => `part ${params.partNumber}`,
      [DELETE_ROUTE]: () => undefined,
      ...routes,
    },
    ...options,
  });
}

/** Resolves after the first poll, when the export gets that far. */
async function pressExportButton(name = /^Export with \d+ evidence/) {
  await pressButton(name);
  await advanceTime(0);
  await advanceTime(POLL_INTERVAL_MS);
}

async function startExport(options) {
  const app = await openReportsWithExportRoutes(options);
  await pressExportButton();
  return app;
}

function getManifest(api) {
  return JSON.parse(api.getRequests(CREATE_ROUTE)[0].body.manifest);
}

describe('the request', () => {
  it('numbers the activities of the cycle as the summary does', async () => {
    const {api} = await startExport({
      activities: [
        course,
        buildActivity({endDate: '2026-02-14'}),
        buildActivity({endDate: '2024-06-01', evidence: [buildEvidence()]}),
      ],
    });

    expect(getManifest(api)).toEqual({
      cycleStartDate: '2025-12-01',
      activities: [
        {
          number: 2,
          title: course.title,
          evidence: [{id: certificate.id, fileName: 'Certificate.pdf', isUploaded: true}],
        },
      ],
    });
  });

  it('includes an activity that another phone has just added', async () => {
    const {api} = await openReportsWithExportRoutes();
    api.database.putActivity(buildActivity({endDate: '2026-02-14'}));

    await pressExportButton();

    expect(getManifest(api).activities[0].number).toBe(2);
  });

  it('follows the pending uploads', async () => {
    const {api} = await openReportsWithExportRoutes({
      activities: [buildActivity({endDate: '2026-12-04', evidence: [buildEvidence({uploadState: 'pending'})]})],
      routes: {[UPLOAD_ROUTE]: () => replyError(503, 'service_unavailable')},
    });
    api.resetRoute(UPLOAD_ROUTE);

    await pressExportButton();

    expect(getManifest(api).activities[0].evidence[0].isUploaded).toBe(true);
  });

  it('lists a file whose upload the server rejects', async () => {
    const {api} = await startExport({
      activities: [buildActivity({endDate: '2026-12-04', evidence: [buildEvidence({uploadState: 'pending'})]})],
      routes: {[UPLOAD_ROUTE]: () => replyError(422, 'pdf_damaged')},
    });

    expect(getManifest(api).activities[0].evidence[0].isUploaded).toBe(false);
  });
});

describe('the progress', () => {
  it.each([
    ['Waiting to start', {[POLL_ROUTE]: replyWithExport({status: 'queued', processedFileCount: 0})}],
    [
      'Adding file 12 of 31',
      {[POLL_ROUTE]: replyWithExport({status: 'running', processedFileCount: 11, fileCount: 31})},
    ],
    ['Numbering the pages', {[POLL_ROUTE]: replyWithExport({status: 'running'})}],
    ['Downloading your PDF', {[PART_ROUTE]: waitForever}],
  ])('says “%s”', async (message, routes) => {
    await startExport({routes});

    expect(screen.getByRole('progressbar', {name: message})).toBeOnTheScreen();
  });

  it('counts the uploads', async () => {
    const evidence = [buildEvidence({uploadState: 'pending'}), buildEvidence({uploadState: 'pending'})];

    await startExport({
      activities: [buildActivity({endDate: '2026-12-04', evidence})],
      routes: {[UPLOAD_ROUTE]: waitForever},
    });

    expect(screen.getByRole('progressbar', {name: 'Uploading file 1 of 2'})).toBeOnTheScreen();
  });
});

describe('Cancel', () => {
  it('deletes the export on the server, even before its creation was answered', async () => {
    const {api} = await startExport({routes: {[CREATE_ROUTE]: waitForever}});

    await pressButton('Cancel');

    expect(api.getRequests(DELETE_ROUTE)[0].params.id).toBe(api.getRequests(CREATE_ROUTE)[0].body.id);
  });

  it('stops the polling', async () => {
    const {api} = await startExport({routes: {[POLL_ROUTE]: replyWithExport({status: 'running'})}});
    await pressButton('Cancel');
    const pollCount = api.getRequests(POLL_ROUTE).length;

    await advanceTime(3 * POLL_INTERVAL_MS);

    expect(api.getRequests(POLL_ROUTE)).toHaveLength(pollCount);
  });
});

describe('the preview', () => {
  const parts = ['part-1-of-2.pdf', 'part-2-of-2.pdf'].map(fileName => ({fileName, oversizedEvidenceId: null}));
  const omission = {
    [POLL_ROUTE]: replyWithExport({omittedFiles: [{evidenceId: certificate.id, reason: 'unreadable'}]}),
  };

  it('shares all parts together, under the server’s names', async () => {
    const {services} = await startExport({routes: {[POLL_ROUTE]: replyWithExport({parts})}});

    await pressButton('Share 2 PDFs');

    const {paths} = services.share.getCalls()[0];
    expect(paths.map(path => [path.split('/').pop(), String(services.files.readBytes(path))])).toEqual([
      ['part-1-of-2.pdf', 'part 1'],
      ['part-2-of-2.pdf', 'part 2'],
    ]);
  });

  it('deletes the server’s copy once the parts are on the phone', async () => {
    const {api} = await startExport();

    expect(api.getRequests(DELETE_ROUTE)).toHaveLength(1);
  });

  it('removes the files from the phone when it closes', async () => {
    const {services} = await startExport();

    await pressButton('Back');

    expect(listExportPaths(services)).toEqual([]);
  });

  it('keeps shared files when it closes', async () => {
    const {services} = await startExport();
    await pressButton('Share PDF');

    await pressButton('Back');

    expect(listExportPaths(services)).toContain(services.share.getCalls()[0].paths[0]);
  });

  it('says which part is over the limit, and why', async () => {
    const oversizedParts = [parts[0], {...parts[1], oversizedEvidenceId: certificate.id}];

    await startExport({routes: {[POLL_ROUTE]: replyWithExport({parts: oversizedParts})}});

    expect(screen.getByText('Part 2 is over 10 MB')).toBeOnTheScreen();
    expect(screen.getByText(/One page of “Certificate.pdf”/)).toBeOnTheScreen();
  });

  it('names a file that is not included', async () => {
    await startExport({routes: omission});

    expect(screen.getByText('The index marks “Certificate.pdf” as not included.')).toBeOnTheScreen();
  });

  it('leads from the reason for an omission to the activity', async () => {
    await startExport({routes: omission});
    await pressButton('See why');

    await pressButton(/couldn’t be turned into pages/);

    expect(screen.getByRole('button', {name: /^Add evidence/})).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('explains that the export needs a connection', async () => {
    await startExport({isOnline: false});

    expect(screen.getByText('This export needs a connection')).toBeOnTheScreen();
  });

  it('offers the summary', async () => {
    await startExport({isOnline: false});

    await pressButton('Export summary only');

    expect(await findShareButton()).toBeOnTheScreen();
  });

  it('exports on Retry once the connection is back', async () => {
    const {setOnline} = await startExport({isOnline: false});
    await setOnline(true);

    await pressExportButton('Retry');

    expect(await findShareButton()).toBeOnTheScreen();
  });
});

describe('a failure', () => {
  it('of one poll does not end the export', async () => {
    const {api} = await startExport({routes: {[POLL_ROUTE]: failWithNetworkError}});
    api.setRoute(POLL_ROUTE, replyWithExport());

    await advanceTime(RETRY_DELAY_MS);

    expect(await findShareButton()).toBeOnTheScreen();
  });

  it.each([
    ['the assembly', {[POLL_ROUTE]: replyWithExport({status: 'failed'})}, 'Couldn’t finish the export'],
    ['the request', {[CREATE_ROUTE]: () => replyError(500, 'internal_error')}, 'Couldn’t finish the export'],
    ['every poll', {[POLL_ROUTE]: failWithNetworkError}, 'This export needs a connection'],
    ['every download', {[PART_ROUTE]: failWithNetworkError}, 'Couldn’t save the export'],
  ])('of %s is explained', async (description, routes, expectedTitle) => {
    await startExport({routes});

    for (let attemptNumber = 1; attemptNumber < MAX_REQUEST_ATTEMPTS; attemptNumber++) {
      await advanceTime(RETRY_DELAY_MS);
    }

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('to write the summary points to the phone’s storage', async () => {
    const {services} = await openReportsWithExportRoutes();
    services.files.setFull(true);

    await pressExportButton();

    expect(screen.getByText(/your phone’s free storage/)).toBeOnTheScreen();
  });
});

import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildActivity, buildEvidence} from '../../test/builders';
import {waitForever} from '../../test/fakeApi';
import {flushPromises} from '../../test/renderApp';
import {findShareButton, getPrintedHtml, listExportPaths, openReports} from '../../test/reportScreens';
import {pressButton} from '../../test/userActions';
import {EXPORT_SYNC_TIMEOUT_MS} from './syncBeforeExport';

const FILE_NAME = 'CPD-summary-2025-2028-DEN0001234567.pdf';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-11T09:00:00+11:00'), advanceTimers: true}));
afterEach(() => jest.useRealTimers());

async function exportPdf() {
  await pressButton('Export PDF');
  await findShareButton();
}

async function openPreview(options) {
  const app = await openReports(options);
  await exportPdf();
  return app;
}

/** Makes conversions wait, and returns the function that lets them finish. */
function pauseConversions({pdfGenerator}) {
  const {generatePdf} = pdfGenerator;
  let resume;
  const resumed = new Promise(resolve => (resume = resolve));
  pdfGenerator.generatePdf = options => resumed.then(() => generatePdf(options));
  return resume;
}

describe('generating', () => {
  test('shows progress, then the file', async () => {
    const {services} = await openReports();
    const resumeConversions = pauseConversions(services);

    await pressButton('Export PDF');
    expect(screen.getByRole('progressbar', {name: 'Preparing your PDF…'})).toBeOnTheScreen();

    resumeConversions();
    expect(await screen.findByText(FILE_NAME)).toBeOnTheScreen();
    expect(services.pdfViewer.getProps().path).toBe(listExportPaths(services)[0]);
  });

  test('converts once after a double tap', async () => {
    const {services} = await openReports();
    const exportButton = screen.getByRole('button', {name: 'Export PDF'});

    fireEvent.press(exportButton);
    fireEvent.press(exportButton);
    await flushPromises();
    await findShareButton();

    expect(services.pdfGenerator.getCalls()).toHaveLength(1);
  });

  test('retries after a failure', async () => {
    const {services} = await openReports();
    services.files.setFull(true);
    await pressButton('Export PDF');
    expect(await screen.findByText('Couldn’t create the PDF')).toBeOnTheScreen();

    services.files.setFull(false);
    await pressButton('Retry');

    expect(await findShareButton()).toBeOnTheScreen();
  });

  test('keeps the registration number out of the crash report', async () => {
    const {services} = await openReports();
    const recordError = jest.spyOn(services.crashReporter, 'recordError');
    services.pdfGenerator.setError(new Error(`cannot write ${FILE_NAME}`));

    await pressButton('Export PDF');
    await screen.findByText('Couldn’t create the PDF');

    expect(recordError.mock.calls).toEqual([[new Error('export failed with Error')]]);
  });
});

describe('completeness', () => {
  test('first picks up a change from another phone', async () => {
    const {services, api} = await openReports();
    api.database.putActivity(buildActivity({title: 'From another phone'}));

    await exportPdf();

    expect(getPrintedHtml(services)).toContain('From another phone');
    expect(screen.queryByText(/Includes everything on this phone/)).toBeNull();
  });

  test('prints once when the sync changes nothing', async () => {
    const {services} = await openPreview({activities: [buildActivity()]});

    expect(services.pdfGenerator.getCalls()).toHaveLength(1);
  });

  test('includes unsynced entries offline, and says what it cannot include', async () => {
    const activities = [buildActivity({title: 'Saved offline', syncState: 'pending'})];

    const {services} = await openPreview({isOnline: false, activities});

    expect(getPrintedHtml(services)).toContain('Saved offline');
    expect(screen.getByText(/its changes since .+ are missing/)).toBeOnTheScreen();
  });

  test('stops waiting for a stalled sync', async () => {
    const {api} = await openReports();
    api.setRoute('GET /sync', waitForever);
    await pressButton('Export PDF');
    expect(screen.getByRole('progressbar', {name: 'Preparing your PDF…'})).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(EXPORT_SYNC_TIMEOUT_MS));

    expect(await screen.findByText(/Includes everything on this phone/)).toBeOnTheScreen();
  });

  test('makes no PDF until the first pull has finished', async () => {
    const activities = [buildActivity({title: 'Only on the server'})];
    const {services, setOnline} = await openReports({isOnline: false, hasPulled: false, activities});
    await pressButton('Export PDF');
    expect(screen.getByText('Your logbook hasn’t reached this phone')).toBeOnTheScreen();
    expect(services.pdfGenerator.getCalls()).toEqual([]);

    const resumeConversions = pauseConversions(services);
    await setOnline(true);
    resumeConversions();
    await findShareButton();

    expect(getPrintedHtml(services)).toContain('Only on the server');
  });

  test('says that a running first pull is still downloading', async () => {
    await openReports({hasPulled: false, routes: {'GET /sync': waitForever}});
    await pressButton('Export PDF');
    expect(screen.getByText('Your logbook is still downloading')).toBeOnTheScreen();
  });

  test('says so when Retry of the first pull fails', async () => {
    await openReports({isOnline: false, hasPulled: false});
    await pressButton('Export PDF');
    await pressButton('Retry');
    expect(screen.getByText(/^Couldn’t sync/)).toBeOnTheScreen();
  });

  test('names what is not backed up, and leads to the audit check', async () => {
    await openPreview({
      isOnline: false,
      activities: [
        buildActivity({syncState: 'rejected', syncError: {code: 'validation_failed'}}),
        buildActivity({evidence: [buildEvidence({uploadState: 'pending'})]}),
      ],
    });
    expect(screen.getByText('1 activity couldn’t be backed up. 1 file not yet uploaded.')).toBeOnTheScreen();

    await pressButton('Review');

    expect(screen.getByRole('heading', {name: 'Audit check'})).toBeOnTheScreen();
  });
});

describe('preview', () => {
  test('shows the current page', async () => {
    const {services} = await openPreview();

    act(() => services.pdfViewer.emitLoad({pageCount: 3}));
    act(() => services.pdfViewer.emitPageChange(2));

    expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
  });

  test('keeps its file when a later sync brings a change', async () => {
    const {services, api, setOnline} = await openPreview({isOnline: false});
    const paths = listExportPaths(services);
    api.database.putActivity(buildActivity());

    await setOnline(true);

    expect(listExportPaths(services)).toEqual(paths);
    expect(screen.getByText(/its changes since .+ are missing/)).toBeOnTheScreen();
  });

  test('can still share and retry when the viewer fails', async () => {
    const {services} = await openPreview();

    act(() => services.pdfViewer.emitError());
    expect(screen.getByText('Couldn’t show the preview')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Share PDF'})).toBeEnabled();

    await pressButton('Retry');
    expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('opens one share sheet after a double tap', async () => {
    const {services} = await openPreview();
    const shareButton = await findShareButton();

    act(() => {
      fireEvent.press(shareButton);
      fireEvent.press(shareButton);
    });
    await flushPromises();

    expect(services.share.getCalls()).toMatchObject([{paths: listExportPaths(services), mimeType: 'application/pdf'}]);
  });

  test('shows no error for a cancelled share, and can share again', async () => {
    const {services} = await openPreview();
    services.share.setResult('cancelled');

    await pressButton('Share PDF');
    await pressButton('Share PDF');

    expect(screen.queryByText(/Couldn’t/)).toBeNull();
    expect(services.share.getCalls()).toHaveLength(2);
  });

  test('reports a share sheet that fails to open', async () => {
    const {services} = await openPreview();
    services.share.setError(new Error('no activity found'));

    await pressButton('Share PDF');

    expect(screen.getByText('Couldn’t open the share sheet. Try again.')).toBeOnTheScreen();
  });
});

describe('temporary files', () => {
  async function shareAndClose({shareResult = 'shared'} = {}) {
    const app = await openPreview();
    app.services.share.setResult(shareResult);
    await pressButton('Share PDF');
    await pressButton('Back');
    return app;
  }

  test('outlive the preview once shared, for the receiving app to read', async () => {
    const {services} = await shareAndClose();

    expect(listExportPaths(services)).toEqual(services.share.getCalls()[0].paths);
  });

  test('are removed with the preview after a cancelled share', async () => {
    const {services} = await shareAndClose({shareResult: 'cancelled'});

    expect(listExportPaths(services)).toEqual([]);
  });

  test('are removed at the launch after a share', async () => {
    const {services, restartApp} = await shareAndClose();

    await restartApp();

    expect(listExportPaths(services)).toEqual([]);
  });

  test('are removed at the sign-out after a share', async () => {
    const {services} = await shareAndClose();
    await pressButton('Dashboard', 'tab');
    await pressButton('Settings');

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(listExportPaths(services)).toEqual([]);
  });

  test('are removed when the preview closes', async () => {
    const {services} = await openPreview();
    expect(listExportPaths(services)).toHaveLength(1);

    await pressButton('Back');

    await waitFor(() => expect(listExportPaths(services)).toEqual([]));
  });

  test('are removed when a conversion outlasts the screen', async () => {
    const {services} = await openReports();
    const resumeConversions = pauseConversions(services);
    const remove = jest.spyOn(services.files, 'remove');
    await pressButton('Export PDF');
    screen.unmount();

    resumeConversions();

    await waitFor(() => expect(remove).toHaveBeenCalled());
    expect(services.pdfGenerator.getCalls()).toHaveLength(1);
    expect(listExportPaths(services)).toEqual([]);
  });
});

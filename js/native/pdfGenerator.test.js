import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';

import {getTextByPath, resetFileSystem, writeContent} from '../../test/mocks/blobUtil';
import {CONVERSION_TIMEOUT_MS, createPdfGenerator} from './pdfGenerator';

jest.mock('react-native-blob-util', () => require('../../test/mocks/blobUtil'));
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));

const OPTIONS = {html: '<p>CPD</p>', path: 'cache/exports/a.pdf', margins: {top: 10, right: 20, bottom: 30, left: 35}};

beforeEach(() => {
  resetFileSystem();
  jest.useFakeTimers();
  generatePDF.mockReset().mockImplementation(async () => {
    writeContent('/app/tmp/PDF_123.pdf', '%PDF');
    return {filePath: '/app/tmp/PDF_123.pdf', numberOfPages: '1', base64: ''};
  });
});

afterEach(() => jest.useRealTimers());

test('moves the library’s temporary file to the path', async () => {
  await createPdfGenerator().generatePdf(OPTIONS);

  expect(getTextByPath()).toEqual({'/app/Caches/exports/a.pdf': '%PDF'});
});

test('prints white A4 pages with the margins', async () => {
  await createPdfGenerator().generatePdf(OPTIONS);

  expect(generatePDF.mock.calls[0][0]).toMatchObject({
    width: 595,
    height: 842,
    bgColor: '#FFFFFF',
    paddingTop: 10,
    paddingRight: 20,
    paddingBottom: 30,
    paddingLeft: 35,
  });
});

test('corrects the margins and the scale for WebKit only', async () => {
  const expectedHtml = Platform.select({
    ios: '<p>CPD</p><style>@page{margin:0}html{min-width:720px}</style>',
    android: '<p>CPD</p>',
  });

  await createPdfGenerator().generatePdf(OPTIONS);

  expect(generatePDF.mock.calls[0][0].html).toBe(expectedHtml);
});

test('rejects when the conversion fails', async () => {
  generatePDF.mockRejectedValueOnce(Object.assign(new Error('Layout failed'), {code: 'PDF_LAYOUT_FAILED'}));

  await expect(createPdfGenerator().generatePdf(OPTIONS)).rejects.toThrow('Layout failed');
});

test('starts no conversion while another is running', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const generator = createPdfGenerator();

  generator.generatePdf(OPTIONS);
  generator.generatePdf(OPTIONS);
  await jest.advanceTimersByTimeAsync(CONVERSION_TIMEOUT_MS - 1);

  expect(generatePDF).toHaveBeenCalledTimes(1);
});

test('times out a stuck conversion and runs the next one', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const generator = createPdfGenerator();

  const outcomes = Promise.allSettled([generator.generatePdf(OPTIONS), generator.generatePdf(OPTIONS)]);
  await jest.advanceTimersByTimeAsync(CONVERSION_TIMEOUT_MS);

  expect((await outcomes).map(({status}) => status)).toEqual(['rejected', 'fulfilled']);
});

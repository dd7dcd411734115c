import {fireEvent, render, screen} from '@testing-library/react-native';

import {PdfView} from './PdfView';

jest.mock('react-native-blob-util', () => require('../../test/mocks/blobUtil'));
jest.mock('react-native-pdf', () => 'Pdf');

function renderPdf(props) {
  render(<PdfView path="cache/CPD summary.pdf" {...props} />);
  return screen.UNSAFE_getByType('Pdf');
}

test('shows every page of the file at the path', () => {
  expect(renderPdf().props).toMatchObject({
    source: {uri: 'file:///app/Caches/CPD%20summary.pdf'},
    singlePage: false,
    trustAllCerts: false,
  });
});

test('shows one page as a thumbnail, and lets touches through', () => {
  expect(renderPdf({isThumbnail: true}).props.singlePage).toBe(true);
  expect(screen.root).toHaveProp('pointerEvents', 'none');
});

test('reports the page count', () => {
  const onLoad = jest.fn();

  fireEvent(renderPdf({onLoad}), 'loadComplete', 3, '/app/Caches/CPD summary.pdf', {width: 595, height: 842});

  expect(onLoad.mock.calls).toEqual([[{pageCount: 3}]]);
});

test('reports the visible page', () => {
  const onPageChange = jest.fn();

  fireEvent(renderPdf({onPageChange}), 'pageChanged', 2, 3);

  expect(onPageChange.mock.calls).toEqual([[2]]);
});

test('reports a password-protected file as an error', () => {
  const onError = jest.fn();
  const error = new Error('Password required or incorrect password.');

  fireEvent(renderPdf({onError}), 'error', error);

  expect(onError).toHaveBeenCalledWith(error);
});

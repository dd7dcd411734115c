import Share from 'react-native-share';

import {share} from './share';

jest.mock('react-native-blob-util', () => require('../../test/mocks/blobUtil'));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const OPTIONS = {paths: ['cache/CPD summary.pdf'], mimeType: 'application/pdf', title: 'CPD summary'};

beforeEach(() => Share.open.mockResolvedValue({success: true, message: 'com.apple.UIKit.activity.Mail'}));

test('shares one file as a file URL', async () => {
  expect(await share.shareFiles(OPTIONS)).toBe('shared');
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///app/Caches/CPD%20summary.pdf',
    type: 'application/pdf',
    title: 'CPD summary',
    subject: 'CPD summary',
    failOnCancel: false,
  });
});

test('shares several files together', async () => {
  await share.shareFiles({...OPTIONS, paths: ['cache/1.pdf', 'cache/2.pdf']});

  expect(Share.open.mock.lastCall[0].urls).toEqual(['file:///app/Caches/1.pdf', 'file:///app/Caches/2.pdf']);
});

test('reports a dismissed sheet as cancelled', async () => {
  Share.open.mockResolvedValue({dismissedAction: true, success: false, message: 'CANCELED'});

  expect(await share.shareFiles(OPTIONS)).toBe('cancelled');
});

test('rejects when the sheet cannot open', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(share.shareFiles(OPTIONS)).rejects.toThrow('not_available');
});

test('rejects a path outside the cache', async () => {
  await expect(share.shareFiles({...OPTIONS, paths: ['documents/a.pdf']})).rejects.toThrow('cache/');
});

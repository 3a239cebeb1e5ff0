import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { systemFileSharing } from './fileSharing';

const mockFiles = new Map();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create = jest.fn();
    write = (content) => mockFiles.set(this.uri, content);
    async move(target) {
      mockFiles.set(target.uri, mockFiles.get(this.uri));
      mockFiles.delete(this.uri);
    }
    delete() {
      for (const uri of mockFiles.keys()) if (uri.startsWith(this.uri)) mockFiles.delete(uri);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

beforeEach(() => mockFiles.clear());

test('shares a PDF under its own name', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    mockFiles.set('file:///cache/Print/1.pdf', html);
    return { uri: 'file:///cache/Print/1.pdf' };
  });

  await systemFileSharing.sharePdf('report.pdf', '<h1>Report</h1>');

  expect([...mockFiles]).toEqual([['file:///cache/exports/report.pdf', '<h1>Report</h1>']]);
  expect(shareAsync).toHaveBeenLastCalledWith(
    'file:///cache/exports/report.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test.each(['/tmp/view.png', 'file:///tmp/view.png'])('shares an image at %s', async (path) => {
  mockFiles.set('file:///tmp/view.png', 'pixels');
  captureRef.mockResolvedValue(path);

  await systemFileSharing.shareViewImage('trend.png', {});

  expect([...mockFiles]).toEqual([['file:///cache/exports/trend.png', 'pixels']]);
});

test('deletes the previous export', async () => {
  await systemFileSharing.shareCsv('january.csv', 'a,b');
  await systemFileSharing.shareCsv('february.csv', 'c,d');

  expect([...mockFiles]).toEqual([['file:///cache/exports/february.csv', 'c,d']]);
});

import { File } from 'expo-file-system';
import { nativeFileStore } from '../../src/device/native-file-store';

jest.mock('expo-file-system', () => {
  function Entry(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }
  Object.assign(Entry.prototype, {
    exists: false,
    create: jest.fn(),
    copy: jest.fn(),
    move: jest.fn(),
  });
  Entry.downloadFileAsync = jest.fn();
  return {
    File: Entry,
    Directory: Entry,
    Paths: { cache: 'file:///Caches', document: 'file:///Documents' },
  };
});

it.each([
  ['documents/a', 'Übergabe.pdf', 'file:///Documents/a/Übergabe.pdf'],
  ['cache/a', '../Q1/50% #1.pdf', 'file:///Caches/a/.._Q1_50_ _1.pdf'],
  ['cache/a', '..', 'file:///Caches/a/_'],
  ['cache/a', `${'図'.repeat(250)}.pdf`, `file:///Caches/a/${'図'.repeat(56)}.pdf`],
])(
  'copies into %s under a name that the file system accepts (%#)',
  async (directory, name, expectedUri) => {
    await nativeFileStore.copyFile('file:///source', directory, name);

    expect(File.prototype.copy.mock.lastCall[0].uri).toBe(expectedUri);
  },
);

it.each([
  ['response has status 401', 'unauthenticated'],
  ['response has status: 404', 'not_found'],
  ['The network connection was lost', 'network_error'],
])('reports the download error "%s" as %s', async (message, code) => {
  File.downloadFileAsync.mockRejectedValue(new Error(message));

  await expect(nativeFileStore.downloadFile({}, 'cache/a', 'plan.pdf')).rejects.toMatchObject({
    failure: { code },
  });
});

it('moves nothing into the directory after a failed download', async () => {
  File.downloadFileAsync.mockRejectedValue(new Error('The network connection was lost'));

  await Promise.allSettled([nativeFileStore.downloadFile({}, 'cache/a', 'plan.pdf')]);

  expect(File.prototype.move).not.toHaveBeenCalled();
});

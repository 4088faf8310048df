import { parseServerAddress } from '../../src/api/server-address';

it.each([
  ['work.acme.test', 'https://work.acme.test'],
  [' HTTPS://Work.Acme.test/ ', 'https://work.acme.test'],
  ['acme.test:8443/Worklane/', 'https://acme.test:8443/Worklane'],
])('reads "%s" as %s', (address, expectedUrl) => {
  expect(parseServerAddress(address, false)).toBe(expectedUrl);
});

it.each(['', 'two words', 'ftp://acme.test', 'maya@acme.test', 'https://acme.test?token=1'])(
  'refuses "%s"',
  (address) => {
    expect(() => parseServerAddress(address, false)).toThrow('is not a host');
  },
);

it('refuses HTTP outside development', () => {
  expect(() => parseServerAddress('http://acme.test', false)).toThrow('does not use HTTPS');
});

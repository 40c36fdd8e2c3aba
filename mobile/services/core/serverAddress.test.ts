import { expect, test } from 'vitest';
import { normaliseAddress, readSettingsFile, requireHttps } from './serverAddress';

const read = (text) => readSettingsFile(new Blob([text]));

test.each([
  [' Sales.Example.com ', 'https://sales.example.com'],
  ['HTTPS://sales.example.com//', 'https://sales.example.com'],
  ['http://192.0.2.7:3000/', 'http://192.0.2.7:3000'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
  ['example.com/Field/api/', 'https://example.com/Field/api'],
  ['', null],
  ['our server', null],
  ['ftp://example.com', null],
  ['https://rita:secret@example.com', null],
  ['https://example.com/?next=1', null],
])('the typed address "%s" reads as %s', (typed, address) => {
  expect(normaliseAddress(typed)).toBe(address);
});

test.each([
  '{"serverUrl": "https://sales.example.com"}',
  '\uFEFF{\r\n  "ServerURL": "https:\\/\\/Sales.Example.com\\/",\r\n}\r\n',
  '{“serverUrl”: “https://sales.example.com”}',
  'serverUrl: ‘https://sales.example.com’',
  'Connection settings\n\nserverUrl = https://sales.example.com\n',
  'serverUrl;https://sales.example.com;;',
  'https://sales.example.com\nhttps://sales.example.com/',
])('the settings file %j gives its address', async (text) => {
  expect(await read(text)).toBe('https://sales.example.com');
});

test.each([
  ['is empty', '', /no address/],
  ['has no address', '{"serverUrl": ""}', /no address/],
  ['has two addresses', 'https://a.example.com\nhttps://b.example.com', /more than one/],
  ['is far too large', 'https://sales.example.com'.padEnd(20_000), /too large/],
])('a settings file that %s is refused, with the cause', async (_, text, cause) => {
  await expect(read(text)).rejects.toThrow(cause);
});

test('a release refuses a plain HTTP address, and says what it needs', () => {
  expect(() => requireHttps(normaliseAddress('HTTP://sales.example.com'))).toThrow('https://');
  expect(() => requireHttps(normaliseAddress('sales.example.com'))).not.toThrow();
});

import { findServerUrlError } from './serverUrl';

test('accepts an HTTPS origin', () => {
  expect(findServerUrlError('https://cumulo.example.com')).toBeNull();
});

test.each([
  undefined,
  '',
  'cumulo.example.com',
  'http://cumulo.example.com',
  'https://cumulo.example.com/',
  'https://cumulo.example.com/api',
  'https://cumulo.example.com:8443',
])('names the setting when serverUrl is %p', serverUrl => {
  expect(findServerUrlError(serverUrl)).toContain('"serverUrl" in app.json');
});

test('accepts an associated domain that equals the host', () => {
  expect(findServerUrlError('https://cumulo.example.com', 'cumulo.example.com')).toBeNull();
});

test.each(['', 'previous.example.com'])('rejects the stale associated domain %p', domain => {
  expect(findServerUrlError('https://cumulo.example.com', domain)).toContain('pod install');
});

import { readServer } from './read-server.cjs';

const [A, B] = ['A', 'B'].map(letter => `${letter.repeat(43)}=`);
const settings = { apiUrl: 'https://Notary.Example:8443', pins: `${A},${B}`, development: false };

test('pins are read as tools print them', () => {
  expect(readServer({ ...settings, pins: ` sha256//${A},\n sha256/${B} ` })).toEqual({
    host: 'notary.example',
    pins: [A, B],
  });
});

test('a development build may use plain HTTP to its own machine', () => {
  expect(readServer({ apiUrl: 'http://127.0.0.1:8080', pins: '', development: true }).pins).toEqual(
    [],
  );
});

test.each([
  ['one pin', { pins: A }, /two different pins/],
  ['the same pin twice', { pins: `${A},${A}` }, /two different pins/],
  ['a pin in hex', { pins: `${A},${'ab'.repeat(32)}` }, /not a SHA-256 digest in base64/],
  ['an IP address', { apiUrl: 'https://127.0.0.1' }, /must name a host/],
  ['no scheme', { apiUrl: 'notary.example' }, /must be an address/],
  [
    'HTTP to another machine, in development',
    { apiUrl: 'http://notary.example', development: true },
    /https/,
  ],
  ['HTTPS without pins, in development', { pins: '', development: true }, /two different pins/],
])('%s is refused', (_, change, message) => {
  expect(() => readServer({ ...settings, ...change })).toThrow(message);
});

const { isIP } = require('node:net');

/** A SHA-256 digest in base64. */
const PIN = /^[A-Za-z0-9+/]{43}=$/;
const LOOPBACK = ['127.0.0.1', 'localhost'];

/** The host and pins that a build is for. It throws on settings that would leave it unpinned. */
exports.readServer = ({ apiUrl, pins: typed, development }) => {
  if (!URL.canParse(apiUrl))
    throw new Error('NOTARY_API_URL must be an address such as https://notary.example.');
  const { protocol, hostname: host } = new URL(apiUrl);
  const pins = [
    ...new Set(
      typed
        .split(/[\s,]+/)
        .filter(Boolean)
        .map(pin => pin.replace(/^sha256\/{1,2}(?=.{44}$)/, '')),
    ),
  ];

  if (protocol !== 'https:') {
    if (development && protocol === 'http:' && LOOPBACK.includes(host)) return { host, pins: [] };
    throw new Error(
      'NOTARY_API_URL must start with https://. Only NOTARY_BUILD=development may use http, to 127.0.0.1.',
    );
  }
  if (!/^[a-z0-9.-]+$/.test(host) || (isIP(host) && !development)) {
    throw new Error('NOTARY_API_URL must name a host, because iOS cannot pin an IP address.');
  }
  const malformed = pins.find(pin => !PIN.test(pin));
  if (malformed)
    throw new Error(`NOTARY_API_PINS: "${malformed}" is not a SHA-256 digest in base64.`);
  if (pins.length < 2) {
    throw new Error("NOTARY_API_PINS needs two different pins: the server's key and a backup key.");
  }
  return { host, pins };
};

import { expect, it, onTestFinished } from 'vitest';
import { startHttp } from '../../operations/testing/mock-http';
import { openS3Store } from './s3-store';

const ACCOUNT = { accessKeyId: 'id', secretAccessKey: 'secret', region: 'us-east-1' };

it.each([
  ['stays silent', () => undefined, 150, 'timeout'],
  ["is a proxy's page", (_, response) => response.writeHead(404).end('<html>'), 60_000, '404'],
  [
    'redirects',
    (_, response) => response.writeHead(307, { location: '/' }).end(),
    60_000,
    'failed',
  ],
])('takes no file for stored or missing when the store %s', async (_, handle, timeoutMs, cause) => {
  const mock = await startHttp(handle);
  onTestFinished(mock.close);
  const store = openS3Store(`${mock.url}/bucket`, ACCOUNT, timeoutMs);
  await expect(store.put('id', Buffer.from('bytes'))).rejects.toThrow(cause);
  await expect(store.get('id')).rejects.toThrow(cause);
});

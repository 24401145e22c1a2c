import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { request as forward } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { expect, vi } from 'vitest';
import { freePort } from '../../platform/http/free-port';
import { program } from '../../testing/programs';
import { startHttp } from './mock-http';

export const S3_ACCOUNT = {
  accessKeyId: 'tests',
  secretAccessKey: 'secret-of-the-tests',
  region: 'us-east-1',
};

/** SeaweedFS on loopback with one bucket, behind a gate at which a test can make it fail. */
export async function startSeaweed() {
  const folder = await mkdtemp(join(tmpdir(), 'notary-s3-'));
  const credentials = [
    { accessKey: S3_ACCOUNT.accessKeyId, secretKey: S3_ACCOUNT.secretAccessKey },
  ];
  const identities = [{ name: 'tests', credentials, actions: ['Admin', 'Read', 'Write'] }];
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));

  const names = ['master', 'volume', 'filer', 's3'].flatMap(part => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const ports = Object.fromEntries(
    await Promise.all(names.map(async name => [name, await freePort()])),
  );
  const flags = {
    ...ports,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.electionTimeout': '1s',
    'master.volumeSizeLimitMB': 256,
    'volume.max': 50,
    'volume.minFreeSpace': '100MiB',
    'filer.localSocket': join(folder, 'filer.sock'),
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
    's3.config': 's3.json',
    s3: true,
    dir: folder,
  };
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const weed = spawn(program('weed'), ['server', ...args], { cwd: folder, stdio: 'ignore' });
  const exited = once(weed, 'exit');

  const gate = await startHttp((request, response) => {
    const { method, headers, url: path } = request;
    const fault = seaweed.faultFor(method, path);
    if (fault === 'down') return request.destroy();
    if (fault === 'full')
      return response.writeHead(507).end('<Error><Code>StorageFull</Code></Error>');
    const target = { host: '127.0.0.1', port: ports['s3.port'], method, headers, path };
    const onward = forward(target, reply => {
      if (fault === 'reply lost') return (reply.resume(), response.destroy());
      reply.pipe(response.writeHead(reply.statusCode, reply.headers));
    });
    request.pipe(onward.on('error', () => response.destroy()));
    request.on('error', () => onward.destroy());
  });
  const seaweed = {
    bucket: `${gate.url}/notary`,
    faultFor: (() => null) as (method, path) => 'down' | 'full' | 'reply lost' | null,
    async stop() {
      weed.kill('SIGKILL');
      await Promise.all([exited, gate.close()]);
      await rm(folder, { recursive: true });
    },
  };

  const client = new AwsClient({ ...S3_ACCOUNT, service: 's3', retries: 0 });
  const put = url =>
    client.fetch(url, { method: 'PUT', body: url === seaweed.bucket ? '' : 'probe' });
  const isUp = async () => {
    await put(seaweed.bucket);
    expect((await put(`${seaweed.bucket}/probe`)).status).toBe(200);
  };
  await vi.waitFor(isUp, { timeout: 120_000, interval: 250 }).catch(async error => {
    await seaweed.stop();
    throw error;
  });
  return seaweed;
}

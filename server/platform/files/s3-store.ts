import { SECOND } from '@notary/core/time';
import { AwsClient } from 'aws4fetch';
import { OperatorError } from '../operator-error';
import { sha256 } from '../sha256';
import type { BlobStore } from './blob-store';

export interface S3Account {
  accessKeyId: string;
  secretAccessKey: string;
  region: string;
}

/** `url` is the address of a bucket, or of a prefix in one. */
export function openS3Store(url: string, account: S3Account, timeoutMs = 20 * SECOND): BlobStore {
  const client = new AwsClient({ ...account, service: 's3', retries: 2 });

  const request = async (method: string, id: string, bytes?: Buffer): Promise<Buffer | null> => {
    const response = await client.fetch(`${url}/${id}`, {
      method,
      body: bytes && new Uint8Array(bytes),
      // With the hash signed, the store refuses a body that was cut short or changed.
      headers: { 'x-amz-content-sha256': sha256(bytes ?? '') },
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;
    const code = /<Code>(\w{1,60})<\/Code>/.exec(body.toString())?.[1] ?? 'without an S3 code';
    // A missing bucket is a 404 too, and must not read as a missing blob.
    if (code === 'NoSuchKey' && method !== 'PUT') return null;
    throw new OperatorError(`The store at ${url} answered ${response.status} ${code}.`);
  };

  return {
    put: async (id, bytes) => void (await request('PUT', id, bytes)),
    get: id => request('GET', id),
    delete: async id => void (await request('DELETE', id)),
  };
}

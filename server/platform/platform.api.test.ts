import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { endpoint } from '@notary/core/contract/endpoint';
import { PhoneInput } from '@notary/core/contract/shapes';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { users } from '../accounts/tables';
import { useTestServer } from '../testing/test-server';
import { PAGES_PER_MINUTE } from './http/limit-calls';
import { route } from './http/route';
import { defineJob, handleJob } from './jobs/job';
import { newKey } from './keys/cipher';
import { Keyring } from './keys/keyring';
import { MasterKeys } from './keys/master-keys';

const noteJob = defineJob('test-note');
const notes = [];
const addNote = endpoint({
  method: 'POST',
  path: '/test/notes',
  summary: 'Add a note',
  access: 'verified',
  body: z.object({ text: z.string(), pin: z.string().optional(), phone: PhoneInput.optional() }),
  secrets: ['pin'],
  reply: z.object({ id: z.string() }),
  perMinute: 20,
});
const server = useTestServer({
  extraCapabilities: [
    {
      jobs: [handleJob(noteJob, async (_, { text }) => void notes.push(text))],
      routes: [
        route(addNote, (ctx, { body: { text } }) =>
          ctx.commit(async tx => {
            await ctx.jobs.enqueue(tx, noteJob, { text });
            if (text.startsWith('crash')) throw new Error(`Cannot store ${text}`);
            return { id: randomUUID() };
          }),
        ),
      ],
    },
  ],
});

async function storedNotes() {
  await server.background.runJobs(noteJob.name);
  return notes.splice(0);
}

describe('a write with an Idempotency-Key', () => {
  it('has its effect once, however many copies arrive together', async () => {
    const { call } = await server.person();
    const send = pin => call(addNote, { body: { text: 'once', pin } }, { idempotencyKey: 'k' });
    const replies = await Promise.all(['1', '2', '3', '4', '5'].map(send));
    expect(new Set(replies.map(reply => reply.id)).size).toBe(1);
    expect(await storedNotes()).toEqual(['once']);
  });

  it("refuses the key for another request, and keeps users' keys apart", async () => {
    const [first, second] = [await server.person(), await server.person()];
    const send = ({ call }, text) => call(addNote, { body: { text } }, { idempotencyKey: 'k' });
    await send(first, 'a');
    await expect(send(first, 'b')).rejects.toMatchObject({ code: 'idempotency_key_reused' });
    await send(second, 'c');
    expect(await storedNotes()).toEqual(['a', 'c']);
  });
});

describe('a failing request', () => {
  it('leaves no job, and none of its input in the reply or the log', async () => {
    const { call } = await server.person();
    const sent = call(addNote, { body: { text: 'crash\n    at 000080123456' } });
    await expect(sent).rejects.toMatchObject({ code: 'internal', status: 500 });
    expect(await storedNotes()).toEqual([]);
    expect(server.logLines.join('')).toContain('request failed');
    expect(server.logLines.join('')).not.toContain('000080123456');
  });

  it('names the field that is wrong', async () => {
    const { call } = await server.person();
    await expect(call(addNote, { body: { text: '', phone: '12' } })).rejects.toMatchObject({
      code: 'phone_invalid',
      details: { fields: [{ path: 'phone', code: 'phone_invalid' }] },
    });
  });

  it('is a problem document in the language asked for', async () => {
    const headers = { 'accept-language': 'vi-VN' };
    const reply = await server.app.inject({ method: 'POST', url: addNote.path, headers });
    expect(reply.headers['content-type']).toContain('application/problem+json');
    expect(reply.json()).toMatchObject({ status: 401, title: 'Vui lòng đăng nhập lại.' });
  });

  it('is told when to try again once past the rate limit', async () => {
    const { call } = await server.person();
    const send = () => call(addNote, { body: { text: 'many' } });
    for (let count = 0; count < 20; count++) await send();
    await expect(send()).rejects.toMatchObject({
      code: 'rate_limited',
      details: { retryAt: expect.any(String) },
    });
    expect(await storedNotes()).toHaveLength(20);
  });
});

describe('encryption', () => {
  it('does not open a value that was moved to another row', async () => {
    const { id } = await server.person();
    const key = await server.ctx.keys.open(server.ctx.db, id);
    const [{ personal }] = await server.ctx.db.select().from(users).where(eq(users.id, id));
    expect(key.decrypt(users.personal, id, personal).identity.fullName).toBe('NGUYỄN VĂN MẪU');
    expect(() => key.decrypt(users.personal, randomUUID(), personal)).toThrow('integrity_failed');
  });

  it("does not run a job with another job's payload, and runs it once its own is back", async () => {
    const { call } = await server.person();
    for (const text of ['one', 'two']) await call(addNote, { body: { text } });
    const swap = () =>
      server.database.executeSql(
        `update pgboss.job a set data = b.data, start_after = 'epoch' from pgboss.job b
         where a.name = $1 and b.name = $1 and a.id <> b.id`,
        [noteJob.name],
      );
    await swap();
    expect(await storedNotes()).toEqual([]);
    await swap();
    expect((await storedNotes()).sort()).toEqual(['one', 'two']);
  });

  it('keeps a file unreadable on disk, and notices a changed byte', async () => {
    const { files, keys, db } = server.ctx;
    const file = await files.stage(Buffer.from('plain words'));
    await db.transaction(async tx => files.keep(tx, file, await keys.create(tx, randomUUID())));
    expect((await files.read(db, file.id)).toString()).toBe('plain words');

    const path = join(server.folder, file.id.slice(0, 2), file.id);
    const stored = await readFile(path);
    expect(stored.includes('plain')).toBe(false);
    stored[15] ^= 1;
    await writeFile(path, stored);
    await expect(files.read(db, file.id)).rejects.toMatchObject({ code: 'integrity_failed' });
  });

  it('refuses to start with the wrong master key', async () => {
    const loading = Keyring.load(server.ctx.db, new MasterKeys(newKey()));
    await expect(loading).rejects.toThrow('Put the right key file back');
  });
});

it('describes every route in /openapi.json', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  expect(paths['/test/notes'].post).toMatchObject({
    'x-access': 'verified',
    requestBody: { content: { 'application/json': { schema: { required: ['text'] } } } },
    responses: { default: { content: { 'application/problem+json': {} } } },
  });
});

it("limits one network's requests for pages, and leaves it the API", async () => {
  const status = async (url, host = 1) =>
    (await server.app.inject({ url, remoteAddress: `2001:db8::${host}` })).statusCode;
  await Promise.all(Array.from({ length: PAGES_PER_MINUTE }, () => status('/check')));
  expect([await status('/check', 2), await status('/openapi.json', 3)]).toEqual([429, 429]);
  expect(await status('/health')).toBe(200);
});

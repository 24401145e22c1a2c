import { randomUUID } from 'node:crypto';
import { getMe } from '@notary/core/contract/accounts';
import { addParty, createCase, submitCase } from '@notary/core/contract/cases';
import { downloadDocument, setPin, signDocument } from '@notary/core/contract/signing';
import { bytesOf, hex, launch, refusal, standInServer, storedText } from '@/testing/app';

jest.mock('expo-router', () => ({}));

const params = { id: randomUUID() };
const newCase = { body: { type: 'contract', officeId: randomUUID() } };
let server, app, session;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  server = standInServer();
  app = await launch();
  session = server.signIn();
  await app.startSession(session);
});
afterEach(() => jest.clearAllTimers());

const signedInAs = () => app.useSession.getState().user?.id;
const settle = () => jest.advanceTimersByTimeAsync(1000);
const once = (matches, fate) => {
  let used = false;
  return request => (!used && matches(request) && (used = true) ? fate : undefined);
};
async function goOffline() {
  server.line = () => 'down';
  await app.checkServer();
}

describe('a session', () => {
  test('ten requests that meet a 401 together cause one refresh', async () => {
    server.expireTokens();
    const users = await Promise.all(Array.from({ length: 10 }, () => app.api(getMe)));
    expect(users).toEqual(Array(10).fill(session.user));
    expect(server.count('/auth/refresh')).toBe(1);
  });

  test.each([
    ['a dead line', 'down', 'offline'],
    ['a server fault', refusal('internal'), 'internal'],
    ['a rate limit', refusal('rate_limited'), 'rate_limited'],
  ])('%s during the refresh signs nobody out', async (_, fate, code) => {
    server.expireTokens();
    server.line = once(({ path }) => path === '/auth/refresh', fate);
    await expect(app.api(getMe)).rejects.toMatchObject({ code });
    await expect(app.api(getMe)).resolves.toEqual(session.user);
  });

  test.each([
    ['a refused refresh', '/auth/refresh'],
    ['a second 401', '/users/me'],
  ])('%s leads back to sign-in', async (_, refused) => {
    server.expireTokens();
    server.line = ({ path }) => (path === refused ? refusal('signed_out') : undefined);
    await expect(app.api(getMe)).rejects.toMatchObject({ code: 'signed_out' });
    await settle();
    expect(server.count('/auth/refresh')).toBe(1);
    expect(signedInAs()).toBeUndefined();
    expect(phone.keychain.size).toBe(0);
  });

  test('a 403 gives its reason and keeps the session', async () => {
    server.line = () => refusal('role_forbidden');
    await expect(app.api(getMe)).rejects.toMatchObject({
      wording: { en: 'Your role may not do this.' },
    });
    expect(signedInAs()).toBe(session.user.id);
  });

  test('a request that hangs is given up', async () => {
    server.line = ({ path, signal }) =>
      path === '/users/me'
        ? new Promise(resolve => signal.addEventListener('abort', () => resolve('down')))
        : undefined;
    const outcome = app.api(getMe).catch(error => error.code);
    await jest.advanceTimersByTimeAsync(21_000);
    expect(await outcome).toBe('offline');
  });

  test('a slow reply never reaches the next person who signs in', async () => {
    let release;
    server.line = once(
      ({ path }) => path === '/users/me',
      new Promise(resolve => (release = resolve)),
    );
    const outcome = app.api(getMe).catch(error => error.code);
    await app.endSession();
    await app.startSession(server.signIn());
    release();
    expect(await outcome).toBe('signed_out');
  });

  test('a session that moves to another account leaves the first one’s data behind', async () => {
    await app.vault.writeJson('note', 'of the first account');
    app.queryClient.setQueryData(['reply'], 'of the first account');
    const other = { ...session.user, id: randomUUID() };
    server.change(session.user.id, other);
    await app.refreshUser();
    expect(app.queryClient.getQueryData(['reply'])).toBeUndefined();
    expect(await app.vault.list('note')).toEqual([]);
    expect((await launch()).useSession.getState().user).toEqual(other);
  });

  test('a cold start offline, with an expired token, shows the saved replies', async () => {
    const queryKey = ['reply', 'cases'];
    await app.queryClient.fetchQuery({ queryKey, queryFn: () => ['a case'] });
    server.expireTokens();
    await goOffline();
    await app.queryClient.prefetchQuery({ queryKey, queryFn: () => app.call(getMe) });
    await settle();

    app = await launch();
    await app.catchUp();
    expect(signedInAs()).toBe(session.user.id);
    expect(app.queryClient.getQueryData(queryKey)).toEqual(['a case']);
  });

  test('a reply that the server now refuses leaves the device', async () => {
    const queryKey = ['reply', 'case'];
    await app.queryClient.fetchQuery({ queryKey, queryFn: () => 'a case' });
    await settle();
    server.line = () => refusal('not_found');
    await app.queryClient.prefetchQuery({ queryKey, queryFn: () => app.call(getMe) });
    await settle();
    expect((await launch()).queryClient.getQueryData(queryKey)).toBeUndefined();
  });

  test('the keychain that outlives an uninstall is not a session', async () => {
    phone.records.clear();
    phone.files.clear();
    app = await launch();
    expect(signedInAs()).toBeUndefined();
    expect(phone.keychain.size).toBe(0);
  });

  test('a keychain that is still locked wipes nothing', async () => {
    const locked = jest.spyOn(phone.keychain, 'get').mockImplementation(() => {
      throw new Error('User interaction is not allowed');
    });
    app = await launch();
    expect(signedInAs()).toBeUndefined();
    locked.mockRestore();
    await app.catchUp();
    expect(signedInAs()).toBe(session.user.id);
  });
});

describe('a write', () => {
  test('whose reply is lost has its effect once', async () => {
    server.line = once(({ path }) => path === '/cases', 'loses reply');
    const { id } = await app.api(createCase, newCase);
    expect(server.effects.map(({ reply }) => reply.id)).toEqual([id]);
  });

  test('that its author repeats after an outage has its effect once, and again when meant', async () => {
    server.line = () => 'loses reply';
    await expect(app.api(createCase, newCase)).rejects.toMatchObject({ code: 'offline' });
    server.line = () => undefined;
    await app.api(createCase, newCase);
    expect(server.effects).toHaveLength(1);
    await app.api(createCase, newCase);
    expect(server.effects).toHaveLength(2);
  });

  test("with another PIN after a lost reply is not answered with the first one's success", async () => {
    const choose = pin => app.api(setPin, { body: { pin } });
    server.line = () => 'loses reply';
    for (const pin of ['739204', '739204', '482915']) {
      await expect(choose(pin)).rejects.toMatchObject({ code: 'offline' });
    }
    expect(server.effects.map(({ body }) => body.pin)).toEqual(['739204', '482915']);
  });

  test('with a PIN is never resent unasked', async () => {
    server.line = once(({ path }) => path.endsWith('/sign'), 'loses reply');
    await expect(app.api(signDocument, { params, body: { pin: '111222' } })).rejects.toMatchObject({
      code: 'offline',
    });
    expect(server.count(`/documents/${params.id}/sign`)).toBe(1);
  });
});

test('a list that was scrolled far is kept as its first five pages', async () => {
  const pages = [1, 2, 3, 4, 5, 6, 7];
  app.queryClient.setQueryData(['reply', 'list'], { pages, pageParams: pages });
  app.queryClient.setQueryData(['reply', 'another'], {});
  await settle();
  app = await launch();
  expect(app.queryClient.getQueryData(['reply', 'list']).pages).toEqual([1, 2, 3, 4, 5]);
});

describe('a kept document', () => {
  async function open(sha256 = hex(server.document)) {
    const { file, keep } = await app.openKeptFile(downloadDocument, { params }, sha256);
    await keep();
    return file;
  }

  test('opens offline after a restart', async () => {
    await open();
    app = await launch();
    await goOffline();
    expect([...(await open()).bytes]).toEqual([...server.document]);
  });

  test('fails its check when the download is not the recorded file', async () => {
    await expect(open(hex(bytesOf('another')))).rejects.toMatchObject({ code: 'integrity_failed' });
    expect(await app.vault.list('document.')).toEqual([]);
  });

  test('whose download is cut short needs a connection, and raises no alarm', async () => {
    server.line = once(({ path }) => path !== '/health', 'cuts reply');
    await expect(open()).rejects.toMatchObject({ code: 'offline' });
    expect([...(await open()).bytes]).toEqual([...server.document]);
  });

  test('fails its check when the copy on the phone was altered', async () => {
    await open();
    await goOffline();
    [...phone.files].find(([uri]) => uri.includes('document.'))[1][20] ^= 1;
    await expect(open()).rejects.toMatchObject({ code: 'integrity_failed' });
  });

  test('does not hide that the stored original has been altered', async () => {
    await open();
    server.line = () => refusal('integrity_failed');
    await expect(open()).rejects.toMatchObject({ code: 'integrity_failed' });
  });

  test('that has been signed again since needs a connection, and raises no alarm', async () => {
    await open();
    await goOffline();
    await expect(open(hex(bytesOf('with one more signature')))).rejects.toMatchObject({
      code: 'offline',
    });
  });
});

describe('the outbox', () => {
  const PAGES = ['first page', 'second page', 'third page'];
  const queueRequest = () =>
    app.queueWrites({ label: 'Contract' }, batch => {
      const { id } = batch.add(createCase, newCase, { label: 'Start' });
      batch.add(
        addParty,
        { params: { id }, body: { idNumber: '000076234670', phone: '0900000102' } },
        { label: 'Party' },
      );
      PAGES.forEach(page => batch.addPage(id, { bytes: bytesOf(page) }, { label: page }));
      batch.add(submitCase, { params: { id } }, { label: 'Submit', needsAll: true });
    });
  /** What the case has received, with each page as the photo that it holds. */
  function received() {
    const [created, ...others] = server.effects.filter(({ file }) => !file);
    return others.map(({ path, body }) => {
      const photo = server.effects.find(({ reply }) => reply.fileRef === body?.fileRef)?.file;
      return photo ?? path.replace(`/cases/${created.reply.id}/`, '');
    });
  }
  const WHOLE = ['parties', ...PAGES, 'submit'];

  test('sends a request at once when online, and tells which case it became', async () => {
    const outcome = await (await queueRequest()).settled;
    expect(outcome).toEqual({ state: 'sent', caseId: server.effects[0].reply.id });
    expect(received()).toEqual(WHOLE);
    expect(await app.vault.list('outbox.')).toEqual([]);
  });

  const WRITES = Array.from({ length: 9 }, (_, index) => index + 1);
  test.each(
    WRITES.flatMap(nth => [
      ['down', nth],
      ['loses reply', nth],
    ]),
  )(
    'loses and repeats nothing when the line is "%s" at write %i and the app restarts',
    async (fate, nth) => {
      let writes = 0;
      server.line = ({ method }) => ((writes += method === 'POST') >= nth ? fate : undefined);
      expect((await (await queueRequest()).settled).state).toBe('queued');

      server.line = () => undefined;
      server.expireTokens();
      app = await launch();
      await Promise.all([app.catchUp(), app.catchUp()]);
      expect(received()).toEqual(WHOLE);
      expect(server.effects).toHaveLength(WRITES.length);
      expect(await app.vault.list('outbox.')).toEqual([]);
    },
  );

  test('one refused page holds up the submission, and not the other pages', async () => {
    server.line = ({ file }) =>
      file && Buffer.from(file).toString() === PAGES[1] ? refusal('photo_too_small') : undefined;
    expect((await (await queueRequest()).settled).state).toBe('refused');
    expect(received()).toEqual(['parties', PAGES[0], PAGES[2]]);

    const [batch] = app.unsentBatches();
    await app.leaveOutStep(
      batch,
      batch.steps.find(step => step.refusal),
    );
    expect(received()).toEqual(['parties', PAGES[0], PAGES[2], 'submit']);
    expect(await app.vault.list('outbox.')).toEqual([]);
  });

  test.each([
    ['every request', () => true, 'queued'],
    ['uploads alone', ({ file }) => Boolean(file), 'refused'],
  ])('when a proxy answers %s with its own page, no photo is lost', async (_, blocks, state) => {
    server.line = request => (blocks(request) ? refusal('bad_reply') : undefined);
    expect((await (await queueRequest()).settled).state).toBe(state);
    expect(await app.vault.list('outbox.photo.')).toHaveLength(PAGES.length);
  });

  test('a page whose upload expired on the server is uploaded again', async () => {
    server.line = once(({ path }) => path.endsWith('/pages'), refusal('upload_unknown'));
    await (
      await queueRequest()
    ).settled;
    const [batch] = app.unsentBatches();
    await app.retryStep(
      batch,
      batch.steps.find(step => step.refusal),
    );
    expect(server.effects.filter(({ file }) => file === PAGES[0])).toHaveLength(2);
    expect(received().sort()).toEqual([...WHOLE].sort());
  });

  test('a stale edit stays, with what its author typed, across a restart', async () => {
    await goOffline();
    const party = { params, body: { idNumber: '000076234670', phone: '0900000102' } };
    expect(
      await app.sendOrQueue(addParty, party, { label: 'Phone', detail: '0900000102' }),
    ).toBeNull();
    server.line = ({ method }) => (method === 'POST' ? refusal('stale') : undefined);
    await app.catchUp();

    const [{ steps }] = (await launch()).unsentBatches();
    expect(steps).toMatchObject([{ detail: '0900000102', refusal: { code: 'stale' } }]);
  });

  test('bad input is refused at once, also offline', async () => {
    await goOffline();
    const party = { params, body: { idNumber: '12', phone: '0900000102' } };
    await expect(app.sendOrQueue(addParty, party, { label: 'Party' })).rejects.toMatchObject({
      code: 'id_number_invalid',
    });
    expect(app.unsentBatches()).toEqual([]);
  });

  test.each([
    ['its author', () => session.user, 1],
    ['nobody else', () => ({}), 0],
  ])('after a session is ended by the server, it is there for %s', async (_, who, batches) => {
    server.line = ({ path }) => (path === '/health' ? undefined : refusal('signed_out'));
    await (
      await queueRequest()
    ).settled;
    await settle();
    expect(signedInAs()).toBeUndefined();

    app = await launch();
    await app.startSession(server.signIn(who()));
    expect(app.unsentBatches()).toHaveLength(batches);
    expect(await app.vault.list('outbox.photo.')).toHaveLength(batches * PAGES.length);
  });

  test('nothing on the phone is readable, and signing out offline erases it all', async () => {
    await app.deviceIdentity();
    await (await app.openKeptFile(downloadDocument, { params }, hex(server.document))).keep();
    await app.queryClient.fetchQuery({ queryKey: ['reply'], queryFn: () => session.user });
    await goOffline();
    await queueRequest();
    await settle();
    expect(await app.vault.list()).toHaveLength(8);
    expect(storedText()).not.toMatch(/ĐỨC|000080000001|000076234670|09000001|first page|%PDF/);

    await app.endSession();
    await settle();
    expect(await app.vault.list()).toEqual([]);
    expect([...phone.keychain.keys()]).toEqual(['device-key']);
  });

  test('an entry moved under another name does not open', async () => {
    await app.vault.write('one', bytesOf('secret'));
    phone.files.set('file:///documents/vault/two', phone.files.get('file:///documents/vault/one'));
    await expect(app.vault.read('two')).rejects.toThrow();
  });
});

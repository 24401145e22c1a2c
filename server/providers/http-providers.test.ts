import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { startHttp } from '../operations/testing/mock-http';
import { freePort } from '../platform/http/free-port';
import { createLog } from '../platform/log';
import { httpAuthority } from './http-authority';
import { httpPopulation } from './http-population';
import { httpSms } from './http-sms';
import { httpTimestampService } from './http-timestamps';

const logLines = [];
const log = createLog('info', { write: line => void logLines.push(line) });
const person = { idNumber: '000080123456', fullName: 'NGUYỄN VĂN MẪU', dateOfBirth: '1980-05-17' };
const deed = {
  key: 'case-1',
  record: { registryNumber: 'HN01/2027/000001' },
  pdf: Buffer.from('%PDF'),
};

let mock, answer, received;
beforeAll(async () => {
  mock = await startHttp(async (request, response) => {
    received = { authorization: request.headers.authorization, ...JSON.parse(await text(request)) };
    answer(response, request.url);
  });
});
afterAll(() => mock.close());

const at = (more = {}) => ({ url: mock.url, token: 'secret', timeoutMs: 60_000, ...more });
const echoing = reply =>
  JSON.stringify({ key: received.key, requestId: received.requestId, ...reply });
const answerWith = reply => (answer = response => response.end(echoing(reply)));

const PROVIDERS = {
  'the SMS gateway': {
    ask: address =>
      httpSms(address)
        .send('0912345678', 'Ma 123456')
        .then(
          () => 'accepted',
          () => 'thrown',
        ),
    success: 'accepted',
    failure: 'thrown',
  },
  'the population database': {
    ask: async address =>
      (await httpPopulation(address, log).check({ ...person, selfie: null })).result,
    success: 'match',
    failure: 'unavailable',
  },
  'the authority': {
    ask: async address => (await httpAuthority(address, log).submit(deed)).result,
    success: 'accepted',
    failure: 'unreachable',
  },
};

describe.each(Object.entries(PROVIDERS))('%s', (_, { ask, success, failure }) => {
  const good = () => echoing({ result: success });

  it('is believed when it answers by the contract', async () => {
    answerWith({ result: success, addedLater: true });
    expect(await ask(at())).toBe(success);
    expect(received.authorization).toBe('Bearer secret');
  });

  it('has given no answer when it is down', async () => {
    expect(await ask(at({ url: `http://127.0.0.1:${await freePort()}` }))).toBe(failure);
  });

  it.each([
    ['stays silent', () => undefined],
    ['stops halfway', response => response.write('{"result":')],
  ])('is given up on when it %s', async (_, slowAnswer) => {
    answer = slowAnswer;
    expect(await ask(at({ timeoutMs: 150 }))).toBe(failure);
  });

  it.each([
    ['hangs up', response => response.destroy()],
    ['fails with a good body', response => response.writeHead(500).end(good())],
    ['sends a web page', response => response.end(`<html>${person.idNumber}</html>`)],
    ['sends nothing', response => response.end()],
    ['sends null', response => response.end('null')],
    ['sends an unknown result', response => response.end(echoing({ result: person.idNumber }))],
    ['sends too much', response => response.end(good() + ' '.repeat(100_000))],
    [
      'redirects',
      (response, path) =>
        path === '/there'
          ? response.end(good())
          : response.writeHead(307, { location: '/there' }).end(),
    ],
  ])(
    'has given no answer, and fills no log with personal data, when it %s',
    async (_, nonsense) => {
      answer = nonsense;
      expect(await ask(at())).toBe(failure);
      expect(logLines.join('')).not.toContain(person.idNumber);
    },
  );
});

it('sends the selfie, and takes a mismatch only with a known reason and for the same request', async () => {
  const check = () => httpPopulation(at(), log).check({ ...person, selfie: Buffer.from('jpeg') });
  answerWith({ result: 'mismatch', reason: 'face_differs' });
  expect(await check()).toEqual({ result: 'mismatch', reason: 'face_differs' });
  expect(received).toMatchObject({ ...person, selfie: 'anBlZw==' });
  answerWith({ result: 'mismatch', reason: 'quota used' });
  expect(await check()).toEqual({ result: 'unavailable' });
  answerWith({ result: 'match', requestId: 'of someone else' });
  expect(await check()).toEqual({ result: 'unavailable' });
});

it("sends the deed, and takes a rejection's code but neither free text nor another deed's answer", async () => {
  const submit = () => httpAuthority(at(), log).submit(deed);
  answerWith({ result: 'rejected', code: 'E-422' });
  expect(await submit()).toEqual({ result: 'rejected', code: 'E-422' });
  expect(received).toMatchObject({ ...deed, pdf: 'JVBERg==' });
  answerWith({ result: 'rejected', code: `${person.fullName} is unknown` });
  expect(await submit()).toEqual({ result: 'unreachable' });
  answerWith({ result: 'accepted', key: 'case-2' });
  expect(await submit()).toEqual({ result: 'unreachable' });
});

it.each([
  ['stays silent', () => undefined, 150, /timeout/],
  ['hangs up', request => request.destroy(), 60_000, /fetch failed/],
  ['sends a web page', (_, response) => response.end('<html>'), 60_000, /refused/],
])('takes no timestamp from a service that %s', async (_, handle, timeoutMs, message) => {
  const service = await startHttp(handle);
  onTestFinished(service.close);
  const stamp = httpTimestampService(service.url, [], timeoutMs).stamp(Buffer.alloc(32));
  await expect(stamp).rejects.toThrow(message);
});

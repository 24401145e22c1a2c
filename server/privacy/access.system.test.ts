import { randomUUID } from 'node:crypto';
import { createClient } from '@notary/core/client';
import { getStatistics } from '@notary/core/contract/statistics';
import { isProblem } from '@notary/core/problem';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { CAPABILITIES } from '../capabilities';
import { inProcess } from '../demo/transports';
import { paperViews } from '../offices/tables';
import { startTestServer, useTestServer } from '../testing/test-server';
import { RULES } from './testing/access-rules';
import { CardReader, EVERYONE, NOTARIES, READERS, STAFF, buildWorld } from './testing/access-world';
import { undone } from './testing/undone';

const ACCESS_REFUSALS = [
  'signed_out',
  'device_unknown',
  'identity_unverified',
  'role_forbidden',
  'not_found',
];
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const server = useTestServer({ recognizer: new CardReader() });
let world;
let secrets;
let documented;

beforeAll(async () => {
  world = await buildWorld(server);
  // Every call meets the same world, at the same time.
  const now = server.clock.now();
  server.ctx.clock = { now: () => now };
  secrets = secretsOf(world);
  const { paths } = (await server.app.inject('/openapi.json')).json();
  documented = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      method: method.toUpperCase(),
      path: path.replace(/\{(\w+)\}/g, ':$1'),
      operation,
    })),
  );
});

const nameOf = ({ method, path }) => `${method} ${path}`;
const cases = RULES.map(rule => [`${nameOf(rule.endpoint)} ${rule.stage ?? ''}`.trim(), rule]);

/** What no reply may hold, unless it goes to someone in `for`. An old alert still names its case. */
function secretsOf({ actors: { creator }, draft, opened, sealed, warnings, selfie }) {
  return {
    'the draft': { value: draft.id, for: ['creator'] },
    'a case': { value: opened.id, for: [...READERS, 'invitee', 'removed'] },
    'a deed': { value: sealed.id, for: [...READERS, 'invitee', 'removed'] },
    'a name': { value: creator.fullName, for: [...READERS, 'invitee'] },
    'an ID number': { value: creator.idNumber, for: READERS },
    'a warning': { value: warnings[0].id, for: STAFF },
    'a justification': {
      value: warnings.find(one => one.justification).justification.text,
      for: STAFF,
    },
    'a selfie': { value: Buffer.from(selfie), for: ['creator', ...NOTARIES] },
  };
}

async function send(endpoint, { token }, input) {
  let body;
  const call = createClient(async (...request) => {
    const response = await inProcess(server.app, token)(...request);
    body = Buffer.from(await response.clone().arrayBuffer());
    return response;
  });
  const problem = await call(endpoint, input).then(
    () => null,
    error => (isProblem(error) ? error : Promise.reject(error)),
  );
  return { code: problem?.code ?? 'ok', status: problem?.status ?? 200, body };
}

function attempt(rule, name, { photos = world.actors[name].photos, change = input => input } = {}) {
  const me = world.actors[name];
  return undone(server, async () => {
    const input = change(await rule.input({ server, world, me, photos }));
    const reply = await send(rule.endpoint, me, input);
    return { ...reply, input, logged: (await server.ctx.db.$count(paperViews)) > 0 };
  });
}

const withUnknownIds = input => JSON.parse(JSON.stringify(input).replace(UUID, () => randomUUID()));

async function faultsOf(rule, name, { code, status, body, logged }) {
  const faults = Object.entries(secrets)
    .filter(([, secret]) => !secret.for.includes(name) && body.includes(secret.value))
    .map(([what]) => `is shown ${what}`);
  const refused = ACCESS_REFUSALS.includes(code);
  if (rule.allowed.includes(name)) {
    if (refused || code === 'invalid_request' || status >= 500) faults.push(`gets ${code}`);
    if (code === 'ok' && rule.stage && STAFF.includes(name) && !logged)
      faults.push('is not logged');
    return faults;
  }
  const knowsIt = rule.stage && world[rule.stage].knownTo.includes(name);
  // Someone with a part in the case may be told that it is not their turn.
  if (!refused && !(knowsIt && code === 'wrong_status')) faults.push(`gets ${code}, not a refusal`);
  if (rule.names && !knowsIt) {
    const unknown = await attempt(rule, name, { change: withUnknownIds });
    if (!unknown.body.equals(body))
      faults.push(`gets ${code}, but ${unknown.code} for an unknown id`);
  }
  return faults;
}

test('every route in the OpenAPI document has an expectation in access-rules.ts', () => {
  const expected = new Set(RULES.map(rule => nameOf(rule.endpoint)));
  expect([...expected].sort()).toEqual(documented.map(nameOf).sort());
});

describe('each actor gets what the rules allow, and learns nothing more', () => {
  test.each(cases)('%s', async (_, rule) => {
    const faults = [];
    const codes = new Set();
    for (const name of EVERYONE) {
      const reply = await attempt(rule, name);
      codes.add(reply.code);
      faults.push(...(await faultsOf(rule, name, reply)).map(fault => `${name} ${fault}`));
    }
    expect(faults).toEqual([]);
    // It works for someone, so the refusals were about access and not about the request.
    if (rule.allowed.length > 0) expect([...codes]).toContain('ok');
  });
});

test('statistics count an office’s own cases, and no draft', async () => {
  const counted = async name => {
    const { byType } = await world.actors[name].call(getStatistics, { query: {} });
    return byType.contract;
  };
  expect([await counted('manager'), await counted('foreignManager')]).toEqual([5, 0]);
});

test('someone else’s fileRef is refused like an unknown one, by every route that takes one', async () => {
  const { stranger, signedOut } = world.actors;
  const tried = new Set();
  for (const rule of RULES.filter(({ allowed }) => allowed.length > 0)) {
    const [name] = rule.allowed;
    const unknown = await attempt(rule, name, { photos: signedOut.photos });
    const sent = JSON.stringify(unknown.input.body ?? {});
    if (!Object.values(signedOut.photos).some(ref => sent.includes(ref))) continue;
    const foreign = await attempt(rule, name, { photos: stranger.photos });
    expect([nameOf(rule.endpoint), foreign.code]).toEqual([
      nameOf(rule.endpoint),
      'upload_unknown',
    ]);
    expect(foreign.body).toEqual(unknown.body);
    tried.add(nameOf(rule.endpoint));
  }
  const taking = documented.filter(({ operation }) =>
    /Ref"/.test(JSON.stringify(operation.requestBody ?? {})),
  );
  expect([...tried].sort()).toEqual(taking.map(nameOf).sort());
});

test('every route refuses a body that is too large', async () => {
  const padding = 'x'.repeat(300 * 1024);
  const file = Buffer.alloc(11 * 2 ** 20);
  const statuses = {};
  for (const rule of RULES.filter(
    ({ endpoint, allowed }) => endpoint.method !== 'GET' && allowed.length > 0,
  )) {
    const change = input =>
      input.file ? { ...input, file } : { ...input, body: { ...input.body, padding } };
    statuses[nameOf(rule.endpoint)] = (await attempt(rule, rule.allowed.at(-1), { change })).status;
  }
  expect(Object.entries(statuses).filter(([, status]) => status !== 413)).toEqual([]);
});

test('every route refuses calls beyond its rate, and says when to come back', async () => {
  const lowered = CAPABILITIES.flatMap(({ routes = [] }) => routes).map(route => [
    route,
    route.endpoint,
  ]);
  for (const [route, endpoint] of lowered) route.endpoint = { ...endpoint, perMinute: 1 };
  const strict = await startTestServer().finally(() => {
    for (const [route, endpoint] of lowered) route.endpoint = endpoint;
  });
  onTestFinished(strict.close);
  for (const { method, path } of documented) {
    const request = { method, url: path.replace(/:\w+/g, '1') };
    const replies = [await strict.app.inject(request), await strict.app.inject(request)];
    const limited = replies.map(
      ({ statusCode, headers }) => statusCode === 429 && 'retry-after' in headers,
    );
    expect([method, path, ...limited]).toEqual([method, path, false, true]);
  }
});

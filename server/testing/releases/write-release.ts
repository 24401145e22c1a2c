// Saves specimen data as this version stores it: npx tsx server/testing/releases/write-release.ts
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { zipSync } from 'fflate';
import { DEMO_PIN } from '@notary/core/contract/demo';
import { getCase } from '@notary/core/contract/case-view';
import { signDocument, startWitnessing } from '@notary/core/contract/signing';
import { upload } from '../../demo/case-steps';
import { CAST } from '../../demo/cast';
import { SEED_SPAN, seedDemo } from '../../demo/seed';
import { readSpecimen } from '../../demo/specimens';
import { MovableClock } from '../../platform/clock';
import { newKey } from '../../platform/keys/cipher';
import { MasterKeys } from '../../platform/keys/master-keys';
import { packagePath } from '../../platform/package-path';
import { startLocalServer } from '../local-server';
import { startPostgres } from '../postgres';
import { program } from '../programs';
import { readEverything, signIn } from './read-everything';

/** So that a later version has to add its signatures to one that this version made. */
async function signHalfOfTheOpenRound(server) {
  const [notary, party] = [
    await signIn(server, CAST.notary.phone),
    await signIn(server, CAST.hoa.phone),
  ];
  const { id } = (await readEverything(server)).cases.find(
    ({ status }) => status === 'awaiting_signatures',
  );
  const { parties, document } = await notary.call(getCase, { params: { id } });
  const photoRef = await upload(notary.call, 'witness', await readSpecimen('witness-photo'));
  const presentPartyIds = parties.map(({ id }) => id);
  const body = { presentPartyIds, originalsCompared: true, noConflict: true, photoRef };
  await notary.call(startWitnessing, { params: { id }, body });
  await party.call(signDocument, { params: document, body: { pin: DEMO_PIN } });
}

const postgres = await startPostgres();
try {
  const key = newKey();
  const clock = new MovableClock(-SEED_SPAN);
  const server = await startLocalServer({ clock, masterKeys: new MasterKeys(key) }, postgres.url);
  await seedDemo({ server, clock, authority: server.authority }, true);
  await server.background.runJobs();
  await signHalfOfTheOpenRound(server);

  const facts = {
    at: clock.now(),
    masterKey: key.toString('hex'),
    stored: await readEverything(server),
  };
  const entries = {
    'release.json': Buffer.from(JSON.stringify(facts)),
    'database.sql': execFileSync(program('pg_dump'), ['--no-owner', server.database.url], {
      maxBuffer: 2 ** 28,
    }),
  };
  for (const path of readdirSync(server.folder, { recursive: true })) {
    if (path.length > 2)
      entries[`files/${basename(path)}`] = readFileSync(join(server.folder, path));
  }
  await server.close();
  const { version } = JSON.parse(readFileSync(packagePath('package.json')));
  writeFileSync(new URL(`${version}.zip`, import.meta.url), zipSync(entries), { flag: 'wx' });
} finally {
  postgres.stop();
}

import { signDocument } from '@notary/core/contract/signing';
import { expect, inject, it, onTestFinished } from 'vitest';
import { blankPhoto } from '../testing/cases';
import { expectEachDeedOnce, readyCase } from './testing/deeds';
import { eventually, openProvince, persist } from './testing/province';

const CASES = 200;
const NOTARIES = 10;

it('seals 200 cases at once on two servers, with gapless numbers and one sync job each', async () => {
  const province = await openProvince(inject('postgresUrl'));
  onTestFinished(province.close);
  await province.makeKey();
  const desk = await province.openDesk();
  const offices = [await desk.office(), await desk.office()];
  const photos = {
    pages: [await blankPhoto(1000, 1000)],
    witnessPhoto: await blankPhoto(480, 480),
  };

  const prepareShare = async (_, index) => {
    const office = offices[index % 2];
    const notary = await desk.person({ role: 'notary', officeId: office.id });
    const details = { office: { ...office, notary }, parties: [await desk.person()], ...photos };
    const share = [];
    while (share.length < CASES / NOTARIES) {
      // Deeds and certifications share the registry, but have a book each.
      const transaction = share.length % 4 ? 'certified_copy' : 'declaration';
      share.push(await readyCase(desk, 'signed', { ...details, transaction }));
    }
    return share;
  };
  const cases = (await Promise.all(Array.from({ length: NOTARIES }, prepareShare))).flat();

  const servers = await Promise.all([province.serve(), province.serve()]);
  await Promise.all(
    cases.map(({ office, signing }, index) =>
      persist(options => servers[index % 2].call(office.notary, signDocument, signing, options)),
    ),
  );
  await eventually(async () => {
    expect(await desk.query(`select from cases where status <> 'archived'`)).toEqual([]);
  });

  const { submissions } = province.providers;
  await expectEachDeedOnce(desk, submissions, CASES);
  expect(submissions).toHaveLength(CASES);
  const deadlockOrDuplicate = /"code":"(40P01|23505)"/;
  expect(servers.flatMap(({ log }) => log).filter(line => deadlockOrDuplicate.test(line))).toEqual(
    [],
  );
  expect(JSON.parse(await province.notary(['audit', '--json']))).toMatchObject({
    faults: [],
    counts: { offices: 2, deeds: CASES },
  });
}, 900_000);

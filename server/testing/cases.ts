import { DEMO_PIN } from '@notary/core/contract/demo';
import { setPin } from '@notary/core/contract/signing';
import { TRANSACTIONS } from '@notary/core/cases/transactions';
import sharp from 'sharp';
import {
  advanceCase,
  takeCase,
  type CasePlan,
  type Participant,
  type Stage,
} from '../demo/case-steps';
import { specimenFields } from '../demo/specimen-fields';
import type { TestServer } from './local-server';

let serial = 100;
const withPin = new WeakSet();

/** A plain JPEG that differs from every other. */
export function blankPhoto(width = 1000, height = 1400): Promise<Buffer> {
  const background = { r: 240, g: 240, b: 235 };
  const text = { create: { width: 8, height: 8, channels: 3, background: '#000' } } as const;
  const place = ++serial;
  return sharp({ create: { width, height, channels: 3, background } })
    .composite([{ input: text, left: (place % 50) * 8, top: (Math.floor(place / 50) % 50) * 8 }])
    .jpeg()
    .toBuffer();
}

/**
 * A case at `stage`, with a new office, people and asset unless `details` gives them. Its `fields`
 * go on top of the specimen's. `advance` takes the case further.
 */
export async function caseAt(server: TestServer, stage: Stage, details: Partial<CasePlan> = {}) {
  const transaction = details.transaction ?? 'land_sale';
  const office = details.office ?? (await server.office());
  const names = ['ĐẶNG VĂN ĐỨC', 'VŨ THỊ HOÀ'].slice(0, TRANSACTIONS[transaction].sides.length);
  const newParty = (fullName: string): Promise<Participant> => server.person({ fullName });
  const parties =
    details.parties ?? ((await Promise.all(names.map(newParty))) as CasePlan['parties']);
  const plan = {
    ...details,
    pages: details.pages ?? [await blankPhoto()],
    witnessPhoto: details.witnessPhoto ?? (await blankPhoto(640, 480)),
    transaction,
    office,
    parties,
    fields: { ...specimenFields(transaction, ++serial), ...details.fields },
  };

  const givePins = async () => {
    for (const signer of [...parties, office.notary].filter(signer => !withPin.has(signer))) {
      withPin.add(signer);
      await signer.call(setPin, { body: { pin: DEMO_PIN } });
    }
  };
  const id = await takeCase(plan, 'draft');
  let reached: Stage = 'draft';
  const advance = async (to: Stage) => {
    if (['witnessed', 'signed', 'sealed'].includes(to)) await givePins();
    await advanceCase(plan, id, reached, to);
    reached = to;
  };
  await advance(stage);
  return { ...plan, id, params: { id }, advance };
}

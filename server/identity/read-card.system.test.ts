import { SPECIMEN_PEOPLE } from '@notary/core/contract/demo';
import * as api from '@notary/core/contract/identity';
import { uploadPhoto } from '@notary/core/contract/uploads';
import { expect, test, vi } from 'vitest';
import { readSpecimen } from '../demo/specimens';
import { createRecognizer } from '../recognition/engine/pool';
import { useTestServer } from '../testing/test-server';
import { signIn } from './testing/visitors';

vi.setConfig({ testTimeout: 120_000 });
const server = useTestServer({ recognizer: createRecognizer() });

async function scan(front, back) {
  const { call } = await signIn(server);
  await call(api.giveConsent, { body: { purpose: 'ekyc', version: api.EKYC_CONSENT_VERSION } });
  const send = async (purpose, name) =>
    (await call(uploadPhoto, { query: { purpose }, file: await readSpecimen(name) })).fileRef;
  const body = { frontRef: await send('id_front', front), backRef: await send('id_back', back) };
  return { first: await call(api.readCard, { body }), checked: await call(api.crossCheckCard) };
}

test.each([
  [2021, 'seller', '2038-11-17'],
  [2024, 'buyer', '2036-10-06'],
])(
  'a photographed card of %i is read from its QR code, then cross-checked',
  async (_, who, expiresOn) => {
    const { idNumber, fullName } = SPECIMEN_PEOPLE[who];
    expect(await scan(`${who}-id-front`, `${who}-id-back`)).toMatchObject({
      first: { idNumber, fullName, crossChecked: false },
      checked: { idNumber, fullName, expiresOn, unsure: [], crossChecked: true },
    });
  },
);

test("one person's front with another's back is refused", async () => {
  await expect(scan('buyer-id-front', 'seller-id-back')).rejects.toMatchObject({
    code: 'cards_differ',
  });
});

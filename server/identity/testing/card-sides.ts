import { foldAccents } from '@notary/core/formats/text';

export const asFields = (values: object, confidence = 0.95) =>
  Object.entries(values).map(([key, value]) => ({ key, value, confidence, region: null }));

/** What the recognizer reads on a clear card of either generation. */
export function cardSides(details, generation: 2021 | 2024 = 2021) {
  const { idNumber, fullName, dateOfBirth, expiresOn = '2090-02-03' } = details;
  const person = { idNumber, fullName, dateOfBirth, sex: 'female' };
  const qr = asFields({ ...person, address: '1 Phố Mẫu, Hà Nội', issuedOn: '2022-03-01' }, 1);
  const unaccented = foldAccents(fullName).toUpperCase().slice(0, 29);
  const mrz = asFields({ ...person, fullName: unaccented, expiresOn }, 1);
  const side = (kind, fields, codes) => ({ kind, fields, codes, text: '', turn: 0 });
  return {
    front: side('id_front', asFields(person), { qr: generation === 2021 ? qr : null, mrz: null }),
    back: side('id_back', [], { qr: generation === 2024 ? qr : null, mrz }),
  };
}

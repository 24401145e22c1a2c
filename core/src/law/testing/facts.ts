import { TRANSACTIONS } from '../../cases/transactions';

export function party(capacity, serial: number, details = {}) {
  const idNumber = `0000800000${String(serial).padStart(2, '0')}`;
  const identity = {
    idNumber,
    fullName: `NGƯỜI MẪU ${serial}`,
    dateOfBirth: '1980-05-17',
    sex: 'male',
    address: '1 Phố Mẫu, thành phố Hà Nội',
    issuedOn: '2022-03-01',
    expiresOn: '2040-05-17',
    ...details,
  };
  return {
    id: `p${serial}`,
    userId: `u${serial}`,
    idNumber,
    capacity,
    verification: 'verified',
    identity,
  };
}

/** A case in Hà Nội on 6 January 2027, with one verified party a side and these confirmed values. */
export function factsOf(transaction, values = {}, changes = {}) {
  const { type, sides } = TRANSACTIONS[transaction];
  return {
    id: 'case',
    type,
    transaction,
    office: {
      id: 'office',
      name: 'Văn phòng Mẫu',
      type: 'notary_office',
      provinceCode: '01',
      address: '10 Phố Mẫu',
    },
    parties: sides.map((side, index) => party(side, index + 1)),
    fields: Object.entries(values).map(([key, value]) => ({
      key,
      value,
      confidence: 1,
      confirmed: true,
    })),
    pageCount: 1,
    today: '2027-01-06',
    dueOn: '2027-01-08',
    sealed: false,
    notaryIdNumbers: ['000070000099'],
    blocks: [],
    arrangement: null,
    witnessed: false,
    ...changes,
  };
}

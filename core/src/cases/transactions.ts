import { Transaction, type Capacity, type CaseType, type OfficeType } from '../model';
import type { Wording } from '../wording';

export interface TransactionKind {
  type: CaseType;
  name: Wording;
  /** The capacity of side A and, where there is one, of side B. */
  sides: readonly [Capacity] | readonly [Capacity, Capacity];
}

export const TRANSACTIONS: Record<Transaction, TransactionKind> = {
  land_sale: {
    type: 'contract',
    name: { vi: 'Chuyển nhượng nhà, đất', en: 'Sale of land or a house' },
    sides: ['seller', 'buyer'],
  },
  gift: { type: 'contract', name: { vi: 'Tặng cho', en: 'Gift' }, sides: ['donor', 'donee'] },
  vehicle_sale: {
    type: 'contract',
    name: { vi: 'Mua bán xe', en: 'Vehicle sale' },
    sides: ['seller', 'buyer'],
  },
  mortgage: {
    type: 'contract',
    name: { vi: 'Thế chấp', en: 'Mortgage' },
    sides: ['mortgagor', 'mortgagee'],
  },
  lease: { type: 'contract', name: { vi: 'Cho thuê', en: 'Lease' }, sides: ['lessor', 'lessee'] },
  power_of_attorney: {
    type: 'contract',
    name: { vi: 'Ủy quyền', en: 'Power of attorney' },
    sides: ['principal', 'attorney'],
  },
  declaration: {
    type: 'declaration',
    name: { vi: 'Văn bản cam kết', en: 'Declaration' },
    sides: ['declarant'],
  },
  certified_copy: {
    type: 'copy_certification',
    name: { vi: 'Chứng thực bản sao', en: 'Certified copy' },
    sides: ['requester'],
  },
  certified_signature: {
    type: 'signature_certification',
    name: { vi: 'Chứng thực chữ ký', en: 'Certified signature' },
    sides: ['requester'],
  },
};

export function isCertification(type: CaseType): boolean {
  return type === 'copy_certification' || type === 'signature_certification';
}

/** A commune certifies, but cannot notarize (Decree 23/2015, article 5). */
export function takesType(office: OfficeType, type: CaseType): boolean {
  return office === 'notary_office' || isCertification(type);
}

export function transactionsOf(type: CaseType): Transaction[] {
  return Transaction.options.filter(transaction => TRANSACTIONS[transaction].type === type);
}

/** The transaction of a type that has only one. For a contract, the clerk chooses. */
export function impliedTransaction(type: CaseType): Transaction | null {
  const [first, ...others] = transactionsOf(type);
  return first && others.length === 0 ? first : null;
}

/** The capacities that a party may have. Witnesses and interpreters fit any case (Law, article 49). */
export function capacitiesFor(type: CaseType, transaction: Transaction | null): Capacity[] {
  const kinds = transaction ? [transaction] : transactionsOf(type);
  return [...new Set(kinds.flatMap(kind => TRANSACTIONS[kind].sides)), 'witness', 'interpreter'];
}

export const CASE_TYPE_NAMES: Record<CaseType, Wording> = {
  contract: { vi: 'Hợp đồng', en: 'Contract' },
  declaration: { vi: 'Văn bản cam kết', en: 'Declaration' },
  copy_certification: { vi: 'Chứng thực bản sao', en: 'Copy certification' },
  signature_certification: { vi: 'Chứng thực chữ ký', en: 'Signature certification' },
};

export const CAPACITY_NAMES: Record<Capacity, Wording> = {
  seller: { vi: 'Bên bán', en: 'Seller' },
  buyer: { vi: 'Bên mua', en: 'Buyer' },
  donor: { vi: 'Bên tặng cho', en: 'Donor' },
  donee: { vi: 'Bên được tặng cho', en: 'Donee' },
  mortgagor: { vi: 'Bên thế chấp', en: 'Mortgagor' },
  mortgagee: { vi: 'Bên nhận thế chấp', en: 'Mortgagee' },
  lessor: { vi: 'Bên cho thuê', en: 'Lessor' },
  lessee: { vi: 'Bên thuê', en: 'Lessee' },
  principal: { vi: 'Bên ủy quyền', en: 'Principal' },
  attorney: { vi: 'Bên được ủy quyền', en: 'Attorney' },
  declarant: { vi: 'Người cam kết', en: 'Declarant' },
  requester: { vi: 'Người yêu cầu', en: 'Requester' },
  witness: { vi: 'Người làm chứng', en: 'Witness' },
  interpreter: { vi: 'Người phiên dịch', en: 'Interpreter' },
};

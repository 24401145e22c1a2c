import { randomUUID } from 'node:crypto';
import { requestCode, verifyCode } from '@notary/core/contract/accounts';
import { getCase } from '@notary/core/contract/case-view';
import * as cases from '@notary/core/contract/cases';
import { giveConsent, verifyIdentity } from '@notary/core/contract/identity';
import { exportData } from '@notary/core/contract/privacy';
import { recognizePages } from '@notary/core/contract/recognition';
import { justifyWarning, searchRisk } from '@notary/core/contract/risk';
import { addBlockedEntry } from '@notary/core/contract/risk-blocks';
import { downloadDocument } from '@notary/core/contract/signing';
import { upload } from '../../demo/case-steps';
import { blankPhoto, caseAt } from '../../testing/cases';

// Invented, and long enough that no ciphertext holds one by chance.
export const SELLER = {
  fullName: 'KHƯU THỊ ĐÁNH DẤU',
  idNumber: '000153918273',
  phone: '0987312645',
  dateOfBirth: '1953-07-29',
  address: '917 Ngõ Quỳnh Tương, phường Ba Đình, thành phố Hà Nội',
};
const BUYER = {
  fullName: 'ĐIÊU VĂN VẾT MỰC',
  idNumber: '000061746352',
  phone: '0976453218',
  dateOfBirth: '1961-02-23',
};
const FIELDS = {
  'land.serial': 'AA73519264',
  'land.address': 'Thôn Khuất Nẻo, xã Đông Ngạc, thành phố Hà Nội',
  priceVnd: '7391826450',
  'card.idNumber': SELLER.idNumber,
  'card.issuedOn': '2021-08-19',
};
const TYPED = {
  deviceName: 'Điện thoại màu ngọc bích',
  returnNote: 'Thiếu trang ghi chú hoa sữa',
  justification: 'Đã xác minh chuyện cây bàng',
  entryNote: 'Tranh chấp bờ rào dâm bụt',
};

export const MARKS = [
  ...[SELLER, BUYER, FIELDS, TYPED].flatMap(values => Object.values(values)),
  ...['ĐÁNH DẤU', 'Quỳnh Tương', 'Khuất Nẻo', '29/07/1953'],
];

/** Takes marked people from sign-in to an archived deed. `refusals` are the error replies met on the way. */
export async function markedSale(server) {
  const seller = await register(server);
  const buyer = await server.person(BUYER);
  const sale = await caseAt(server, 'opened', { parties: [seller, buyer], fields: FIELDS });
  const { params, office } = sale;
  const clerk = withKeys(office.clerk.call);
  const { idNumber, phone, fullName } = SELLER;

  const caution = { kind: 'caution', issuer: 'Tòa án', reference: '1', issuedOn: '2020-01-02' };
  await withKeys(office.manager.call)(addBlockedEntry, {
    body: { ...caution, idNumber, fullName, note: TYPED.entryNote },
  });
  await clerk(cases.returnCase, { params, body: { note: TYPED.returnNote } });
  await seller.call(cases.submitCase, { params });
  await clerk(cases.openCase, { params });
  const { pages } = await clerk(getCase, { params });
  await clerk(recognizePages, { body: { pageRefs: pages.map(page => page.fileRef) } });
  await server.background.runJobs();
  const refusals = await Promise.all(
    [
      clerk(cases.addParty, { params, body: { idNumber, phone } }),
      clerk(cases.addParty, { params, body: { idNumber: `${idNumber}9`, phone: fullName } }),
      clerk(getCase, { params: { id: idNumber } }),
    ].map(call => call.catch(problem => problem.toDocument('en'))),
  );

  await sale.advance('checked');
  for (const { id } of await clerk(searchRisk, {
    body: { caseId: sale.id, keywords: [fullName] },
  })) {
    await clerk(justifyWarning, { params: { id }, body: { justification: TYPED.justification } });
  }
  await sale.advance('sealed');
  await server.background.runDue();
  for (const text of [fullName, idNumber]) await clerk(cases.searchArchive, { body: { text } });
  const { document } = await seller.call(getCase, { params });
  await seller.call(downloadDocument, { params: { id: document.id } });
  const exported = await seller.call(exportData);
  return { ...sale, seller, buyer, document, refusals, exported };
}

async function register(server) {
  const { phone, ...details } = SELLER;
  const anyone = server.client();
  await anyone(requestCode, { body: { phone } });
  const [{ code }] = server.sms.inbox(phone);
  const device = { deviceKey: randomUUID(), deviceName: TYPED.deviceName };
  const { accessToken, user } = await anyone(verifyCode, { body: { phone, code, ...device } });
  const call = withKeys(server.client(accessToken));
  await call(giveConsent, { body: { purpose: 'ekyc', version: 1 } });
  const selfieRef = await upload(call, 'selfie', await blankPhoto(600, 800));
  await call(verifyIdentity, { body: { ...details, selfieRef } });
  return { ...SELLER, id: user.id, call };
}

/** As the app calls, so that replies are stored for retries. */
const withKeys = call => (endpoint, input?) =>
  call(endpoint, input, { idempotencyKey: randomUUID() });

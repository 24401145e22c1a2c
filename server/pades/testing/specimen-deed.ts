import { randomBytes } from 'node:crypto';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { appendArchiveTimestamp, appendSignature } from '../append-signature';
import { createRootCertificate, issueCertificate, type CertificateRequest } from '../certificates';
import { NOTARY_SLOT, SEAL_SLOT, partySlot } from '../layout';
import { SlotReserver } from '../reserve-slots';
import { issueRevocationList, type Revocation } from '../revocation-list';
import { generateKeyPair, softwareKey, type Signer } from '../signing-key';
import { builtInTimestampService } from '../timestamp-service';

const TINOS = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/tinos/400Regular/Tinos_400Regular.ttf',
);
export const SELLER = 'NGUYỄN THỊ MẪU';
export const BUYER = "H'Mẫu Niê Kđăm";
export const NOTARY = 'Trần Văn Mẫu';
export const OFFICE = 'Văn phòng công chứng Mẫu, thành phố Hà Nội';
export const BLANKS = {
  date: 'Hôm nay, ngày 06 tháng 01 năm 2027 (ngày sáu, tháng một, năm hai nghìn không trăm hai mươi bảy)',
  bookNumber: '01/2027/CCGDĐT',
};

export async function createAuthority(now: Date, commonName = 'Chứng thực Mẫu') {
  const clock = { now: () => now };
  const pair = generateKeyPair();
  const key = softwareKey(pair.privateKey);
  const subject = { commonName, publicKey: pair.publicKey, specimen: true, now };
  const { certificate } = await createRootCertificate(key, subject);
  const root: Signer = { key, certificate, chain: [] };

  async function issue(profile: CertificateRequest['profile'], name: string, issuer = root) {
    const { publicKey, privateKey } = generateKeyPair();
    const request = { profile, commonName: name, publicKey, specimen: true, now };
    const issued = await issueCertificate(issuer, request);
    const chain = [issuer.certificate, ...issuer.chain];
    return { ...issued, key: softwareKey(privateKey), privateKey, chain };
  }

  const timestamper = await issue('timestamp', 'Dấu thời gian Mẫu');
  return {
    now,
    root,
    issue,
    timestamper,
    timestamps: builtInTimestampService(timestamper, clock),
    seller: await issue('signer', SELLER),
    buyer: await issue('signer', BUYER),
    notary: await issue('signer', NOTARY),
    office: await issue('seal', OFFICE),
  };
}

export type Authority = Awaited<ReturnType<typeof createAuthority>>;

/** `padding` bytes of noise stand in for scanned pages. */
export async function draftDeed(padding = 0) {
  const options = { pdfVersion: '1.7', subset: 'PDF/A-2b', font: TINOS, size: 'A4' } as const;
  const doc = new PDFDocument({ ...options, compress: false });
  const slots = new SlotReserver(doc);
  doc.fontSize(13).text('HỢP ĐỒNG MẪU. Giá chuyển nhượng: 2.500.000.000 đồng.', 60, 60);
  slots.signature(partySlot(1), { x: 60, y: 100, width: 220, height: 64 });
  slots.signature(partySlot(2), { x: 310, y: 100, width: 220, height: 64 });
  doc.addPage().text('Số công chứng:', 60, 110);
  slots.blank('date', { x: 60, y: 60, width: 470, height: 32 }, { fontSize: 13 });
  slots.blank('bookNumber', { x: 146, y: 110, width: 200, height: 16 }, { fontSize: 13 });
  slots.signature(NOTARY_SLOT, { x: 310, y: 170, width: 220, height: 64 });
  slots.seal({ x: 170, y: 142, width: 120, height: 120 });
  if (padding > 0) doc.ref({}).end(randomBytes(padding));
  const layout = slots.finish();
  doc.end();
  return { content: await buffer(doc), layout };
}

export type Draft = Awaited<ReturnType<typeof draftDeed>>;

/** The file after each step: content, seller, buyer, notary, seal, document timestamp. */
export async function signDeed(
  { content, layout }: Draft,
  authority: Authority,
  { revoked = [] as Revocation[], issuers = [authority.root], blanks = BLANKS } = {},
) {
  const { now, timestamps } = authority;
  const person = (name: string, title?: string) => ({ kind: 'person', name, title }) as const;
  const seal = { kind: 'seal', officeName: OFFICE, registryNumber: 'MAU01/2027/000001' } as const;
  const steps = [
    { slot: partySlot(1), signer: authority.seller, appearance: person(SELLER) },
    { slot: partySlot(2), signer: authority.buyer, appearance: person(BUYER) },
    {
      slot: NOTARY_SLOT,
      signer: authority.notary,
      appearance: person(NOTARY, 'Công chứng viên'),
      blanks,
    },
    { slot: SEAL_SLOT, signer: authority.office, appearance: seal },
  ];
  const revisions = [content];
  let pdf = content;
  const add = (added: Buffer) => revisions.push((pdf = Buffer.concat([pdf, added])));
  for (const step of steps) {
    add(await appendSignature(pdf, layout, { ...step, timestamps, signedAt: now }));
  }
  add(
    await appendArchiveTimestamp(pdf, layout, {
      certificates: [authority.root.certificate],
      revocationLists: await Promise.all(
        issuers.map(issuer => issueRevocationList(issuer, { revoked, now })),
      ),
      timestamps,
    }),
  );
  return { pdf, revisions };
}

import { PDF } from '@libpdf/core';
import { DAY, later } from '@notary/core/time';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CertificateNotValid, appendSignature } from '../append-signature';
import { partySlot } from '../layout';
import { libpdfSigner, libpdfTimestamps } from '../testing/other-producer';
import {
  BUYER,
  NOTARY,
  OFFICE,
  SELLER,
  createAuthority,
  draftDeed,
  signDeed,
} from '../testing/specimen-deed';
import { renewTimestamp, rewrite, sourceOf, tamperedDeeds } from '../testing/tampering';
import { builtInTimestampService } from '../timestamp-service';
import { verifyPdf } from './verify-pdf';

const now = new Date('2027-03-01T03:04:05Z');
const YEAR = 366 * DAY;
const authority = await createAuthority(now);
const draft = await draftDeed();
const { pdf, revisions } = await signDeed(draft, authority);
const tampered = await tamperedDeeds(draft, revisions, authority);

const roots = [authority.root.certificate];
const verify = (file, options = {}) => verifyPdf(Buffer.from(file), { roots, now, ...options });
const codesOf = report => [...new Set(report.findings.map(finding => finding.code))];
const verifySigned = async (changes, options?) =>
  verify((await signDeed(draft, { ...authority, ...changes }, options)).pdf);

describe('a sealed deed', () => {
  it('is valid, and names each signer with accents intact', async () => {
    const sound = { signedAt: now.toISOString(), intact: true, trusted: true, timestamped: true };
    expect(await verify(pdf)).toMatchObject({
      verdict: 'valid',
      findings: [],
      signatures: [SELLER, BUYER, NOTARY, OFFICE].map(signer => ({ signer, ...sound })),
      timestamps: [sound],
    });
  });

  it.each([4, 50])('is still valid %i years later, when certificates have expired', async years => {
    expect((await verify(pdf, { now: later(now, years * YEAR) })).verdict).toBe('valid');
  });

  it('is intact but not trusted under another root of the same name, or none', async () => {
    const namesake = await createAuthority(now);
    for (const others of [[], [namesake.root.certificate]]) {
      const report = await verify(pdf, { roots: others });
      expect([report.verdict, codesOf(report)]).toEqual(['indeterminate', ['issuer_unknown']]);
      expect(report.signatures.every(({ intact, trusted }) => intact && !trusted)).toBe(true);
    }
  });

  it('is valid through an issuing authority below the root', async () => {
    const issuer = await authority.issue('authority', 'Cấp dưới Mẫu');
    const seller = await authority.issue('signer', SELLER, issuer);
    const report = await verifySigned({ seller }, { issuers: [authority.root, issuer] });
    expect(report.verdict).toBe('valid');
  });

  it('stays valid when its timestamp is renewed', async () => {
    const report = await verify(await renewTimestamp(pdf, draft, authority));
    expect([report.verdict, report.timestamps.length]).toEqual(['valid', 2]);
  });
});

describe('a renewed timestamp', () => {
  const renewed = async changes => verify(await renewTimestamp(pdf, draft, authority, changes));

  it.each([
    ['a black bar', '/Subtype /Highlight /C [0 0 0] /QuadPoints [50 790 500 790 50 760 500 760]'],
    ['a script', '/Subtype /Widget /AA << /PO << /S /JavaScript /JS (0) >> >>'],
  ])('cannot bring %s with it', async (_, entries) => {
    const report = await renewed({ entries });
    expect([report.verdict, codesOf(report)]).toEqual(['invalid', ['changed_after_signing']]);
  });

  it('may be followed by validation data, and by no change', async () => {
    const file = await renewTimestamp(pdf, draft, authority);
    const { validationData, slots } = draft.layout;
    const withEntry = (object, entry) =>
      verify(rewrite(file, object, source => source.replace('<<', `<< ${entry}`)));
    expect((await withEntry(validationData, '/VRI << >>')).verdict).toBe('valid');
    expect((await withEntry(slots[0].page, '/Rotate 90')).verdict).toBe('invalid');
  });

  const [, text] = /\/Contents (\d+)/.exec(sourceOf(pdf, draft.layout.slots[0].page));
  const edit = revision => revision.replace(Number(text), '<< /Length 0 >>\nstream\n\nendstream');
  const row = new RegExp(`\\n${text} 1\\n\\d{10} 00000 n `);
  const signedAt = String(pdf.indexOf(`\n${text} 0 obj`) + 1).padStart(10, '0');
  const signedRow = `\n${text} 1\n${signedAt} 00000 n `;

  it.each([
    ['other text that is listed before the signed text', edit, row, `$&${signedRow}`],
    ['other text that only a repair would find', edit, row, ''],
    ['a count of objects that leaves the text out', undefined, /\/Size \d+/, '/Size 5'],
  ])('leaves the deed in doubt with %s', async (_, edit, old, replacement) => {
    const report = await renewed({ edit, patch: added => added.replace(old, replacement) });
    expect([report.verdict, codesOf(report)]).toEqual(['indeterminate', ['structure_ambiguous']]);
  });
});

describe('certificates', () => {
  it('fail a signature made after revocation, and spare one made before', async () => {
    const revokedAt = offset => ({
      revoked: [{ serial: authority.buyer.serial, revokedAt: later(now, offset) }],
    });
    const report = await verifySigned({}, revokedAt(-1000));
    expect(report.findings).toEqual([{ code: 'certificate_revoked', slot: partySlot(2) }]);
    expect(report.verdict).toBe('invalid');
    expect((await verifySigned({}, revokedAt(1000))).verdict).toBe('valid');
  });

  it('are still checked against a revocation list of 2,000 entries', async () => {
    const serials = Array.from({ length: 2000 }, (_, index) => `4${index}`);
    const revoked = [...serials, authority.seller.serial].map(serial => ({
      serial,
      revokedAt: now,
    }));
    expect(codesOf(await verifySigned({}, { revoked }))).toEqual(['certificate_revoked']);
  });

  it("leave a deed in doubt without their own issuer's revocation list", async () => {
    const report = await verifySigned({}, { issuers: [(await createAuthority(now)).root] });
    expect([report.verdict, codesOf(report)]).toEqual(['indeterminate', ['revocation_unknown']]);
  });

  it('cannot sign once expired', async () => {
    const { seller: signer, timestamps } = authority;
    const appearance = { kind: 'person', name: SELLER } as const;
    const request = {
      slot: partySlot(1),
      signer,
      timestamps,
      appearance,
      signedAt: later(now, 3 * YEAR),
    };
    await expect(appendSignature(draft.content, draft.layout, request)).rejects.toThrow(
      CertificateNotValid,
    );
  });

  it('fail a backdated signature, by its timestamp', async () => {
    const timestamps = builtInTimestampService(authority.timestamper, {
      now: () => later(now, 4 * YEAR),
    });
    expect(codesOf(await verifySigned({ timestamps }))).toContain('certificate_not_valid');
  });

  it('are not trusted when a signer issued them', async () => {
    const notary = await authority.issue('signer', NOTARY, authority.seller);
    expect((await verifySigned({ notary })).findings).toEqual([
      { code: 'issuer_unknown', slot: 'notary' },
    ]);
  });

  it("give no time when a signer's key stamped it", async () => {
    const timestamps = builtInTimestampService(authority.seller, { now: () => now });
    const report = await verifySigned({ timestamps });
    expect([report.verdict, codesOf(report)]).toEqual([
      'indeterminate',
      ['time_unproven', 'certificate_unfit'],
    ]);
  });

  it('do not save a signature whose timestamp is for something else', async () => {
    const timestamps = { stamp: () => authority.timestamps.stamp(Buffer.alloc(32)) };
    expect(codesOf(await verifySigned({ timestamps }))).toContain('timestamp_broken');
  });
});

describe('a tampered deed', () => {
  it.each(tampered)('is invalid: $name', async ({ file, finding }) => {
    const report = await verify(file);
    expect(codesOf(report)).toContain(finding);
    expect(report.verdict).toBe('invalid');
  });

  it('is invalid, not merely unknown, for a reader who trusts no root', async () => {
    const { file } = tampered.find(({ name }) => name === 'the price changed by a later revision');
    const report = await verify(file, { roots: [] });
    expect(report.verdict).toBe('invalid');
    expect(report.signatures.map(({ intact }) => intact)).toEqual([false, false, false, false]);
  });

  const outcome = file =>
    verify(file).then(
      report => report.verdict,
      error => error.code,
    );
  const isRefused = async file => {
    expect(['invalid', 'pdf_unreadable']).toContain(await outcome(file));
  };
  const lastValue = pdf.lastIndexOf('/Contents <') + '/Contents <'.length;
  const options = { seed: 2027, numRuns: 20 };

  it('never passes with any signed bit flipped', async () => {
    const signedByte = fc.oneof(
      fc.noBias(fc.nat(lastValue - 1)),
      fc.integer({ min: pdf.indexOf('>', lastValue), max: pdf.length - 1 }),
    );
    const property = fc.asyncProperty(signedByte, fc.nat(7), async (at, bit) => {
      const file = Buffer.from(pdf);
      file[at] ^= 1 << bit;
      await isRefused(file);
    });
    await fc.assert(property, options);
  });

  it("is invalid with data hidden in the last signature's spare room", async () => {
    const file = Buffer.from(pdf);
    file.write('7', pdf.indexOf('>', lastValue) - 100);
    expect(codesOf(await verify(file))).toEqual(['unsigned_addition']);
  });

  it('never passes when cut short or added to', async () => {
    const cut = fc.noBias(fc.nat(pdf.length - 1)).map(length => pdf.subarray(0, length));
    const longer = fc.uint8Array({ minLength: 1 }).map(tail => Buffer.concat([pdf, tail]));
    await fc.assert(fc.asyncProperty(fc.oneof(cut, longer), isRefused), options);
    for (const earlier of revisions.slice(0, -1)) expect(await outcome(earlier)).toBe('invalid');
  });
});

describe("another producer's PDF", () => {
  async function blank() {
    const document = PDF.create();
    document.addPage().drawText('A letter', { x: 50, y: 700 });
    return document.save();
  }
  async function signed(file, signer, options = {}) {
    const document = await PDF.load(file);
    return (await document.sign({ signer: libpdfSigner(signer), signingTime: now, ...options }))
      .bytes;
  }

  it.each(['ETSI.CAdES.detached', 'adbe.pkcs7.detached'])(
    'is intact with an unknown issuer when signed twice as %s',
    async subFilter => {
      const stranger = await createAuthority(now, 'Nơi khác');
      const once = await signed(await blank(), stranger.seller, { subFilter });
      const timestampAuthority = libpdfTimestamps(stranger.timestamps);
      const twice = await signed(once, stranger.buyer, { subFilter, timestampAuthority });
      const report = await verify(twice);
      expect([report.verdict, codesOf(report)]).toEqual(['indeterminate', ['issuer_unknown']]);
      expect(report.signatures).toMatchObject([
        {
          signer: SELLER,
          intact: true,
          trusted: false,
          timestamped: false,
          signedAt: now.toISOString(),
        },
        { signer: BUYER, intact: true, trusted: false, timestamped: true },
      ]);
      expect((await verify(twice, { roots: [stranger.root.certificate] })).verdict).toBe('valid');
    },
  );

  it('is in doubt once its certificate has expired, if it has no timestamp', async () => {
    const report = await verify(await signed(await blank(), authority.seller), {
      now: later(now, 4 * YEAR),
    });
    expect([report.verdict, codesOf(report)]).toEqual(['indeterminate', ['time_unproven']]);
  });

  it('is invalid when text was added after signing', async () => {
    const document = await PDF.load(await signed(await blank(), authority.seller));
    document.getPage(0).drawText('and a debt', { x: 50, y: 680 });
    const report = await verify(await document.save({ incremental: true }));
    expect([report.verdict, codesOf(report)]).toEqual(['invalid', ['changed_after_signing']]);
  });

  it.each([
    ['mixes two kinds of cross-reference', '0 0', '/XRefStm 0'],
    ['lists an object twice', '98 1\n0000000000 00001 f \n98 1\n0000000000 00001 f ', ''],
  ])('is in doubt when an addition %s', async (_, rows, entry) => {
    const file = Buffer.from(await signed(await blank(), authority.seller));
    const [, root, previous] = /\/Root (\d+ 0 R)(?![^]*\/Root)[^]*startxref\s+(\d+)/.exec(
      file.toString('latin1'),
    );
    const trailer = `<< /Size 99 /Root ${root} /Prev ${previous} ${entry} >>`;
    const addition = `\nxref\n${rows}\ntrailer\n${trailer}\nstartxref\n${file.length + 1}\n%%EOF\n`;
    const report = await verify(Buffer.concat([file, Buffer.from(addition)]));
    expect([report.verdict, codesOf(report)]).toEqual(['indeterminate', ['structure_ambiguous']]);
  });

  it('is invalid without a signature, and unreadable if it is no PDF', async () => {
    expect(codesOf(await verify(await blank()))).toEqual(['unsigned']);
    for (const file of ['', 'plain text', '%PDF-1.7\n%%EOF']) {
      await expect(verify(file)).rejects.toMatchObject({ code: 'pdf_unreadable' });
    }
  });
});

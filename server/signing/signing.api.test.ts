import { DEMO_PIN } from '@notary/core/contract/demo';
import * as api from '@notary/core/contract/signing';
import { DAY, HOUR, vietnamYear } from '@notary/core/time';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { lockCase } from '../cases/load-case';
import { cases } from '../cases/tables';
import { advanceCase, upload } from '../demo/case-steps';
import { bookEntries, documents } from '../drafting/tables';
import { violates } from '../platform/database/database';
import { sha256 } from '../platform/sha256';
import { files } from '../platform/tables';
import { syncJobs } from '../sync/tables';
import { blankPhoto } from '../testing/cases';
import { useTestServer } from '../testing/test-server';
import { allowErasure } from './allow-erasure';
import { seals, signatures } from './tables';
import { WRONG_PIN, outcome, pastTheGuards, roundAt } from './testing/rounds';

const server = useTestServer();
const gate = (view, name) => view.actions.find(({ action }) => action === name).closed?.code;

describe('a signing round', () => {
  it('goes from witnessing through the parties to the notary, who seals it', async () => {
    const round = await roundAt(server, 'forwarded');
    const { notary, office, params, sign, view, document } = round;
    const [seller, buyer] = round.parties;
    expect(gate(await view(seller), 'sign')).toBe('not_witnessed');
    expect(await outcome(sign(seller))).toBe('not_witnessed');

    await round.advance('witnessed');
    expect(await outcome(sign(office.clerk))).toBe('role_forbidden');
    expect(await outcome(sign(await server.person()))).toBe('not_found');
    expect(await outcome(sign(buyer, { contentSha256: sha256('other') }))).toBe('content_changed');
    expect(await outcome(sign(buyer, { pin: WRONG_PIN }))).toBe('pin_wrong');
    const content = await round.download(buyer);
    const receipt = await sign(buyer, { contentSha256: sha256(content) });
    expect(await sign(buyer)).toEqual(receipt);
    expect(gate(await view(buyer), 'sign')).toBe('already_signed');
    expect(gate(await view(notary), 'seal')).toBe('parties_unsigned');
    expect(await outcome(sign(notary))).toBe('parties_unsigned');

    await sign(seller, { contentSha256: sha256(content) });
    const { signedAt } = await sign(notary);
    const sealed = await view(seller);
    const year = vietnamYear(new Date(signedAt));
    expect(sealed).toMatchObject({
      status: 'notarized',
      registryNumber: `${office.unitCode}/${year}/000001`,
      bookNumber: `01/${year}/CCGDĐT`,
      notarizedAt: signedAt,
      document: { final: true, contentSha256: document.contentSha256 },
    });
    expect(sealed.timeline.at(-1)).toMatchObject({ kind: 'notarized', at: signedAt });
    expect(sealed.timeline.filter(({ kind }) => kind === 'signed')).toHaveLength(2);
    const { db } = server.ctx;
    const book = await db.select().from(bookEntries).where(eq(bookEntries.caseId, params.id));
    expect(book.find(entry => entry.book === 'notarization').at).toEqual(new Date(signedAt));
    const jobs = await db.select().from(syncJobs).where(eq(syncJobs.caseId, params.id));
    expect(jobs).toMatchObject([{ status: 'queued' }]);

    const deed = await round.download(seller);
    expect(sha256(deed)).toBe(sealed.document.sha256);
    expect(deed.subarray(0, content.length).equals(content)).toBe(true);
    const report = await round.verify();
    expect(report.verdict).toBe('valid');
    expect(report.signatures.map(({ signer }) => signer)).toEqual(
      [buyer.fullName, seller.fullName, notary.fullName, office.name].map(name =>
        expect.stringContaining(name),
      ),
    );
    expect(await sign(notary)).toMatchObject({ signedAt });
    expect(server.logLines.join()).not.toContain(DEMO_PIN);
  });

  it('lets only those present sign, for an hour, and needs a fresh photo', async () => {
    const round = await roundAt(server, 'witnessed');
    const { notary, params, sign } = round;
    const [seller, buyer] = round.parties;
    const takePhoto = async () => upload(notary.call, 'witness', await blankPhoto(640, 480));
    const old = await takePhoto();
    server.clock.advance(HOUR);
    expect(await outcome(sign(seller))).toBe('not_witnessed');

    const [{ id: sellerPlace }] = (await round.view()).parties;
    const confirmed = { presentPartyIds: [sellerPlace], originalsCompared: true, noConflict: true };
    const witness = (body, { call } = notary) =>
      outcome(call(api.startWitnessing, { params, body: { ...confirmed, ...body } }));
    const colleague = await server.person({ role: 'notary', officeId: round.office.id });
    expect(await witness({})).toBe('witness_photo_required');
    expect(await witness({ photoRef: old })).toBe('witness_photo_old');
    expect(await witness({ noConflict: false })).toBe('required');
    expect(await witness({ presentPartyIds: [notary.id] })).toBe('not_found');
    expect(await witness({}, colleague)).toBe('role_forbidden');
    expect(await witness({ photoRef: await takePhoto() })).toBe('ok');
    expect(await outcome(sign(buyer))).toBe('not_witnessed');
    expect(await outcome(sign(seller))).toBe('ok');

    const [latest] = await seller.call(api.listWitnessings, { params });
    expect(latest.presentSignerIds).toEqual([seller.id]);
    const photoFor = ({ call }) => outcome(call(api.getWitnessPhoto, { params: latest }));
    const lookers = [notary, round.office.clerk, seller];
    expect(await Promise.all(lookers.map(photoFor))).toEqual([
      'ok',
      'role_forbidden',
      'role_forbidden',
    ]);
  });

  it('is void after a rejection, stays as history, and starts anew', async () => {
    const round = await roundAt(server, 'witnessed');
    const [seller, buyer] = round.parties;
    await round.sign(seller);
    const reject = reason =>
      buyer.call(api.rejectDocument, { ...round.ofDocument, body: { reason } });
    expect(await outcome(reject('  '))).toBe('required');
    await reject('Sai diện tích');

    const returned = await round.view();
    expect(returned).toMatchObject({ status: 'in_review', signatures: [] });
    expect(returned.timeline.at(-1)).toMatchObject({ kind: 'rejected', note: 'Sai diện tích' });
    const history = await seller.call(api.listSignatures, round.ofDocument);
    expect(history.map(({ status }) => status)).toEqual(['signed', 'rejected', 'requested']);

    await advanceCase(round, round.id, 'completed', 'witnessed');
    expect(await outcome(round.sign(buyer))).toBe('document_withdrawn');
    expect(await outcome(reject('Lần nữa'))).toBe('document_withdrawn');
    expect((await round.view()).signatures.map(({ status }) => status)).not.toContain('signed');
  });
});

describe('a final document', () => {
  let deed, other, db;
  beforeAll(async () => {
    ({ db } = server.ctx);
    deed = await roundAt(server, 'sealed');
    other = await roundAt(server, 'sealed', { office: deed.office, parties: deed.parties });
  });
  const ofDeed = () => eq(documents.id, deed.document.id);
  const signaturesOf = ({ document }) => eq(signatures.documentId, document.id);

  it('fails its integrity check when any stored piece is changed, cut, swapped or missing', async () => {
    const { blobs } = server;
    const added = await db.select().from(signatures).where(signaturesOf(deed));
    const swapped = await blobs.get(other.document.fileRef);
    for (const { fileRef } of [deed.document, ...added]) {
      const stored = await blobs.get(fileRef);
      const flipped = stored.map((byte, index) => (index === 500 ? byte ^ 1 : byte));
      for (const damaged of [flipped, stored.subarray(0, -1), Buffer.alloc(0), swapped, null]) {
        await (damaged ? blobs.put(fileRef, damaged) : blobs.delete(fileRef));
        await expect(deed.download()).rejects.toThrow('Document integrity failed');
      }
      await blobs.put(fileRef, stored);
    }
    expect(sha256(await deed.download())).toBe(deed.document.sha256);
  });

  it('cannot be changed or deleted in the database', async () => {
    const content = eq(files.id, deed.document.fileRef);
    const writes = [
      db
        .update(documents)
        .set({ sha256: sha256('') })
        .where(ofDeed()),
      db.delete(documents).where(ofDeed()),
      db
        .update(signatures)
        .set({ signedAt: new Date(0) })
        .where(signaturesOf(deed)),
      db.delete(signatures).where(signaturesOf(deed)),
      db
        .update(files)
        .set({ sha256: sha256('') })
        .where(content),
      db.delete(files).where(content),
      db.update(cases).set({ registryNumber: 'X/2027/000009' }).where(eq(cases.id, deed.id)),
      db.delete(seals),
      db.delete(bookEntries),
    ];
    for (const write of writes) {
      expect(await write.catch(error => violates(error, 'final_record'))).toBe(true);
    }
  });

  it('fails its integrity check when the file and its stored hash are changed together', async () => {
    const original = await server.ctx.files.read(db, other.document.fileRef);
    await pastTheGuards(server, async tx => {
      await tx.delete(signatures).where(signaturesOf(other));
      const cutBack = { sha256: sha256(original) };
      await tx.update(documents).set(cutBack).where(eq(documents.id, other.document.id));
    });
    await expect(other.download()).rejects.toThrow('Document integrity failed');
  });

  it('can be erased only after its retention, and only its own case', async () => {
    const erase = (allowedId, condition) =>
      db.transaction(async tx => {
        await allowErasure(server.ctx, tx, await lockCase(server.ctx, tx, allowedId));
        await server.ctx.files.destroyOwnedBy(tx, deed.id);
        await tx.delete(documents).where(condition);
      });
    server.clock.advance(29 * 366 * DAY);
    expect(await outcome(erase(deed.id, ofDeed()))).toBe('still_retained');
    server.clock.advance(366 * DAY);
    await expect(erase(other.id, ofDeed())).rejects.toSatisfy(e => violates(e, 'final_record'));
    await erase(deed.id, ofDeed());
    expect(await db.$count(documents, ofDeed())).toBe(0);
    expect(await db.$count(seals, eq(seals.caseId, deed.id))).toBe(1);
  });
});

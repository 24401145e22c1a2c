import { readFile, rm, writeFile } from 'node:fs/promises';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  checkDeed,
  getCheckpoint,
  getConsistency,
  getLedgerKey,
  getReceipt,
  verifyDocument,
} from '@notary/core/contract/integrity';
import { checkCodeIn, formatCheckCode } from '@notary/core/proofs/check-code';
import { provesConsistency } from '@notary/core/proofs/merkle';
import { isSignedBy, receiptFault } from '@notary/core/proofs/receipt';
import { TransactionRollbackError, eq, sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { linkHash } from '../cases/record-event';
import { caseEvents } from '../cases/tables';
import { sha256 } from '../platform/sha256';
import { recheckRisk } from '../risk/check-risk';
import { outcome, pastTheGuards, roundAt } from '../signing/testing/rounds';
import { blankPhoto } from '../testing/cases';
import { useTestServer } from '../testing/test-server';
import { runAudit } from './audit/run-audit';
import { lookUpDeed } from './look-up-deed';
import { recordErasure } from './record-erasure';
import { codeOf, sealCorrection } from './testing/deeds';

const server = useTestServer();
let first, last, open, office, early;
const lookUp = code => server.client()(checkDeed, { body: { code } });
const ofOffice = () => ({ params: { id: office.id } });

beforeAll(async () => {
  first = await roundAt(server, 'sealed');
  office = first.office;
  early = await server.client()(getCheckpoint, ofOffice());
  last = await sealCorrection(first);
  open = await roundAt(server, 'forwarded', {
    office,
    pages: [await blankPhoto(), await blankPhoto()],
  });
});

/** Runs `look` on a database that its administrator has edited, then takes the edit back. */
async function afterEdit(edit, look) {
  let seen;
  await pastTheGuards(server, async tx => {
    if (typeof edit === 'function') await edit(tx);
    else for (const statement of [edit].flat()) await tx.execute(sql.raw(statement));
    seen = await look({ ...server.ctx, db: tx });
    tx.rollback();
  }).catch(error => expect(error).toBeInstanceOf(TransactionRollbackError));
  return seen;
}

describe("a deed's report and receipt", () => {
  it('show every signature valid to a party, and nothing to a stranger', async () => {
    const report = await first.parties[0].call(verifyDocument, first.ofDocument);
    expect(report).toMatchObject({
      verdict: 'valid',
      findings: [],
      timestamps: [{ trusted: true }],
    });
    expect(report.signatures.map(({ slot }) => slot)).toEqual([
      'party-1',
      'party-2',
      'notary',
      'seal',
    ]);
    const stranger = await server.person();
    for (const endpoint of [verifyDocument, getReceipt]) {
      expect(await outcome(stranger.call(endpoint, first.ofDocument))).toBe('not_found');
      expect(await outcome(office.clerk.call(endpoint, open.ofDocument))).toBe('wrong_status');
    }
  });

  it('let a device check the file with no server', async () => {
    const { publicKey } = await server.client()(getLedgerKey);
    const receipt = await first.parties[0].call(getReceipt, first.ofDocument);
    const hash = sha256(await first.download());
    expect(receiptFault(receipt, hash, publicKey)).toBeNull();
    expect(receiptFault(receipt, sha256('other'), publicKey)).toBe('other_document');
    const entry = { ...receipt.entry, registryNumber: 'X/2027/000009' };
    expect(receiptFault({ ...receipt, entry }, hash, publicKey)).toBe('not_in_ledger');
    const checkpoint = { ...receipt.checkpoint, issuedAt: early.issuedAt };
    expect(receiptFault({ ...receipt, checkpoint }, hash, publicKey)).toBe('checkpoint_forged');
  });

  it('let anyone prove that the ledger only grew', async () => {
    const call = server.client();
    const { publicKey } = await call(getLedgerKey);
    const latest = await call(getCheckpoint, ofOffice());
    const { proof } = await call(getConsistency, { ...ofOffice(), query: { from: 1, to: 2 } });
    expect([early.size, latest.size, isSignedBy(publicKey, latest)]).toEqual([1, 2, true]);
    expect(provesConsistency(early, proof, latest)).toBe(true);
    for (const query of [
      { from: 2, to: 1 },
      { from: 1, to: 3 },
    ]) {
      expect(await outcome(call(getConsistency, { ...ofOffice(), query }))).toBe(
        'ledger_size_invalid',
      );
    }
  });
});

describe('the public check', () => {
  it('gives office, notary, number, date and hash for the code in the file, and no party', async () => {
    const pdf = await first.download();
    const deed = await lookUp(formatCheckCode(checkCodeIn(pdf)).toLowerCase());
    const { registryNumber, notarizedAt } = await first.view();
    expect(deed).toMatchObject({
      officeName: office.name,
      notaryName: office.notary.fullName,
      registryNumber,
      notarizedAt,
      receipt: { entry: { documentSha256: sha256(pdf) } },
    });
    for (const { fullName, idNumber, phone, id } of first.parties) {
      for (const secret of [fullName, idNumber, phone, id, last.id]) {
        expect(JSON.stringify(deed)).not.toContain(secret);
      }
    }
    expect(server.logLines.join()).not.toContain(checkCodeIn(pdf));
  });

  it('shows a correction on the original, and the original on its correction', async () => {
    const [original, correction] = [
      await lookUp(await codeOf(first)),
      await lookUp(await codeOf(last)),
    ];
    expect(original.corrections).toMatchObject([{ registryNumber: correction.registryNumber }]);
    expect(correction.corrects).toMatchObject({ registryNumber: original.registryNumber });
  });

  it('knows no deed by a registry number, a made-up code or the code of an unsealed one', async () => {
    expect(await outcome(lookUp((await first.view()).registryNumber))).toBe('check_code_invalid');
    expect(await outcome(lookUp('0'.repeat(26)))).toBe('check_code_unknown');
    expect(await outcome(lookUp(await codeOf(open)))).toBe('check_code_unknown');
  });

  it('stops a visitor after 30 look-ups in a minute, and no one else', async () => {
    const call = server.client();
    const guess = () => outcome(call(checkDeed, { body: { code: '0'.repeat(26) } }));
    for (let tries = 0; tries < 30; tries++) expect(await guess()).toBe('check_code_unknown');
    expect(await guess()).toBe('rate_limited');
    expect(await outcome(lookUp(await codeOf(first)))).toBe('ok');
  });

  it('does not call a deed genuine whose hash was changed in the case and the ledger alike', async () => {
    const code = await codeOf(first);
    const edit = [
      `update documents set sha256 = '${sha256('forged')}' where id = '${first.document.id}'`,
      `update ledger_entries set document_sha256 = '${sha256('forged')}' where position = 0`,
    ];
    expect(await afterEdit(edit, ctx => outcome(lookUpDeed(ctx, code)))).toBe('integrity_failed');
  });
});

describe('the audit', () => {
  const faultsOf = async ctx => (await runAudit(ctx)).faults;
  const checksOf = async ctx => (await faultsOf(ctx)).map(fault => fault.check);
  const ofCase = ({ id }) => `case_id = '${id}'`;
  const swap = (table, column, where, [a, b]) => [
    `update ${table} set ${column} = -1 where ${where} and ${column} = ${a}`,
    `update ${table} set ${column} = ${a} where ${where} and ${column} = ${b}`,
    `update ${table} set ${column} = ${b} where ${where} and ${column} = -1`,
  ];
  const removal = ({ id }) => [
    `delete from documents where case_id = '${id}'`,
    `delete from pages where case_id = '${id}'`,
    `delete from cases where id = '${id}'`,
    `delete from files where owner_id = '${id}'`,
    `delete from data_keys where owner_id = '${id}'`,
  ];
  const rehash = async tx => {
    const where = eq(caseEvents.caseId, open.id);
    const events = await tx.select().from(caseEvents).where(where).orderBy(caseEvents.sequence);
    let hash = null;
    await tx.delete(caseEvents).where(where);
    for (const event of events) {
      const link = { ...event, actorId: office.manager.id };
      await tx.insert(caseEvents).values({ ...link, hash: (hash = linkHash(hash, link)) });
    }
  };

  it('finds nothing wrong with honest records', async () => {
    expect(await runAudit(server.ctx)).toMatchObject({
      faults: [],
      counts: { cases: 3, deeds: 2 },
    });
  });

  it.each([
    [
      'an edited event',
      'events',
      () =>
        `update case_events set at = at - interval '1 day' where ${ofCase(first)} and sequence = 2`,
    ],
    [
      'a removed event',
      'events',
      () => `delete from case_events where ${ofCase(open)} and sequence = 2`,
    ],
    [
      'a removed last event',
      'events',
      () => `delete from case_events where ${ofCase(open)} and kind = 'forwarded'`,
    ],
    ['reordered events', 'events', () => swap('case_events', 'sequence', ofCase(first), [2, 3])],
    ['a timeline rewritten with new hashes', 'events', () => rehash],
    [
      'a status set by hand',
      'events',
      () => `update cases set status = 'cancelled' where id = '${first.id}'`,
    ],
    ['a removed case', 'events', () => removal(open)],
    [
      'a removal with a forged tombstone',
      'events',
      () => [...removal(first), `insert into tombstones values ('${first.id}', now(), 'x')`],
    ],
    [
      'an edited field',
      'events',
      () => `update extracted_fields set value = value || '\\x00'::bytea where ${ofCase(first)}`,
    ],
    [
      'a removed party',
      'deeds',
      () => `delete from parties where ${ofCase(first)} and user_id = '${first.parties[1].id}'`,
    ],
    [
      "a stranger put in a party's place",
      'deeds',
      () =>
        `update parties set user_id = '${office.manager.id}' where ${ofCase(first)} and user_id = '${first.parties[1].id}'`,
    ],
    [
      'an edited time of signing',
      'deeds',
      () => `update signatures set signed_at = signed_at - interval '1 day' where slot = 'party-1'`,
    ],
    ...[
      [
        'a capacity edited on a deed',
        () => `update parties set capacity = 'witness' where ${ofCase(first)}`,
      ],
      [
        'swapped sides',
        () =>
          `update parties set capacity = case position when 1 then 'buyer' else 'seller' end where ${ofCase(open)}`,
      ],
      [
        'an edited transaction',
        () => `update cases set transaction = 'gift' where id = '${open.id}'`,
      ],
      [
        'a party removed before sealing',
        () => `delete from parties where ${ofCase(open)} and position = 2`,
      ],
      ['a page removed before sealing', () => `delete from pages where ${ofCase(open)}`],
      [
        'a removed price',
        () => `delete from extracted_fields where ${ofCase(open)} and key = 'priceVnd'`,
      ],
      [
        'a removed area',
        () => `delete from extracted_fields where ${ofCase(first)} and key = 'land.areaM2'`,
      ],
      ['reordered pages', () => swap('pages', '"order"', ofCase(open), [1, 2])],
      [
        'an edited verification',
        () => `update parties set verification = 'pending' where ${ofCase(open)}`,
      ],
      ['a deed hidden from the risk check', () => `delete from case_marks where ${ofCase(first)}`],
    ].map(([name, edit]) => [name, 'contents', edit]),
    [
      'a removed open round',
      'deeds',
      () => [
        `delete from signatures where document_id = '${open.document.id}'`,
        `delete from documents where ${ofCase(open)}`,
      ],
    ],
    [
      'a signer dropped from an open round',
      'deeds',
      () => `delete from signatures where document_id = '${open.document.id}' and position = 0`,
    ],
    ['a removed witnessing', 'deeds', () => 'delete from witnessings'],
    [
      'an edited registry number',
      'deeds',
      () => `update cases set registry_number = 'X/2027/000001' where id = '${first.id}'`,
    ],
    [
      'an edited date',
      'deeds',
      () => `update cases set notarized_at = created_at where id = '${first.id}'`,
    ],
    [
      'an edited document hash',
      'deeds',
      () => `update documents set sha256 = content_sha256 where ${ofCase(first)}`,
    ],
    [
      'an edited signature row',
      'deeds',
      () => `update signatures set cert_serial = '01' where slot = 'notary'`,
    ],
    ['a removed last book line', 'deeds', () => `delete from book_entries where ${ofCase(last)}`],
    ['swapped registry numbers', 'deeds', () => swap('seals', 'sequence', 'true', [1, 2])],
    ['a gap in the registry', 'numbering', () => `delete from seals where ${ofCase(first)}`],
    [
      'reordered book lines',
      'numbering',
      () => swap('book_entries', 'sequence', `book = 'notarization'`, [1, 2]),
    ],
    [
      'an edited ledger entry',
      'ledger',
      () => `update ledger_entries set chain_hash = document_sha256 where position = 0`,
    ],
    [
      'reordered ledger entries',
      'ledger',
      () => swap('ledger_entries', 'position', 'true', [0, 1]),
    ],
    [
      'an edited tree',
      'ledger',
      () => `update ledger_subtrees set hash = '${sha256('')}' where "end" = 1`,
    ],
    [
      'a ledger cut back by one deed',
      'ledger',
      () => [
        'delete from ledger_entries where position = 1',
        'delete from ledger_subtrees where "end" = 2',
        `update ledgers set size = 1, root_hash = '${early.rootHash}'`,
      ],
    ],
    [
      'a swapped page',
      'files',
      () => `update pages set sha256 = '${sha256('')}' where ${ofCase(first)}`,
    ],
  ])('finds %s', async (_, check, edit) => {
    expect(await afterEdit(edit(), checksOf)).toContain(check);
  });

  it('still finds an edited capacity after the risk check has indexed the case again', async () => {
    const edit = async tx => {
      await tx.execute(sql.raw(`update parties set capacity = 'seller' where ${ofCase(open)}`));
      await recheckRisk({ ...server.ctx, db: tx }, open.id);
    };
    expect(await afterEdit(edit, checksOf)).toEqual(['contents']);
  });

  it('accepts an erased case, whose hashes remain', async () => {
    const erase = async tx => {
      await recordErasure(server.ctx, tx, first.id);
      for (const statement of removal(first)) await tx.execute(sql.raw(statement));
    };
    expect(await afterEdit(erase, faultsOf)).toEqual([]);
  });

  it("finds a deed's file changed or gone, and the report is then refused", async () => {
    const { rows } = await server.ctx.db.execute(
      sql`select file_ref from documents where id = ${first.document.id}`,
    );
    const name = readdirSync(server.folder, { recursive: true }).find(path =>
      path.endsWith(rows[0].file_ref),
    );
    const path = join(server.folder, name);
    const stored = await readFile(path);
    for (const damage of [() => writeFile(path, stored.subarray(1)), () => rm(path)]) {
      await damage();
      expect(await checksOf(server.ctx)).toEqual(['files', 'files']);
      expect(await outcome(office.clerk.call(verifyDocument, first.ofDocument))).toBe(
        'integrity_failed',
      );
    }
    await writeFile(path, stored);
  });
});

it('shows on an original the correction of its correction too', async () => {
  await sealCorrection(last);
  const { corrections } = await lookUp(await codeOf(first));
  expect(corrections.map(({ registryNumber }) => registryNumber.at(-1))).toEqual(['2', '3']);
});

import { bookNumber } from '@notary/core/law/books';
import { registryNumber } from '@notary/core/signing/registry-number';
import type { LoadedCase } from '../../cases/load-case';
import { SEAL_SLOT } from '../../pades/layout';
import { verifyPdf } from '../../pades/verify/verify-pdf';
import type { Context } from '../../platform/context';
import type { Round } from '../../signing/load-round';
import { attempt } from './attempt';
import type { CaseRecords } from './case-records';
import { sameItems, those } from './fault';

const sameTime = (a?: Date | null, b?: Date | null): boolean => a?.getTime() === b?.getTime();

/** The timeline, the registry, the book and the ledger must tell of the same sealing, or of none. */
export function registryProblems({ events, seal, entry, bookLines }: CaseRecords): string[] {
  const sealing = events.find(event => event.kind === 'notarized');
  const [line, ...otherLines] = bookLines.filter(({ book }) => book !== 'requests');
  const lacksRequestLine =
    events.some(({ kind }) => kind === 'opened' || kind === 'refused') &&
    !bookLines.some(({ book }) => book === 'requests');
  const always = those([[lacksRequestLine, 'is missing from the request book']]);
  if (!sealing && !seal && !entry && !line) return always;
  if (!sealing || !seal || !entry || !line) {
    return [
      ...always,
      ...those([
        [!sealing, 'has no sealing in its timeline'],
        [!seal, 'is missing from the registry'],
        [!line, 'is missing from its book'],
        [!entry, 'is missing from the ledger'],
      ]),
    ];
  }
  const isSameNumber = entry.registryNumber.endsWith(registryNumber('', seal.year, seal.sequence));
  const isSameDeed = entry.documentId === seal.documentId && entry.officeId === seal.officeId;
  const isSameInstant = [seal.sealedAt, line.at, sealing.at].every(at =>
    sameTime(at, entry.sealedAt),
  );
  return [
    ...always,
    ...those([
      [entry.chainHash !== sealing.hash, 'has a timeline other than the one in the ledger'],
      [!isSameNumber || !isSameDeed, 'differs between the registry and the ledger'],
      [!isSameInstant, 'has records that disagree on when it was sealed'],
      [otherLines.length > 0, 'has more than one book number'],
    ]),
  ];
}

/** A living case against its ledger entry, and its rows against the signatures in its file. */
export async function deedProblems(
  ctx: Context,
  theCase: LoadedCase,
  { entry, seal, bookLines }: CaseRecords,
  deed: (Round & { pdf: Buffer | null }) | null,
  roots: Buffer[],
): Promise<string[]> {
  if (!entry) {
    return those([[Boolean(deed ?? theCase.registryNumber), 'is final, but not in the ledger']]);
  }
  if (!deed) return ['has lost its final document'];
  const { document, signatures, pdf } = deed;
  const numbers = bookLines.flatMap(({ book, year, sequence }) =>
    book === 'requests' ? [] : bookNumber(book, year, sequence),
  );
  const report = pdf && (await attempt(() => verifyPdf(pdf, { roots, now: ctx.clock.now() })));
  const inFile = report?.signatures.map(({ slot, certSerial }) => `${slot} ${certSerial}`);
  const inRows = [...signatures, { slot: SEAL_SLOT, certSerial: seal?.certSerial }].map(
    ({ slot, certSerial }) => `${slot} ${certSerial}`,
  );
  const isAsSealed =
    theCase.officeId === entry.officeId &&
    theCase.registryNumber === entry.registryNumber &&
    numbers.includes(theCase.bookNumber ?? '') &&
    sameTime(theCase.notarizedAt, entry.sealedAt);
  return those([
    [
      document.id !== entry.documentId || document.sha256 !== entry.documentSha256,
      'has a final document other than the one in the ledger',
    ],
    [!isAsSealed, 'has an office, a number or a date other than those sealed'],
    [pdf !== null && report?.verdict !== 'valid', 'has a deed whose signatures do not verify'],
    [inFile !== undefined && !sameItems(inFile, inRows), "has signature rows unlike its deed's"],
  ]);
}

import type { Region } from '../contract/case-view';
import type { Identity } from '../contract/user';
import { foldAccents, nameKey } from '../formats/text';
import { IDENTIFYING, numberSubjects, type HeldField } from './number-subjects';

export interface PageField {
  key: string;
  value: string;
  confidence: number;
  region: Region | null;
}

export interface ReadPage {
  pageId: string;
  kind: string;
  fields: PageField[];
}

export type MergedField = PageField & { pageId: string };

/** One person, card or asset as the pages describe it. The empty group holds keys without one. */
interface Subject {
  group: string;
  seenOn: Set<ReadPage>;
  fields: Map<string, MergedField>;
}

const DISPUTED = 0.5;
const VOUCHED = 0.99;

/**
 * Joins what the pages of a case say into one set of fields. Pages that disagree leave a field in
 * doubt, and a verified party settles the accents of their own name.
 */
export function mergePages(
  pages: ReadPage[],
  verified: Identity[],
  held: readonly HeldField[] = [],
): MergedField[] {
  const subjects: Subject[] = [];
  for (const page of pages) {
    const fresh = new Set(subjectsOn(page));
    // Two parcels may share a serial, so the closest pairs are joined first.
    const closest = (read: Subject): number =>
      Math.max(0, ...subjects.map(known => likeness(known, read)));
    for (const read of [...fresh].sort((one, other) => closest(other) - closest(one))) {
      const known = findSame(subjects, read, page);
      if (!known) continue;
      absorb(known, read, page);
      fresh.delete(read);
    }
    subjects.push(...fresh);
  }
  for (const subject of subjects) compareWithParties(subject, verified);
  return [...numberSubjects(subjects, held)].flatMap(([subject, place]) => {
    const prefix = subject.group && `${subject.group}${place > 1 ? place : ''}.`;
    return [...subject.fields].map(([name, field]) => ({ ...field, key: prefix + name }));
  });
}

function subjectsOn(page: ReadPage): Subject[] {
  const byPrefix = new Map<string, Subject>();
  const unprefixed = page.kind.startsWith('id_') ? 'card' : '';
  for (const field of page.fields) {
    const [name = '', prefix = unprefixed] = field.key.split('.').reverse();
    const group = prefix.replace(/\d+$/, '');
    const subject = byPrefix.get(prefix) ?? { group, seenOn: new Set([page]), fields: new Map() };
    subject.fields.set(name, { ...field, pageId: page.pageId });
    byPrefix.set(prefix, subject);
  }
  return [...byPrefix.values()];
}

function findSame(subjects: Subject[], read: Subject, page: ReadPage): Subject | undefined {
  const candidates = subjects.filter(
    ({ group, seenOn }) => group === read.group && !seenOn.has(page),
  );
  const [closest] = candidates
    .filter(known => likeness(known, read) > 0)
    .sort((one, other) => likeness(other, read) - likeness(one, read));
  const isAsset = read.group === 'land' || read.group === 'vehicle';
  return (
    closest ??
    // The back of a card, or a later page of a paper, names nothing and goes with the one before.
    candidates.findLast(known => agreements(known, read).length === 0) ??
    // A contract that contradicts the title is a disagreement to show, not a second asset.
    candidates.find(known => isAsset && [...known.seenOn].every(({ kind }) => kind !== page.kind))
  );
}

function agreements(known: Subject, read: Subject): boolean[] {
  return IDENTIFYING.flatMap(name => {
    const [ours, theirs] = [known.fields.get(name), read.fields.get(name)];
    return ours && theirs ? foldAccents(ours.value) === foldAccents(theirs.value) : [];
  });
}

function likeness(known: Subject, read: Subject): number {
  return known.group === read.group ? agreements(known, read).filter(Boolean).length : 0;
}

function absorb(known: Subject, read: Subject, page: ReadPage): void {
  known.seenOn.add(page);
  for (const [name, field] of read.fields) {
    const earlier = known.fields.get(name) ?? field;
    const surer = field.confidence > earlier.confidence ? field : earlier;
    const disputed =
      earlier.confidence === DISPUTED || nameKey(earlier.value) !== nameKey(field.value);
    known.fields.set(name, disputed ? doubted(surer) : surer);
  }
}

function compareWithParties({ fields }: Subject, verified: Identity[]): void {
  const [id, name] = [fields.get('idNumber'), fields.get('fullName')];
  const party = verified.find(({ idNumber }) => idNumber === id?.value);
  if (!party || !id || !name) return;
  if (foldAccents(name.value) !== foldAccents(party.fullName)) {
    fields.set('fullName', doubted(name));
    return;
  }
  fields.set('idNumber', { ...id, confidence: VOUCHED });
  fields.set('fullName', { ...name, value: party.fullName, confidence: VOUCHED });
}

function doubted(field: MergedField): MergedField {
  return { ...field, confidence: Math.min(field.confidence, DISPUTED) };
}

import { fieldDefinition } from '../fields';
import { foldAccents } from '../formats/text';

/** Any one of these being equal shows that two pages speak of the same subject. */
export const IDENTIFYING = [
  'idNumber',
  'fullName',
  'serial',
  'parcel',
  'plate',
  'chassis',
  'engine',
];

/** A field that the case had before this run. */
export interface HeldField {
  key: string;
  value: string;
  pageId: string | null;
  editedBy: string | null;
}

interface Numbered {
  group: string;
  seenOn: ReadonlySet<{ pageId: string }>;
  fields: ReadonlyMap<string, { value: string }>;
}

/**
 * Each subject's number within its group. They go in page order, but one that a person has edited
 * keeps its number: otherwise moving a page would put their edit on another parcel or card.
 */
export function numberSubjects<Subject extends Numbered>(
  subjects: readonly Subject[],
  held: readonly HeldField[],
): Map<Subject, number> {
  const numbers = new Map<Subject, number>();
  const isTaken = (group: string, number: number): boolean =>
    [...numbers].some(([other, its]) => other.group === group && its === number);

  const claims = editedGroups(held).flatMap(({ group, number, fields }) =>
    subjects
      .filter(subject => subject.group === group)
      .map(subject => ({ subject, number, likeness: likeness(subject, fields) })),
  );
  for (const { subject, number, likeness } of claims.sort((a, b) => b.likeness - a.likeness)) {
    if (likeness > 0 && !numbers.has(subject) && !isTaken(subject.group, number)) {
      numbers.set(subject, number);
    }
  }
  for (const subject of subjects.filter(subject => !numbers.has(subject))) {
    let number = 1;
    while (isTaken(subject.group, number)) number += 1;
    numbers.set(subject, number);
  }
  return numbers;
}

interface HeldGroup {
  group: string;
  number: number;
  fields: HeldField[];
}

function editedGroups(held: readonly HeldField[]): HeldGroup[] {
  const byPrefix = new Map<string, HeldGroup>();
  for (const field of held) {
    const place = fieldDefinition(field.key)?.group;
    if (!place) continue;
    const fields = [...(byPrefix.get(place.prefix)?.fields ?? []), field];
    byPrefix.set(place.prefix, { group: place.name, number: place.number, fields });
  }
  return [...byPrefix.values()]
    .filter(({ fields }) => fields.some(field => field.editedBy !== null))
    .sort((one, other) => one.number - other.number);
}

/** Two owners may share a page, so an equal name or number weighs more than the page does. */
function likeness({ seenOn, fields }: Numbered, held: HeldField[]): number {
  const equal = IDENTIFYING.filter(name => {
    const [read, kept] = [fields.get(name), held.find(({ key }) => key.endsWith(`.${name}`))];
    return read && kept && foldAccents(read.value) === foldAccents(kept.value);
  });
  const samePage = [...seenOn].some(page => held.some(field => field.pageId === page.pageId));
  return 2 * equal.length + Number(samePage);
}

import { PdfArray, PdfDict, PdfStream, PdfString, type PdfObject } from '@libpdf/core';
import { NOTARY_SLOT } from '../layout';
import type { Field, PdfView } from './pdf-view';
import { signedLength } from './signed-ranges';

type Value = PdfObject | null;

/** The entries that may change. Other producers touch more of a file than a deed ever needs. */
const MAY_CHANGE = {
  deed: { catalog: ['DSS', 'Extensions'], form: [], page: [], filledField: ['V', 'AP'] },
  other: {
    catalog: ['DSS', 'Extensions', 'Version', 'Metadata', 'StructTreeRoot', 'MarkInfo'],
    form: ['SigFlags', 'DA', 'DR', 'NeedAppearances'],
    page: ['Tabs'],
    filledField: ['V', 'AP', 'AS', 'DA', 'DR', 'F', 'Ff', 'MK', 'Lock', 'Type', 'P'],
  },
} satisfies Record<string, Record<string, string[]>>;

/**
 * Whether a later revision shows all that a signed one did, and adds only what signing adds. It
 * walks both from the catalog, so it does not matter by what trick an object came to differ.
 * `signedEnd` is the later revision's length if a signature covers it.
 */
export function onlyAddsSignatures(
  before: PdfView,
  after: PdfView,
  signedEnd: number | null,
): boolean {
  if (after.wasRepaired && !before.wasRepaired) return false;
  try {
    return new Comparison(before, after, signedEnd).run();
  } catch {
    // Objects are parsed when they are reached, and one of them was not readable.
    return false;
  }
}

class Comparison {
  readonly #pending: [Value, Value][] = [];
  readonly #seen = new Map<PdfObject, Set<Value>>();
  readonly #mayChange: (typeof MAY_CHANGE)['other'];
  /** The field whose signature covers the later revision. */
  readonly #signing: Field | undefined;
  readonly #isLocked: boolean;

  constructor(
    private readonly before: PdfView,
    private readonly after: PdfView,
    signedEnd: number | null,
  ) {
    this.#mayChange = MAY_CHANGE[before.isDeed ? 'deed' : 'other'];
    this.#signing = after.fields.find(
      field => field.isSignature && signedLength(after, field) === signedEnd,
    );
    this.#isLocked = forbidsChanges(before);
  }

  run(): boolean {
    this.#pending.push([this.before.catalog, this.after.catalog]);
    for (let pair = this.#pending.pop(); pair; pair = this.#pending.pop()) {
      if (!this.#compare(...pair)) return false;
    }
    return true;
  }

  #compare(old: Value, now: Value): boolean {
    if (old === null || now === null || old.type !== now.type) return old === now;
    if (old instanceof PdfString) return sameBytes(old.bytes, (now as PdfString).bytes);
    if ('value' in old) return 'value' in now && old.value === now.value;

    const partners = this.#seen.get(old) ?? new Set();
    if (partners.has(now)) return true;
    this.#seen.set(old, partners.add(now));
    if (old instanceof PdfArray) {
      return this.#pairUp(old.toArray(), (now as PdfArray).toArray());
    }
    if (old instanceof PdfStream && !sameBytes(old.data, (now as PdfStream).data)) return false;
    return old instanceof PdfDict && this.#compareEntries(old, now as PdfDict);
  }

  #compareEntries(old: PdfDict, now: PdfDict): boolean {
    const { before, after } = this;
    const isPage = before.text(old, 'Type') === 'Page';
    const growing = old === before.form ? 'Fields' : isPage ? 'Annots' : null;
    const free = this.#freeEntries(old, now, isPage);
    const keys = new Set([...old.keys(), ...now.keys()].map(key => key.value));
    for (const key of keys) {
      if (key === growing) {
        const kept = after.list(now, key).filter(item => !this.#isNewSignature(item));
        if (!this.#pairUp(before.list(old, key), kept)) return false;
      } else if (!free.includes(key)) {
        this.#pending.push([before.get(old, key), after.get(now, key)]);
      }
    }
    return true;
  }

  #freeEntries(old: PdfDict, now: PdfDict, isPage: boolean): string[] {
    if (old === this.before.catalog) return this.#mayChange.catalog;
    if (old === this.before.form) return this.#mayChange.form;
    if (isPage) return this.#mayChange.page;
    const wasEmpty = this.before.fieldOf.get(old)?.value === null;
    const field = this.after.fieldOf.get(now);
    return wasEmpty && field?.value && this.#mayFill(field) ? this.#mayChange.filledField : [];
  }

  #mayFill(field: Field): boolean {
    if (!this.#signing || (this.#isLocked && !this.#isTimestamp(field))) return false;
    if (field.isSignature) return field === this.#signing;
    return !this.before.isDeed || this.#signing.name === NOTARY_SLOT;
  }

  /** A deed gains no field, but for an unseen timestamp that renews its protection. */
  #isNewSignature(item: Value): boolean {
    const field = item instanceof PdfDict ? this.after.fieldOf.get(item) : undefined;
    if (!field?.isSignature || this.before.fields.some(({ name }) => name === field.name)) {
      return false;
    }
    // Other kinds of annotation draw outside their rectangle, and a script can change any field.
    if ((this.after.text(item, 'Subtype') ?? 'Widget') !== 'Widget') return false;
    if (this.after.get(item, 'A') || this.after.get(item, 'AA')) return false;

    const [left, bottom, right, top] = this.after.numbers(item, 'Rect');
    const isUnseen = left === right || bottom === top;
    if (this.before.isDeed) return this.#mayFill(field) && this.#isTimestamp(field) && isUnseen;
    return field.value ? this.#mayFill(field) : isUnseen || this.#signing !== undefined;
  }

  #isTimestamp(field: Field): boolean {
    return this.after.text(field.value, 'SubFilter') === 'ETSI.RFC3161';
  }

  #pairUp(old: Value[], now: Value[]): boolean {
    old.forEach((item, index) => {
      this.#pending.push([this.before.resolve(item), this.after.resolve(now[index])]);
    });
    return old.length === now.length;
  }
}

/** A certification signature with permission level 1 (ISO 32000-1, 12.8.2.2). */
function forbidsChanges(view: PdfView): boolean {
  const certification = view.dict(view.dict(view.catalog, 'Perms'), 'DocMDP');
  return view.list(certification, 'Reference').some(reference => {
    const level = view.get(view.dict(reference, 'TransformParams'), 'P');
    return level?.type === 'number' && level.value === 1;
  });
}

function sameBytes(a: Uint8Array, b: Uint8Array): boolean {
  return Buffer.compare(a, b) === 0;
}

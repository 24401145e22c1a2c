import {
  PDF,
  PdfArray,
  PdfDict,
  PdfName,
  PdfNull,
  PdfRef,
  PdfString,
  type PdfObject,
} from '@libpdf/core';
import { DEED_MARK } from '../layout';

export interface Field {
  name: string;
  isSignature: boolean;
  /** Null while the field is empty. */
  value: PdfObject | null;
}

/** One revision of a file, as a reader that opened only those bytes would see it. */
export class PdfView {
  readonly catalog: PdfDict;
  readonly form: PdfDict | null;
  readonly isDeed: boolean;
  /** Each field under its own dictionary, and under those of its widgets. */
  readonly fieldOf = new Map<PdfDict, Field>();
  readonly #pdf: PDF;

  private constructor(pdf: PDF) {
    this.#pdf = pdf;
    const catalog = this.dict(pdf.context.info.trailer, 'Root');
    if (!pdf.isAuthenticated && pdf.isEncrypted) throw new Error('The file needs a password');
    if (!catalog) throw new Error('The file has no catalog');
    this.catalog = catalog;
    this.isDeed = catalog.has(DEED_MARK);
    this.form = this.dict(catalog, 'AcroForm');
    for (const field of this.list(this.form, 'Fields')) this.#collect(field, null);
  }

  /** Null for bytes that are not a PDF, or one that needs a password. */
  static async open(bytes: Buffer): Promise<PdfView | null> {
    try {
      return new PdfView(
        await PDF.load(new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length)),
      );
    } catch {
      return null;
    }
  }

  get fields(): Field[] {
    return [...new Set(this.fieldOf.values())];
  }

  get isEncrypted(): boolean {
    return this.#pdf.isEncrypted;
  }

  /** Readers repair a broken cross-reference table each in their own way. */
  get wasRepaired(): boolean {
    return this.#pdf.recoveredViaBruteForce;
  }

  resolve(object: PdfObject | null | undefined): PdfObject | null {
    const target = object instanceof PdfRef ? this.#pdf.context.resolve(object) : object;
    return target === undefined || target instanceof PdfNull ? null : target;
  }

  get(parent: PdfObject | null, key: string): PdfObject | null {
    return parent instanceof PdfDict ? this.resolve(parent.get(key)) : null;
  }

  dict(parent: PdfObject | null, key: string): PdfDict | null {
    const value = this.get(parent, key);
    return value instanceof PdfDict ? value : null;
  }

  list(parent: PdfObject | null, key: string): (PdfObject | null)[] {
    const value = this.get(parent, key);
    return value instanceof PdfArray ? value.toArray().map(item => this.resolve(item)) : [];
  }

  /** Of a name or a string. */
  text(parent: PdfObject | null, key: string): string | null {
    const value = this.get(parent, key);
    if (value instanceof PdfName) return value.value;
    return value instanceof PdfString ? value.asString() : null;
  }

  numbers(parent: PdfObject | null, key: string): number[] {
    return this.list(parent, key).map(item => (item?.type === 'number' ? item.value : NaN));
  }

  #collect(node: PdfObject | null, parent: Field | null): void {
    if (!(node instanceof PdfDict) || this.fieldOf.has(node)) return;
    const ownName = this.text(node, 'T');
    const type = this.text(node, 'FT');
    const isEmpty = ['', 'Off'].includes(this.text(node, 'V') ?? 'other');
    const field =
      parent && ownName === null
        ? parent
        : {
            name: [parent?.name, ownName].filter(Boolean).join('.'),
            isSignature: type ? type === 'Sig' : (parent?.isSignature ?? false),
            value: isEmpty ? null : this.get(node, 'V'),
          };
    this.fieldOf.set(node, field);
    for (const kid of this.list(node, 'Kids')) this.#collect(kid, field);
  }
}

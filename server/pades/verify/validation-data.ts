import { PdfStream } from '@libpdf/core';
import { CertificateRevocationList } from 'pkijs';
import { parseCertificate } from './parsed-certificate';
import type { PdfView } from './pdf-view';
import { readDer } from './read-der';
import type { Evidence } from './trust';

const MAX_ITEMS = 200;

/** The document security store. An item that cannot be read proves nothing, and is left out. */
export function readValidationData(view: PdfView): Omit<Evidence, 'roots'> {
  const store = view.dict(view.catalog, 'DSS');
  const read = <T>(key: string, parse: (der: Uint8Array) => T): T[] =>
    view
      .list(store, key)
      .slice(0, MAX_ITEMS)
      .flatMap(item => {
        try {
          return item instanceof PdfStream ? [parse(item.getDecodedData())] : [];
        } catch {
          return [];
        }
      });
  return {
    certificates: read('Certs', parseCertificate),
    revocationLists: read('CRLs', der => new CertificateRevocationList({ schema: readDer(der) })),
  };
}

import { HOUR, SECOND, later, type Clock } from '@notary/core/time';
import { CertificateRevocationList } from 'pkijs';
import { readDer } from '../pades/verify/read-der';

const TIMEOUT = 10 * SECOND;
const KEPT_FOR = HOUR;

export interface RevocationList {
  der: Buffer;
  fields: CertificateRevocationList;
}

/** The current lists of the issuers above the operator's CA and its timestamp service. */
export type RevocationListSource = () => Promise<RevocationList[]>;

/** Each address serves one list in DER (RFC 5280, 4.2.1.13). No other address is ever called. */
export function httpRevocationLists(urls: string[], clock: Clock): RevocationListSource {
  let kept: { lists: RevocationList[]; until: Date } | undefined;
  const isStale = ({ fields }: RevocationList): boolean =>
    (fields.nextUpdate ?? fields.thisUpdate).value <= clock.now();

  return async () => {
    if (kept && clock.now() < kept.until && !kept.lists.some(isStale)) return kept.lists;
    const lists = await Promise.all(urls.map(download));
    const stale = urls[lists.findIndex(isStale)];
    if (stale) throw new Error(`The revocation list at ${stale} is out of date`);
    kept = { lists, until: later(clock.now(), KEPT_FOR) };
    return lists;
  };
}

async function download(url: string): Promise<RevocationList> {
  const response = await fetch(url, { redirect: 'error', signal: AbortSignal.timeout(TIMEOUT) });
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  const der = Buffer.from(await response.arrayBuffer());
  return { der, fields: new CertificateRevocationList({ schema: readDer(der) }) };
}

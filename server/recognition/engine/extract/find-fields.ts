import type { PageKind } from '../../recognizer';
import { extractContract } from './contract';
import type { Finding } from './finding';
import { extractCardBack, extractCardFront } from './id-card';
import { extractLandCertificate } from './land';
import type { PageText } from './page-text';
import { extractVehicleRegistration } from './vehicle';

const EXTRACTORS: Record<PageKind, (page: PageText) => Finding[]> = {
  id_front: extractCardFront,
  id_back: extractCardBack,
  land_certificate: extractLandCertificate,
  vehicle_registration: extractVehicleRegistration,
  contract: extractContract,
  other: () => [],
};

/** Ngày, tháng, đất, bản, bán, và, là, nhận, quận and xã, as read in a font with a round `a`. */
const A_READ_AS_O =
  /(?<!\p{L})(?:[Nn]g[òờ]y|[Tt]hóng|[Đđ]ốt|b[óỏ]n|[vl][òờ]|nhộn|quộn|xõ)(?!\p{L})/u;

export function findFields(page: PageText, kind: PageKind): Finding[] {
  const roundA = A_READ_AS_O.test(page.text);
  return EXTRACTORS[kind](page).map(finding => ({ ...finding, roundA }));
}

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

export function findFields(page: PageText, kind: PageKind): Finding[] {
  return EXTRACTORS[kind](page);
}

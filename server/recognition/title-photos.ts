import { CONFIDENT } from '@notary/core/cases/facts';
import { assetsOf } from '@notary/core/formats/assets';
import { titleOwnersOf, type Subject } from '@notary/core/risk/subject';
import type { LoadedCase } from '../cases/load-case';
import type { Db } from '../platform/database/database';
import { loadReadings } from './load-readings';

/** What a title was confidently read to say counts, even if its fields were typed over or removed. */
export async function onTitlePhotos(
  db: Db,
  theCase: LoadedCase,
): Promise<Pick<Subject, 'titleOwners' | 'assets'>> {
  const pages = (await loadReadings(db, theCase)).map(({ kind, fields }) => ({
    isTitle: kind === 'land_certificate' || kind === 'vehicle_registration',
    fields: fields.map(field => ({ ...field, confirmed: field.confidence >= CONFIDENT })),
  }));
  return {
    titleOwners: pages
      .flatMap(({ fields }) => titleOwnersOf(fields))
      .filter(owner => owner.fullName?.sure || owner.idNumber?.sure),
    assets: pages
      .filter(page => page.isTitle)
      .flatMap(({ fields }) => assetsOf(fields.filter(field => field.confirmed))),
  };
}

import { capacitiesFor } from '@notary/core/cases/transactions';
import { addParty, createCase, submitCase, type PartyInput } from '@notary/core/contract/cases';
import type { CaseType } from '@notary/core/model';
import { randomUUID } from 'expo-crypto';
import { queueWrites } from '@/api';
import type { Photo } from '@/device/photos';
import type { useT } from '@/lang';

export interface NewRequest {
  type: CaseType;
  officeId: string;
  parties: PartyInput[];
  photos: Photo[];
  /** False leaves it a draft. */
  submit: boolean;
}

/** Stores the whole request on the device, from where it goes out now or on reconnecting. */
export function queueRequest(
  t: ReturnType<typeof useT>,
  request: NewRequest,
): ReturnType<typeof queueWrites> {
  const { type, officeId, parties, photos, submit } = request;
  const label = t(`model.caseType.${type}`);
  const fitting = capacitiesFor(type, null);
  return queueWrites({ label }, batch => {
    const { id } = batch.add(createCase, { body: { id: randomUUID(), type, officeId } }, { label });
    for (const party of parties) {
      const body = { ...party, capacity: fitting.find(capacity => capacity === party.capacity) };
      batch.add(
        addParty,
        { params: { id }, body },
        { label: t('cases.party.add'), detail: party.phone },
      );
    }
    photos.forEach((photo, index) => {
      batch.addPage(id, photo, { label: t('cases.page.number', { number: index + 1 }) });
    });
    if (submit)
      batch.add(
        submitCase,
        { params: { id } },
        { label: t('cases.request.submit'), needsAll: true },
      );
  });
}

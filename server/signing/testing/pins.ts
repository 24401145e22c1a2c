import { EKYC_CONSENT_VERSION, giveConsent } from '@notary/core/contract/identity';
import * as api from '@notary/core/contract/signing';
import { upload } from '../../demo/case-steps';
import { blankPhoto } from '../../testing/cases';

export const NEW_PIN = '739204';

/** Renewing a young certificate does nothing but check the PIN. */
export const tryPin = (person, pin) => person.call(api.renewCertificate, { body: { pin } });
export const stateOf = person => person.call(api.getPinState);

export async function reset(server, person, { code, pin = NEW_PIN } = {}) {
  await person.call(giveConsent, { body: { purpose: 'ekyc', version: EKYC_CONSENT_VERSION } });
  await person.call(api.requestPinReset);
  const selfieRef = await upload(person.call, 'selfie', await blankPhoto(600, 800));
  code ??= server.sms.inbox(person.phone)[0].code;
  return person.call(api.resetPin, { body: { code, selfieRef, pin } });
}

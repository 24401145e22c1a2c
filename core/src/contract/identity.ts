import { z } from 'zod';
import { parseCode } from '../formats/person';
import { cleanLine } from '../formats/text';
import { MismatchReason } from '../identity/mismatch';
import { Sex } from '../model';
import { endpoint } from './endpoint';
import { Day, Done, Id, IdNumberInput, Instant, lineInput, typed } from './shapes';

export const EKYC_CONSENT_VERSION = 1;

export const giveConsent = endpoint({
  method: 'POST',
  path: '/consents',
  summary: 'Record consent to one purpose, in one version of its text',
  access: 'any_device',
  body: z.object({ purpose: z.enum(['ekyc']), version: z.int() }),
  reply: Done,
});

export const EkycStanding = z.object({
  /** To the current text, on this device. */
  consented: z.boolean(),
  attemptsLeft: z.int(),
  deviceMark: z.string(),
});
export type EkycStanding = z.infer<typeof EkycStanding>;

export const getEkycStanding = endpoint({
  method: 'GET',
  path: '/ekyc',
  summary: 'Tell whether the caller has consented, and how many attempts are left today',
  access: 'any_device',
  reply: EkycStanding,
});

export const CardSide = z.enum(['id_front', 'id_back']);
export type CardSide = z.infer<typeof CardSide>;

export const checkCardPhoto = endpoint({
  method: 'POST',
  path: '/ekyc/card/photo',
  summary: 'Refuse a dark or blurred photo of one side, while the camera is still open',
  access: 'known_device',
  body: z.object({ side: CardSide, fileRef: Id }),
  reply: Done,
  perMinute: 30,
});

export const CardValues = z.object({
  idNumber: z.string().nullable(),
  fullName: z.string().nullable(),
  dateOfBirth: Day.nullable(),
  sex: Sex.nullable(),
  address: z.string().nullable(),
  issuedOn: Day.nullable(),
  expiresOn: Day.nullable(),
});
export type CardValues = z.infer<typeof CardValues>;

/** What a card says. It proves nothing until the population database matches it. */
export const CardReading = CardValues.extend({
  /** Values on which the sources disagree, or that were hard to read. */
  unsure: z.array(CardValues.keyof()),
  /** False while only the QR code has been read. */
  crossChecked: z.boolean(),
});
export type CardReading = z.infer<typeof CardReading>;

export const readCard = endpoint({
  method: 'POST',
  path: '/ekyc/card',
  summary: 'Read an ID card: at once from its QR code, or else in full',
  access: 'known_device',
  body: z.object({ frontRef: Id, backRef: Id }),
  reply: CardReading,
  perMinute: 10,
});

export const crossCheckCard = endpoint({
  method: 'POST',
  path: '/ekyc/card/cross-check',
  summary: "Compare the card's QR code, machine-readable zone and print",
  access: 'known_device',
  reply: CardReading,
  perMinute: 10,
});

export const CheckOutcome = z.object({
  result: z.enum(['match', 'mismatch', 'unavailable']),
  reason: MismatchReason.optional(),
});
export type CheckOutcome = z.infer<typeof CheckOutcome>;

/** The details that a person, or the notary before them, takes from the card. */
export const ClaimedDetails = z.object({
  idNumber: IdNumberInput,
  fullName: lineInput(100)
    .overwrite(name => name.toUpperCase())
    .regex(/^\p{L}[\p{L}\p{M} '’.-]*$/u, 'name_invalid'),
  dateOfBirth: z.iso.date('birth_date_invalid'),
  /** Left out or empty, it is taken from the card. */
  address: z.string().overwrite(cleanLine).max(300, 'too_long').optional(),
});
export type ClaimedDetails = z.output<typeof ClaimedDetails>;

export const verifyIdentity = endpoint({
  method: 'POST',
  path: '/ekyc/verify',
  summary: 'Check a person and their selfie against the population database',
  access: 'any_device',
  body: ClaimedDetails.extend({ selfieRef: Id }),
  reply: CheckOutcome,
});

export const unlockDevice = endpoint({
  method: 'POST',
  path: '/ekyc/unlock',
  summary: "Make this device known with a selfie of the account's owner",
  access: 'any_device',
  body: z.object({ selfieRef: Id }),
  reply: CheckOutcome,
});

export const COUNTER_CODE_LENGTH = 8;

export const requestCounterCheck = endpoint({
  method: 'POST',
  path: '/ekyc/counter',
  summary: 'Get a code to show a notary, who then verifies the caller in person',
  access: 'any_device',
  reply: z.object({ code: z.string(), expiresAt: Instant }),
  perMinute: 10,
});

/** Empty where the notary does not copy it, or the card has no end. */
const CardDay = z
  .union([Day, z.literal('').transform(() => null)])
  .nullable()
  .default(null);

export const verifyAtCounter = endpoint({
  method: 'POST',
  path: '/ekyc/counter/verify',
  summary: 'Verify the person at the counter, whose face the notary has compared with their card',
  access: 'notary',
  body: ClaimedDetails.extend({
    code: typed(text => parseCode(text, COUNTER_CODE_LENGTH), 'counter_code_invalid'),
    issuedOn: CardDay,
    expiresOn: CardDay,
    faceCompared: z.literal(true, 'face_not_compared'),
  }),
  secrets: ['code'],
  reply: CheckOutcome,
  perMinute: 10,
});

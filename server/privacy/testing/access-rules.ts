import * as accounts from '@notary/core/contract/accounts';
import * as alerts from '@notary/core/contract/alerts';
import * as books from '@notary/core/contract/books';
import { getCase } from '@notary/core/contract/case-view';
import * as cases from '@notary/core/contract/cases';
import { DEMO_PIN as pin } from '@notary/core/contract/demo';
import * as drafting from '@notary/core/contract/drafting';
import * as identity from '@notary/core/contract/identity';
import * as integrity from '@notary/core/contract/integrity';
import * as offices from '@notary/core/contract/offices';
import * as privacy from '@notary/core/contract/privacy';
import * as recognition from '@notary/core/contract/recognition';
import * as risk from '@notary/core/contract/risk';
import * as blocks from '@notary/core/contract/risk-blocks';
import { getHealth, getReadiness } from '@notary/core/contract/service';
import * as signing from '@notary/core/contract/signing';
import { getStatistics } from '@notary/core/contract/statistics';
import * as sync from '@notary/core/contract/sync';
import { uploadPhoto } from '@notary/core/contract/uploads';
import { vietnamYear } from '@notary/core/time';
import { eq } from 'drizzle-orm';
import { parties } from '../../cases/tables';
import { newPhone } from '../../identity/testing/visitors';
import {
  ANY_STAFF,
  CLERKS,
  EVERYONE,
  KNOWN_DEVICE,
  LOCKED,
  NOTARIES,
  PARTIES,
  READERS,
  SIGNED_IN,
  STAFF,
  VERIFIED,
} from './access-world';

const MANAGERS = ['manager', 'foreignManager'];
const ANY_NOTARY = [...NOTARIES, 'staffAsParty', 'foreignNotary'];
const ANY_CLERK = [...ANY_NOTARY, 'clerk', 'foreignClerk'];
const EDITORS = { draft: ['creator'], opened: CLERKS };
const NEW_PIN = '739204';
const reason = 'Lý do mẫu.';
const newcomer = { idNumber: '000070555001', phone: '0700555001' };
const year = vietnamYear(new Date());

/**
 * `input` makes a valid request from the world, the caller (`me`) and the caller's `photos`. The
 * route names nothing of anyone else's.
 */
const own = (endpoint, allowed: string[], input: (given) => unknown = () => ({})) => ({
  endpoint,
  allowed,
  input,
});

/** The route names a record that only those allowed may know of. */
const record = (endpoint, allowed, input) => ({
  ...own(endpoint, allowed, input),
  names: 'record',
});

/** The route names the case at `stage`, given as `it`. By default it does so in its path. */
const onCase = (endpoint, stage: string, allowed, input: (given) => object = () => ({})) => ({
  ...own(endpoint, allowed, async given => {
    const it = given.world[stage];
    return { params: it.params, ...(await input({ ...given, it })) };
  }),
  names: 'case',
  stage,
});

const ofDocument = ({ it }) => ({ params: { id: it.document.id } });
const withBody = body => () => ({ body });
const noFilter = () => ({ query: {} });
const ofOffice = ({ world }) => ({ params: { id: world.office.id } });
const ofBook = () => ({ params: { book: 'notarization', year }, query: {} });
const detailsOf = ({ idNumber, fullName, dateOfBirth }) => ({ idNumber, fullName, dateOfBirth });
const cardOf = ({ photos }) => ({ body: { frontRef: photos.id_front, backRef: photos.id_back } });
const toNotary =
  name =>
  ({ world }) => ({ body: { notaryId: world.actors[name].id } });

/** A step that a valid request needs first. A caller who may not take it goes on without. */
const first = (step: Promise<unknown>) => step.catch(() => undefined);

const accountRules = [
  own(getHealth, EVERYONE),
  own(getReadiness, EVERYONE),
  own(accounts.requestCode, EVERYONE, () => ({ body: { phone: newPhone() } })),
  own(accounts.verifyCode, EVERYONE, async ({ me, server }) => {
    const phone = newPhone();
    await me.call(accounts.requestCode, { body: { phone } });
    return { body: { phone, code: server.sms.inbox(phone)[0].code } };
  }),
  own(accounts.refreshSession, EVERYONE, ({ world }) => ({
    body: { refreshToken: world.actors.unverified.refreshToken },
  })),
  own(accounts.signOut, SIGNED_IN),
  own(accounts.getMe, SIGNED_IN),
  own(accounts.disownAccount, SIGNED_IN),
  own(accounts.listDevices, VERIFIED),
  record(accounts.approveDevice, ['creator'], ({ world }) => ({ params: { id: world.device.id } })),
  record(accounts.revokeDevice, ['creator'], ({ world }) => ({ params: { id: world.device.id } })),
  own(alerts.listAlerts, VERIFIED, noFilter),
  own(alerts.getUnreadAlerts, VERIFIED),
  own(alerts.markAlertsRead, VERIFIED, withBody({})),
  own(uploadPhoto, SIGNED_IN, ({ world }) => ({ query: { purpose: 'selfie' }, file: world.photo })),
  own(uploadPhoto, KNOWN_DEVICE, ({ world }) => ({
    query: { purpose: 'page' },
    file: world.photo,
  })),

  own(identity.giveConsent, SIGNED_IN, withBody({ purpose: 'ekyc', version: 1 })),
  own(identity.getEkycStanding, SIGNED_IN),
  own(identity.checkCardPhoto, KNOWN_DEVICE, ({ photos }) => ({
    body: { side: 'id_front', fileRef: photos.id_front },
  })),
  own(identity.readCard, KNOWN_DEVICE, cardOf),
  own(identity.crossCheckCard, KNOWN_DEVICE, async ({ me }) => {
    await first(me.call(identity.readCard, cardOf(me)));
    return {};
  }),
  own(identity.verifyIdentity, SIGNED_IN, ({ me, photos }) => ({
    body: { ...detailsOf(me), selfieRef: photos.selfie },
  })),
  own(identity.unlockDevice, [...LOCKED, ...VERIFIED], ({ photos }) => ({
    body: { selfieRef: photos.selfie },
  })),
  own(identity.requestCounterCheck, SIGNED_IN),
  own(identity.verifyAtCounter, ANY_NOTARY, ({ world }) => ({
    body: { ...detailsOf(world.actors.unverified), code: world.counterCode, faceCompared: true },
  })),

  own(privacy.listConsents, KNOWN_DEVICE),
  own(privacy.withdrawConsent, KNOWN_DEVICE, withBody({ purpose: 'ekyc' })),
  own(privacy.exportData, KNOWN_DEVICE),
  own(privacy.getErasurePlan, KNOWN_DEVICE),
  own(privacy.requestDeletion, KNOWN_DEVICE),
  own(privacy.listDeletionRequests, KNOWN_DEVICE),
  record(privacy.withdrawDeletion, ['creator'], ({ world }) => ({
    params: { id: world.deletion.id },
  })),
  own(privacy.checkDeletionReceipt, EVERYONE, ({ world }) => ({
    body: { code: world.deletion.receiptCode },
  })),
  own(offices.listPaperViews, KNOWN_DEVICE, noFilter),
];

const officeRules = [
  own(offices.listOffices, KNOWN_DEVICE, noFilter),
  record(offices.listNotaries, [...STAFF, 'staffAsParty'], ofOffice),
  own(offices.listStaff, MANAGERS),
  own(offices.addStaff, MANAGERS, ({ world: { actors } }) => ({
    body: { idNumber: actors.stranger.idNumber, phone: actors.stranger.phone, role: 'clerk' },
  })),
  record(offices.changeStaff, ['manager'], ({ world }) => ({
    params: { id: world.actors.clerk.id },
    body: { role: 'notary' },
  })),
  record(offices.deactivateStaff, ['manager'], ({ world }) => ({
    params: { id: world.actors.clerk.id },
  })),
  own(books.readBook, ANY_STAFF, ofBook),
  own(books.exportBookPdf, ANY_STAFF, ofBook),
  own(books.exportBookSheet, ANY_STAFF, ofBook),
  own(books.listHolidays, ANY_STAFF, () => ({ params: { year } })),
  own(books.setHoliday, MANAGERS, withBody({ day: `${year}-08-12`, name: 'Nghỉ' })),
  own(books.removeHoliday, MANAGERS, () => ({ params: { day: `${year}-01-01` } })),
  own(blocks.listBlockedEntries, ANY_STAFF, withBody({})),
  own(blocks.addBlockedEntry, MANAGERS, ({ world }) => ({
    body: { ...world.caution, idNumber: newcomer.idNumber },
  })),
  record(blocks.getBlockedEntry, [...STAFF, 'staffAsParty'], ({ world }) => ({
    params: world.entry,
  })),
  record(blocks.releaseBlockedEntry, ['manager'], ({ world }) => ({
    params: world.entry,
    body: { reason },
  })),
  own(risk.searchRisk, ANY_CLERK, ({ world }) => ({
    body: { assetIds: [world.assetId], keywords: ['Đông Ngạc'] },
  })),
  own(sync.listSyncJobs, MANAGERS, noFilter),
  record(sync.retrySyncJob, ['manager'], ({ world }) => ({ params: { id: world.syncJob.id } })),
  own(getStatistics, MANAGERS, noFilter),
];

const editingRules = Object.entries(EDITORS).flatMap(([stage, editors]) => [
  onCase(cases.addParty, stage, editors, withBody(newcomer)),
  onCase(cases.changeParty, stage, editors, ({ it }) => ({
    params: it.inviteePart,
    body: newcomer,
  })),
  onCase(cases.removeParty, stage, editors, ({ it }) => ({ params: it.inviteePart })),
  onCase(cases.addPage, stage, editors, ({ photos }) => ({ body: { fileRef: photos.page } })),
  onCase(cases.retakePage, stage, editors, ({ it, photos }) => ({
    params: it.pagePart,
    body: { fileRef: photos.page },
  })),
  onCase(cases.removePage, stage, editors, ({ it }) => ({ params: it.pagePart })),
  onCase(cases.reorderPages, stage, editors, ({ it }) => ({ body: { pageIds: [it.pages[0].id] } })),
]);

const caseRules = [
  own(cases.listCases, VERIFIED, noFilter),
  own(cases.listCases, ANY_STAFF, () => ({ query: { scope: 'office' } })),
  ...[cases.searchCases, cases.searchArchive].flatMap(search => [
    own(search, VERIFIED, ({ world }) => ({ body: { text: world.actors.creator.idNumber } })),
    own(search, ANY_STAFF, withBody({ scope: 'office' })),
  ]),
  own(cases.createCase, VERIFIED, ({ world }) => ({
    body: { type: 'contract', officeId: world.office.id },
  })),
  ...editingRules,
  onCase(getCase, 'draft', ['creator']),
  onCase(getCase, 'opened', [...READERS, 'invitee']),
  onCase(getCase, 'sealed', READERS),
  onCase(cases.getPageImage, 'draft', ['creator'], ({ it }) => ({
    params: it.pagePart,
    query: {},
  })),
  onCase(cases.getPageImage, 'opened', READERS, ({ it }) => ({ params: it.pagePart, query: {} })),
  onCase(cases.getPartyPhoto, 'opened', NOTARIES, ({ it }) => ({
    params: { ...it.creatorPart, photo: 'selfie' },
  })),
  onCase(recognition.getCardPortrait, 'opened', NOTARIES, ({ it }) => ({ params: it.creatorPart })),
  onCase(cases.editRequest, 'draft', ['creator'], withBody({ type: 'contract' })),
  onCase(cases.submitCase, 'draft', ['creator']),
  onCase(cases.acceptInvitation, 'draft', []),
  onCase(cases.acceptInvitation, 'opened', ['invitee']),
  onCase(cases.declineInvitation, 'opened', ['invitee']),
  onCase(cases.verifySelf, 'opened', PARTIES, async ({ it, photos, server }) => {
    const pending = server.ctx.db.update(parties).set({ verification: 'pending' });
    await pending.where(eq(parties.caseId, it.id));
    return { body: { selfieRef: photos.selfie } };
  }),
  onCase(cases.verifyPartyAtCounter, 'opened', NOTARIES, ({ it }) => ({
    params: it.creatorPart,
    body: { faceMatchesCard: true },
  })),
  onCase(cases.openCase, 'submitted', CLERKS),
  onCase(cases.setParticulars, 'opened', CLERKS, withBody({ transaction: 'gift', capacities: [] })),
  onCase(cases.returnCase, 'opened', CLERKS, withBody({ note: reason })),
  onCase(cases.cancelCase, 'opened', ['creator'], withBody({ reason })),
  onCase(cases.refuseCase, 'opened', CLERKS, withBody({ reason })),
  onCase(cases.reassignCase, 'opened', ['manager'], ({ world }) => ({
    body: { clerkId: world.actors.otherNotary.id },
  })),

  onCase(recognition.recognizePages, 'draft', [], ({ it }) => ({
    body: { pageRefs: [it.pages[0].fileRef] },
  })),
  onCase(recognition.recognizePages, 'opened', CLERKS, ({ it }) => ({
    body: { pageRefs: [it.pages[0].fileRef] },
  })),
  onCase(recognition.getRecognition, 'opened', STAFF),
  onCase(
    recognition.editFields,
    'opened',
    CLERKS,
    withBody({ fields: [{ key: 'land.sheet', value: '9' }] }),
  ),
  onCase(recognition.getFieldStrip, 'opened', STAFF, ({ it, world }) => ({
    params: { ...it.params, partId: world.field.id },
  })),
  onCase(risk.searchRisk, 'checked', CLERKS, ({ it }) => ({ body: { caseId: it.id } })),
  onCase(risk.getRiskReport, 'checked', STAFF),
  onCase(risk.justifyWarning, 'checked', CLERKS, ({ world }) => ({
    params: { id: world.warnings[0].id },
    body: { justification: reason },
  })),
  onCase(drafting.generateDraft, 'checked', CLERKS),
  onCase(drafting.getChecklist, 'checked', STAFF),
  onCase(drafting.setComplexity, 'checked', CLERKS, withBody({ complex: true })),
  onCase(drafting.forwardCase, 'checked', CLERKS, toNotary('notary')),
  onCase(drafting.changeArrangement, 'witnessed', CLERKS, toNotary('otherNotary')),
  onCase(drafting.getArrangement, 'witnessed', READERS),
  onCase(drafting.correctCase, 'sealed', PARTIES, withBody({ reason })),
];

const signingRules = [
  own(signing.getPinState, VERIFIED),
  own(signing.setPin, VERIFIED, withBody({ pin })),
  own(signing.changePin, VERIFIED, withBody({ currentPin: pin, pin: NEW_PIN })),
  own(signing.requestPinReset, VERIFIED),
  own(signing.resetPin, VERIFIED, async ({ me, photos, server }) => {
    await first(me.call(signing.requestPinReset));
    const code = server.sms.inbox(me.phone)[0]?.code ?? '000000';
    return { body: { code, selfieRef: photos.selfie, pin: NEW_PIN } };
  }),
  own(signing.renewCertificate, VERIFIED, withBody({ pin })),
  own(signing.reportCompromise, VERIFIED),
  onCase(signing.startWitnessing, 'witnessed', ['notary'], ({ it, photos }) => ({
    body: {
      presentPartyIds: it.parties.map(party => party.id),
      ...{ originalsCompared: true, noConflict: true, photoRef: photos.witness },
    },
  })),
  onCase(signing.listWitnessings, 'witnessed', READERS),
  onCase(signing.getWitnessPhoto, 'witnessed', NOTARIES, ({ world }) => ({
    params: { id: world.witnessing.id },
  })),
  onCase(signing.signDocument, 'witnessed', [...PARTIES, 'notary'], given => ({
    ...ofDocument(given),
    body: { pin },
  })),
  onCase(signing.rejectDocument, 'witnessed', [...PARTIES, 'notary'], given => ({
    ...ofDocument(given),
    body: { reason },
  })),
  ...[
    ...[signing.getDocument, signing.listSignatures, signing.downloadDocument],
    ...[integrity.verifyDocument, integrity.getReceipt],
  ].map(endpoint => onCase(endpoint, 'sealed', READERS, ofDocument)),
  own(signing.getRootCertificate, EVERYONE),
  own(signing.getRevocationList, EVERYONE, () => ({ params: { generation: 1 } })),
  own(integrity.checkDeed, EVERYONE, ({ world }) => ({ body: { code: world.checkCode } })),
  own(integrity.getLedgerKey, EVERYONE),
  own(integrity.getCheckpoint, EVERYONE, ofOffice),
  own(integrity.getConsistency, EVERYONE, given => ({
    ...ofOffice(given),
    query: { from: 1, to: 1 },
  })),
];

/** Who may call each route. Everyone else must be refused. */
export const RULES = [...accountRules, ...officeRules, ...caseRules, ...signingRules];

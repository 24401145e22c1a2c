import { randomUUID } from 'node:crypto';
import { listDevices } from '@notary/core/contract/accounts';
import { getCase } from '@notary/core/contract/case-view';
import * as cases from '@notary/core/contract/cases';
import { getArrangement } from '@notary/core/contract/drafting';
import { giveConsent, requestCounterCheck, unlockDevice } from '@notary/core/contract/identity';
import { deactivateStaff } from '@notary/core/contract/offices';
import { listDeletionRequests, requestDeletion } from '@notary/core/contract/privacy';
import { recognizePages } from '@notary/core/contract/recognition';
import { getRiskReport } from '@notary/core/contract/risk';
import { addBlockedEntry } from '@notary/core/contract/risk-blocks';
import { listWitnessings } from '@notary/core/contract/signing';
import { listSyncJobs } from '@notary/core/contract/sync';
import { PhotoPurpose } from '@notary/core/photos';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { extractedFields } from '../../cases/tables';
import { readSpecimen } from '../../demo/specimens';
import { cardSides } from '../../identity/testing/card-sides';
import { giveIdentityPhoto } from '../../identity/testing/give-photo';
import { newDetails, newDeviceKey, signIn, uploadSelfie } from '../../identity/testing/visitors';
import { paperViews } from '../../offices/tables';
import { FixedRecognizer } from '../../recognition/fixed-recognizer';
import { blankPhoto, caseAt } from '../../testing/cases';
import { uploads } from '../../uploads/tables';

export const PARTIES = ['creator', 'party', 'staffAsParty'];
export const NOTARIES = ['notary', 'otherNotary'];
export const CLERKS = ['clerk', ...NOTARIES];
export const STAFF = [...CLERKS, 'manager'];
export const READERS = [...PARTIES, ...STAFF];
export const FOREIGN = ['foreignClerk', 'foreignNotary', 'foreignManager'];
export const ANY_STAFF = [...STAFF, ...FOREIGN, 'staffAsParty'];
export const VERIFIED = [...READERS, ...FOREIGN, 'invitee', 'removed', 'stranger', 'deactivated'];
export const KNOWN_DEVICE = [...VERIFIED, 'unverified'];
export const LOCKED = ['creatorOnUnknownDevice', 'notaryOnUnknownDevice'];
export const SIGNED_IN = [...KNOWN_DEVICE, ...LOCKED];
export const EVERYONE = [...SIGNED_IN, 'signedOut'];

const small = async name =>
  sharp(await readSpecimen(name))
    .resize(800)
    .jpeg()
    .toBuffer();
const CARD = { front: await small('seller-id-front'), back: await small('seller-id-back') };
const PLAIN = await blankPhoto();

/** Also reads the two sides of one card. */
export class CardReader extends FixedRecognizer {
  readonly #sides = cardSides(newDetails());

  override async readPage(photo, ...rest) {
    const side = Object.keys(CARD).find(name => CARD[name].equals(photo));
    return side ? this.#sides[side] : super.readPage(photo, ...rest);
  }
}

/** One of each actor, and a case of theirs at each stage. Every case has a warning. */
export async function buildWorld(server) {
  const [office, foreign] = [await server.office(), await server.office()];
  const people = await enrolPeople(server, office, foreign);
  const { creator, manager, notary } = people;
  await manager.call(deactivateStaff, { params: people.deactivated });
  await creator.call(unlockDevice, { body: { selfieRef: await uploadSelfie(creator.call) } });
  await giveIdentityPhoto(server.ctx, creator.id, 'id_front', await blankPhoto());
  const caution = { kind: 'caution', issuer: 'Tòa án', reference: '1', issuedOn: '2020-01-02' };
  const entry = await manager.call(addBlockedEntry, {
    body: { ...caution, idNumber: creator.idNumber },
  });

  const stages = {};
  for (const stage of ['draft', 'submitted', 'opened', 'checked', 'witnessed', 'sealed']) {
    stages[stage] = await stageCase(server, office, people, stage);
  }
  const { opened, checked, witnessed, sealed } = stages;
  server.authority.behaviour = 'unreachable';
  await server.background.runDue();

  const actors = await signInActors(server, people);
  const world = {
    ...stages,
    actors,
    office,
    caution,
    entry,
    field: await readField(server, opened, people.clerk),
    warnings: (await notary.call(getRiskReport, checked)).warnings,
    witnessing: (await notary.call(listWitnessings, witnessed))[0],
    checkCode: (await notary.call(getArrangement, sealed)).arrangement.checkCode,
    syncJob: (await manager.call(listSyncJobs, { query: {} })).items[0],
    device: (await creator.call(listDevices)).find(device => !device.known),
    selfie: (
      await notary.call(cases.getPartyPhoto, { params: { ...opened.creatorPart, photo: 'selfie' } })
    ).bytes,
    photo: PLAIN,
    counterCode: (await actors.unverified.call(requestCounterCheck)).code,
    assetId: sealed.fields['land.serial'],
  };
  await server.ctx.db.delete(paperViews);
  await creator.call(requestDeletion);
  return { ...world, deletion: (await creator.call(listDeletionRequests))[0] };
}

async function enrolPeople(server, office, foreign) {
  const person = (fullName, details = {}) => server.person({ fullName, ...details });
  const asNotary = { role: 'notary', officeId: office.id };
  return {
    creator: await person('KHƯU VĂN CHỦ'),
    party: await person('VŨ THỊ MUA'),
    staffAsParty: await person('HÀ VĂN KÉP', asNotary),
    invitee: await person('LÝ THỊ MỜI'),
    removed: await person('MAI VĂN RỜI'),
    stranger: await person('CAO VĂN LẠ'),
    deactivated: await person('TẠ THỊ NGHỈ', asNotary),
    otherNotary: await person('ĐỖ VĂN BẠN', asNotary),
    ...{ clerk: office.clerk, notary: office.notary, manager: office.manager },
    ...{
      foreignClerk: foreign.clerk,
      foreignNotary: foreign.notary,
      foreignManager: foreign.manager,
    },
  };
}

/** One person joins and is removed. Another stays invited for as long as the stage allows. */
async function stageCase(server, office, people, stage) {
  const { creator, invitee, removed, clerk } = people;
  const theCase = await caseAt(server, 'draft', {
    office,
    parties: PARTIES.map(name => people[name]),
  });
  const { params } = theCase;
  const invite = async ({ idNumber, phone }) => {
    const { id } = await creator.call(cases.addParty, { params, body: { idNumber, phone } });
    return { ...params, partId: id };
  };
  const [inviteePart, removedPart] = [await invite(invitee), await invite(removed)];
  let knownTo = ['creator'];
  if (stage !== 'draft') {
    await theCase.advance('opened');
    await removed.call(cases.acceptInvitation, { params });
    await clerk.call(cases.removeParty, { params: removedPart });
    knownTo = [...READERS, 'invitee'];
  }
  if (stage === 'submitted') {
    await clerk.call(cases.returnCase, { params, body: { note: 'Thiếu một trang.' } });
    await creator.call(cases.submitCase, { params });
  } else if (stage !== 'draft' && stage !== 'opened') {
    await clerk.call(cases.removeParty, { params: inviteePart });
    await theCase.advance(stage);
    knownTo = READERS;
  }
  const { document, pages, parties } = await creator.call(getCase, { params });
  const part = ({ id }) => ({ ...params, partId: id });
  return {
    ...{ id: params.id, params, knownTo, document, pages, parties, inviteePart },
    ...{ fields: theCase.fields, creatorPart: part(parties[0]), pagePart: part(pages[0]) },
  };
}

/** A field with a place on its page, which the fixed recognizer does not give. */
async function readField(server, { pages: [page] }, clerk) {
  await clerk.call(recognizePages, { body: { pageRefs: [page.id] } });
  const [field] = await server.ctx.db
    .update(extractedFields)
    .set({ region: { left: 0.1, top: 0.1, width: 0.5, height: 0.1 } })
    .where(eq(extractedFields.pageId, page.id))
    .returning();
  return field;
}

async function signInActors(server, people) {
  const visitor = async (phone?: string) => {
    const { user, accessToken, refreshToken } = await signIn(server, phone, {
      deviceKey: newDeviceKey(),
    });
    return { id: user.id, phone: user.phone, token: accessToken, refreshToken };
  };
  const actors = {
    unverified: { ...newDetails(), ...(await visitor()) },
    creatorOnUnknownDevice: { ...people.creator, ...(await visitor(people.creator.phone)) },
    notaryOnUnknownDevice: { ...people.notary, ...(await visitor(people.notary.phone)) },
  };
  for (const [name, person] of Object.entries(people)) {
    actors[name] = { ...person, token: await person.accessToken() };
  }
  for (const actor of Object.values(actors)) {
    actor.call = server.client(actor.token);
    actor.photos = await storePhotos(server.ctx, actor.id, PhotoPurpose.options);
    await actor.call(giveConsent, { body: { purpose: 'ekyc', version: 1 } });
  }
  const photos = Object.fromEntries(PhotoPurpose.options.map(purpose => [purpose, randomUUID()]));
  return { ...actors, signedOut: { ...newDetails(), call: server.client(), photos } };
}

/** An unused upload for each purpose. */
function storePhotos(ctx, userId, purposes) {
  return ctx.db.transaction(async tx => {
    const refs = {};
    for (const purpose of purposes) {
      const file = await ctx.files.stage(
        { id_front: CARD.front, id_back: CARD.back }[purpose] ?? PLAIN,
      );
      await ctx.files.keep(tx, file, await ctx.keys.open(tx, userId));
      await tx
        .insert(uploads)
        .values({ fileRef: file.id, userId, purpose, createdAt: ctx.clock.now() });
      refs[purpose] = file.id;
    }
    return refs;
  });
}

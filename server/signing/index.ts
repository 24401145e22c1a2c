import * as api from '@notary/core/contract/signing';
import { toPem } from '../pades/certificates';
import type { Capability } from '../platform/capability';
import { route } from '../platform/http/route';
import { accessDocument } from './access-document';
import { revocationList, trustedRoots } from './authority';
import { toDocument, toSignature } from './describe-signing';
import { readPinState } from './load-signer';
import { listWitnessings, readWitnessPhoto } from './read-witnessings';
import { rejectDocument } from './reject-document';
import { requestPinReset, resetPin } from './reset-pin';
import { replayRevocation, reportCompromise } from './revoke-certificates';
import { changePin, setPin } from './set-pin';
import { prepareAuthority } from './set-up-authority';
import { startWitnessing } from './start-witnessing';
import { renewCertificate } from './unlock-signer';

export const signingCapability: Capability = {
  prepare: prepareAuthority,
  replays: [replayRevocation],
  routes: [
    route(api.getPinState, (ctx, { actor }) => readPinState(ctx, actor.id)),
    route(api.setPin, (ctx, { actor, body }) => setPin(ctx, actor.id, body.pin)),
    route(api.changePin, (ctx, { actor, body }) => changePin(ctx, actor.id, body)),
    route(api.requestPinReset, (ctx, { actor, address }) =>
      requestPinReset(ctx, actor.id, address),
    ),
    route(api.resetPin, (ctx, { actor, body }) => resetPin(ctx, actor, body)),
    route(api.renewCertificate, (ctx, { actor, body }) =>
      renewCertificate(ctx, actor.id, body.pin),
    ),
    route(api.reportCompromise, (ctx, { actor }) => reportCompromise(ctx, actor.id)),

    route(api.startWitnessing, (ctx, { actor, params, body }) =>
      startWitnessing(ctx, actor, params.id, body),
    ),
    route(api.listWitnessings, (ctx, { actor, params }) => listWitnessings(ctx, actor, params.id)),
    route(api.getWitnessPhoto, (ctx, { actor, params }) => readWitnessPhoto(ctx, actor, params.id)),
    route(api.rejectDocument, (ctx, { actor, params, body }) =>
      rejectDocument(ctx, actor, params.id, body.reason),
    ),

    route(api.getDocument, async (ctx, { actor, params }) =>
      toDocument((await accessDocument(ctx, actor, params.id)).document),
    ),
    route(api.listSignatures, async (ctx, { actor, params }) => {
      const { theCase, signatures } = await accessDocument(ctx, actor, params.id);
      return signatures.map(signature => toSignature(theCase.key, signature));
    }),

    route(api.getRootCertificate, async ctx => ({
      bytes: Buffer.from((await trustedRoots(ctx, ctx.db)).map(toPem).join('')),
      contentType: api.getRootCertificate.reply.file,
      fileName: 'root.pem',
    })),
    route(api.getRevocationList, async (ctx, { params }) => ({
      bytes: await revocationList(ctx, ctx.db, params.generation),
      contentType: api.getRevocationList.reply.file,
    })),
  ],
};

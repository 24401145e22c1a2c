import * as api from '@notary/core/contract/cases';
import type { Capability } from '../platform/capability';
import { route } from '../platform/http/route';
import { acceptInvitation, declineInvitation } from './answer-invitation';
import { createCase } from './create-case';
import { addParty, changeParty, removeParty } from './edit-parties';
import { editRequest } from './edit-request';
import { listArchive, listCases } from './list-cases';
import { readPageImage, readPartyPhoto } from './read-photos';
import { returnCase } from './return-case';
import { setParticulars } from './set-particulars';
import { verifyAtCounter, verifySelf } from './verify-party';

export const casesCapability: Capability = {
  routes: [
    route(api.createCase, (ctx, { actor, body }) => createCase(ctx, actor, body)),
    route(api.editRequest, (ctx, { actor, params, body }) =>
      editRequest(ctx, actor, params.id, body),
    ),
    route(api.listCases, (ctx, { actor, query }) => listCases(ctx, actor, query)),
    route(api.searchCases, (ctx, { actor, body }) => listCases(ctx, actor, body)),
    route(api.searchArchive, (ctx, { actor, body }) => listArchive(ctx, actor, body)),
    route(api.addParty, (ctx, { actor, params, body }) => addParty(ctx, actor, params.id, body)),
    route(api.changeParty, (ctx, { actor, params, body }) => changeParty(ctx, actor, params, body)),
    route(api.removeParty, (ctx, { actor, params }) => removeParty(ctx, actor, params)),
    route(api.acceptInvitation, (ctx, { actor, params }) =>
      acceptInvitation(ctx, actor, params.id),
    ),
    route(api.declineInvitation, (ctx, { actor, params }) =>
      declineInvitation(ctx, actor, params.id),
    ),
    route(api.verifySelf, (ctx, { actor, params, body }) =>
      verifySelf(ctx, actor, params.id, body.selfieRef),
    ),
    route(api.verifyPartyAtCounter, (ctx, { actor, params }) =>
      verifyAtCounter(ctx, actor, params),
    ),
    route(api.getPartyPhoto, (ctx, { actor, params }) => readPartyPhoto(ctx, actor, params)),
    route(api.getPageImage, (ctx, { actor, params, query }) =>
      readPageImage(ctx, actor, params, query.size),
    ),
    route(api.setParticulars, (ctx, { actor, params, body }) =>
      setParticulars(ctx, actor, params.id, body),
    ),
    route(api.returnCase, (ctx, { actor, params, body }) =>
      returnCase(ctx, actor, params.id, body),
    ),
  ],
};

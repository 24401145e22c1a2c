import * as api from '@notary/core/contract/privacy';
import type { Capability } from '../platform/capability';
import { route } from '../platform/http/route';
import { announceRequests } from './announce-requests';
import { listConsents, replayWithdrawal, withdrawConsent } from './consents';
import {
  checkReceipt,
  listDeletionRequests,
  requestDeletion,
  withdrawDeletion,
} from './deletion-requests';
import { replayCaseErasure } from './destroy-case';
import { replayPhotoErasure, sweepIdentityPhotos } from './destroy-photos';
import { planErasure } from './plan-erasure';
import { replayRequest } from './request-journal';

export const privacyCapability: Capability = {
  routes: [
    route(api.listConsents, (ctx, { actor }) => listConsents(ctx.db, actor.id)),
    route(api.withdrawConsent, (ctx, { actor }) => withdrawConsent(ctx, actor.id)),
    route(api.getErasurePlan, (ctx, { actor }) => planErasure(ctx, actor.id)),
    route(api.requestDeletion, (ctx, { actor }) => requestDeletion(ctx, actor)),
    route(api.listDeletionRequests, (ctx, { actor }) => listDeletionRequests(ctx, actor.id)),
    route(api.withdrawDeletion, (ctx, { actor, params }) =>
      withdrawDeletion(ctx, actor.id, params.id),
    ),
    route(api.checkDeletionReceipt, (ctx, { body }) => checkReceipt(ctx, body.code)),
  ],
  sweeps: [announceRequests, sweepIdentityPhotos],
  replays: [replayRequest, replayWithdrawal, replayPhotoErasure, replayCaseErasure],
};

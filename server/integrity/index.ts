import {
  checkDeed,
  getCheckpoint,
  getConsistency,
  getLedgerKey,
  getReceipt,
  verifyDocument,
} from '@notary/core/contract/integrity';
import type { Capability } from '../platform/capability';
import { route } from '../platform/http/route';
import { mountCheckPage } from './check-page';
import { signedCheckpoint } from './checkpoints';
import { ledgerPublicKey } from './ledger-key';
import { lookUpDeed } from './look-up-deed';
import { proveConsistency } from './prove-entry';
import { readReceipt, verifyStoredDeed } from './verify-document';

export const integrityCapability: Capability = {
  routes: [
    route(checkDeed, (ctx, { body }) => lookUpDeed(ctx, body.code)),
    route(verifyDocument, (ctx, { actor, params }) => verifyStoredDeed(ctx, actor, params.id)),
    route(getReceipt, (ctx, { actor, params }) => readReceipt(ctx, actor, params.id)),
    route(getLedgerKey, async ctx => ({ publicKey: ledgerPublicKey(ctx) })),
    route(getCheckpoint, (ctx, { params }) => signedCheckpoint(ctx, ctx.db, params.id)),
    route(getConsistency, (ctx, { params, query }) => proveConsistency(ctx, params.id, query)),
  ],
  mountPages: mountCheckPage,
};

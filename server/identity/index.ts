import * as api from '@notary/core/contract/identity';
import { Problem } from '@notary/core/problem';
import { countAttempts } from '../accounts/count-attempts';
import { deviceMark } from '../accounts/devices';
import type { Capability } from '../platform/capability';
import { route } from '../platform/http/route';
import { sweepAbandonedAttempts } from './attempts';
import { checkSelfie } from './check-selfie';
import { forgetOldClaims } from './claims';
import { hasConsented, recordConsent } from './consents';
import { finishScan, openCardPhoto, scanCard } from './scan-card';
import { requestCounterCheck, sweepCounterCodes, verifyAtCounter } from './verify-at-counter';
import { verifyIdentity } from './verify-identity';

export const identityCapability: Capability = {
  routes: [
    route(api.giveConsent, (ctx, { actor, body }) =>
      ctx.commit(tx => recordConsent(ctx, tx, actor, body).then(() => ({}))),
    ),
    route(api.getEkycStanding, async (ctx, { actor }) => ({
      consented: await hasConsented(ctx.db, actor),
      attemptsLeft: (await countAttempts(ctx, ctx.db, actor)).left,
      deviceMark: deviceMark(actor.deviceId),
    })),
    route(api.checkCardPhoto, (ctx, { actor, body }) =>
      openCardPhoto(ctx, actor, body.side, body.fileRef).then(() => ({})),
    ),
    route(api.readCard, (ctx, { actor, body }) => scanCard(ctx, actor, body)),
    route(api.crossCheckCard, async (ctx, { actor }) => {
      const scan = await finishScan(ctx, actor);
      if (!scan) throw new Problem('card_missing');
      return scan.reading;
    }),
    route(api.verifyIdentity, (ctx, { actor, body }) => verifyIdentity(ctx, actor, body)),
    route(api.unlockDevice, (ctx, { actor, body }) => checkSelfie(ctx, actor, body.selfieRef)),
    route(api.requestCounterCheck, (ctx, { actor }) => requestCounterCheck(ctx, actor)),
    route(api.verifyAtCounter, (ctx, { actor, body }) => verifyAtCounter(ctx, actor, body)),
  ],
  sweeps: [sweepAbandonedAttempts, sweepCounterCodes, forgetOldClaims],
};

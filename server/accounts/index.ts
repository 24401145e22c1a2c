import * as api from '@notary/core/contract/accounts';
import type { Capability } from '../platform/capability';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/database/database';
import { route } from '../platform/http/route';
import { describeUser } from './describe-user';
import { approveDevice, listDevices, revokeDevice, signOutDevice } from './devices';
import { disownAccount } from './disown-account';
import { issueCode } from './issue-code';
import { readPerson } from './people';
import { refreshSession } from './refresh-session';
import { sendSmsHandler } from './send-sms';
import { signIn } from './sign-in';
import { sweepSignIns } from './sweep-sign-ins';

const command = (ctx: Context, work: (tx: Tx) => Promise<void>): Promise<Record<string, never>> =>
  ctx.commit(tx => work(tx).then(() => ({})));

export const accountsCapability: Capability = {
  routes: [
    route(api.requestCode, (ctx, { body: { phone }, address }) =>
      issueCode(ctx, { phone, purpose: 'sign_in', address }),
    ),
    route(api.verifyCode, (ctx, { body }) => signIn(ctx, body)),
    route(api.refreshSession, (ctx, { body }) => refreshSession(ctx, body.refreshToken)),
    route(api.signOut, (ctx, { actor }) => command(ctx, tx => signOutDevice(tx, actor.deviceId))),
    route(api.disownAccount, (ctx, { actor }) => command(ctx, tx => disownAccount(ctx, tx, actor))),
    route(api.getMe, async (ctx, { actor }) =>
      describeUser(ctx, ctx.db, await readPerson(ctx, ctx.db, actor.id), actor),
    ),
    route(api.listDevices, (ctx, { actor }) => listDevices(ctx, actor)),
    route(api.approveDevice, (ctx, { actor, params }) =>
      command(ctx, tx => approveDevice(ctx, tx, actor.id, params.id)),
    ),
    route(api.revokeDevice, (ctx, { actor, params }) =>
      command(ctx, tx => revokeDevice(tx, actor.id, params.id)),
    ),
  ],
  jobs: [sendSmsHandler],
  sweeps: [sweepSignIns],
};

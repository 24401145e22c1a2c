import * as api from '@notary/core/contract/recognition';
import { accessCaseAsStaff } from '../cases/load-case';
import { readPartyPhoto } from '../cases/read-photos';
import type { Capability } from '../platform/capability';
import { route } from '../platform/http/route';
import { handleJob } from '../platform/jobs/job';
import { cutPortrait } from './cut-portrait';
import { cutStrip } from './cut-strip';
import { editFields } from './edit-fields';
import { loadProgress } from './load-readings';
import { readPageJob } from './queue-page-reading';
import { readPage } from './read-page';
import { recognizeCase } from './recognize-case';

const PAGES_AT_ONCE = 2;

export const recognitionCapability: Capability = {
  routes: [
    route(api.recognizePages, (ctx, { actor, body }) => recognizeCase(ctx, actor, body.pageRefs)),
    route(api.getRecognition, async (ctx, { actor, params }) =>
      loadProgress(ctx.db, await accessCaseAsStaff(ctx, ctx.db, actor, params.id)),
    ),
    route(api.getFieldStrip, (ctx, { actor, params }) =>
      cutStrip(ctx, actor, params.id, params.partId),
    ),
    route(api.getCardPortrait, async (ctx, { actor, params }) => {
      const card = await readPartyPhoto(ctx, actor, { ...params, photo: 'card' });
      return { ...card, bytes: await cutPortrait(ctx.recognizer, Buffer.from(card.bytes)) };
    }),
    route(api.editFields, (ctx, { actor, params, body }) =>
      editFields(ctx, actor, params.id, body.fields),
    ),
  ],
  jobs: [handleJob(readPageJob, (ctx, { fileRef }) => readPage(ctx, fileRef), PAGES_AT_ONCE)],
};

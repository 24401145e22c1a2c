import * as booksApi from '@notary/core/contract/books';
import * as api from '@notary/core/contract/drafting';
import type { Done } from '@notary/core/contract/shapes';
import type { Day } from '@notary/core/time';
import { accessCase } from '../cases/load-case';
import type { Capability } from '../platform/capability';
import type { Context } from '../platform/context';
import { route } from '../platform/http/route';
import { bookAsPdf, bookAsSheet } from './books/export-book';
import { readBook } from './books/read-book';
import { checklistOf } from './checklist';
import { markComplex, recountDeadlines } from './deadlines';
import { tryTemplates } from './deed/try-templates';
import { describeArrangement } from './describe-arrangement';
import { generateDraft } from './generate-draft';
import { changeHoliday, holidaysIn } from './holidays';

export const draftingCapability: Capability = {
  async prepare({ templatesDir }) {
    if (templatesDir) await tryTemplates(templatesDir);
  },
  routes: [
    route(api.generateDraft, (ctx, { actor, params }) => generateDraft(ctx, actor, params.id)),
    route(api.getChecklist, (ctx, { actor, params }) => checklistOf(ctx, actor, params.id)),
    route(api.setComplexity, (ctx, { actor, params, body }) =>
      ctx.commit(tx => markComplex(ctx, tx, actor, params.id, body.complex)),
    ),
    route(api.getArrangement, async (ctx, { actor, params }) => ({
      arrangement: await describeArrangement(
        ctx.db,
        await accessCase(ctx, ctx.db, actor, params.id),
      ),
    })),

    route(booksApi.readBook, (ctx, { actor: { officeId }, params, query }) =>
      readBook(ctx, { ...params, officeId }, query.cursor),
    ),
    route(booksApi.exportBookPdf, (ctx, { actor: { officeId }, params }) =>
      bookAsPdf(ctx, { ...params, officeId }),
    ),
    route(booksApi.exportBookSheet, (ctx, { actor: { officeId }, params }) =>
      bookAsSheet(ctx, { ...params, officeId }),
    ),

    route(booksApi.listHolidays, (ctx, { actor, params }) =>
      holidaysIn(ctx.db, actor.officeId, params.year),
    ),
    route(booksApi.setHoliday, (ctx, { actor, body }) =>
      editHoliday(ctx, actor.officeId, body.day, body.name),
    ),
    route(booksApi.removeHoliday, (ctx, { actor, params }) =>
      editHoliday(ctx, actor.officeId, params.day, null),
    ),
  ],
};

function editHoliday(ctx: Context, officeId: string, day: Day, name: string | null): Promise<Done> {
  return ctx.commit(async tx => {
    await changeHoliday(tx, officeId, day, name);
    await recountDeadlines(tx, officeId);
    return {};
  });
}

import { createClient } from '@notary/core/client';
import { getMe } from '@notary/core/contract/accounts';
import { readBook } from '@notary/core/contract/books';
import { getCase } from '@notary/core/contract/case-view';
import { getPageImage } from '@notary/core/contract/cases';
import { searchArchive } from '@notary/core/contract/cases-lists';
import { getRiskReport } from '@notary/core/contract/risk';
import { listBlockedEntries } from '@notary/core/contract/risk-blocks';
import { downloadDocument } from '@notary/core/contract/signing';
import { listSyncJobs } from '@notary/core/contract/sync';
import { Book } from '@notary/core/law/books';
import { vietnamYear } from '@notary/core/time';
import { eq } from 'drizzle-orm';
import { phoneToken } from '../../accounts/people';
import { startSession } from '../../accounts/start-session';
import { users } from '../../accounts/tables';
import { cases } from '../../cases/tables';
import { CAST } from '../../demo/cast';
import { inProcess } from '../../demo/transports';
import { sha256 } from '../../platform/sha256';

export async function signIn({ ctx, app }, phone: string) {
  const [{ id }] = await ctx.db
    .select()
    .from(users)
    .where(eq(users.phoneToken, phoneToken(ctx, phone)));
  const device = { deviceKey: id, trusted: true };
  const { accessToken } = await ctx.db.transaction(tx => startSession(ctx, tx, id, device));
  return { id, call: createClient(inProcess(app, accessToken)) };
}

/** What the demo's people have stored, as the API gives it back to them. */
export async function readEverything(server) {
  const people = {};
  for (const [name, { phone }] of Object.entries(CAST)) people[name] = await signIn(server, phone);
  const { call: asManager } = people.manager;
  const year = vietnamYear(server.clock.now());
  const stored = {
    users: await Promise.all(Object.values(people).map(({ call }) => call(getMe))),
    syncJobs: await asManager(listSyncJobs, { query: {} }),
    blockedList: await asManager(listBlockedEntries, { body: {} }),
    foundByName: await asManager(searchArchive, {
      body: { scope: 'office', text: 'dang van duc' },
    }),
    books: [],
    cases: [],
  };
  for (const params of [year - 1, year].flatMap(year =>
    Book.options.map(book => ({ book, year })),
  )) {
    stored.books.push(await asManager(readBook, { params, query: {} }));
  }

  for (const { id, createdBy, status } of await server.ctx.db
    .select()
    .from(cases)
    .orderBy(cases.id)) {
    const { call } =
      status === 'draft' ? Object.values(people).find(({ id }) => id === createdBy) : people.notary;
    const view = await call(getCase, { params: { id } });
    const files = view.pages.map(page =>
      call(getPageImage, { params: { id, partId: page.id }, query: {} }),
    );
    if (view.document) files.push(call(downloadDocument, { params: view.document }));
    stored.cases.push({
      ...view,
      // These follow from the rules of the day, and are not stored.
      actions: undefined,
      files: (await Promise.all(files)).map(({ bytes }) => sha256(bytes)),
      risk: status === 'draft' ? null : await call(getRiskReport, { params: { id } }),
    });
  }
  return JSON.parse(JSON.stringify(stored));
}

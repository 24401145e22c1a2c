import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { caseAt } from '../testing/cases';
import { useTestServer } from '../testing/test-server';
import { listArchive, listCases } from './list-cases';

const server = useTestServer();
const OLD_CASES = 30_000;
let sale;

// Half of the old cases are this office's. They are only rows, with nothing to decrypt.
beforeAll(async () => {
  sale = await caseAt(server, 'opened');
  const [own, other] = [sale.office.id, (await server.office()).id];
  await server.ctx.db.execute(sql`
    with made as (
      insert into cases (id, office_id, type, status, created_by, notes, created_at, submitted_at)
      select gen_random_uuid(), (array[${own}, ${other}])[1 + n % 2]::uuid, 'contract', 'cancelled',
        gen_random_uuid(), '', at, at
      from generate_series(1, ${OLD_CASES}::int) n,
        lateral (select timestamptz '2026-01-01' + n * interval '1 minute') t(at)
      returning id, created_by
    ), keyed as (
      insert into data_keys (owner_id, master_id, wrapped) select id, 'none', '' from made
    )
    insert into parties (id, case_id, position, user_id, id_token, phone_token, details, invitation, verification)
    select gen_random_uuid(), id, 1, created_by, id::text, id::text, '', 'accepted', 'verified' from made`);
  await server.ctx.db.execute(sql`analyze`);
});

/** How many rows of the three large tables PostgreSQL touches for one page of a list. */
function rowsRead(list, person, role, filter) {
  const actor = { id: person.id, role, officeId: role === 'citizen' ? null : sale.office.id };
  return server.ctx.db.transaction(async tx => {
    const count = async () => {
      const { rows } = await tx.execute(sql`
        select sum(seq_tup_read + idx_tup_fetch)::int as count from pg_stat_xact_user_tables
        where relname in ('cases', 'parties', 'data_keys')`);
      return rows[0].count;
    };
    const before = await count();
    // A page of old cases cannot be decrypted, and by then its query has run.
    await list({ ...server.ctx, db: tx }, actor, filter).catch(error =>
      expect(error.cause?.code).toBeUndefined(),
    );
    return (await count()) - before;
  });
}

test.each([
  {},
  { status: 'open' },
  { status: 'overdue' },
  { status: 'in_review' },
  { status: 'cancelled' },
  { type: 'declaration' },
  { status: 'open', type: 'contract' },
  { text: 'dang van duc' },
  { text: 'T0001/2027/000001' },
  { text: '17' },
  { text: '17/2027' },
  { cursor: `${Date.parse('2026-01-05')}_00000000-0000-0000-0000-000000000000` },
])('the queue with %j reads about a page of rows, not the office', async filter => {
  expect(await rowsRead(listCases, sale.office.clerk, 'clerk', filter)).toBeLessThan(200);
});

test.each([{}, { type: 'contract' }, { year: 2026 }, { text: 'vu thi hoa' }])(
  'the archive with %j reads about a page of rows',
  async filter => {
    expect(await rowsRead(listArchive, sale.office.clerk, 'clerk', filter)).toBeLessThan(200);
    expect(await rowsRead(listArchive, sale.parties[0], 'citizen', filter)).toBeLessThan(200);
  },
);

test("a citizen's list and a clerk's own cases read only their own rows", async () => {
  const { clerk } = sale.office;
  const own = await rowsRead(listCases, sale.parties[0], 'citizen', {});
  expect(own).toBeGreaterThan(0);
  expect(own).toBeLessThan(200);
  expect(await rowsRead(listCases, clerk, 'clerk', { assignedTo: clerk.id })).toBeLessThan(200);
});

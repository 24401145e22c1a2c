import type { Office } from '@notary/core/contract/case-view';
import { IdNumberInput, PhoneInput, lineInput } from '@notary/core/contract/shapes';
import { PROVINCES, provinceByCode, provinceOfAddress } from '@notary/core/formats/provinces';
import { OfficeType } from '@notary/core/model';
import { and, eq, isNull, or } from 'drizzle-orm';
import type { z } from 'zod';
import { idToken, phoneToken, readPerson } from '../accounts/people';
import { users } from '../accounts/tables';
import { createOffice } from '../offices/create-office';
import { offices } from '../offices/tables';
import type { Context } from '../platform/context';
import type { Db, Tx } from '../platform/database/database';
import { OperatorError } from '../platform/operator-error';
import { openOfficeSeal } from '../signing/office-seal';
import { revokeCertificates } from '../signing/revoke-certificates';
import { endLease, withSealingLease } from '../signing/sealing-lease';

export interface OfficeCode {
  code: string;
}

export interface ManagerOptions extends OfficeCode {
  managerIdNumber: string;
  managerPhone: string;
}

export interface OfficeOptions extends ManagerOptions {
  name: string;
  type: string;
  province: string;
  address: string;
}

/** Returns the manager's name, for the operator to check. */
export function addOffice(ctx: Context, options: OfficeOptions): Promise<string> {
  const details = officeDetails(options);
  return ctx.commit(async tx => {
    if ((await tx.$count(offices, eq(offices.unitCode, details.unitCode))) > 0) {
      throw new OperatorError(`An office already has the code ${details.unitCode}.`);
    }
    return appoint(ctx, tx, await createOffice(ctx, tx, details), options);
  });
}

/** For an office that has lost its managers. Its own managers appoint all other staff. */
export function addManager(ctx: Context, options: ManagerOptions): Promise<string> {
  return ctx.commit(async tx => appoint(ctx, tx, await findOffice(tx, options), options));
}

/**
 * Revokes every seal that the office has had, and returns the new certificate's serial. The
 * revocation commits first and waits for no sealing, so it stands even if no new seal can be made.
 */
export async function replaceSeal(ctx: Context, options: OfficeCode): Promise<string> {
  const office = await findOffice(ctx.db, options);
  await ctx.commit(tx => revokeCertificates(ctx, tx, office.id));
  return withSealingLease(ctx, office.id, async lease => {
    const { serial } = await openOfficeSeal(ctx, lease, office);
    await endLease(ctx.db, lease);
    return serial;
  });
}

async function findOffice(db: Db, options: OfficeCode): Promise<Office> {
  const [office] = await db
    .select()
    .from(offices)
    .where(eq(offices.unitCode, unitCodeOf(options)));
  if (!office) throw new OperatorError('No office has that code. "notary office list" shows them.');
  return office;
}

/** A manager is a person who has passed eKYC in the app, so there is no password to hand out. */
async function appoint(
  ctx: Context,
  tx: Tx,
  office: Office,
  options: ManagerOptions,
): Promise<string> {
  const idNumber = parse(
    IdNumberInput,
    options.managerIdNumber,
    '--manager-id-number has 12 digits.',
  );
  const phone = parse(
    PhoneInput,
    options.managerPhone,
    '--manager-phone is a Vietnamese mobile number.',
  );
  const [manager] = await tx
    .update(users)
    .set({ role: 'manager', officeId: office.id })
    .where(
      and(
        eq(users.idToken, idToken(ctx, idNumber)),
        eq(users.phoneToken, phoneToken(ctx, phone)),
        eq(users.ekycStatus, 'verified'),
        or(isNull(users.officeId), and(eq(users.officeId, office.id), eq(users.role, 'clerk'))),
      ),
    )
    .returning({ id: users.id });
  if (!manager) {
    throw new OperatorError(
      'No one can be made manager with that ID number and phone. They must first register and verify their identity in the app, and be no staff member yet, or a clerk of this office.',
    );
  }
  return (await readPerson(ctx, tx, manager.id)).identity?.fullName ?? '';
}

function officeDetails(options: OfficeOptions): Omit<Office, 'id'> {
  const province =
    provinceByCode(options.province.trim().padStart(2, '0')) ?? provinceOfAddress(options.province);
  if (!province) {
    const known = PROVINCES.map(({ code, name }) => `${code} ${name}`).join(', ');
    throw new OperatorError(`--province is a province's name or code: ${known}.`);
  }
  return {
    name: parse(lineInput(), options.name, '--name has 1 to 200 characters.'),
    unitCode: unitCodeOf(options),
    type: parse(OfficeType, options.type, `--type is one of: ${OfficeType.options.join(', ')}.`),
    provinceCode: province.code,
    address: parse(lineInput(), options.address, '--address has 1 to 200 characters.'),
  };
}

function unitCodeOf({ code }: OfficeCode): string {
  const unitCode = code.trim().toUpperCase();
  if (/^[A-Z][A-Z0-9]{1,9}$/.test(unitCode)) return unitCode;
  throw new OperatorError('--code is a letter and 1 to 9 more letters or digits, such as HN01.');
}

function parse<T>(schema: z.ZodType<T>, typed: string, fix: string): T {
  const parsed = schema.safeParse(typed);
  if (!parsed.success) throw new OperatorError(fix);
  return parsed.data;
}

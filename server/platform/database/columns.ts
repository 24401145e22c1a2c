import { customType, timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

declare const holds: unique symbol;

/** The ciphertext of a T. Only a DataKey makes and opens one. */
export type Encrypted<T> = Buffer & { readonly [holds]: T };

const byteaOf = <Data extends Buffer>(): ReturnType<
  typeof customType<{ data: Data; driverData: Uint8Array }>
> =>
  customType<{ data: Data; driverData: Uint8Array }>({
    dataType: () => 'bytea',
    fromDriver: value => Buffer.from(value.buffer, value.byteOffset, value.byteLength) as Data,
  });

export const bytes = byteaOf<Buffer>();

/** A column of ciphertext: `encrypted<Address>()()`. */
export const encrypted = <T>(): ReturnType<typeof byteaOf<Encrypted<T>>> => byteaOf<Encrypted<T>>();

/** No default: every instant comes from the injected clock. */
export const instant = (): PgTimestampBuilderInitial<''> =>
  timestamp({ withTimezone: true, precision: 3 });

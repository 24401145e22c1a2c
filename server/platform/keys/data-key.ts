import { getTableName } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Encrypted } from '../database/columns';
import { decryptBytes, encryptBytes } from './cipher';

type ColumnOf<T> = AnyPgColumn<{ data: Encrypted<T> }>;

/**
 * Encrypts JSON values for columns. Each is bound to its table, column and row, so a value that is
 * moved elsewhere does not open. Renaming a table or column therefore needs a data migration.
 */
export class DataKey {
  readonly #key: Buffer;

  constructor(
    readonly ownerId: string,
    key: Buffer,
  ) {
    this.#key = key;
  }

  encrypt<T>(column: ColumnOf<T>, rowId: string, value: NoInfer<T>): Encrypted<T> {
    const plain = Buffer.from(JSON.stringify(value));
    return encryptBytes(this.#key, placeOf(column, rowId), plain) as Encrypted<T>;
  }

  decrypt<T>(column: ColumnOf<T>, rowId: string, stored: Encrypted<T>): T {
    return JSON.parse(decryptBytes(this.#key, placeOf(column, rowId), stored).toString()) as T;
  }
}

function placeOf(column: AnyPgColumn, rowId: string): string {
  return `${getTableName(column.table)}.${column.name}:${rowId}`;
}

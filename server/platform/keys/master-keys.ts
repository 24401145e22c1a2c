import { OperatorError } from '../operator-error';
import { sha256 } from '../sha256';
import type { dataKeys } from '../tables';
import { decryptBytes, encryptBytes } from './cipher';

export type WrappedKey = typeof dataKeys.$inferSelect;

export const idOf = (key: Buffer): string => sha256(key).slice(0, 16);

/** The keys held outside the database. Earlier ones matter only until a rotation has finished. */
export class MasterKeys {
  readonly currentId: string;
  readonly #current: Buffer;
  readonly #byId: Map<string, Buffer>;

  constructor(current: Buffer, earlier: Buffer[] = []) {
    this.currentId = idOf(current);
    this.#current = current;
    this.#byId = new Map([current, ...earlier].map(key => [idOf(key), key]));
  }

  wrap(ownerId: string, key: Buffer): WrappedKey {
    return {
      ownerId,
      masterId: this.currentId,
      wrapped: encryptBytes(this.#current, ownerId, key),
    };
  }

  unwrap({ ownerId, masterId, wrapped }: WrappedKey): Buffer {
    return decryptBytes(this.require(masterId), ownerId, wrapped);
  }

  require(masterId: string): Buffer {
    const master = this.#byId.get(masterId);
    if (!master) {
      throw new OperatorError(
        `This data is encrypted under master key ${masterId}, but the key given is ${this.currentId}. Put the right key file back.`,
      );
    }
    return master;
  }
}

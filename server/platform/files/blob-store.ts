/** Holds ciphertext under plain names. A blob appears whole or not at all, and never changes. */
export interface BlobStore {
  /** Resolves once the bytes would survive a power cut. */
  put(id: string, bytes: Buffer): Promise<void>;
  /** Null when there is no such blob. Any other failure throws. */
  get(id: string): Promise<Buffer | null>;
  /** Succeeds too when there is no such blob. */
  delete(id: string): Promise<void>;
}

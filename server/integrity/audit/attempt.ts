import { isProblem } from '@notary/core/problem';

/** Null when a record is missing, altered or undecryptable. An outage is thrown, and is no fault. */
export async function attempt<T>(read: () => T | Promise<T>): Promise<T | null> {
  try {
    return await read();
  } catch (error) {
    if (isProblem(error)) return null;
    throw error;
  }
}

import { SECOND } from '@notary/core/time';
import type { Context } from '../platform/context';
import type { PopulationAnswer, PopulationQuery } from '../providers/population';

const TIMEOUT = 20 * SECOND;

/** A provider that fails or stays silent has not said no, so that is `unavailable`. */
export async function askPopulation(
  ctx: Context,
  { idNumber, fullName, dateOfBirth }: Omit<PopulationQuery, 'selfie'>,
  selfie: Buffer | null,
): Promise<PopulationAnswer> {
  let timer: NodeJS.Timeout | undefined;
  const silence = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('The population database timed out')), TIMEOUT);
  });
  try {
    const answer = ctx.population.check({ idNumber, fullName, dateOfBirth, selfie });
    return await Promise.race([answer, silence]);
  } catch (err) {
    ctx.log.warn({ err }, 'population check failed');
    return { result: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}

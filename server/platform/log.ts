import { isProblem } from '@notary/core/problem';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { OperatorError } from './operator-error';

/** An error's message can quote query parameters or input, so only its kind and place are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: isProblem(error) || error instanceof OperatorError ? error.message : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination ?? process.stderr);
}

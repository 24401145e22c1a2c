import { OperatorError } from '../operator-error';

const CAUSES: Record<string, string> = {
  EADDRINUSE: 'another program is using that port',
  EACCES: 'this user may not open that port',
  EADDRNOTAVAIL: 'this machine has no such address',
  ENOTFOUND: 'this machine has no such address',
};

interface Place {
  host: string;
  port: number;
}

/** `setting` names what the operator would change to listen elsewhere. */
export async function listen(
  server: { listen(place: Place): Promise<unknown> },
  { host, port }: Place,
  setting: string,
): Promise<void> {
  await server.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    const cause = CAUSES[error.code ?? ''];
    if (!cause) throw error;
    throw new OperatorError(`Cannot listen on ${host}:${port}: ${cause}. Change ${setting}.`);
  });
}

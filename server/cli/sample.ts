import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Command } from 'commander';
import { freePort } from '../platform/http/free-port';

export const sampleCommand = new Command('sample')
  .description('take the specimen sale through a throwaway demo, and save the deed')
  .argument('<dir>', 'where to write deed.pdf and root.pem')
  .action(async (output: string) => {
    const { startDemo } = await import('../demo/start-demo');
    const { runSampleSale } = await import('../demo/sample-sale');
    await mkdir(output, { recursive: true });
    const folder = await mkdtemp(join(tmpdir(), 'notary-sample-'));
    const port = await freePort();
    const server = await startDemo({ folder, port, withCases: false, report: console.log });
    try {
      const { deed, root } = await runSampleSale(server.ctx.publicUrl, console.log);
      await writeFile(join(output, 'deed.pdf'), deed);
      await writeFile(join(output, 'root.pem'), root);
      console.log(`Wrote ${join(output, 'deed.pdf')} and ${join(output, 'root.pem')}`);
    } finally {
      await server.close();
      await rm(folder, { recursive: true });
    }
  });

import { Directory, File, Paths } from 'expo-file-system';

const folder = (): Directory => new Directory(Paths.document, 'vault');

export async function readKeptFile(name: string): Promise<Uint8Array | null> {
  const file = new File(folder(), name);
  return file.exists ? file.bytes() : null;
}

/** Written under another name first, so that a kill never leaves half a file. */
export async function writeKeptFile(name: string, bytes: Uint8Array): Promise<void> {
  folder().create({ idempotent: true });
  const partial = new File(folder(), `${name}.part`);
  partial.write(bytes);
  partial.moveSync(new File(folder(), name), { overwrite: true });
}

export async function removeKeptFile(name: string): Promise<void> {
  const file = new File(folder(), name);
  if (file.exists) file.delete();
}

export async function listKeptFiles(): Promise<string[]> {
  return folder().exists
    ? folder()
        .list()
        .map(({ name }) => name)
    : [];
}

/** A phone's fetch takes any part that has `bytes()`, so a photo never has to touch the disk. */
export function formWithFile(bytes: Uint8Array): FormData {
  const part = { name: 'file', type: 'application/octet-stream', bytes: async () => bytes };
  const form = new FormData();
  form.append('file', part as unknown as Blob);
  return form;
}

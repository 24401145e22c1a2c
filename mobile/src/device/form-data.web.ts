export function formWithFile(bytes: Uint8Array): FormData {
  const form = new FormData();
  form.append('file', new Blob([bytes.slice()]), 'file');
  return form;
}

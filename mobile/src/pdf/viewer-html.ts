/** The viewer page is about 2 MB, so it is loaded only when a document is wanted. */
export async function loadViewerHtml(): Promise<string> {
  return (await import('@/generated/pdf-viewer')).html;
}

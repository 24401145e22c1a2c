export interface PdfViewerProps {
  bytes: Uint8Array;
  /** Called once the reader has reached the end. */
  onLastPage?: () => void;
  /** For iOS, whose own display does not tell how many pages it shows. */
  pageCount?: number;
}

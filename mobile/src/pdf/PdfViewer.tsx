import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/RoundButton';
import { EmptyState, ErrorState, Spinner } from '@/components/States';
import { Text } from '@/components/Text';
import type { FrameHandle } from '@/device/html-frame-props';
import { HtmlFrame } from '@/device/HtmlFrame';
import { useT } from '@/lang';
import { radius, space, useTheme } from '@/theme';
import type { ViewerCommand, ViewerReport } from './messages';
import { loadViewerHtml } from './viewer-html';

const ZOOM = { least: 1, most: 3, step: 0.5 };

interface PdfViewerProps {
  /** The viewer starts up without them, while the file is on its way. */
  bytes: Uint8Array | undefined;
  /** What to say until then. */
  waitingFor?: string;
  /** Called when a page is showing. */
  onShown?: () => unknown;
  /** Called once the reader has reached the end. */
  onLastPage?: () => void;
}

/** Shows a PDF with pdf.js. It fills its parent. */
export function PdfViewer(props: PdfViewerProps): ReactNode {
  const { bytes } = props;
  // Other bytes are another document: its page, zoom and "read to the end" all start afresh.
  const [opened, setOpened] = useState({ bytes, turn: 0 });
  if (opened.bytes !== bytes) setOpened({ bytes, turn: opened.turn + (opened.bytes ? 1 : 0) });
  return <OpenPdf key={opened.turn} {...props} />;
}

function OpenPdf({ bytes, waitingFor, onShown, onLastPage }: PdfViewerProps): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const frame = useRef<FrameHandle>(null);
  const ended = useRef(false);
  const [report, setReport] = useState<ViewerReport>();
  const [zoom, setZoom] = useState(ZOOM.least);
  const html = useQuery({ queryKey: ['pdf-viewer'], queryFn: loadViewerHtml, staleTime: Infinity });
  const tell = (command: ViewerCommand): void => frame.current?.post(command);

  useEffect(() => {
    if (report?.type === 'ready' && bytes) tell({ type: 'open', length: bytes.length });
  }, [report, bytes]);

  const position = report?.type === 'position' ? report : null;
  const shown = position !== null;
  useEffect(() => {
    if (shown) onShown?.();
  }, [shown, onShown]);

  function hear(text: string): void {
    const heard = JSON.parse(text) as ViewerReport;
    if (heard.type === 'wants') {
      const { begin, end } = heard;
      return bytes && tell({ type: 'range', begin, bytes: bytes.slice(begin, end) });
    }
    setReport(heard);
    // The page starts again if the system ends its process.
    if (heard.type === 'ready') setZoom(ZOOM.least);
    if (heard.type === 'position' && heard.atEnd && !ended.current) {
      ended.current = true;
      onLastPage?.();
    }
  }

  function zoomBy(change: number): void {
    setZoom(zoom + change);
    tell({ type: 'zoom', zoom: zoom + change });
  }

  if (html.error) return <ErrorState error={html.error} onRetry={html.refetch} />;
  if (report?.type === 'failed')
    return <EmptyState icon="document-outline" tone="bad" title={t('shell.pdf.failed')} />;
  return (
    <View style={styles.viewer}>
      <View style={[styles.paper, { backgroundColor: colors.cardAlt }]}>
        {html.data && (
          <HtmlFrame ref={frame} title={t('shell.pdf.title')} html={html.data} onMessage={hear} />
        )}
        {!position && (
          <View style={StyleSheet.absoluteFill}>
            <Spinner label={bytes ? undefined : waitingFor} />
          </View>
        )}
      </View>
      <View style={styles.tools}>
        <RoundButton
          icon="remove"
          label={t('shell.pdf.zoomOut')}
          disabled={!position || zoom <= ZOOM.least}
          onPress={() => zoomBy(-ZOOM.step)}
        />
        <RoundButton
          icon="add"
          label={t('shell.pdf.zoomIn')}
          disabled={!position || zoom >= ZOOM.most}
          onPress={() => zoomBy(ZOOM.step)}
        />
        <Text variant="small" bold muted style={styles.place}>
          {position && t('shell.pdf.page', { page: position.page, total: position.pages })}
        </Text>
        <RoundButton
          icon="arrow-down"
          label={t('shell.pdf.last')}
          disabled={!position}
          onPress={() => tell({ type: 'end' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, gap: space.sm },
  paper: { flex: 1, overflow: 'hidden', borderRadius: radius.row },
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  place: { flex: 1, textAlign: 'right', paddingRight: space.xs },
});

import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { Text } from '@/components/Text';
import { writeHandover } from '@/device/handover';
import { discardLeftover } from '@/device/leftovers';
import { useT } from '@/lang';
import { radius, space } from '@/theme';
import type { PdfViewerProps } from './viewer-props';

const END_TOLERANCE = 32;

/** iOS draws PDFs itself, with pinch zoom. It takes only a file, which lives as long as the view. */
export function PdfViewer({ bytes, pageCount, onLastPage }: PdfViewerProps): ReactNode {
  const t = useT();
  const { uri } = useMemo(() => writeHandover(`${randomUUID()}.pdf`, bytes), [bytes]);
  useEffect(() => () => discardLeftover(uri), [uri]);

  return (
    <View style={styles.viewer}>
      <View style={styles.paper}>
        <WebView
          accessibilityLabel={t('shell.pdf.title')}
          source={{ uri }}
          // A link in the PDF is neither followed nor handed to the system's browser.
          originWhitelist={['*']}
          onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:')}
          javaScriptEnabled={false}
          incognito
          onLoad={() => pageCount === 1 && onLastPage?.()}
          onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
            const seen = contentOffset.y + layoutMeasurement.height;
            if (contentOffset.y > 0 && seen >= contentSize.height - END_TOLERANCE) onLastPage?.();
          }}
        />
      </View>
      {pageCount !== undefined && (
        <Text variant="small" bold muted center>
          {t('shell.pdf.pages', { count: pageCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, gap: space.sm },
  paper: { flex: 1, overflow: 'hidden', borderRadius: radius.row },
});

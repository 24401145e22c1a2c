import { fromByteArray } from 'base64-js';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlFrameProps } from './html-frame-props';

/** It is never fetched. It makes the page a secure context, which the system's JPEG decoder needs. */
const PAGE_ADDRESS = 'https://localhost/';
/** iOS's own rate for scroll views. A WebView's default stops a flick almost at once. */
const DECELERATION = 0.998;

/** A WebView is not bound by the app's pins, so it gets its page as text and may load nothing. */
export function HtmlFrame({ ref, title, html, onMessage }: HtmlFrameProps): ReactNode {
  const view = useRef<WebView>(null);
  // Short of memory, either system kills a page's process, and its WebView then stays blank.
  const [life, setLife] = useState(0);
  const restart = (): void => setLife(life + 1);
  useImperativeHandle(ref, () => ({
    post: message => view.current?.postMessage(JSON.stringify(message, bytesAsText)),
  }));
  return (
    <WebView
      key={life}
      ref={view}
      accessibilityLabel={title}
      source={{ html, baseUrl: PAGE_ADDRESS }}
      // An address outside this list would be handed to the system's browser without our say.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_ADDRESS}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      fraudulentWebsiteWarningEnabled={false}
      decelerationRate={DECELERATION}
      cacheEnabled={false}
      domStorageEnabled={false}
      nestedScrollEnabled
      style={{ backgroundColor: 'transparent' }}
    />
  );
}

function bytesAsText(_key: string, value: unknown): unknown {
  return value instanceof Uint8Array ? fromByteArray(value) : value;
}

import { fromByteArray } from 'base64-js';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlFrameProps } from './html-frame-props';

/** A WebView is not bound by the app's pins, so it gets its page as text and may load nothing. */
export function HtmlFrame({ ref, title, html, onMessage }: HtmlFrameProps): ReactNode {
  const view = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    post: message => view.current?.postMessage(JSON.stringify(message, bytesAsText)),
  }));
  return (
    <WebView
      ref={view}
      accessibilityLabel={title}
      source={{ html }}
      // An address outside this list would be handed to the system's browser without our say.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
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

import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import type { HtmlFrameProps } from './html-frame-props';

/** The frame has no origin, so a PDF that broke the viewer could still not reach the app's storage. */
export function HtmlFrame({ ref, title, html, onMessage }: HtmlFrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    post: message => frame.current?.contentWindow?.postMessage(message, '*'),
  }));

  const receive = useEffectEvent(({ source, data }: MessageEvent) => {
    if (source === frame.current?.contentWindow && typeof data === 'string') onMessage(data);
  });
  useEffect(() => {
    const listener = (event: MessageEvent): void => receive(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <iframe
      ref={frame}
      title={title}
      srcDoc={html}
      sandbox="allow-scripts"
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        border: 0,
        colorScheme: 'light',
      }}
    />
  );
}

import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { ChartHostProps } from '../../src/ui/ports';

// A frame is see-through only while its colour scheme is that of its page.
const STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
  colorScheme: 'light',
} as const;

export function ChartFrame({ html, ref, onMessage }: ChartHostProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => frame.current?.contentWindow?.postMessage(message, '*'),
  }));
  useLayoutEffect(() => {
    const receive = ({ source, data }: MessageEvent<string>) => {
      if (source === frame.current?.contentWindow) onMessage(data);
    };
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);
  return (
    <iframe
      ref={frame}
      title="Chart"
      aria-hidden
      tabIndex={-1}
      sandbox="allow-scripts"
      srcDoc={html}
      style={STYLE}
    />
  );
}

import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import page from '../../../generated/chart-page.json';
import { useUiPorts } from '../ports';
import type { Drawing, FromChartPage, ToChartPage } from './chart-messages';

export interface CanvasProps {
  drawing: Drawing;
  onTap?(target: string): void;
}

/** Loads the chart page once, and sends it each new drawing. */
export function ChartCanvas({ drawing, onTap }: CanvasProps) {
  const { ChartHost } = useUiPorts();
  const host = useRef<{ postMessage(message: string): void }>(null);
  // iOS may restart a web view's process, after which the page needs its drawing again.
  const [loads, setLoads] = useState(0);
  const message = JSON.stringify({ drawing, animated: !useReducedMotion() } satisfies ToChartPage);

  useEffect(() => {
    if (loads > 0) host.current?.postMessage(message);
  }, [loads, message]);

  const receive = (text: string) => {
    const received: FromChartPage = JSON.parse(text);
    if (received.type === 'ready') setLoads((count) => count + 1);
    else onTap?.(received.target);
  };
  return <ChartHost ref={host} html={page.html} onMessage={receive} />;
}

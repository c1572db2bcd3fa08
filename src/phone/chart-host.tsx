import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

interface Props {
  html: string;
  ref: Ref<{ postMessage(message: string): void }>;
  onMessage(message: string): void;
}

// An address outside this list would be opened in Safari instead of being refused below.
const EVERY_ORIGIN = ['*'];

export function ChartHost({ html, ref, onMessage }: Props) {
  const view = useRef<WebView>(null);
  // Reloading would give a blank page, since the page has no address. A new view loads it afresh.
  const [restarts, setRestarts] = useState(0);
  useImperativeHandle(ref, () => ({ postMessage: (text) => view.current?.postMessage(text) }), []);
  return (
    <WebView
      key={restarts}
      ref={view}
      source={{ html }}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onContentProcessDidTerminate={() => setRestarts(restarts + 1)}
      incognito
      allowsLinkPreview={false}
      dataDetectorTypes="none"
      scrollEnabled={false}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'transparent' } });

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '../services';

const INLINE_PAGE_URL = 'about:blank';

/** The page scales to fit through its own viewport tag, so `contentWidth` is not needed here. */
export function HtmlView({ html, isInteractive, accessibilityLabel }: HtmlViewProps): ReactNode {
  // A web view stays blank once the system has terminated its process, so it is then replaced.
  const [instanceKey, setInstanceKey] = useState(0);
  const replaceWebView = (): void => setInstanceKey((key) => key + 1);

  return (
    <View style={[styles.container, !isInteractive && styles.static]}>
      <WebView
        key={instanceKey}
        source={{ html }}
        accessibilityLabel={accessibilityLabel}
        javaScriptEnabled={false}
        cacheEnabled={false}
        // A URL outside the whitelist would open in the browser without reaching the check below.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === INLINE_PAGE_URL}
        dataDetectorTypes={['none']}
        textZoom={100}
        scrollEnabled={isInteractive}
        showsVerticalScrollIndicator={isInteractive}
        setBuiltInZoomControls={isInteractive}
        overScrollMode="never"
        onContentProcessDidTerminate={replaceWebView}
        onRenderProcessGone={replaceWebView}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  static: { pointerEvents: 'none' },
});

import type { MapSource } from '@fleet/domain';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import { useAccount } from '../../runtime/hooks';
import type { TripMapProps } from '../../ui/screenServices';
import { LoadingState } from '../../ui/states';
import { useScheme } from '../../ui/theme';
import { giveTokenScript, MAPKIT_SCRIPT } from './mapKitScript';
import { mapLibreScript } from './mapLibreScript';
import { mapPage, pageMessageSchema, showEventsScript, showRegionScript } from './mapPage';
import { useMapDeadline } from './useMapDeadline';
import { usePageLook } from './usePageLook';

/** MapKit JS or MapLibre in a WebView, as the server says. With neither set up, the map fails. */
export function PlatformTripMap(props: TripMapProps): ReactNode {
  const { onFail } = props;
  const account = useAccount();
  const { isReady, markReady } = useMapDeadline(onFail);
  const [source, setSource] = useState<MapSource | null>(null);

  useEffect(() => {
    account.getMapSource().then(setSource, onFail);
  }, [account, onFail]);

  return (
    <>
      {!isReady && (
        <View style={StyleSheet.absoluteFill}>
          <LoadingState />
        </View>
      )}
      {source && <MapPage source={source} onReady={markReady} {...props} />}
    </>
  );
}

interface PageProps extends TripMapProps {
  source: MapSource;
  onReady(): void;
}

function MapPage({
  source,
  polyline,
  lines,
  events,
  region,
  onReady,
  onMove,
  onSelectEvent,
  onFail,
}: PageProps): ReactNode {
  const account = useAccount();
  const scheme = useScheme();
  // The operator's one style does not follow the phone into dark mode, so nor do the marks on it.
  const look = usePageLook(source.provider === 'mapkit' ? scheme : 'light');
  const webView = useRef<WebView>(null);
  const script = source.provider === 'mapkit' ? MAPKIT_SCRIPT : mapLibreScript(source);
  // Later markers and regions are sent to the page, since new HTML would load it again.
  const [first] = useState({ events, region });
  const html = useMemo(
    () => mapPage({ polyline, lines, ...first }, look, script),
    [polyline, lines, first, look, script],
  );

  const [loadCount, setLoadCount] = useState(0);
  const eventsScript = showEventsScript(events);
  useEffect(() => {
    if (loadCount > 0) webView.current?.injectJavaScript(eventsScript);
  }, [loadCount, eventsScript]);
  useEffect(() => {
    if (loadCount > 0) webView.current?.injectJavaScript(showRegionScript(region));
  }, [loadCount, region]);

  async function giveToken(): Promise<void> {
    const { token } = await account.getMapToken();
    webView.current?.injectJavaScript(giveTokenScript(token));
  }

  function hear({ nativeEvent }: WebViewMessageEvent): void {
    const message = pageMessageSchema.parse(JSON.parse(nativeEvent.data));
    if (message.type === 'tokenNeeded') giveToken().catch(onFail);
    if (message.type === 'ready') {
      setLoadCount((count) => count + 1);
      onReady();
    }
    if (message.type === 'moved') onMove(message.view);
    if (message.type === 'failed') onFail();
    if (message.type === 'selected') onSelectEvent(message.eventId);
  }

  return (
    <WebView
      ref={webView}
      source={{ html, baseUrl: source.origin }}
      // Any other address, such as a link in the map's credits, opens in the browser.
      originWhitelist={[source.origin]}
      nestedScrollEnabled
      onMessage={hear}
      onError={onFail}
      onRenderProcessGone={onFail}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: 'transparent' },
});

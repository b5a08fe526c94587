import type { MapSource } from '@fleet/domain';
import { decode } from '@mapbox/polyline';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import { useAccount } from '../../runtime/hooks';
import { routeLines } from '../../ui/routeLines';
import type { TripMapProps } from '../../ui/screenServices';
import { LoadingState } from '../../ui/states';
import { useScheme } from '../../ui/theme';
import { giveTokenScript, MAPKIT_SCRIPT } from './mapKitScript';
import { mapLibreScript } from './mapLibreScript';
import { mapPage, pageMessageSchema } from './mapPage';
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
  estimatedSegments,
  events,
  onReady,
  onSelectEvent,
  onFail,
}: PageProps): ReactNode {
  const account = useAccount();
  const scheme = useScheme();
  // The operator's one style does not follow the phone into dark mode, so nor do the marks on it.
  const look = usePageLook(source.provider === 'mapkit' ? scheme : 'light');
  const webView = useRef<WebView>(null);
  const script = source.provider === 'mapkit' ? MAPKIT_SCRIPT : mapLibreScript(source);
  const html = useMemo(
    () =>
      mapPage(
        { polyline: decode(polyline), lines: routeLines(polyline, estimatedSegments), events },
        look,
        script,
      ),
    [polyline, estimatedSegments, events, look, script],
  );

  async function giveToken(): Promise<void> {
    const { token } = await account.getMapToken();
    webView.current?.injectJavaScript(giveTokenScript(token));
  }

  function hear({ nativeEvent }: WebViewMessageEvent): void {
    const message = pageMessageSchema.parse(JSON.parse(nativeEvent.data));
    if (message.type === 'tokenNeeded') giveToken().catch(onFail);
    if (message.type === 'ready') onReady();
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

import type { MapToken } from '@fleet/domain';
import { decode } from '@mapbox/polyline';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import { useAccount } from '../../runtime/hooks';
import type { TripMapProps } from '../../ui/screenServices';
import { LoadingState } from '../../ui/states';
import { giveTokenScript, mapPage, pageMessageSchema } from './mapPage';
import { useMapDeadline } from './useMapDeadline';
import { usePageLook } from './usePageLook';

/** MapKit JS in a WebView. A server with no MapKit key refuses the token, and so the map fails. */
export function MapKitTripMap(props: TripMapProps): ReactNode {
  const { onFail } = props;
  const account = useAccount();
  const { isReady, markReady } = useMapDeadline(onFail);
  const [firstToken, setFirstToken] = useState<MapToken | null>(null);

  useEffect(() => {
    account.getMapToken().then(setFirstToken, onFail);
  }, [account, onFail]);

  return (
    <>
      {!isReady && (
        <View style={StyleSheet.absoluteFill}>
          <LoadingState />
        </View>
      )}
      {firstToken && <MapPage firstToken={firstToken} onReady={markReady} {...props} />}
    </>
  );
}

interface PageProps extends TripMapProps {
  firstToken: MapToken;
  onReady(): void;
}

function MapPage({
  firstToken,
  polyline,
  events,
  onReady,
  onSelectEvent,
  onFail,
}: PageProps): ReactNode {
  const account = useAccount();
  const look = usePageLook();
  const webView = useRef<WebView>(null);
  const hasUsedFirstToken = useRef(false);
  const html = useMemo(
    () => mapPage({ polyline: decode(polyline), events }, look),
    [polyline, events, look],
  );

  async function giveToken(): Promise<void> {
    const { token } = hasUsedFirstToken.current ? await account.getMapToken() : firstToken;
    hasUsedFirstToken.current = true;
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
      source={{ html, baseUrl: firstToken.origin }}
      // Any other address, such as Apple's legal notice, opens in the browser.
      originWhitelist={[firstToken.origin]}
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

import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../services';
import { fetchWithoutTimers } from './fetchWithoutTimers';

export function phoneNetwork(): Network {
  // NetInfo would otherwise poll a Google address. Our own requests show what can be reached.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    fetch: fetchWithoutTimers,
    onChange(listener) {
      // NetInfo also reports each change of signal strength, which is no reason to sync.
      let lastLink: string | undefined;
      return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
        const link = `${type} ${isConnected} ${isInternetReachable}`;
        if (link !== lastLink) listener(isConnected !== false);
        lastLink = link;
      });
    },
  };
}

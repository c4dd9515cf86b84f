import NetInfo from '@react-native-community/netinfo';

import type { AppStateService, ConnectivityService } from './dependencies';

/** A captive portal answers every request with its own HTML page. */
async function isServerResponse(response: Response): Promise<boolean> {
  return response.ok && !response.headers.get('content-type')?.includes('text/html');
}

/** Online means that our server answers. NetInfo's default probe would contact a third party. */
export function createConnectivityService(
  apiUrl: string,
  appState: AppStateService,
): ConnectivityService {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: isServerResponse,
    useNativeReachability: false,
  });
  // iOS does not report a network change that happens while the app is in the background.
  appState.subscribe((isForeground) => isForeground && NetInfo.refresh());

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener((state) => {
        const isOnline = state.isConnected !== false && state.isInternetReachable !== false;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}

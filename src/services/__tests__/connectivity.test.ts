import NetInfo from '@react-native-community/netinfo';

import { createFakeDependencies } from '@/testing/createFakeDependencies';

import { createConnectivityService } from '../connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

function subscribeToConnectivity() {
  const listener = jest.fn();
  const { appState, device } = createFakeDependencies();
  createConnectivityService('https://api.example.test', appState).subscribe(listener);
  return {
    device,
    listener,
    configuration: NetInfo.configure.mock.lastCall[0],
    emitState: NetInfo.addEventListener.mock.lastCall[0],
  };
}

it('probes the health route of its own server', () => {
  const { configuration } = subscribeToConnectivity();

  expect(configuration.reachabilityUrl).toBe('https://api.example.test/health');
});

it('does not take the HTML page of a captive portal for the server', async () => {
  const { configuration } = subscribeToConnectivity();
  const response = new Response('', { headers: { 'content-type': 'text/html; charset=utf-8' } });

  expect(await configuration.reachabilityTest(response)).toBe(false);
});

it('reports Wi-Fi without internet as offline', () => {
  const { listener, emitState } = subscribeToConnectivity();

  emitState({ isConnected: true, isInternetReachable: false });

  expect(listener.mock.calls).toEqual([[false]]);
});

it('does not report a network change that keeps the connection', () => {
  const { listener, emitState } = subscribeToConnectivity();

  emitState({ type: 'wifi', isConnected: true, isInternetReachable: true });
  emitState({ type: 'cellular', isConnected: true, isInternetReachable: true });

  expect(listener.mock.calls).toEqual([[true]]);
});

it('reads the network state again on return to the foreground', () => {
  const { device } = subscribeToConnectivity();
  device.setIsForeground(false);

  device.setIsForeground(true);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

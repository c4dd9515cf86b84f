import { subscribeToChanges } from '../live';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function startSubscription() {
  const sockets = [];
  const onChange = jest.fn();
  const unsubscribe = subscribeToChanges({
    baseUrl: 'https://api.example.test',
    token: 'session-token',
    onChange,
    createSocket(url) {
      sockets.push({ url, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
  });
  const receiveMessage = (type) => sockets.at(-1).onmessage({ data: JSON.stringify({ type }) });
  return { sockets, onChange, unsubscribe, receiveMessage };
}

it('sends the token in the first message and not in the URL', () => {
  const { sockets } = startSubscription();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.example.test/live');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"session-token"}');
});

it('reports change notices and not heartbeats', () => {
  const { onChange, receiveMessage } = startSubscription();

  ['change', 'heartbeat', 'change'].forEach(receiveMessage);

  expect(onChange).toHaveBeenCalledTimes(2);
});

it('reconnects after the socket closes', () => {
  const { sockets } = startSubscription();

  sockets[0].onclose();
  jest.advanceTimersByTime(1_000);

  expect(sockets).toHaveLength(2);
});

it('replaces a socket whose heartbeats have stopped', () => {
  const { sockets, receiveMessage } = startSubscription();
  receiveMessage('heartbeat');

  jest.advanceTimersByTime(61_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('keeps a socket that receives heartbeats', () => {
  const { sockets, receiveMessage } = startSubscription();

  setInterval(() => receiveMessage('heartbeat'), 25_000);
  jest.advanceTimersByTime(600_000);

  expect(sockets).toHaveLength(1);
});

it('does not reconnect after unsubscribing', () => {
  const { sockets, unsubscribe } = startSubscription();
  sockets[0].onclose();

  unsubscribe();
  jest.advanceTimersByTime(600_000);

  expect(sockets).toHaveLength(1);
});

/** The server sends a heartbeat every 25 s, so a longer silence means a dead connection. */
const HEARTBEAT_TIMEOUT_MS = 60_000;
const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export type LiveSocket = Pick<
  WebSocket,
  'send' | 'close' | 'onopen' | 'onmessage' | 'onerror' | 'onclose'
>;

export interface LiveOptions {
  /** The server's absolute http or https base URL. */
  baseUrl: string;
  /** The dashboard omits it, because the browser sends its cookie. */
  token?: string;
  /** Replaces the platform's WebSocket. */
  createSocket?(url: string): LiveSocket;
  /** Called for each change notice, and after each connection, since notices may have been missed. */
  onChange(): void;
}

/** Listens to `GET /live` and reconnects with backoff, until the returned function is called. */
export function subscribeToChanges({
  baseUrl,
  token,
  createSocket = (url) => new WebSocket(url),
  onChange,
}: LiveOptions): () => void {
  let socket: LiveSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
  }

  function scheduleReconnect(): void {
    closeSocket();
    // The jitter keeps all clients from reconnecting at once after a server restart.
    restartTimer(openSocket, reconnectDelayMs * (0.5 + Math.random() / 2));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function openSocket(): void {
    let isFirstMessage = true;
    socket = createSocket(`${baseUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onclose = scheduleReconnect;
    // A close event follows every error event.
    socket.onerror = () => {};
    socket.onmessage = ({ data }) => {
      reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
      restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
      if (isFirstMessage || JSON.parse(data).type === 'change') {
        onChange();
      }
      isFirstMessage = false;
    };
    restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
  }

  openSocket();
  return closeSocket;
}

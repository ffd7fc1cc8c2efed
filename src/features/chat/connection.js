import ReconnectingSocket from 'partysocket/ws';

const PING_INTERVAL_MS = 25_000;
const REPLY_TIMEOUT_MS = 15_000;

/** A reconnecting JSON socket that replaces itself when the server stops replying. */
export function createConnection({ url, SocketClass, onOpen, onClose, onFrame }) {
  // The random factor spreads the reconnections that follow a server restart.
  const jitterFactor = 1 + Math.random();
  const socket = new ReconnectingSocket(url, null, {
    WebSocket: SocketClass,
    startClosed: true,
    maxEnqueuedMessages: 0,
    connectionTimeout: 2 * REPLY_TIMEOUT_MS,
    minReconnectionDelay: 1000 * jitterFactor,
    maxReconnectionDelay: 15_000 * jitterFactor,
    reconnectionDelayGrowFactor: 2,
  });
  const isOpen = () => socket.shouldReconnect && socket.readyState === socket.OPEN;
  let heartbeatTimer;
  let pendingSend;

  /** @param {import('../../api/schema').components['schemas']['ClientFrame']} frame */
  function sendFrame(frame) {
    if (isOpen()) socket.send(JSON.stringify(frame));
  }

  function restartHeartbeat() {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(() => {
      heartbeatTimer = setTimeout(() => socket.reconnect(), REPLY_TIMEOUT_MS);
      sendFrame({ type: 'ping' });
    }, PING_INTERVAL_MS);
  }

  function settlePendingSend(reply) {
    clearTimeout(pendingSend?.timer);
    pendingSend?.resolve(reply);
    pendingSend = undefined;
  }

  socket.onopen = () => {
    restartHeartbeat();
    onOpen();
  };
  socket.onclose = ({ code }) => {
    clearTimeout(heartbeatTimer);
    settlePendingSend(null);
    onClose(code);
  };
  socket.onmessage = (event) => {
    restartHeartbeat();
    const frame = JSON.parse(event.data);
    onFrame(frame);
    if (pendingSend && frame.data?.clientId === pendingSend.clientId) settlePendingSend(frame);
  };

  return {
    isOpen,
    sendFrame,
    connect: () => isOpen() || socket.reconnect(),
    disconnect: () => socket.close(),

    /** Resolves to the frame that answers the message, or to null if the connection ends first. */
    async sendMessage(data) {
      if (!isOpen()) return null;
      return new Promise((resolve) => {
        const timer = setTimeout(() => socket.reconnect(), REPLY_TIMEOUT_MS);
        pendingSend = { clientId: data.clientId, resolve, timer };
        sendFrame({ type: 'message:send', data });
      });
    },
  };
}

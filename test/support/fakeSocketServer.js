import { ApiError } from '../../src/api/errors';
import { waitSeconds } from '../../src/lib/timers';

const LATENCY_MS = 20;

/**
 * An in-memory chat server with the message route. `shouldFail(point)` is asked at 'beforeCommit',
 * 'beforeDelivery', 'silentLoss' and 'catchUp'; true drops the connection there.
 */
export class FakeSocketServer {
  messages = [];
  sockets = new Set();
  shouldFail = () => false;
  /** Returns the data of an error frame to refuse a message. */
  getRefusal = () => null;

  receiveFrame(socket, { type, data }) {
    if (type === 'ping') socket.deliverFrame({ type: 'pong' });
    if (type !== 'message:send') return;
    if (this.shouldFail('beforeCommit')) {
      socket.close();
      return;
    }
    const refusal = this.getRefusal(data);
    if (refusal) {
      socket.deliverFrame({ type: 'error', data: { ...refusal, clientId: data.clientId } });
      return;
    }
    const storedMessage = this.messages.find(({ clientId }) => clientId === data.clientId);
    const message = storedMessage ?? {
      ...data,
      id: String(this.messages.length + 1),
      senderId: socket.accountId,
    };
    if (!storedMessage) this.messages.push(message);
    for (const recipient of storedMessage ? [socket] : [...this.sockets]) {
      if (this.shouldFail('beforeDelivery')) recipient.close();
      // The server forgets the socket while the client still considers it open.
      else if (this.shouldFail('silentLoss')) this.sockets.delete(recipient);
      else recipient.deliverFrame({ type: 'message:new', data: message });
    }
  }

  createApi(accountId) {
    const get = async (
      _path,
      { query: { after = 0, before = Infinity, cursor = before, limit } },
    ) => {
      const matches = this.messages.filter(({ id }) => id - after > 0 && id - cursor < 0).reverse();
      await waitSeconds(LATENCY_MS / 1000);
      if (this.shouldFail('catchUp')) {
        [...this.sockets].find((socket) => socket.accountId === accountId)?.close();
        throw new ApiError(0, { code: 'network_error' });
      }
      return {
        items: matches.slice(0, limit),
        nextCursor: matches.length > limit ? matches[limit - 1].id : null,
      };
    };
    return {
      apiUrl: 'http://127.0.0.1',
      get,
      uploadFile: jest.fn(async () => ({ url: '/media/1' })),
    };
  }

  createSocketClass(accountId) {
    const server = this;
    return class FakeSocket extends EventTarget {
      accountId = accountId;
      readyState = 0;

      constructor() {
        super();
        setTimeout(() => {
          if (this.readyState !== 0) return;
          this.readyState = 1;
          server.sockets.add(this);
          this.dispatchEvent(new Event('open'));
        }, LATENCY_MS);
      }

      send(text) {
        setTimeout(
          () => server.sockets.has(this) && server.receiveFrame(this, JSON.parse(text)),
          LATENCY_MS,
        );
      }

      deliverFrame(frame) {
        this.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(frame) }));
      }

      close() {
        this.readyState = 3;
        server.sockets.delete(this);
        this.dispatchEvent(new Event('close'));
      }
    };
  }
}

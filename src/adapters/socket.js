// partysocket re-dispatches messages as MessageEvent, which React Native does not define.
globalThis.MessageEvent ??= class MessageEvent extends Event {
  constructor(type, { data }) {
    super(type);
    this.data = data;
  }
};

/** Returns a WebSocket class whose handshake carries `token`. */
export function createDeviceSocketClass(token) {
  return class AuthenticatedSocket extends WebSocket {
    constructor(url) {
      super(url, [], { headers: { Authorization: `Bearer ${token}` } });
    }
  };
}

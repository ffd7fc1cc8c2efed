import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import NodeWebSocket from 'ws';

import { createStore } from '../../src/lib/store';

const nodeFetch = globalThis.nodeNetworking.fetch;

/** The phone's connection. It records every response, and answers the paths in `stubs` itself. */
export const network = { status: createStore({ isConnected: true }), responses: [], stubs: {} };

export function setConnected(isConnected) {
  return act(async () => network.status.setState({ isConnected }));
}

// The app passes Request objects; the tests' own calls pass URLs and are never offline.
globalThis.fetch = async (input, options) => {
  if (typeof input === 'string') return nodeFetch(input, options);
  if (!network.status.getState().isConnected) throw new TypeError('network is disconnected');
  const stub = network.stubs[new URL(input.url).pathname];
  const response = await (stub ? stub(input) : nodeFetch(input, options));
  network.responses.push({
    method: input.method,
    url: input.url,
    text: await response.clone().text(),
  });
  return response;
};

globalThis.WebSocket = class PhoneSocket extends NodeWebSocket {
  constructor(...socketArguments) {
    super(...socketArguments);
    const terminateIfOffline = () => network.status.getState().isConnected || this.terminate();
    this.on('close', network.status.subscribe(terminateIfOffline));
    terminateIfOffline();
  }
};

NetInfo.addEventListener.mockImplementation((listener) => {
  const notifyListener = () => listener(network.status.getState());
  notifyListener();
  return network.status.subscribe(notifyListener);
});

beforeEach(() => {
  network.status.setState({ isConnected: true });
  network.responses = [];
  network.stubs = {};
});

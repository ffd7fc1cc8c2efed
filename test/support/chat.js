import { randomUUID } from 'expo-crypto';
import { once } from 'node:events';
import NodeWebSocket from 'ws';

/** Sends from another phone. Resolves to the data of the acknowledgement or error. */
export async function sendMessageAs(server, caller, conversationId, text) {
  const socket = new NodeWebSocket(`${server.apiUrl}/ws`, {
    headers: { Authorization: `Bearer ${caller.token}` },
  });
  await once(socket, 'open');
  socket.send(
    JSON.stringify({
      type: 'message:send',
      data: { conversationId, clientId: randomUUID(), text },
    }),
  );
  const [frame] = await once(socket, 'message');
  socket.close();
  return JSON.parse(frame).data;
}

/** Creates two members and a conversation in which `partner` has written "Namaste". */
export async function createConversation(server) {
  const caller = await server.createMember();
  const partner = await server.createMember({ name: 'Meena Goyal' });
  const { id: conversationId } = await partner.sendRequest('POST', '/conversations', {
    memberId: caller.id,
  });
  await sendMessageAs(server, partner, conversationId, 'Namaste');
  return { caller, partner, conversationId };
}

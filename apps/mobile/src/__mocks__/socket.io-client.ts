import { FakeChat } from '@direct-sales/stand-ins';

/* Jest gives this to whatever imports Socket.IO. Each app that starts gets an empty in-memory chat. */

export const chats: FakeChat[] = [];

export function io(): unknown {
  const chat = new FakeChat();
  chats.push(chat);
  return chat.io();
}

export type MessagesParams = {
  ReadyToSend: undefined;
};

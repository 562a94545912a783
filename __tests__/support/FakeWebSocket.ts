/** Replaces the global WebSocket in every test. It never connects by itself. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  static get latest() {
    return FakeWebSocket.instances.at(-1);
  }

  sentMessages = [];
  isClosed = false;
  onopen;
  onmessage;
  onclose;
  url;

  constructor(url: string) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send(message: string) {
    this.sentMessages.push(JSON.parse(message));
  }

  close() {
    this.isClosed = true;
  }

  emitOpen() {
    this.onopen?.();
  }

  emitMessage(data: string) {
    this.onmessage?.({ data });
  }

  emitClose(code = 1006) {
    this.onclose?.({ code });
  }
}

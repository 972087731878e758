/** A WebSocket that stays silent until a test plays the server's side with `emit…`. */
export default class FakeWebSocket {
  static instances = [];

  sentMessages = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send(json) {
    this.sentMessages.push(JSON.parse(json));
  }

  close() {
    this.emitClose(1000);
  }

  emitOpen() {
    return this.onopen?.();
  }

  emitMessage(event) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  emitClose(code) {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}

import { openSocket } from "@/lib/device/socket";

function openMockSocket() {
  const webSocket = { close: () => webSocket.onclose?.({ code: 1000 }) };
  globalThis.WebSocket = jest.fn(() => webSocket);
  const events = {
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  };
  return { webSocket, events, socket: openSocket("wss://api.test", events) };
}

test("a message's text is passed on", () => {
  const { webSocket, events } = openMockSocket();

  webSocket.onmessage({ data: "text" });

  expect(events.onMessage).toHaveBeenCalledWith("text");
});

test("the server's close code is passed on", () => {
  const { webSocket, events } = openMockSocket();

  webSocket.onclose({ code: 4401 });

  expect(events.onClose).toHaveBeenCalledWith(4401);
});

test("closing from the app emits no event", () => {
  const { socket, events } = openMockSocket();

  socket.close();

  expect(events.onClose).not.toHaveBeenCalled();
});

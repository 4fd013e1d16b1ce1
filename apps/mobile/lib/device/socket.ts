import type { OpenSocket } from "@/lib/service-types/socket";

export const openSocket: OpenSocket = (url, events) => {
  const socket = new WebSocket(url);
  socket.onopen = () => events.onOpen();
  socket.onmessage = event => events.onMessage(event.data);
  socket.onclose = event => events.onClose(event.code);
  return {
    send: text => socket.send(text),
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
};

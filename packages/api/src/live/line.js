const QUIET_MS = 4000;
const ANSWER_MS = 4000;
const OPENING_MS = 8000;

/**
 * One WebSocket that speaks JSON. A phone that loses its signal is never told that the socket has
 * closed, so a quiet line is pinged, and one that stays quiet counts as lost.
 */
export function openLine(socket, { onOpen, onMessage, onLost }) {
  let timer = setTimeout(lose, OPENING_MS);
  const send = (message) => socket.send(JSON.stringify(message));

  function close() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function lose(code) {
    close();
    onLost(code);
  }

  function ping() {
    timer = setTimeout(lose, ANSWER_MS);
    send({ type: 'ping' });
  }

  socket.onopen = () => onOpen();
  socket.onclose = ({ code }) => lose(code);
  socket.onmessage = ({ data }) => {
    clearTimeout(timer);
    timer = setTimeout(ping, QUIET_MS);
    onMessage(JSON.parse(data));
  };

  return { send, close };
}

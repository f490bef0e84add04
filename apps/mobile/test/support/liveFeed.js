import { act } from '@testing-library/react-native';

/** The server's end of the live feed. It stays shut until a test sends its first `cue`. */
export function createFeedServer() {
  let socket;
  const say = (message) => socket.onmessage?.({ data: JSON.stringify(message) });
  const answer = (text) => say({ type: JSON.parse(text).type === 'ping' ? 'pong' : 'ready' });

  return {
    openSocket: () => (socket = { send: answer, close() {} }),

    cue: (message) =>
      act(async () => {
        if (!socket.isOpen) socket.onopen();
        socket.isOpen = true;
        say(message);
      }),
  };
}

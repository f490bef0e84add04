import { EventEmitter } from 'node:events';
import pg from 'pg';
import { CHANNEL } from './cues.js';

/** Emitted when cues may have been missed. */
export const INTERRUPTED = Symbol('interrupted');

/** Hears the cues of all servers on a connection of its own, and emits each under its topic. */
export function createRelay({ config, log }) {
  const cues = new EventEmitter().setMaxListeners(0);
  let listener;

  function connect() {
    const client = new pg.Client({
      connectionString: config.databaseUrl,
      connectionTimeoutMillis: 5000,
      application_name: 'battigia live',
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });

    function drop(err) {
      if (listener?.client !== client) return;
      log.warn({ err }, 'the live feed lost the database');
      listener = undefined;
      client.end();
      cues.emit(INTERRUPTED);
    }

    client.on('error', drop);
    client.on('notification', ({ payload }) => {
      const { topic, message } = JSON.parse(payload);
      cues.emit(topic, message);
    });
    const ready = client.connect().then(() => client.query(`listen ${CHANNEL}`));
    ready.catch(drop);
    return { client, ready };
  }

  return {
    cues,
    /** Resolves once no further cue can be missed. */
    listen: () => (listener ??= connect()).ready,
    close: async () => listener?.client.end(),
  };
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitAfter } from '../src/live/backoff.js';
import { createLiveFeed } from '../src/live/feed.js';

function startFeed(t) {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  const [sockets, cues] = [[], []];
  const onSignedOut = t.mock.fn();

  function openSocket(url) {
    const sent = [];
    sockets.push({ url, sent, send: (text) => sent.push(JSON.parse(text)), close() {} });
    return sockets.at(-1);
  }

  const feed = createLiveFeed({
    baseUrl: 'https://battigia.test/',
    getToken: () => 'secret',
    now: Date.now,
    onCue: (cue) => cues.push(cue),
    onLost() {},
    onSignedOut,
    openSocket,
  });
  feed.start();

  const say = (type) => sockets.at(-1).onmessage({ data: JSON.stringify({ type }) });
  return {
    feed,
    sockets,
    onSignedOut,
    say,
    heard: () => cues.splice(0).map(({ type, establishmentId }) => establishmentId ?? type),
    accept() {
      sockets.at(-1).onopen();
      say('ready');
    },
  };
}

test('it greets with the token and the watched beach, and catches up once it is ready', (t) => {
  const { feed, sockets, accept, heard } = startFeed(t);
  feed.watch('ponentino');
  assert.deepEqual(feed.status.get(), { isLive: false, since: null });
  accept();

  assert.equal(sockets[0].url, 'wss://battigia.test/live');
  assert.deepEqual(sockets[0].sent, [{ token: 'secret', establishmentId: 'ponentino' }]);
  assert.deepEqual(heard(), ['account_missed', 'ponentino']);
  assert.equal(feed.status.get().isLive, true);
});

test('another beach is greeted for and caught up on, but another screen of the same is not', async (t) => {
  const { feed, sockets, accept, say, heard } = startFeed(t);
  const leave = feed.watch('ponentino');
  accept();
  heard();

  leave();
  await feed.watch('ponentino');
  assert.equal(sockets[0].sent.length, 1);

  await feed.watch('tamerici');
  say('ready');
  assert.equal(sockets[0].sent[1].establishmentId, 'tamerici');
  assert.deepEqual(heard(), ['tamerici']);
});

test('a ready that nobody asked for refreshes the account, whose roles have changed', (t) => {
  const { accept, say, heard } = startFeed(t);
  accept();
  heard();
  say('ready');
  assert.deepEqual(heard(), ['account_missed']);
});

test('a line that falls silent is given up within eight seconds, and the next catches up', (t) => {
  const { feed, sockets, accept, say, heard } = startFeed(t);
  feed.watch('ponentino');
  accept();
  heard();
  t.mock.timers.tick(4000);
  assert.deepEqual(sockets[0].sent.at(-1), { type: 'ping' });
  say('pong');

  t.mock.timers.tick(4000);
  assert.equal(feed.status.get().isLive, true);
  t.mock.timers.tick(4000);
  assert.deepEqual(feed.status.get(), { isLive: false, since: 4000 });

  t.mock.timers.tick(500);
  accept();
  assert.equal(sockets.length, 2);
  assert.deepEqual(heard(), ['account_missed', 'ponentino']);
});

test('it ends for good when the sign-in has ended, and when it is stopped', (t) => {
  const { feed, sockets, onSignedOut } = startFeed(t);
  sockets[0].onclose({ code: 4401 });
  t.mock.timers.tick(60_000);
  assert.deepEqual([sockets.length, onSignedOut.mock.callCount()], [1, 1]);

  feed.start();
  sockets[1].onclose({ code: 1013 });
  feed.stop();
  t.mock.timers.tick(60_000);
  assert.deepEqual([sockets.length, onSignedOut.mock.callCount()], [2, 1]);
});

test('waits double up to ten seconds, and chance takes up to half off', (t) => {
  const waitsWith = (chance) => {
    t.mock.method(Math, 'random', () => chance);
    return [0, 1, 2, 5, 5000].map(waitAfter);
  };
  assert.deepEqual(waitsWith(1), [500, 1000, 2000, 10_000, 10_000]);
  assert.deepEqual(waitsWith(0), [250, 500, 1000, 5000, 5000]);
});

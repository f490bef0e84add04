import { createMemoryApi } from '../memory-api/index.js';
import { caller, ok, openBeach, signIn } from '../scenario.js';

/** A new beach on the real server, and the few things that a case does outside the API. */
export async function realWorld(stack) {
  return {
    clock: stack.clock,
    gateway: stack.gateway,
    beach: await openBeach(stack),
    as: (token) => caller(stack, token),
    newToken: async () => (await signIn(stack)).token,
    codeSentTo: (email) => stack.inbox.list(email)[0].subject.match(/\d{6}/)[0],
  };
}

/** The same, with that beach copied into the in-memory API. */
export async function memoryWorld({ clock, beach }) {
  const establishment = await ok(beach.owner.get(`/establishments/${beach.id}`));
  const api = createMemoryApi({ clock, establishment, spots: beach.spots });

  const call = (token, method) => async (address, body) => {
    const { pathname, searchParams } = new URL(address, 'https://battigia.test');
    const route = `${method.toUpperCase()} ${pathname}`;
    return api.answer({ route, token, query: Object.fromEntries(searchParams), body });
  };
  return {
    clock,
    gateway: api,
    beach: { ...beach, owner: { token: api.addAccount({ displayName: 'Marco', role: 'owner' }) } },
    as: (token) => perMethod((method) => call(token, method)),
    newToken: async () => api.addAccount({ displayName: 'Anna Rossi' }),
    codeSentTo: api.codeSentTo,
  };
}

function perMethod(make) {
  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  return Object.fromEntries(methods.map((method) => [method, make(method)]));
}

/** The names and types in a body. Ids and codes differ between the two, so values are left out. */
function shapeOf(value) {
  if (value === null) return null;
  if (typeof value !== 'object') return typeof value;
  return Object.fromEntries(Object.entries(value).map(([key, each]) => [key, shapeOf(each)]));
}

/** Plays a case, and resolves to the status, error code and shape of every answer in it. */
export async function transcribe(world, play) {
  const transcript = [];
  const as = (token) =>
    perMethod((method) => async (...request) => {
      const { status, body } = await world.as(token)[method](...request);
      transcript.push({ method, status, code: body.code, shape: shapeOf(body) });
      return { status, body };
    });
  await play({
    ...world,
    as,
    beach: { ...world.beach, owner: as(world.beach.owner.token) },
    anna: as(await world.newToken()),
    bruno: as(await world.newToken()),
  });
  return transcript;
}

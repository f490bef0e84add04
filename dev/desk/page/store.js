const REFRESH_EVERY = 1000;
const NOTICE_DURATION = 3000;

const state = {};
let draw;
let noticeTimer;

export function update(changes) {
  draw(Object.assign(state, changes));
}

function tell(notice) {
  update({ notice });
  clearTimeout(noticeTimer);
  noticeTimer = setTimeout(() => update({ notice: null }), NOTICE_DURATION);
}

export async function call(method, path, body) {
  const headers = body && { 'content-type': 'application/json' };
  const response = await fetch(path, { method, headers, body: JSON.stringify(body) });
  const answer = await response.json();
  if (!response.ok) throw new Error(answer.message);
  return answer;
}

async function refresh() {
  await Promise.all([call('GET', '/overview'), call('GET', '/mail?limit=50')]).then(
    ([overview, messages]) => update({ overview, messages, isLive: true }),
    () => update({ isLive: false }),
  );
}

/** An event handler that shows what `work` changed, or why it failed. */
export function action(work) {
  return (event) => {
    event.preventDefault();
    work(event).then(refresh, (error) => tell(error.message));
  };
}

export async function copy(text, what) {
  await navigator.clipboard.writeText(text);
  tell(`${what} copied`);
}

export async function watch(onChange) {
  draw = onChange;
  await refresh();
  setInterval(() => document.hidden || refresh(), REFRESH_EVERY);
}

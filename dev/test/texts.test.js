import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '@battigia/rules';
import { sharedTexts, sourceOf, textsOf } from '../sources.js';

const FRONT_ENDS = ['mobile', 'backoffice'];
const APPS = [...FRONT_ENDS, 'backend'];

const KEY_IN_CALL = /(?<=\b(?:t|translator\(\w+\))\(\s*['`])[^'`<]+(?=['`][,)\s])/g;
const KEY_ANYWHERE = /(?<=['"`])[a-z]\w*\.(?:[\w./-]|\$\{[^}]+\})+(?=['"`])/g;

// Each thing has one name in Italian. These are the others.
const RIVAL_WORDS = /cancellazione|cancellat[ae]|\bpianta\b|\bospit[ei]\b|[“”']/i;

const codeOf = (folder) => sourceOf(`${folder}/src/**/*.{js,jsx}`);
const sharedCode = codeOf('packages/app-kit');

const PARTS = [
  {
    name: 'app-kit',
    texts: sharedTexts,
    code: sharedCode,
    readBy: sharedCode + codeOf(`apps/{${FRONT_ENDS}}`),
  },
  ...APPS.map((name) => {
    const code = codeOf(`apps/${name}`);
    const shares = FRONT_ENDS.includes(name);
    return {
      name,
      texts: (language) => textsOf(name, language),
      code,
      readBy: shares ? code + sharedCode : code,
      borrowed: shares && sharedTexts('en'),
    };
  }),
];

/** A key as the code writes it stands for its plurals, contexts and children, and `${}` for any part. */
function patternOf(written) {
  const fixedParts = written.split(/\$\{[^}]*\}?/).map((part) => part.replaceAll('.', '\\.'));
  return new RegExp(`^${fixedParts.join('.+')}([._].+)?$`);
}

const keysWritten = (code, where) => [...new Set(code.match(where))];

const blanksOf = (texts) =>
  Object.fromEntries(
    Object.entries(texts).map(([key, text]) => [
      key,
      new Set(text.match(/(?<={{)(?!count)[\w.]+/g)),
    ]),
  );

for (const { name, texts, code, readBy, borrowed } of PARTS) {
  test(`${name}: every language has the same texts, with the same blanks to fill`, () => {
    for (const language of LANGUAGES) {
      assert.deepEqual(blanksOf(texts(language)), blanksOf(texts('en')));
    }
  });

  test(`${name}: every text that is used exists`, () => {
    const keys = Object.keys({ ...borrowed, ...texts('en') });
    const isMissing = (written) => !keys.some((key) => patternOf(written).test(key));
    assert.deepEqual(keysWritten(code, KEY_IN_CALL).filter(isMissing), []);
  });

  test(`${name}: every text is used`, () => {
    const written = [KEY_IN_CALL, KEY_ANYWHERE].flatMap((where) => keysWritten(readBy, where));
    const patterns = written.filter((key) => !key.startsWith('$')).map(patternOf);
    const isUnused = (key) => !patterns.some((pattern) => pattern.test(key));
    assert.deepEqual(Object.keys(texts('en')).filter(isUnused), []);
  });

  test(`${name}: the Italian keeps to one word for each thing`, () => {
    assert.deepEqual(
      Object.values(texts('it')).filter((text) => RIVAL_WORDS.test(text)),
      [],
    );
  });
}

test('the phone app loads each of its files of texts', () => {
  for (const language of LANGUAGES) {
    const subjects = Object.keys(textsOf('mobile', language)).map((key) => key.split('.')[0]);
    const index = sourceOf(`apps/mobile/src/locales/${language}/index.js`);
    assert.deepEqual(new Set(index.match(/(?<=default as )\w+/g)), new Set(subjects));
  }
});

import type { RouteKey } from '@city-market/core/api/contract';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { makeProduct } from '../support/catalogue';
import { makeSeller } from '../support/people';
import { makeEvent, makeService } from '../support/scheduling';
import { useServer } from '../support/server';
import { examples, type Example } from './examples';
import { publishedOperations, type Operation, type Schema } from './openapi';
import { makeScene, type Scene } from './scene';

type Path = (string | number)[];

const seed = 20_270_106;
const unknownId = '00000000-0000-4000-8000-000000000000';
const encode = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');

/** Every field gets these, which are the ones that a database refuses. */
const usualSuspects = ['a\0b', 2 ** 31, Number.MAX_SAFE_INTEGER];

// prettier-ignore
const oddities = [
  null, true, [], {}, [null], [[1]], { length: 1 }, { toString: 1 },
  0, -1, 0.5, 1e-320, 1e308, 99_999_999_999, 'NaN', 'Infinity', '1e999', '٣',
  '', ' ', '\ud800', '😀', '\u202e', 'x'.repeat(6_000), '%', '\\', "'); --", 'a & !(b:*',
  '<img src=x onerror=alert(1)>', '../..', '__proto__', 'constructor',
  unknownId, `${unknownId}0`, '0000-01-01', '2026-02-30', '9999-12-31', '2999-12-31',
  '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59',
];

/** `ODD_VALUES=40` tries them all on every field, which takes minutes. */
const perField = Math.min(Number(process.env.ODD_VALUES ?? 5), oddities.length);

const brokenCursors = [
  null,
  [],
  {},
  [2 ** 53],
  ['\0', unknownId],
  ['0000-01-01T00:00:00Z', unknownId],
];

const server = useServer();
let scene: Scene;
let operations: Map<RouteKey, Operation>;
let draws = 0;

beforeAll(async () => {
  scene = await makeScene(server);
  // A list hands out a cursor only when it has a second item.
  const rival = await makeSeller(server);
  await Promise.all([makeProduct(scene.seller), makeService(rival), makeEvent(rival)]);
  operations = await publishedOperations(server);
});

function pathsIn(schema: Schema, path: Path): Path[] {
  const { properties = {}, items } = schema.anyOf?.[0] ?? schema;
  const inner = Object.entries(properties).flatMap(([name, part]) =>
    pathsIn(part, [...path, name]),
  );
  return [path, ...inner, ...(items ? pathsIn(items, [...path, 0]) : [])];
}

function fieldsOf({ parameters, requestBody }: Operation): Path[] {
  const parts = { path: 'params', query: 'query', header: 'headers' };
  const body = requestBody?.content['application/json']?.schema;
  return [
    ...parameters.map((parameter) => [parts[parameter.in], parameter.name]),
    ...(body ? pathsIn(body, ['body']) : []),
  ];
}

function withValue(whole: unknown, [head, ...rest]: Path, value: unknown): unknown {
  if (head === undefined) return value;
  const inner = (whole as Record<string, unknown> | undefined)?.[head];
  const part = withValue(inner, rest, value);
  if (typeof head === 'string') return { ...(whole as object), [head]: part };
  return Object.assign([...((whole ?? []) as unknown[])], { [head]: part });
}

/** URLs and headers carry only text, and headers only some of it. */
function sendable(value: unknown, [part]: Path) {
  if (part === 'body') return value;
  const text = Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)).toString();
  return part === 'headers' ? encodeURIComponent(text) : text;
}

function nextOddities() {
  const some = fc.shuffledSubarray(oddities, { minLength: perField, maxLength: perField });
  return [...usualSuspects, ...fc.sample(some, { seed: seed + draws++, numRuns: 1 }).flat()];
}

function leavesOf(value: unknown, path: Path = []): Path[] {
  if (typeof value !== 'object' || value === null) return [path];
  const parts = Array.isArray(value) ? [...value.entries()] : Object.entries(value);
  return parts.flatMap(([name, part]) => leavesOf(part, [...path, name]));
}

/** Broken cursors, and the list's real one with each of its parts spoiled in turn. */
async function oddCursors(key: RouteKey, example: Example) {
  const response = await example.by.send(key, {
    ...example,
    query: { ...example.query, limit: 1 },
  });
  const { nextCursor } = (await response.json()) as { nextCursor: string | null };
  const real = nextCursor ? JSON.parse(Buffer.from(nextCursor, 'base64url').toString()) : [];
  const spoiled = leavesOf(real).flatMap((leaf) =>
    [...nextOddities(), 1e308, 1e-320, -1].map((value) => withValue(real, leaf, value)),
  );
  return [...brokenCursors, ...spoiled].map(encode);
}

test.each(Object.keys(examples) as RouteKey[])('%s survives odd values', async (key) => {
  const makeExample = examples[key][1];
  const operation = operations.get(key);
  if (!operation) throw new Error(`${key} is not published`);
  const failures: string[] = [];
  let example = await makeExample(scene);
  for (const field of fieldsOf(operation)) {
    const cursors = field[1] === 'cursor' ? await oddCursors(key, example) : [];
    for (const value of [...nextOddities(), ...cursors]) {
      const input = withValue(example, field, sendable(value, field)) as Example;
      const response = await example.by.send(key, input);
      await response.arrayBuffer();
      const shown = `${field.join('.')} = ${JSON.stringify(value).slice(0, 200)}`;
      if (response.status >= 500) failures.push(`${shown} gave ${response.status}`);
      if (response.ok && !key.startsWith('GET')) example = await makeExample(scene);
    }
  }
  expect(failures).toEqual([]);
});

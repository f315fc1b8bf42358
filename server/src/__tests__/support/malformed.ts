import fc from 'fast-check';
import { MAX_BODY_BYTES } from '../../http/failures';
import type { RawRequest } from './rawRequest';

const TEXTS = [
  ...['', ' ', 'a\0b', '\ud800', 'x\udfff', '😀'.repeat(40), '%', '\\', `'"_%\\`, 'a\r\nb'],
  ...['constructor', '__proto__', 'x'.repeat(5000), '9'.repeat(30), '-1', '1e999', 'NaN'],
  ...['0.001', '99999999999999.99', '00000000-0000-0000-0000-000000000000'],
  ...['0000-01-01T00:00:00Z', '1970-01-02T00:00:00+23:59', '9998-12-31T23:59:59.999999999-23:59'],
  ...['2027-02-30T00:00:00Z', '+275760-09-13T00:00:00Z', '0000-01-01', '9999-12-31'],
  '99999999999999_00000000-0000-0000-0000-000000000000',
];
const NUMBERS = ['-0', '-1', '0.5', '5e-324', '1e308', '-1e999', '2147483648', '9007199254740993'];
const DEEP = '['.repeat(50_000) + ']'.repeat(50_000);
/** As JSON text, since some have no JavaScript value that would be written that way. */
const VALUES = [
  ...TEXTS.map((text) => JSON.stringify(text)),
  ...NUMBERS,
  ...['null', 'true', '[]', '[null]', '{}', '{"toString":1}', '{"__proto__":{"a":1}}', DEEP],
];
const URL_PARTS = [
  ...TEXTS.map((text) => encodeURIComponent(text.toWellFormed())),
  ...NUMBERS,
  ...['%', '%ED%A0%80', '%FF', '..', '%2e%2e%2f'],
];
const BODIES = ['', '{"a":', '\0', Buffer.from([0x22, 0xff, 0x22]), ' '.repeat(MAX_BODY_BYTES + 1)];
const HEADERS = [
  ['authorization', 'Bearer a.b.c'],
  ['authorization', 'Bearer bnVsbA.bnVsbA.AA'],
  ['content-type', 'text/plain'],
  ['content-type', ';;;'],
  ['x-forwarded-for', 'ÿ, ::%, ,'],
  ['x-device-id', 'ÿ'.repeat(4000)],
  ['cookie', 'x'.repeat(20_000)],
];

/** A way into a body, such as `['pings', 0, 'lat']`. */
type Field = (string | number)[];

function fieldsOf(schema, at: Field = []): Field[] {
  const { properties = {}, items, anyOf = [], oneOf = [], allOf = [] } = schema;
  const fields = [
    at,
    ...Object.keys(properties).flatMap((name) => fieldsOf(properties[name], [...at, name])),
    ...(items ? fieldsOf(items, [...at, 0]) : []),
    ...[...anyOf, ...oneOf, ...allOf].flatMap((choice) => fieldsOf(choice, at)),
  ];
  return [...new Map(fields.map((field) => [field.join(), field])).values()];
}

function withValue(body: RawRequest['body'], field: Field, json: string): string {
  const put = (value, [key, ...rest]: Field) =>
    key === undefined
      ? '<here>'
      : Object.assign(value ?? (key === 0 ? [] : {}), { [key]: put(value?.[key], rest) });
  return JSON.stringify(put(JSON.parse(String(body ?? '{}')), field)).replace(
    '"<here>"',
    () => json,
  );
}

function withSegment(path: string, index: number, part: string): string {
  const [route, ...query] = path.split('?');
  return [route.split('/').with(index, part).join('/'), ...query].join('?');
}

function withQuery(path: string, name: string, part: string): string {
  const [route, query] = path.split('?');
  const others = new URLSearchParams(query);
  others.delete(name);
  return `${route}?${others}&${name}=${part}`;
}

interface Damage {
  label: string;
  /** The parts that replace those of a working request. */
  apply: (request: RawRequest) => Partial<RawRequest>;
}

/** Each bad value in each place that the OpenAPI operation names, and some that the seed picks. */
export function damagesFor(pattern: string, operation, seed: number): Damage[] {
  const damages: Damage[] = [];
  const add = (place: unknown, value: unknown, apply: Damage['apply']) =>
    damages.push({ label: `${place} = ${String(value).slice(0, 60)}`, apply });
  const random = <Value>(values: fc.Arbitrary<Value>) =>
    fc.sample(values, { seed: seed + damages.length, numRuns: 4 });

  const schema = operation.requestBody?.content['application/json'].schema;
  for (const field of schema ? fieldsOf(schema) : []) {
    for (const json of [...VALUES, ...random(fc.json({ stringUnit: 'binary' }))]) {
      add(['body', ...field], json, ({ body }) => ({ body: withValue(body, field, json) }));
    }
  }
  for (const { name, in: place } of operation.parameters ?? []) {
    const segment = pattern.split('/').indexOf(`:${name}`);
    const parts = random(fc.string({ unit: 'binary' })).map(encodeURIComponent);
    for (const part of [...URL_PARTS, ...parts, `1&${name}=2`]) {
      add(name, part, ({ path }) => ({
        path: place === 'path' ? withSegment(path, segment, part) : withQuery(path, name, part),
      }));
    }
  }
  for (const body of BODIES) add('whole body', body, () => ({ body }));
  for (const [name, value] of HEADERS) {
    add(name, value, ({ headers }) => ({ headers: { ...headers, [name]: value } }));
  }
  return damages;
}

import { LAST_FRAME } from '../src/format';

const TRANSFORM_KEYS = ['a', 'p', 's', 'r', 'o'];
const LAYER_KEYS = ['ind', 'parent', 'ip', 'op', 'st', 'sr', 'ks'];

/** Allowed keys by the value of `ty`. Effects, mattes, masks and skew would each need a key that is not listed. */
const ALLOWED_KEYS: Record<string, string[]> = {
  3: LAYER_KEYS,
  4: [...LAYER_KEYS, 'shapes'],
  gr: ['it'],
  sh: ['ks'],
  fl: ['r', 'o', 'c'],
  gf: ['r', 'o', 't', 's', 'e', 'h', 'a', 'g'],
  st: ['lc', 'lj', 'o', 'w', 'c'],
  tm: ['m', 's', 'e', 'o'],
  tr: TRANSFORM_KEYS,
};

type JsonObject = Record<string, unknown>;

const findUnknownKeys = (object: JsonObject, allowedKeys: string[]): string[] =>
  Object.keys(object)
    .filter((key) => !allowedKeys.includes(key))
    .map((key) => `key=${key} is not portable`);

function checkObject(object: JsonObject): string[] {
  if ('ty' in object) {
    const allowedKeys = ALLOWED_KEYS[String(object.ty)];
    return allowedKeys ? findUnknownKeys(object, ['ty', ...allowedKeys]) : [`ty=${object.ty} is not portable`];
  }
  if ('a' in object && 'k' in object) return findUnknownKeys(object, ['a', 'k']);
  return 'a' in object ? findUnknownKeys(object, TRANSFORM_KEYS) : [];
}

function checkKeyframes({ a, k }: JsonObject): string[] {
  const frames = a === 1 ? (k as { t: number }[]).map(({ t }) => t) : [];
  const isValid = frames.every(
    (frame, index) => frame >= 0 && frame <= LAST_FRAME && frame > (frames[index - 1] ?? -1),
  );
  return isValid ? [] : [`frames=${frames} do not increase from 0 to ${LAST_FRAME}`];
}

function checkTrim({ it = [] }: JsonObject): string[] {
  const types = (it as JsonObject[]).map(({ ty }) => ty);
  return types.includes('tm') && types.join() !== 'sh,tm,st,tr'
    ? [`items=${types} trim more than one stroked contour`]
    : [];
}

/** Returns the violations of the portable subset in serialized Lottie. */
export function findSubsetViolations(json: string): string[] {
  const violations: string[] = [];
  JSON.parse(json, (key, value) => {
    if (value === null) violations.push(`key=${key} is null`);
    else if (typeof value === 'object' && !Array.isArray(value))
      violations.push(...checkObject(value), ...checkKeyframes(value), ...checkTrim(value));
    return value;
  });
  return violations;
}

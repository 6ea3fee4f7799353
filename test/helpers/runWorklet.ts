import { createContext, runInContext, type Context } from 'node:vm';

/** The properties that the worklets Babel plugin adds to a function. */
interface CompiledWorklet {
  __closure: Record<string, unknown>;
  __initData: { code: string };
}

interface IsolatedRuntime {
  context: Context;
  /** Maps each transferred value to its copy; a host object maps to itself. */
  copies: WeakMap<object, unknown>;
}

function isCompiledWorklet(value: object): value is CompiledWorklet {
  return '__initData' in value && '__closure' in value;
}

/** Class instances and shared values cross runtimes by reference. */
function isPassedByReference(value: object): boolean {
  const prototype: unknown = Object.getPrototypeOf(value);
  const isPlainObject = prototype === null || Object.getPrototypeOf(prototype) === null;
  return !isPlainObject || Reflect.get(value, '_isReanimatedSharedValue') === true;
}

/** A worklet may capture an ordinary function in order to schedule it on the React Native thread. */
function isOnlyScheduled(name: string, code: string): boolean {
  return new RegExp(`scheduleOnRN\\(${name}[,)]`).test(code) && !code.includes(`${name}(`);
}

function transferFunction(value: object, path: string, runtime: IsolatedRuntime): unknown {
  if (!isCompiledWorklet(value)) {
    throw new Error(`${path} is not a worklet: it has no compiled 'worklet' directive`);
  }
  const receiver = { __closure: {} as Record<string, unknown> };
  const copy: unknown = runInContext(`(${value.__initData.code})`, runtime.context).bind(receiver);
  runtime.copies.set(value, copy);
  for (const [name, capturedValue] of Object.entries(value.__closure)) {
    receiver.__closure[name] = isOnlyScheduled(name, value.__initData.code)
      ? capturedValue
      : transferValue(capturedValue, `${path} > ${name}`, runtime);
  }
  return copy;
}

function transferValue(value: unknown, path: string, runtime: IsolatedRuntime): unknown {
  if (value === null || (typeof value !== 'object' && typeof value !== 'function')) return value;
  if (runtime.copies.has(value)) return runtime.copies.get(value);
  if (typeof value === 'function') return transferFunction(value, path, runtime);
  if (!Array.isArray(value) && isPassedByReference(value)) return value;

  const copy = Array.isArray(value) ? [] : {};
  runtime.copies.set(value, copy);
  for (const [key, property] of Object.entries(value)) {
    Reflect.set(copy, key, transferValue(property, `${path}.${key}`, runtime));
  }
  return copy;
}

/**
 * Rebuilds `worklet` as a phone's UI runtime does: from its compiled source and its closure alone,
 * in a context without this module graph. Throws if the closure or an argument holds a function
 * that is not a worklet. `hostObjects` are native objects on a phone (such as `Skia`) or library
 * functions, and are passed by reference. Needs the worklets Babel plugin, so call it from a *.test.tsx file.
 */
export function loadWorklet<Arguments extends unknown[], Result>(
  worklet: (...args: Arguments) => Result,
  hostObjects: readonly object[] = [],
): (...args: Arguments) => Result {
  const runtime: IsolatedRuntime = {
    context: createContext({}),
    copies: new WeakMap(hostObjects.map((hostObject) => [hostObject, hostObject])),
  };
  const copy = transferValue(worklet, worklet.name || 'worklet', runtime) as typeof worklet;
  return (...args) => copy(...(transferValue(args, 'arguments', runtime) as Arguments));
}

/** Calls `worklet` once in an isolated runtime; see `loadWorklet`. */
export function runWorklet<Arguments extends unknown[], Result>(
  worklet: (...args: Arguments) => Result,
  ...args: Arguments
): Result {
  return loadWorklet(worklet)(...args);
}

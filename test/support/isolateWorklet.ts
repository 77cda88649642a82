import { types } from 'node:util';
import { createContext, runInContext } from 'node:vm';

/** The properties that the Babel plugin of react-native-worklets adds to a worklet. */
interface CompiledWorklet {
  __initData?: { code: string };
  __closure?: object;
}

/**
 * Returns worklet as the phone runs it: its compiled source, evaluated in an empty context with
 * copies of its captured values.
 *
 * Stricter than the phone: a captured plain function or undefined value throws here even when its
 * branch never runs. Arguments and return values are not copied, and neither are sharedValues,
 * which stand for what the phone shares between runtimes: host objects and remote callbacks.
 */
export function isolateWorklet<Worklet extends (...parameters: never[]) => unknown>(
  worklet: Worklet,
  sharedValues: readonly unknown[] = [],
): Worklet {
  const context = createContext({});
  // The phone evaluates each worklet once, but copies an object once per capture.
  const evaluatedWorklets = new Map<CompiledWorklet, unknown>();

  function copyObject(source: object, valuePath: string): object {
    return Object.fromEntries(
      Object.entries(source).map(([key, value]) => [key, copyValue(value, `${valuePath}.${key}`)]),
    );
  }

  function evaluateWorklet(source: CompiledWorklet, valuePath: string): unknown {
    if (!source.__initData) {
      throw new Error(`${valuePath} is not a worklet: add the 'worklet' directive.`);
    }
    if (!evaluatedWorklets.has(source)) {
      const receiver = { __closure: copyObject(source.__closure ?? {}, valuePath), _recur: null };
      receiver._recur = runInContext(`(${source.__initData.code}\n)`, context).bind(receiver);
      evaluatedWorklets.set(source, receiver._recur);
    }
    return evaluatedWorklets.get(source);
  }

  function copyValue(value: unknown, valuePath: string): unknown {
    if (value === undefined) {
      throw new Error(
        `${valuePath} was captured as undefined: check declaration order and import cycles.`,
      );
    }
    if (sharedValues.includes(value)) return value;
    if (typeof value === 'function') return evaluateWorklet(value as CompiledWorklet, valuePath);
    if (typeof value !== 'object' || value === null) return value;
    if (Array.isArray(value)) {
      return value.map((element, index) => copyValue(element, `${valuePath}[${index}]`));
    }
    if (types.isTypedArray(value)) return value.slice();
    if (Object.getPrototypeOf(value) === Object.prototype) return copyObject(value, valuePath);
    throw new Error(
      `${valuePath} is an instance of ${value.constructor?.name}; expected a plain object, array or typed array.`,
    );
  }

  return copyValue(worklet, worklet.name) as Worklet;
}

import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { TextDecoder } from 'node:util';

export const WASM_DIRECTORY = path.join(
  path.dirname(require.resolve('@litertjs/core/package.json')),
  'wasm',
);

/** Emscripten's loader is CommonJS inside an ES module package, so require() rejects it. */
function importEmscriptenLoader(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  // TextDecoder is a parameter because jest-expo's global polyfill rejects utf-16le.
  const evaluateScript = new Function('require', '__filename', '__dirname', 'TextDecoder', source);
  const ModuleFactory: unknown = evaluateScript(require, scriptPath, WASM_DIRECTORY, TextDecoder);
  Object.assign(globalThis, { ModuleFactory });
}

async function initializeRuntime(): Promise<void> {
  // LiteRT expects a Web Worker, in which importScripts defines self.ModuleFactory.
  Object.assign(globalThis, {
    self: globalThis,
    importScripts: importEmscriptenLoader,
    Module: { printErr: () => undefined },
  });
  // loadLiteRt warns that Node has no WebGPU.
  const { warn } = console;
  console.warn = () => undefined;
  try {
    await loadLiteRt(WASM_DIRECTORY);
  } finally {
    console.warn = warn;
    Reflect.deleteProperty(globalThis, 'importScripts');
  }
}

/** Loads LiteRT's WebAssembly runtime in Node, under tsx or Jest. */
export async function loadNodeRuntime(): Promise<void> {
  await (getGlobalLiteRtPromise() ?? initializeRuntime());
}

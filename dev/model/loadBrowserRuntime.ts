import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';

/** Loads LiteRT from /litert/, where the server must serve the package's wasm directory. */
export async function loadBrowserRuntime(): Promise<void> {
  // Emscripten's default printErr sends INFO lines to console.error.
  Object.assign(globalThis, { Module: { printErr: console.debug } });
  // loadLiteRt throws on a second call.
  await (getGlobalLiteRtPromise() ?? loadLiteRt('/litert/'));
}

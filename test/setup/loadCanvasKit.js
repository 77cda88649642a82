const { LoadSkiaWeb } = require('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb');
const { TextDecoder: NodeTextDecoder } = require('node:util');

// CanvasKit checks its arguments with instanceof, so it has to load inside the test's own realm.
module.exports = async function loadCanvasKit() {
  // It needs a UTF-16 decoder while it loads, and Expo's decodes only UTF-8.
  const expoTextDecoder = globalThis.TextDecoder;
  globalThis.TextDecoder = NodeTextDecoder;
  await LoadSkiaWeb();
  globalThis.TextDecoder = expoTextDecoder;
};

import type { Page } from '@playwright/test';

// These messages originate in the browser or in a library.
const THIRD_PARTY_MESSAGE_PATTERNS = [
  /GL Driver Message|Automatic fallback to software WebGL/,
  /No available adapters|Failed to create (default )?WebGPU/,
  /props\.pointerEvents is deprecated/,
  // LokiJS logs this while it creates a new database.
  /Deleting database failed because it's blocked/,
  // react-native-graph builds its line with Skia's mutable path API.
  /SkPath\.\w+\(\) is deprecated/,
  /Reduced motion setting is enabled/,
];

const isLocalUrl = (url: URL) =>
  ['data:', 'blob:'].includes(url.protocol) || url.hostname === 'localhost';

/** Returns a list that collects console errors and warnings, and requests beyond localhost. */
export function watchForProblems(page: Page) {
  const problems: string[] = [];
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (
      isProblem &&
      !THIRD_PARTY_MESSAGE_PATTERNS.some((pattern) => pattern.test(message.text()))
    ) {
      problems.push(`console.${message.type()}: ${message.text().slice(0, 600)}`);
    }
  });
  page.on('pageerror', (error) => problems.push(`uncaught: ${error.stack?.slice(0, 600)}`));
  page.on('request', (request) => {
    if (!isLocalUrl(new URL(request.url()))) problems.push(`request: ${request.url()}`);
  });
  return problems;
}

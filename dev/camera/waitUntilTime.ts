/** Waits for at least one task, so that the page draws and handles input between inferences. */
export async function waitUntilTime(epochMs: number): Promise<void> {
  do {
    await new Promise((resolve) => setTimeout(resolve, Math.max(0, epochMs - Date.now())));
  } while (Date.now() < epochMs);
}

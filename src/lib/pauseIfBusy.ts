const MAX_BUSY_DURATION_MS = 8;

let lastPauseAt = 0;

/**
 * Lets input and rendering run, unless an earlier call just did. Awaiting a settled promise does
 * not, so a loop of short asynchronous steps would otherwise be one long JS task.
 */
export async function pauseIfBusy(): Promise<void> {
  if (Math.abs(Date.now() - lastPauseAt) < MAX_BUSY_DURATION_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  lastPauseAt = Date.now();
}

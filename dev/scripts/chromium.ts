import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or a Chromium on `PATH`. Given neither, Playwright uses its own. */
export function findChromiumPath(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return (
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap((name) => directories.map((dir) => path.join(dir, name))).find(
      existsSync,
    )
  );
}

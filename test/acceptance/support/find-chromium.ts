import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories: string[] = process.env.PATH?.split(delimiter) ?? [];
  const candidates = COMMAND_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)));
  const path = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (path) return path;
  throw new Error(`None of ${COMMAND_NAMES.join(', ')} is on PATH. Install one, or set CHROMIUM_PATH.`);
}

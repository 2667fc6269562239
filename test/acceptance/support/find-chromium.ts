import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = COMMAND_NAMES.flatMap((name) =>
    PATH.split(delimiter).map((directory) => join(directory, name)),
  );
  const path = CHROMIUM_PATH || candidates.find(existsSync);
  if (!path)
    throw new Error(`None of ${COMMAND_NAMES.join(', ')} is on PATH. Install one, or set CHROMIUM_PATH.`);
  return path;
}

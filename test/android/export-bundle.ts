import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './expo-cli';

export const EXPORT_SERVER_URL = 'https://export-check.example';

/** Compiles the phone entry to Hermes bytecode, and lists the source files that went into it. */
export async function exportAndroidBundle(): Promise<{ bundle: Buffer; sourcePaths: string[] }> {
  const workDirectory = mkdtempSync(join(tmpdir(), 'rinde-export-'));
  const outputDirectory = join(workDirectory, 'dist');
  try {
    await runExpo(
      'cli',
      ['export', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory],
      {
        EXPO_PUBLIC_SERVER_URL: EXPORT_SERVER_URL,
        // Metro caches under TMPDIR. A cache of its own keeps this URL out of later builds.
        TMPDIR: workDirectory,
      },
    );
    const metadata = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
    const bundlePath = join(outputDirectory, metadata.fileMetadata.android.bundle);
    const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    return { bundle: readFileSync(bundlePath), sourcePaths: sourceMap.sources };
  } finally {
    rmSync(workDirectory, { recursive: true });
  }
}

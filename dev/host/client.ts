import { fail, type Result, succeed } from '../../src/domain/result';
import type { RecognizedText } from '../recognition/recognize-text';
import { type Backend, HOST_PATHS } from './protocol';

export const HOST_URL = process.env.EXPO_PUBLIC_DEV_HOST_URL ?? window.location.origin;

export type RecognitionFailure = 'tooLarge' | 'notAPicture' | 'unavailable';

const FAILURES_BY_STATUS: Record<number, RecognitionFailure> = { 413: 'tooLarge', 422: 'notAPicture' };

export async function fetchBackend(): Promise<Backend | null> {
  const response = await fetch(HOST_URL + HOST_PATHS.backend);
  return response.json();
}

export async function recognizeScreenshot(file: Blob): Promise<Result<RecognizedText, RecognitionFailure>> {
  try {
    const response = await fetch(HOST_URL + HOST_PATHS.recognition, {
      method: 'POST',
      headers: { 'content-type': 'application/octet-stream' },
      body: file,
    });
    return response.ok
      ? succeed(await response.json())
      : fail(FAILURES_BY_STATUS[response.status] ?? 'unavailable');
  } catch {
    return fail('unavailable');
  }
}

export function openCoreSocket(): WebSocket {
  return new WebSocket(HOST_URL.replace('http', 'ws') + HOST_PATHS.core);
}

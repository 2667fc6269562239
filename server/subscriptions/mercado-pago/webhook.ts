import { createHmac, timingSafeEqual } from 'node:crypto';
import { type } from 'arktype';
import { ApiError } from '../../http/api-error';
import { parseInput } from '../../http/endpoints';
import type { WebhookRequest } from '../payment-provider';

const WebhookQuery = type({ 'data.id': 'string > 0' });
const WebhookBody = type({ type: 'string' });

function isSignatureValid(headers: WebhookRequest['headers'], resourceId: string, secret: string): boolean {
  const header = String(headers['x-signature']);
  const timestamp = header.match(/\bts=(\d+)/)?.[1];
  const signature = header.match(/\bv1=([\da-f]{64})\b/)?.[1];
  if (!timestamp || !signature) return false;

  const requestId = headers['x-request-id'];
  const manifest = `id:${resourceId.toLowerCase()};${requestId ? `request-id:${requestId};` : ''}ts:${timestamp};`;
  return timingSafeEqual(
    Buffer.from(signature, 'hex'),
    createHmac('sha256', secret).update(manifest).digest(),
  );
}

/** The signature covers the id but not the body. Its age is not checked: a replay only causes another read. */
export function verifyWebhook(
  request: WebhookRequest,
  secret: string,
): { topic: string; resourceId: string } {
  const resourceId = parseInput(WebhookQuery, request.query)['data.id'];
  if (!isSignatureValid(request.headers, resourceId, secret)) {
    throw new ApiError('unauthorized', 'The x-signature header is missing or incorrect.');
  }
  return { topic: parseInput(WebhookBody, request.body).type, resourceId };
}

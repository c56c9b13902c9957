import { createHmac, hash, randomBytes } from 'node:crypto';
import type { Settings } from './settings.ts';

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** A keyed hash, for values with too few possibilities to hide behind a plain hash. */
export function computeHmac(settings: Settings, ...parts: string[]): Buffer {
  return createHmac('sha256', Buffer.from(settings.SECRET_KEY, 'hex'))
    .update(JSON.stringify(parts))
    .digest();
}

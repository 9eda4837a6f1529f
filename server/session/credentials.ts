import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

import { PASSWORD_LENGTH } from '../../common/protocol/limits';

import type { Draft } from './state';

const TOKEN_BYTES = 32;
/** Shorter than other tokens, so that the QR code scans from further away. */
const PAIRING_TOKEN_BYTES = 16;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Compares in constant time. */
export function isSameSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(actual)), Buffer.from(hashToken(expected)));
}

function deriveBytes(serverSecret: string, label: string): Buffer {
  return createHmac('sha256', serverSecret).update(label).digest();
}

export function derivePassword(serverSecret: string, sessionId: string, counter: number): string {
  const value = deriveBytes(serverSecret, `password:${sessionId}:${counter}`).readUIntBE(0, 6);
  return String(value % 10 ** PASSWORD_LENGTH).padStart(PASSWORD_LENGTH, '0');
}

export function derivePairingToken(
  serverSecret: string,
  sessionId: string,
  counter: number,
): string {
  const bytes = deriveBytes(serverSecret, `pairing:${sessionId}:${counter}`);
  return bytes.toString('base64url', 0, PAIRING_TOKEN_BYTES);
}

/** Skips counters that repeat the password, so `passwordCounter - 1` derives the previous one. */
export function rotatePassword({ session, serverSecret }: Draft): void {
  const previousPassword = derivePassword(serverSecret, session.id, session.passwordCounter);
  do {
    session.passwordCounter += 1;
  } while (derivePassword(serverSecret, session.id, session.passwordCounter) === previousPassword);
}

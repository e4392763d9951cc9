import { createHash, randomBytes, randomInt } from 'node:crypto';

/** No 0, O, 1, I or L, and of 2 and Z, 5 and S, 8 and B, U and V only the first. */
const UNMISTAKABLE = '23456789ACDEFGHJKMNPQRTUWXY';

/** A code for people to read out and type. */
export function randomCode(length: number, alphabet = UNMISTAKABLE): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function randomSecret(): string {
  return randomBytes(16).toString('base64url');
}

export function digest(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** A valid UUID, of the custom version 8, that follows from a digest. */
export function uuidOf(hash: string): string {
  const hex = Buffer.from(hash, 'base64url').toString('hex');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** A reason why the server cannot start, in one sentence that its operator can act on. */
export class PlainError extends Error {}

export function hasCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

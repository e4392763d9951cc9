import { problems, type ProblemCode } from '@tto/model/problems';
import type { ProblemReply } from '@tto/model/protocol';

/** A request that is turned down for a reason its sender can be told. */
export class Refusal extends Error {
  readonly status: number;
  readonly reply: ProblemReply;

  constructor(code: ProblemCode, details: Partial<Omit<ProblemReply, 'error'>> = {}) {
    const [status, message] = problems[code];
    super(message);
    this.status = status;
    this.reply = { error: code, message, ...details };
  }
}

export function refuse(...reason: ConstructorParameters<typeof Refusal>): never {
  throw new Refusal(...reason);
}

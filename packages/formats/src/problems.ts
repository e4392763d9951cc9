import type { ImportProblem, ImportProblemCode } from '@tto/model/api/imports';

export type Report = (code: ImportProblemCode, line: number | null, value?: string) => void;

/** Nothing of the file can be used. */
export class Unusable extends Error {
  readonly problem: ImportProblem;

  constructor(code: ImportProblemCode, line: number | null = null, value = '') {
    super(code);
    this.problem = { code, line, value };
  }
}

/** Postgres refuses to run as root, and another user cannot enter a folder such as /root. */
import { execFileSync, spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { PlainError } from '../../plain-error';

const NOBODY = 65534;

export interface Disguise {
  /** Goes before the program and its arguments. */
  prefix: string[];
  /** Who must own the cluster, as the machine sees it. */
  owner: number | null;
}

const AS_ONESELF: Disguise = { prefix: [], owner: null };

/** In a user namespace, root's files are ours and we are not root. */
const IN_NAMESPACE: Disguise = {
  prefix: ['unshare', '--user', `--map-user=${NOBODY}`, `--map-group=${NOBODY}`],
  owner: 0,
};

/** Containers often forbid namespaces. There, become nobody but keep root's way through folders. */
export const AS_NOBODY: Disguise = {
  prefix: [
    'setpriv',
    `--reuid=${NOBODY}`,
    `--regid=${NOBODY}`,
    '--clear-groups',
    '--securebits=+no_setuid_fixup',
    '--inh-caps=+dac_override',
    '--ambient-caps=+dac_override',
  ],
  owner: NOBODY,
};

export function findDisguise(): Disguise {
  if (process.getuid?.() !== 0) return AS_ONESELF;
  const works = ({ prefix: [program = '', ...rest] }: Disguise): boolean =>
    spawnSync(program, [...rest, 'true']).status === 0;
  const disguise = [IN_NAMESPACE, AS_NOBODY].find(works);
  if (disguise) return disguise;
  throw new PlainError('Postgres cannot run as root here: use another user, or set DATABASE_URL.');
}

export function handOver(path: string, { owner }: Disguise): void {
  if (owner !== null && statSync(path).uid !== owner) {
    execFileSync('chown', ['-R', `${owner}:${owner}`, path]);
  }
}

export function commandLine({ prefix }: Disguise, ...command: string[]): [string, string[]] {
  const [program = '', ...rest] = [...prefix, ...command];
  return [program, rest];
}

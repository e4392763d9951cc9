import { t } from '@lingui/core/macro';
import { ApiError } from '@tto/client/api';
import type { CommandInputs, CommandName } from '@tto/model/commands';
import { useState } from 'react';
import { problemText } from '@/i18n/problem-text';
import { toast } from '@/ui/messages';
import { useSession } from './account';
import { useTour } from './tour';

export interface Task {
  busy: boolean;
  /** Why the last try failed. It stays until the next one. */
  error: string | undefined;
  run(work: () => Promise<unknown>): Promise<void>;
}

export function useTask(): Task {
  const [state, setState] = useState<Omit<Task, 'run'>>({ busy: false, error: undefined });
  async function run(work: () => Promise<unknown>): Promise<void> {
    setState({ busy: true, error: undefined });
    try {
      await work();
      setState({ busy: false, error: undefined });
    } catch (error) {
      if (!(error instanceof ApiError)) console.error(error);
      setState({ busy: false, error: problemText(error) });
    }
  }
  return { ...state, run };
}

/** For a write with no form behind it. It says whether it went through, and toasts why not. */
export function useCommand(): <Name extends CommandName>(
  name: Name,
  input: CommandInputs[Name],
) => Promise<boolean> {
  const { live } = useTour();
  const { api } = useSession();
  return async (name, input) => {
    try {
      if (api.state.reach !== 'offline') return await live.run(name, input).then(() => true);
      toast(t`You're offline`);
    } catch (error) {
      toast(problemText(error));
    }
    return false;
  };
}

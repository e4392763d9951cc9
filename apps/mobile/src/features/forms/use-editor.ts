import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from '@lingui/core/macro';
import { ApiError, failedWith } from '@tto/client/api';
import { mergeDrafts } from '@tto/model/merge-drafts';
import equal from 'fast-deep-equal';
import { useState } from 'react';
import {
  useForm,
  useWatch,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import type * as v from 'valibot';
import { problemText } from '@/i18n/problem-text';

/** One field of a form, for a control to show and change. */
export interface Bound<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
  /** What someone else saved meanwhile, where it differs from what was typed. */
  clash?: { theirs: Value };
}

interface Options<Values> {
  /** The same schema by which the server reads the input. */
  schema: v.GenericSchema<Values>;
  /** The values as the cache has them. Read at the start, and again after a conflict. */
  read(): Values;
  /** `base` is what the edit started from. */
  save(values: Values, base: Values): Promise<unknown>;
}

export interface EditorState {
  dirty: boolean;
  busy: boolean;
  /** About the save as a whole. */
  message: string | undefined;
  /** True once saved. */
  submit(): Promise<boolean>;
}

export interface Editor<Values extends FieldValues> extends EditorState {
  values: Values;
  field<Name extends FieldPath<Values>>(name: Name): Bound<FieldPathValue<Values, Name>>;
  /** Whether one of these fields has an error or a clash, which a fold must not hide. */
  flags(...names: FieldPath<Values>[]): boolean;
}

export function useEditor<Values extends FieldValues>({
  schema,
  read,
  save,
}: Options<Values>): Editor<Values> {
  const [base, setBase] = useState(read);
  const [clashes, setClashes] = useState(new Map<string, unknown>());
  const [failure, setFailure] = useState<{ text: string; field?: string }>();
  const [initial] = useState(base);
  const form = useForm<Values>({ values: initial, resolver: valibotResolver(schema) });
  const { errors, isSubmitting, isSubmitted } = form.formState;
  useWatch({ control: form.control });
  const values = form.getValues();

  function refused(error: unknown): void {
    if (failedWith(error, 'conflict')) {
      const theirs = read();
      const merged = mergeDrafts(base, form.getValues(), theirs);
      form.reset(merged.draft);
      setBase(theirs);
      setClashes(merged.clashes);
      setFailure({
        text: t`Someone else changed this while you were editing. Your typing is kept. Check it, then save again.`,
      });
    } else {
      setFailure({
        text: problemText(error),
        field: error instanceof ApiError ? error.details.field : undefined,
      });
    }
  }

  async function submit(): Promise<boolean> {
    let saved = false;
    setFailure(undefined);
    await form.handleSubmit(async (parsed) => {
      try {
        await save(parsed, base);
        const now = read();
        form.reset(now);
        setBase(now);
        setClashes(new Map());
        saved = true;
      } catch (error) {
        refused(error);
      }
    })();
    return saved;
  }

  const errorAt = (name: FieldPath<Values>): string | undefined => {
    const issue = form.getFieldState(name, form.formState).error;
    if (issue) return problemText(issue.message ?? 'invalid');
    return failure?.field === name ? failure.text : undefined;
  };

  function clashAt<Name extends FieldPath<Values>>(
    name: Name,
  ): Bound<FieldPathValue<Values, Name>>['clash'];
  function clashAt(name: string): Bound<unknown>['clash'] {
    return clashes.has(name) ? { theirs: clashes.get(name) } : undefined;
  }

  return {
    values,
    submit,
    dirty: !equal(values, base),
    busy: isSubmitting,
    message: Object.keys(errors).length > 0 ? t`Check the marked fields.` : failure?.text,
    flags: (...names) => names.some((name) => errorAt(name) ?? clashes.has(name)),
    field: (name) => ({
      value: form.getValues(name),
      error: errorAt(name),
      clash: clashAt(name),
      onChange(value) {
        form.setValue(name, value);
        if (failure?.field === name) setFailure(undefined);
        if (isSubmitted) void form.trigger();
      },
    }),
  };
}

import { isErrorCode, type ErrorCode } from '@notary/core/errors/codes';
import { isProblem, Problem, wordingOf } from '@notary/core/problem';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { useWording } from '@/lang';

export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface Form<Values, Output> {
  values: Values;
  dirty: boolean;
  busy: boolean;
  /** A failure that belongs to no field. */
  problem: unknown;
  field<Name extends keyof Values>(name: Name): FieldProps<Values[Name]>;
  set<Name extends keyof Values>(name: Name, value: Values[Name]): void;
  reset(values?: Values): void;
  /** Makes the handler of a submit button. `save` gets the values as the schema cleaned them. */
  submit(save: (output: Output) => unknown): () => Promise<void>;
}

/** A form checked by the schema that the server uses, so that both refuse in the same words. */
export function useForm<Schema extends z.ZodType, Values extends object>(
  schema: Schema,
  initial: Values,
): Form<Values, z.output<Schema>> {
  const say = useWording();
  const [start, setStart] = useState(initial);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<Partial<Record<keyof Values, Problem>>>({});
  const [problem, setProblem] = useState<unknown>(null);
  const [busy, setBusy] = useState(false);
  const saving = useRef(false);

  function set<Name extends keyof Values>(name: Name, value: Values[Name]): void {
    setValues(current => ({ ...current, [name]: value }));
    setErrors(current => ({ ...current, [name]: undefined }));
  }

  function show(error: unknown): void {
    const found = fieldErrors(error, values);
    setErrors(found);
    setProblem(Object.keys(found).length > 0 ? null : error);
  }

  return {
    values,
    busy,
    problem,
    set,
    dirty: JSON.stringify(values) !== JSON.stringify(start),
    field: name => {
      const error = errors[name];
      return {
        value: values[name],
        onChange: value => set(name, value),
        error: error && say(wordingOf(error.code, error.details.values)),
      };
    },
    reset(next = start) {
      setStart(next);
      setValues(next);
      show(null);
    },
    submit: save => async () => {
      if (saving.current) return;
      const parsed = schema.safeParse(values);
      if (!parsed.success) return show(Problem.fromIssues(parsed.error.issues));
      saving.current = true;
      setBusy(true);
      show(null);
      try {
        await save(parsed.data);
      } catch (error) {
        show(error);
      } finally {
        saving.current = false;
        setBusy(false);
      }
    },
  };
}

function fieldErrors<Values extends object>(
  error: unknown,
  values: Values,
): Partial<Record<keyof Values, Problem>> {
  const found: Partial<Record<keyof Values, Problem>> = {};
  if (!isProblem(error)) return found;
  for (const { path, code } of error.details.fields ?? []) {
    const name = path.split('.')[0] as keyof Values;
    if (!(name in values)) continue;
    const empty = ['invalid_request', 'required'].includes(code) && !values[name];
    const missing = values[name] === false ? 'tick_required' : 'required';
    const named: ErrorCode = isErrorCode(code) ? code : 'invalid_request';
    found[name] ??= new Problem(empty ? missing : named, { values: error.details.values });
  }
  return found;
}

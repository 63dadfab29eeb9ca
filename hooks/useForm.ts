import { dequal } from 'dequal/lite';
import { useState } from 'react';
import { firstProblem, type Problems, Refusal } from '@/lib/domain/records/refusal';
import { reportFailure, useAction } from './useAction';
import { useDiscardGuard } from './useDiscardGuard';

/**
 * Holds what is typed, runs a command with it, keeps each of the command's problems until its field
 * changes, and asks before unsaved typing is lost. Fields that are untouched follow `initial`.
 */
export function useForm<Values extends object>(initial: Values, { guarded = true } = {}) {
  const [changes, setChanges] = useState<Partial<Values>>({});
  const [problems, setProblems] = useState<Problems>({});
  const run = useAction();
  const values = { ...initial, ...changes };
  const allowLeaving = useDiscardGuard(guarded && !dequal(values, initial));

  function showFailure(error: unknown) {
    if (error instanceof Refusal && firstProblem(error.problems)) setProblems(error.problems);
    else reportFailure(error);
  }

  return {
    values,
    problems,

    change(changed: Partial<Values>) {
      setChanges((earlier) => ({ ...earlier, ...changed }));
      setProblems((shown) =>
        Object.fromEntries(
          Object.entries(shown).filter(([field]) => field in initial && !(field in changed)),
        ),
      );
    },

    /** Forgets the changes made up to this render. Whatever was typed since, during a save, stays. */
    reset: () =>
      setChanges(
        (latest) =>
          Object.fromEntries(
            Object.entries(latest).filter(([field, value]) => value !== changes[field as keyof Values]),
          ) as Partial<Values>,
      ),

    /** `leave` closes the form. It stays open if the command resolves to nothing. */
    submit: <Result>(command: () => Promise<Result | undefined>, leave?: (result: Result) => void) =>
      run(async () => {
        const result = await command();
        if (result === undefined) return;
        allowLeaving();
        leave?.(result);
      }, showFailure),
  };
}

import { useState } from 'react';
import { describeError } from '../../../services/api/errors';
import { useTask } from '../../../utils/useTask';
import type { FieldValue, FormValues } from './fields';

export interface Form {
  values: FormValues;
  /** Only these are sent for a stored record, so two managers' edits do not undo each other. */
  changes: FormValues;
  edited: boolean;
  errors: Record<string, string | undefined>;
  /** Why the last submit failed. */
  problem: string | null;
  busy: boolean;
  set: (name: string, value: FieldValue) => void;
  submit: (send: () => Promise<unknown>) => void;
}

/** What was typed lies over `stored`, so fetching the record again loses none of it. */
export const useForm = (stored: object): Form => {
  const [typed, setTyped] = useState<FormValues>({});
  const [errors, setErrors] = useState<Form['errors']>({});
  const task = useTask();
  const changes = Object.entries(typed).filter(
    ([name, value]) => String(value ?? '') !== String((stored as FormValues)[name] ?? ''),
  );

  return {
    values: { ...stored, ...typed },
    changes: Object.fromEntries(changes),
    edited: changes.length > 0,
    errors,
    problem: Object.values(errors).some(Boolean) ? 'Check the fields marked in red.' : task.error,
    busy: task.busy,
    set: (name, value) => {
      setTyped(all => ({ ...all, [name]: value }));
      setErrors(all => ({ ...all, [name]: undefined }));
      task.clearError();
    },
    submit: send =>
      task.run(async () => {
        setErrors({});
        await send().catch((error: unknown) => {
          setErrors(describeError(error).fields ?? {});
          throw error;
        });
      }),
  };
};

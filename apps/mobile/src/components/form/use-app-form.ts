import { ApiError } from '@direct-sales/api-client';
import { useToast } from '@direct-sales/ui-kit';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  get,
  useController,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseControllerReturn,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { messageOf } from '../../store';
import { settleBlanks } from './blanks';
import { useConfirmDiscard, useLeaveGuard } from './use-leave-guard';

/** The name under which `FormRefusal` says that it is on screen. */
export const REFUSAL = 'root';

interface FormOptions<Input extends FieldValues, Output> {
  /** The contract's schema for the body, or one built from its fields. */
  schema: z.ZodType<Output, Input>;
  /** The form follows these until she changes something, since it may open on a saved copy of its record. */
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** Gets checked values. Whatever it throws is shown, at its fields where it names any. */
  onSubmit: (values: Output) => unknown;
  /** False where leaving should not ask about what she typed. */
  guard?: boolean;
}

export interface AppForm<Input extends FieldValues> extends UseFormReturn<Input, unknown, unknown> {
  submit: () => void;
  saving: boolean;
  /** Why the last submit failed, where no field on screen says so. */
  refusal: string | null;
  /** Wraps a sheet's `onClose`, to ask before what she typed is lost. */
  guarded: (close: () => void) => () => void;
  /** The fields on screen. */
  shown: Set<string>;
}

/** react-hook-form, checked by a zod schema, with the server's refusals shown and unsaved text guarded. */
export function useAppForm<Input extends FieldValues, Output>(options: FormOptions<Input, Output>): AppForm<Input> {
  // react-hook-form changes its object in place, so a remembered copy would hide the change from whoever reads it.
  'use no memo';
  const { schema, defaultValues, onSubmit, guard = true } = options;
  const toast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const [shown] = useState(() => new Set<string>());
  const [refusal, setRefusal] = useState<string | null>(null);
  const submitting = useRef(false);

  const resolver: Resolver<Input, unknown, unknown> = (values, ...rest) =>
    zodResolver(schema)(settleBlanks(schema, values), ...rest);
  const form = useForm({ defaultValues, resolver });
  const { isDirty, isSubmitting } = form.formState;
  useLeaveGuard(guard && isDirty, () => submitting.current);
  useOnChange(JSON.stringify(defaultValues), () => {
    if (!isDirty && !submitting.current) form.reset(defaultValues);
  });

  function refuse(message: string): void {
    setRefusal(message);
    if (!shown.has(REFUSAL)) toast(message, { tone: 'danger' });
  }

  function showFailure(error: unknown): void {
    const fields = Object.entries((error instanceof ApiError && error.fields) || {});
    const placed = fields.filter(([name]) => shown.has(name));
    placed.forEach(([name, message], index) =>
      form.setError(name as Path<Input>, { message }, { shouldFocus: !index }),
    );
    if (placed.length === 0 || placed.length < fields.length) refuse(messageOf(error));
  }

  function showUnplacedIssue(errors: object): void {
    if ([...shown].some((name) => get(errors, `${name}.message`))) return;
    const issue = schema.safeParse(settleBlanks(schema, form.getValues())).error?.issues[0];
    if (issue) refuse(issue.message);
  }

  async function save(values: unknown): Promise<void> {
    const typed = form.getValues();
    try {
      await onSubmit(values as Output);
      form.reset(typed, { keepValues: true });
    } catch (error) {
      showFailure(error);
    }
  }

  function submit(): void {
    if (submitting.current) return;
    submitting.current = true;
    setRefusal(null);
    void form
      .handleSubmit(save, showUnplacedIssue)()
      .finally(() => (submitting.current = false));
  }

  const guarded = (close: () => void) => async () => {
    if (!isDirty || (await confirmDiscard())) close();
  };

  return { ...form, submit, saving: isSubmitting, refusal, guarded, shown };
}

function useOnChange(value: string, react: () => void): void {
  const seen = useRef(value);
  const changed = useEffectEvent(react);
  useEffect(() => {
    if (seen.current !== value) changed();
    seen.current = value;
  }, [value]);
}

export function useShownOnForm({ shown }: { shown: Set<string> }, name: string): void {
  useEffect(() => {
    shown.add(name);
    return () => void shown.delete(name);
  }, [shown, name]);
}

/** Binds a control of your own to a field. */
export function useFormField<Input extends FieldValues, Name extends Path<Input>>(
  form: AppForm<Input>,
  name: Name,
): UseControllerReturn<Input, Name>['field'] & { error: string | undefined } {
  const { field, fieldState } = useController({ control: form.control, name });
  useShownOnForm(form, name);
  return { ...field, error: fieldState.error?.message };
}

/** What every bound field takes, with the props of the kit's control that it does not fill in itself. */
export type BoundProps<Input extends FieldValues, ControlProps> = {
  form: AppForm<Input>;
  name: Path<Input>;
} & Omit<ControlProps, 'value' | 'onChange' | 'onBlur' | 'error' | 'ref'>;

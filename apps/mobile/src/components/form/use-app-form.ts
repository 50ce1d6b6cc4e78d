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
import { isLeftToOutbox, messageOf } from '../../store/use-show-error';
import { Baseline, changedElsewhere, type SendChanges } from './changes';
import { settle } from './settle';
import { useLeaveGuard, useMayLeave } from './use-leave-guard';

/** The name under which `FormRefusal` says that it is on screen. */
export const REFUSAL = 'root';

interface FormOptions<Input extends FieldValues, Output> {
  /** The contract's schema for the body, or one built from its fields. */
  schema: z.ZodType<Output, Input>;
  /** The form follows these until she changes something, since it may open on a saved copy of its record. */
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** The stored record that she is changing, where `defaultValues` does not hold it as the API gave it. */
  record?: object;
  /** Gets checked values. Whatever it throws is shown, at its fields where it names any. Send a PATCH by `sendChanges`. */
  onSubmit: (values: Output, sendChanges: SendChanges) => unknown;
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
  fields: FormFields;
}

/** Puts a field's value into words. */
type Spell = (value: never) => string;

interface FormFields {
  shown: Map<string, Spell | undefined>;
  everShown: Set<string>;
}

/** react-hook-form, checked by a zod schema, with the server's refusals shown and unsaved text guarded. */
export function useAppForm<Input extends FieldValues, Output>(options: FormOptions<Input, Output>): AppForm<Input> {
  // react-hook-form changes its object in place, so a remembered copy would hide the change from whoever reads it.
  'use no memo';
  const { schema, defaultValues, record = defaultValues, onSubmit, guard = true } = options;
  const toast = useToast();
  const mayLeave = useMayLeave();
  const [fields] = useState<FormFields>(() => ({ shown: new Map(), everShown: new Set() }));
  const { shown } = fields;
  const [baseline] = useState(() => new Baseline(record));
  const [refusal, setRefusal] = useState<string | null>(null);
  /** The save under way, which resolves to whether it worked. */
  const submitting = useRef<Promise<boolean>>(undefined);

  function settled(values: Input): Input {
    const hidden = [...fields.everShown].filter((name) => !shown.has(name));
    return settle(schema, values, { shown: [...shown.keys()], hidden, defaults: defaultValues });
  }

  const resolver: Resolver<Input, unknown, unknown> = (values, ...rest) =>
    zodResolver(schema)(settled(values), ...rest);
  const form = useForm({ defaultValues, resolver });
  const { isDirty, isSubmitting } = form.formState;
  useLeaveGuard(guard && isDirty, () => submitting.current);
  useOnChange(JSON.stringify(defaultValues), () => {
    if (!isDirty && !submitting.current) form.reset(defaultValues);
  });
  useOnChange(JSON.stringify(record), () => {
    if (!isDirty && !submitting.current) baseline.restart(record);
  });

  function refuse(message: string): void {
    setRefusal(message);
    if (!shown.has(REFUSAL)) toast(message, { tone: 'danger' });
  }

  /** Shows each message at its field, and `otherwise` unless all of them have a field on screen. */
  function showAtFields(messages: [name: string, message: string][], otherwise: string): void {
    const placed = messages.filter(([name]) => shown.has(name));
    placed.forEach(([name, message], index) =>
      form.setError(name as Path<Input>, { message }, { shouldFocus: !index }),
    );
    if (placed.length === 0 || placed.length < messages.length) refuse(otherwise);
  }

  function showFailure(error: unknown): void {
    if (isLeftToOutbox(error)) return;
    const theirs = changedElsewhere(error);
    if (!theirs)
      return showAtFields(Object.entries((error instanceof ApiError && error.fields) || {}), messageOf(error));
    showAtFields(
      Object.entries(theirs).map(([name, value]) => [name, conflictMessage(value, shown.get(name))]),
      'Another device changed some of the same things, so nothing was saved. Save again to keep yours.',
    );
  }

  function showUnplacedIssue(errors: object): void {
    if ([...shown.keys()].some((name) => get(errors, `${name}.message`))) return;
    const issue = schema.safeParse(settled(form.getValues())).error?.issues[0];
    if (issue) refuse(issue.message);
  }

  async function save(): Promise<boolean> {
    let saved = false;
    await form.handleSubmit(async (values) => {
      const typed = form.getValues();
      try {
        await onSubmit(values as Output, baseline.sendChanges);
        form.reset(typed, { keepValues: true });
        saved = true;
      } catch (error) {
        showFailure(error);
      }
    }, showUnplacedIssue)();
    return saved;
  }

  function submit(): void {
    if (submitting.current) return;
    // A message scrolls into view when it appears, so each try starts without any.
    setRefusal(null);
    form.clearErrors();
    submitting.current = save().finally(() => (submitting.current = undefined));
  }

  const guarded = (close: () => void) => async () => {
    if (!isDirty || (await mayLeave(submitting.current))) close();
  };

  return { ...form, submit, saving: isSubmitting, refusal, guarded, fields };
}

function conflictMessage(theirs: unknown, spell: Spell | undefined): string {
  const change =
    theirs === null || theirs === ''
      ? 'cleared this'
      : spell
        ? `changed this to ${spell(theirs as never)}`
        : 'changed this';
  return `Another device ${change}. Save again to keep yours.`;
}

function useOnChange(value: string, react: () => void): void {
  const seen = useRef(value);
  const changed = useEffectEvent(react);
  useEffect(() => {
    if (seen.current !== value) changed();
    seen.current = value;
  }, [value]);
}

export function useShownOnForm({ fields }: { fields: FormFields }, name: string, spell?: Spell): void {
  useEffect(() => {
    fields.shown.set(name, spell);
    fields.everShown.add(name);
    return () => void fields.shown.delete(name);
  }, [fields, name, spell]);
}

/** Binds a control of your own to a field. With `spell`, a conflict says what the other device put there. */
export function useFormField<Input extends FieldValues, Name extends Path<Input>>(
  form: AppForm<Input>,
  name: Name,
  spell?: Spell,
): UseControllerReturn<Input, Name>['field'] & { error: string | undefined } {
  const { field, fieldState } = useController({ control: form.control, name });
  useShownOnForm(form, name, spell);
  return { ...field, error: fieldState.error?.message };
}

/** What every bound field takes, with the props of the kit's control that it does not fill in itself. */
export type BoundProps<Input extends FieldValues, ControlProps> = {
  form: AppForm<Input>;
  name: Path<Input>;
} & Omit<ControlProps, 'value' | 'onChange' | 'onBlur' | 'error' | 'ref'>;

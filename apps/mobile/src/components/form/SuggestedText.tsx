import { fold } from '@direct-sales/domain';
import { Chip, Inline, type TextFieldProps } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues, type PathValue, type Path } from 'react-hook-form';
import { FormText } from './fields';
import type { BoundProps } from './use-app-form';

const MOST_SHOWN = 6;

type Props<Input extends FieldValues> = BoundProps<Input, TextFieldProps> & { suggestions: readonly string[] };

/** A text field, with chips for what she has entered there before. They narrow as she types. */
export function SuggestedText<Input extends FieldValues>({ suggestions, ...field }: Props<Input>): ReactElement {
  const { form, name } = field;
  const typed: string = useWatch({ control: form.control, name }) ?? '';
  const fitting = suggestions.includes(typed) ? [] : suggestions.filter((text) => fold(text).includes(fold(typed)));
  const take = (text: string): void =>
    form.setValue(name, text as PathValue<Input, Path<Input>>, { shouldDirty: true, shouldValidate: true });
  return (
    <>
      <FormText {...field} />
      {fitting.length > 0 && (
        <Inline wrap>
          {fitting.slice(0, MOST_SHOWN).map((text) => (
            <Chip key={text} label={text} onPress={() => take(text)} />
          ))}
        </Inline>
      )}
    </>
  );
}

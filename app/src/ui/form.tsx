import { useMutation } from '@tanstack/react-query';
import { toProblem } from '@wine/contract';
import type { ReactNode } from 'react';
import { type FieldValues, type Path, type UseFormReturn, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { failureOf } from '@/platform/api/errors';
import { Chips, type ChipsProps } from './chips';
import { Field, Input, type InputProps } from './input';

interface Binding<Value> {
  value: Value;
  onChange(value: Value): void;
  error: string | undefined;
}

/** One field of the surrounding form, with its problem in words. */
export function useField<Value>(name: string): Binding<Value> & { ref(element: unknown): void } {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const error = fieldState.error && t(`problems.${toProblem(fieldState.error.message)}`);
  return { value: field.value, onChange: field.onChange, ref: field.ref, error };
}

export function TextField({ name, error: otherError, ...props }: InputProps & { name: string }): ReactNode {
  const { value, onChange, error, ref } = useField<string>(name);
  return <Input {...props} ref={ref} value={value} onChangeText={onChange} error={error ?? otherError} />;
}

export function ChoiceField<Value extends string | null>({
  name,
  ...props
}: { name: string } & Pick<ChipsProps<Value>, 'label' | 'options'>): ReactNode {
  const { value, onChange, error } = useField<Value>(name);
  return (
    <Field label={props.label} error={error}>
      <Chips {...props} value={value} onChange={onChange} />
    </Field>
  );
}

export interface Submission<Intent> {
  submit(intent: Intent): void;
  /** The intent that is being sent. */
  busyWith: Intent | undefined;
  isBusy: boolean;
  error: unknown;
}

/** Validates, sends, and puts each problem that the server names at its field. */
export function useSubmit<Values extends FieldValues, Output, Intent = void>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (output: Output, intent: Intent) => Promise<unknown>,
): Submission<Intent> {
  const mutation = useMutation({
    mutationFn: (intent: Intent) => form.handleSubmit((output) => send(output, intent))(),
    onError(error) {
      Object.entries(failureOf(error).fields ?? {}).forEach(([name, message], index) => {
        form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 });
      });
    },
  });
  const { isPending, variables, error, mutate } = mutation;
  return {
    submit: (intent) => void (isPending || mutate(intent)),
    isBusy: isPending,
    busyWith: isPending ? variables : undefined,
    error,
  };
}

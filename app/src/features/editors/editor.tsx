import { useIsMutating } from '@tanstack/react-query';
import { type Href, useLocalSearchParams, usePreventRemove } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newId } from '@/platform/ids';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { ErrorBanner } from '@/ui/failure';
import { type Submission, useSubmit } from '@/ui/form';
import { Row } from '@/ui/layout';
import { Banner } from '@/ui/notices';
import { Screen } from '@/ui/screen';
import { PHOTO_UPLOAD } from './photos-field';

export type Intent = 'save' | 'publish';

/** The id in the address, or one made up here for `new`, so that saving twice never makes two. */
export function useEditedId(param: string): { id: string; isNew: boolean } {
  const given = useLocalSearchParams<Record<string, string>>()[param] ?? 'new';
  const [madeUp] = useState(newId);
  return given === 'new' ? { id: madeUp, isNew: true } : { id: given, isNew: false };
}

interface Editing extends Submission<Intent> {
  /** Leaves with no question, after a save or a deletion. */
  finish(leave: () => void): void;
}

/** `save` returns where to go next. Until it has, leaving with changes asks first. */
export function useEditing<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (output: Output, intent: Intent) => Promise<() => void>,
): Editing {
  const { t } = useTranslation();
  const [exit, setExit] = useState<{ leave(): void } | null>(null);
  const finish = (leave: () => void): void => setExit({ leave });
  usePreventRemove(form.formState.isDirty && !exit, async ({ repeat }) => {
    if (
      await confirm({
        title: t('editor.discardAsk'),
        text: t('editor.discardHelp'),
        action: t('editor.discard'),
      })
    )
      finish(repeat);
  });
  useEffect(() => exit?.leave(), [exit]);
  return { ...useSubmit(form, async (output, intent: Intent) => finish(await save(output, intent))), finish };
}

interface Props<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  editing: Editing;
  title: string;
  back: Href;
  /** Offers "Save draft" and "Publish" in place of "Save". */
  isDraft?: boolean;
  children: ReactNode;
}

export function Editor<Values extends FieldValues, Output>({
  form,
  editing,
  title,
  back,
  isDraft,
  children,
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { submit, busyWith, isBusy, error } = editing;
  const disabled = useIsMutating({ mutationKey: PHOTO_UPLOAD }) > 0 || isBusy;
  const hasProblems = Object.keys(form.formState.errors).length > 0;
  const footer = (
    <>
      {error ? (
        <ErrorBanner error={error} />
      ) : (
        hasProblems && <Banner tone="danger" icon="circle-alert" title={t('errors.INVALID_INPUT')} />
      )}
      <Row gap={10}>
        <Button
          grow
          look={isDraft ? 'secondary' : 'primary'}
          label={t(isDraft ? 'editor.saveDraft' : 'common.save')}
          busy={busyWith === 'save'}
          disabled={disabled}
          onPress={() => submit('save')}
        />
        {isDraft && (
          <Button
            grow
            label={t('organizer.publish')}
            busy={busyWith === 'publish'}
            disabled={disabled}
            onPress={() => submit('publish')}
          />
        )}
      </Row>
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title={title} back={back} footer={footer}>
        {children}
      </Screen>
    </FormProvider>
  );
}

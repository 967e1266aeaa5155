import { atom, useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { store } from '@/platform/device-state';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface Question {
  title: string;
  text: string;
  action: string;
}

const questionAtom = atom<(Question & { resolve(isConfirmed: boolean): void }) | null>(null);

/** Asks before something destructive. React Native's own alert shows nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => store.set(questionAtom, { ...question, resolve }));
}

export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const [question, setQuestion] = useAtom(questionAtom);
  if (!question) return null;
  const answer = (isConfirmed: boolean): void => {
    setQuestion(null);
    question.resolve(isConfirmed);
  };
  return (
    <Sheet title={question.title} onClose={() => answer(false)}>
      <Text color="muted" style={{ marginBottom: 8 }}>
        {question.text}
      </Text>
      <Button look="danger" label={question.action} onPress={() => answer(true)} />
      <Button look="plain" label={t('common.cancel')} onPress={() => answer(false)} />
    </Sheet>
  );
}

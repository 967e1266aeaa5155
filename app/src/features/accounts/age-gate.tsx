import { Day, isAdult } from '@wine/contract';
import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { deviceToday } from '@/platform/dates';
import { Button } from '@/ui/button';
import { Field } from '@/ui/input';
import { Column } from '@/ui/layout';
import { Legends, Statement } from '@/ui/notices';
import { PickerInput } from '@/ui/picker-input';
import { Screen } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';
import { birthDate } from './entry-state';
import { LanguageChoice } from './language-choice';
import { Vineyard } from './vineyard';

function BirthDateQuestion(): ReactNode {
  const { t } = useTranslation();
  const [day, setDay] = useState('');
  const [isWrong, setWrong] = useState(false);
  // A day that has not passed is a slip, and must not lock anyone out for 18 years.
  const submit = (): unknown => (v.is(Day, day) && day < deviceToday() ? birthDate.set(day) : setWrong(true));
  return (
    <Screen>
      <Vineyard height={220} />
      <Column gap={8}>
        <Text kind="overline" color="accent">
          Wine Events
        </Text>
        <Heading kind="display">{t('accounts.welcome')}</Heading>
        <Text color="muted">{t('accounts.ageHelp')}</Text>
      </Column>
      <Field label={t('accounts.birthDate')} error={isWrong ? t('accounts.birthDateWrong') : undefined}>
        <PickerInput
          mode="date"
          label={t('accounts.birthDate')}
          value={day}
          suggestion="1995-01-01"
          isWrong={isWrong}
          onChange={setDay}
        />
      </Field>
      <Button label={t('accounts.continue')} onPress={submit} />
      <Column grow gap={8} style={{ alignItems: 'center', justifyContent: 'flex-end', flexBasis: 'auto' }}>
        <LanguageChoice />
        <Legends />
      </Column>
    </Screen>
  );
}

/** Stands in front of every address, so a shared link goes on to its page afterwards. */
export function AgeGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const given = useAtomValue(birthDate.atom);
  if (given === null) return <BirthDateQuestion />;
  if (isAdult(given, deviceToday())) return children;
  return (
    <Screen>
      <Column grow style={{ justifyContent: 'center' }}>
        <Statement icon="hourglass" title={t('accounts.blocked')} text={t('accounts.blockedHelp')} />
      </Column>
      <Legends />
    </Screen>
  );
}

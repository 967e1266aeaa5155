import { useMutation } from '@tanstack/react-query';
import type { City, User } from '@wine/contract';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/platform/account';
import { signOut } from '@/platform/api/session';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { ErrorBanner } from '@/ui/failure';
import { Card, Column, Divider, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Legends } from '@/ui/notices';
import { Screen } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';
import { LanguageChoice } from '../accounts/language-choice';
import { ExpiredNotice, SignInInvitation } from '../accounts/sign-in-prompts';
import { CitySheet } from '../places/city-picker';
import { saveProfile } from './save-profile';

function Details({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const move = useMutation({ mutationFn: (city: City) => saveProfile({ city }) });
  return (
    <>
      <Column gap={2}>
        <Heading kind="title">{user.displayName}</Heading>
        <Text color="muted">{user.email}</Text>
      </Column>
      <ExpiredNotice />
      <Card gap={4} style={{ paddingVertical: 8 }}>
        <ListRow
          icon="store"
          title={t('organizer.hub')}
          detail={t('accounts.hubHelp')}
          onPress={() => router.push('/organizer')}
        />
        <Divider />
        <ListRow
          icon="map-pin"
          title={t('common.city')}
          detail={user.city.name}
          onPress={() => setChoosing(true)}
        />
      </Card>
      <ErrorBanner error={move.error} />
      {isChoosing && <CitySheet onChoose={move.mutate} onClose={() => setChoosing(false)} />}
    </>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const leave = async (): Promise<void> => {
    if (
      await confirm({
        title: t('accounts.signOutAsk'),
        text: t('accounts.signOutHelp'),
        action: t('accounts.signOut'),
      })
    )
      await signOut();
  };
  return (
    <Screen title={t('common.profile')}>
      {account ? <Details user={account.user} /> : <SignInInvitation />}
      <Section title={t('accounts.language')}>
        <LanguageChoice />
      </Section>
      <Column style={{ flexGrow: 1, alignItems: 'flex-start' }}>
        {account && (
          <Button look="plain" small icon="log-out" label={t('accounts.signOut')} onPress={leave} />
        )}
      </Column>
      <Legends />
    </Screen>
  );
}

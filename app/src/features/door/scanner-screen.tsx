import { useQuery } from '@tanstack/react-query';
import { parseShortCode } from '@wine/contract';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { queries } from '@/platform/api/client';
import { host } from '@/platform/host';
import { useScreenAwake } from '@/platform/keep-awake';
import { KeyboardStickyView } from '@/platform/keyboard';
import { QrCamera } from '@/platform/qr-camera';
import { Button } from '@/ui/button';
import { Input } from '@/ui/input';
import { Column, Row } from '@/ui/layout';
import { Statement } from '@/ui/notices';
import { BackButton } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';
import { GUTTER, radius, scrim, themed, widths } from '@/ui/theme';
import { OutcomeView } from './outcome-view';
import { useDoor } from './use-door';

function NoCamera({ askAgain }: { askAgain(): void }): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = host;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: GUTTER }}>
      <Statement
        icon="camera-off"
        title={t('door.noCamera')}
        text={t(openSettings ? 'door.allowInSettings' : 'door.allowInBrowser')}
      >
        <Button
          label={t(openSettings ? 'door.openSettings' : 'common.retry')}
          onPress={openSettings ?? askAgain}
        />
      </Statement>
    </ScrollView>
  );
}

function ManualEntry({
  isBusy,
  check,
}: {
  isBusy: boolean;
  check(code: string): Promise<boolean>;
}): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [isWrong, setWrong] = useState(false);
  const submit = async (): Promise<void> => {
    const code = parseShortCode(typed);
    setWrong(code === null);
    if (code === null || isBusy) return;
    Keyboard.dismiss();
    if (await check(code)) setTyped('');
  };
  return (
    <Input
      label={t('door.code')}
      placeholder="K7M2-9XQ4"
      value={typed}
      error={isWrong ? t('door.codeWrong') : undefined}
      autoCapitalize="characters"
      autoCorrect={false}
      onChangeText={setTyped}
      onSubmitEditing={() => void submit()}
      action={<Button look="secondary" label={t('door.check')} busy={isBusy} onPress={submit} />}
    />
  );
}

export function ScannerScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const { bottom } = useSafeAreaInsets();
  const event = useQuery(queries.events.get.queryOptions({ input: { id: eventId } })).data;
  const { outcome, isBusy, check, see, dismiss } = useDoor(eventId);
  useScreenAwake();
  return (
    <Column grow>
      <Row gap={4} style={{ padding: 8 }}>
        <BackButton fallback={`/organizer/events/${eventId}`} />
        <Heading numberOfLines={1}>{event?.title ?? t('door.title')}</Heading>
      </Row>
      <Column grow>
        <QrCamera onCode={see} whenUnavailable={(askAgain) => <NoCamera askAgain={askAgain} />}>
          <View style={[StyleSheet.absoluteFill, styles.aim]}>
            <View style={styles.frame} />
            <Text kind="label" style={styles.hint}>
              {t('door.aim')}
            </Text>
          </View>
        </QrCamera>
        {outcome && <OutcomeView outcome={outcome} onDismiss={dismiss} />}
      </Column>
      <KeyboardStickyView offset={{ opened: bottom }} style={styles.ground}>
        <View style={[styles.manual, { paddingBottom: 16 + bottom }]}>
          <ManualEntry isBusy={isBusy} check={check} />
        </View>
      </KeyboardStickyView>
    </Column>
  );
}

const useStyles = themed((colors) => ({
  aim: { alignItems: 'center', justifyContent: 'center', gap: 20, overflow: 'hidden' },
  frame: {
    width: 260,
    height: 260,
    borderRadius: 28,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    boxShadow: `0 0 0 2000px ${scrim}`,
  },
  hint: {
    color: '#FFFFFF',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: scrim,
  },
  ground: { backgroundColor: colors.paper },
  manual: {
    width: '100%',
    maxWidth: widths.form,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
    paddingTop: 12,
  },
}));

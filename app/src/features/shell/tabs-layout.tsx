import { Redirect, router, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '@/platform/account';
import { Touchable } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, themed, useWide } from '@/ui/theme';
import { awaitedCode, browsing } from '../accounts/entry-state';

const tabs = [
  { path: '/', icon: 'compass', label: 'common.explore' },
  { path: '/agenda', icon: 'calendar', label: 'following.agenda' },
  { path: '/tickets', icon: 'ticket', label: 'common.myTickets' },
  { path: '/favourites', icon: 'heart', label: 'following.favourites' },
  { path: '/profile', icon: 'user', label: 'common.profile' },
] as const;

function TabBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useWide();
  const here = usePathname();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={isWide ? styles.rail : { paddingBottom: bottom, ...styles.ground }}>
      {isWide && (
        <Text kind="title" color="accent" style={styles.brand}>
          Wine Events
        </Text>
      )}
      <View role="tablist" style={isWide ? { gap: 4 } : styles.bar}>
        {tabs.map(({ path, icon, label }) => {
          const isCurrent = here === path;
          const color = isCurrent ? 'accent' : 'muted';
          return (
            <Touchable
              key={path}
              role="tab"
              aria-label={t(label)}
              aria-selected={isCurrent}
              onPress={() => router.navigate(path)}
              style={isWide ? [styles.railTab, isCurrent && styles.current] : styles.tab}
            >
              <View style={!isWide && [styles.pill, isCurrent && styles.current]}>
                <Icon name={icon} color={color} size={22} />
              </View>
              <Text
                kind={isWide ? 'strong' : 'label'}
                color={color}
                maxFontSizeMultiplier={1.3}
                style={!isWide && { fontSize: 11, lineHeight: 16 }}
              >
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactNode {
  const isWide = useWide();
  const account = useAccount();
  const isBrowsing = useAtomValue(browsing.atom);
  if (!account && !isBrowsing) return <Redirect href={awaitedCode.get() ? '/confirm' : '/sign-in'} />;
  return (
    <Tabs
      tabBar={() => <TabBar />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="agenda" />
      <Tabs.Screen name="tickets" />
      <Tabs.Screen name="favourites" />
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}

const useStyles = themed((colors) => ({
  ground: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface },
  bar: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
  pill: { paddingHorizontal: 16, paddingVertical: 4, borderRadius: radius.round },
  current: { backgroundColor: colors.accentSoft },
  rail: {
    width: 232,
    padding: 16,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  brand: { margin: 12, marginTop: 28, marginBottom: 28 },
  railTab: {
    minHeight: 48,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: radius.control,
  },
}));

import { type Href, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAwareScrollView, KeyboardStickyView } from '@/platform/keyboard';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Heading, Text } from './text';
import { GUTTER, themed, useWide, widths } from './theme';

/** A screen opened from a link has nothing behind it, and goes to `fallback`. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function BackButton({ fallback, floating }: { fallback: Href; floating?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      ground={floating ? 'surface' : undefined}
      onPress={() => goBack(fallback)}
    />
  );
}

interface Props {
  title?: string;
  subtitle?: string;
  back?: Href;
  actions?: ReactNode;
  /** Edge to edge, above the content. */
  hero?: ReactNode;
  /** Stays above the home bar and the keyboard. */
  footer?: ReactNode;
  width?: keyof typeof widths;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  hero,
  footer,
  width = 'form',
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const column = [styles.column, { maxWidth: widths[width] }];
  const topPadding = useWide() ? 40 : 24;
  return (
    <View style={styles.screen}>
      {back && (
        <Row style={hero ? styles.floatingBar : [column, styles.bar]}>
          <BackButton fallback={back} floating={Boolean(hero)} />
          {actions}
        </Row>
      )}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 24}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        {hero}
        <Column
          gap={20}
          style={[
            column,
            {
              flexGrow: 1,
              paddingTop: back && !hero ? 0 : topPadding,
              paddingBottom: 28 + (footer ? 0 : bottom),
            },
          ]}
        >
          {title && (
            <Column gap={6}>
              <Heading kind="display">{title}</Heading>
              {subtitle && <Text color="muted">{subtitle}</Text>}
            </Column>
          )}
          {children}
        </Column>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={styles.footer}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <Column gap={10} style={[column, { paddingTop: 12, paddingBottom: 12 + bottom }]}>
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: GUTTER },
  bar: { paddingHorizontal: 8, paddingVertical: 8, justifyContent: 'space-between' },
  floatingBar: { position: 'absolute', top: 12, left: 12, zIndex: 1 },
  footer: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView } from '@/platform/keyboard';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Heading } from './text';
import { GUTTER, scrim, themed, useWide } from './theme';

/** Rises from the bottom on a phone, and is a dialog on a wide screen. Mount it to show it. */
export function Sheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose(): void;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, isWide && { justifyContent: 'center' }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Column gap={12} style={[styles.panel, isWide ? styles.dialog : { paddingBottom: GUTTER + bottom }]}>
          <Row>
            <Heading style={{ flex: 1 }}>{title}</Heading>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: 64,
    backgroundColor: scrim,
  },
  panel: {
    width: '100%',
    flexShrink: 1,
    padding: GUTTER,
    paddingTop: 12,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.paper,
  },
  dialog: { width: 460, borderRadius: 24 },
}));

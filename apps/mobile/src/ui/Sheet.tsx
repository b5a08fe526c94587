import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Row } from './layout';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A panel over the bottom of the screen, open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={{ flexGrow: 1, minHeight: insets.top + space.xl }}
        />
        <View onAccessibilityEscape={onClose} style={styles.sheet}>
          <Row spreads style={styles.header}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} color="textSoft" onPress={onClose} />
          </Row>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderColor: colors.line,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
  },
  header: { paddingVertical: space.sm, paddingLeft: space.lg, paddingRight: space.xs },
  content: { gap: space.lg, paddingHorizontal: space.lg },
}));

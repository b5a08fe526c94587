import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { PRESSED_STYLE, TOUCH_TARGET } from '../../ui/theme';

export function MileageLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Mileage')}
      style={({ pressed }) => [styles.link, pressed && PRESSED_STYLE]}
    >
      <Text variant="label" color="accent">
        {t('mileage.link')}
      </Text>
      <Icon icon={ChevronRight} color="accent" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
});

import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useScreenAnnouncement } from '../announcements';
import { IconButton } from '../Button';
import { Divider } from '../Card';
import { Row } from '../layout';
import { Text } from '../Text';
import { space, TOUCH_TARGET } from '../theme';
import { Screen, type ScreenProps } from './Screen';

/** As in the system's own bars, the title grows less than the text below it. */
export const MAX_TITLE_SCALE = 1.4;

export interface StackScreenProps extends Omit<ScreenProps, 'header'> {
  title: string;
  /** An `IconButton` for the end of the title bar. */
  action?: ReactNode;
}

/** A screen that lies over Home, with a title and a way back. */
export function StackScreen({ title, action, ...screen }: StackScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isIos = Platform.OS === 'ios';
  useScreenAnnouncement(title);

  const titleBar = (
    <Row gap="xs" style={styles.bar}>
      <IconButton
        icon={isIos ? ChevronLeft : ArrowLeft}
        label={t('common.back')}
        color="text"
        onPress={navigation.goBack}
      />
      <Text
        role="heading"
        variant={isIos ? 'headline' : 'title'}
        isCentered={isIos}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <Row style={styles.action}>{action}</Row>
    </Row>
  );
  return (
    <Screen
      header={
        <>
          {titleBar}
          <Divider />
        </>
      }
      {...screen}
    />
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.xs },
  title: { flex: 1 },
  action: { minWidth: TOUCH_TARGET },
});

import { defaultVehicle } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { observeVehicles } from '../../data/queries';
import { Icon } from '../../ui/Icon';
import { vehicleIcon } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { PRESSED_STYLE, radius, space, themedStyles, TOUCH_TARGET } from '../../ui/theme';
import { useLocalQuery } from '../../ui/useLocalQuery';

/** A long name is cut short down to this width. Below it, the button takes a line of its own. */
const MIN_WIDTH = 96;

export function ActiveVehicle(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const vehicles = useLocalQuery(observeVehicles);
  if (!vehicles) return <Row style={styles.target} />;

  const vehicle = defaultVehicle(vehicles);
  const name = vehicle?.name ?? t('home.noVehicle');
  return (
    <Pressable
      role="button"
      aria-label={t('home.activeVehicle', { name })}
      onPress={() => navigation.navigate('Vehicles')}
      style={({ pressed }) => [styles.target, pressed && PRESSED_STYLE]}
    >
      <Row style={styles.pill}>
        <Icon icon={vehicleIcon(vehicle?.type)} size={18} color="accent" />
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
      </Row>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    flexGrow: 1,
    flexBasis: MIN_WIDTH,
    minHeight: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
}));

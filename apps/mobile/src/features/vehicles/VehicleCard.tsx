import { FUELS, VEHICLE_TYPES } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { knownKind, type Vehicle } from '../../replies';
import { useAccount } from '../../runtime/hooks';
import { ListCard } from '../../ui/Card';
import { IconDisc } from '../../ui/Icon';
import { vehicleIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { RadioMark } from '../../ui/RadioMark';
import { space } from '../../ui/theme';
import { useAction } from '../../ui/useAction';

export function VehicleCard({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { edit } = useAccount();
  const { id: vehicleId, name, type, fuel, plate, isDefault } = vehicle;
  const choose = useAction(() => edit({ type: 'chooseDefaultVehicle', vehicleId }));
  const facts = [
    t(`vehicles.type.${knownKind(VEHICLE_TYPES, type)}`),
    t(`vehicles.fuel.${knownKind(FUELS, fuel)}`),
    plate,
  ].filter((fact) => fact !== null);

  return (
    <ListCard>
      <ListRow
        aria-label={t('vehicles.spokenEdit', { name, description: facts.join(', ') })}
        title={name}
        detail={facts.map(keptOnOneLine).join(' · ')}
        leading={<IconDisc icon={vehicleIcon(type)} tone={isDefault ? 'accent' : 'neutral'} />}
        onPress={() => navigation.navigate('VehicleForm', { vehicleId })}
      />
      <ListRow
        aria-label={t(isDefault ? 'vehicles.spokenIsDefault' : 'vehicles.spokenSetDefault', {
          name,
        })}
        title={t(isDefault ? 'vehicles.isDefault' : 'vehicles.setDefault')}
        titleColor={isDefault ? 'text' : 'accent'}
        leading={
          <View style={styles.underDisc}>
            <RadioMark isChosen={isDefault} />
          </View>
        }
        trailing={null}
        onPress={isDefault ? undefined : choose.run}
      />
    </ListCard>
  );
}

function keptOnOneLine(words: string): string {
  return words.replaceAll(' ', '\u00A0');
}

const styles = StyleSheet.create({
  underDisc: { paddingHorizontal: space.sm },
});

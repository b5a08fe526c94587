import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/Card';
import { IconDisc } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useProfile } from '../useProfile';
import { NewAddressRow } from './NewAddressRow';

export function IdentityCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, email, newAddress, company, role, team } = useProfile();
  return (
    <ListCard>
      <ListRow
        aria-label={[displayName, email, t('profile.edit')].join(', ')}
        leading={<IconDisc icon={UserRound} />}
        title={displayName}
        detail={email}
        onPress={() => navigation.navigate('ProfileForm')}
      />
      {newAddress && <NewAddressRow {...newAddress} />}
      <ListRow
        leading={<IconDisc icon={Building} tone="neutral" />}
        title={company.name}
        detail={[t(`profile.role.${role}`), team?.name].filter(Boolean).join(' · ')}
      />
    </ListCard>
  );
}

import { FLEET_MIN_DRIVERS } from '@fleet/domain';
import Building from 'lucide-react-native/icons/building';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/Card';
import { IconDisc } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { StackScreen } from '../../ui/screens/StackScreen';
import { Section } from '../../ui/Section';

const AUDIENCES = [
  { name: 'you', icon: Lock },
  { name: 'managers', icon: Users },
  { name: 'disputes', icon: Scale },
  { name: 'colleagues', icon: Trophy },
  { name: 'administrators', icon: Building },
  { name: 'nobody', icon: EyeOff },
] as const;

/** The short form of docs/privacy.md. Change the two together. */
export function WhoSeesWhatScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('privacy.whoSeesWhat')}>
      <Section footnote={t('privacy.footnote')}>
        <ListCard>
          {AUDIENCES.map(({ name, icon }) => (
            <ListRow
              key={name}
              title={t(`privacy.audiences.${name}.title`)}
              detail={t(`privacy.audiences.${name}.sees`, { drivers: FLEET_MIN_DRIVERS })}
              leading={<IconDisc icon={icon} tone="neutral" />}
            />
          ))}
        </ListCard>
      </Section>
    </StackScreen>
  );
}

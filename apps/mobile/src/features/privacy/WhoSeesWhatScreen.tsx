import { FLEET_MIN_DRIVERS } from '@fleet/domain';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gift from 'lucide-react-native/icons/gift';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import Server from 'lucide-react-native/icons/server';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/Card';
import { IconDisc } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { StackScreen } from '../../ui/screens/StackScreen';
import { Section } from '../../ui/Section';
import { useHasLargeText } from '../../ui/useHasLargeText';

const SECTIONS = [
  { section: 'you', rows: [{ row: 'driving', icon: Lock }] },
  {
    section: 'byChoice',
    rows: [
      { row: 'challenge', icon: Trophy },
      { row: 'prize', icon: Gift },
      { row: 'dispute', icon: Scale },
      { row: 'mileage', icon: Briefcase },
      { row: 'help', icon: HandHelping },
    ],
  },
  {
    section: 'always',
    rows: [
      { row: 'managers', icon: Users },
      { row: 'administrators', icon: Building },
      { row: 'services', icon: Server },
    ],
  },
  { section: 'nobody', rows: [{ row: 'unrecorded', icon: EyeOff }] },
] as const;

/** The short form of docs/privacy.md. Change the two together. */
export function WhoSeesWhatScreen(): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <StackScreen title={t('privacy.whoSeesWhat')}>
      {SECTIONS.map(({ section, rows }) => (
        <Section key={section} title={t(`privacy.sections.${section}`)}>
          <ListCard>
            {rows.map(({ row, icon }) => (
              <ListRow
                key={row}
                title={t(`privacy.rows.${row}.title`)}
                detail={t(`privacy.rows.${row}.sees`, { drivers: FLEET_MIN_DRIVERS })}
                leading={!hasLargeText && <IconDisc icon={icon} tone="neutral" />}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </StackScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import Scale from 'lucide-react-native/icons/scale';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const SCREENS = {
  Fleet: { icon: Users, title: 'fleet.title', summary: 'fleet.summary' },
  Mileage: { icon: Briefcase, title: 'mileage.title', summary: 'mileage.summary' },
  OwnDisputes: { icon: Scale, title: 'ownDisputes.title', summary: 'ownDisputes.summary' },
  Export: { icon: Download, title: 'dataExport.title', summary: 'dataExport.summary' },
  WhoSeesWhat: { icon: Eye, title: 'privacy.whoSeesWhat', summary: 'privacy.summary' },
} as const;

/** A row that names a screen and opens it. */
export function ScreenRow({ to }: { to: keyof typeof SCREENS }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, title, summary } = SCREENS[to];
  return (
    <ListRow
      title={t(title)}
      detail={t(summary)}
      leading={<IconDisc icon={icon} />}
      onPress={() => navigation.navigate(to)}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../ui/screens/StackScreen';
import { AllDataCard } from './AllDataCard';
import { TripLogCard } from './TripLogCard';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('dataExport.title')}>
      <TripLogCard />
      <AllDataCard />
    </StackScreen>
  );
}

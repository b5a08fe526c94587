import { addMonths, monthOf, type IsoDate } from '@fleet/domain';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useRuntime } from '../../runtime/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { Column } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import type { Action } from '../../ui/useAction';
import { useAlert } from '../../ui/useAlert';
import { useConfirm } from '../../ui/useConfirm';
import { useFormat } from '../../ui/useFormat';
import { useExport } from './useExport';

const PERIODS = ['thisMonth', 'lastMonth', 'all'] as const;
type Period = (typeof PERIODS)[number];

export function TripLogCard(): ReactNode {
  const words = useTranslation().t('dataExport.tripLog', { returnObjects: true });
  const { today } = useFormat();
  const [period, setPeriod] = useState<Period>('thisMonth');
  const share = useShareTripLog(monthOfPeriod(period, today));
  return (
    <Section title={words.title}>
      <Card>
        <Column gap="lg">
          <Text color="textSoft">{words.about}</Text>
          <ChoiceChips<Period>
            label={words.period}
            options={PERIODS.map((value) => ({ value, label: words.periods[value] }))}
            value={period}
            onChange={setPeriod}
          />
          <Button label={words.share} icon={Share} isBusy={share.isRunning} onPress={share.run} />
        </Column>
      </Card>
    </Section>
  );
}

function useShareTripLog(month: string | undefined): Action<[]> {
  const { t } = useTranslation();
  const words = t('dataExport.tripLog', { returnObjects: true });
  const { dataExports } = useAccount();
  const { store } = useRuntime();
  const alert = useAlert();
  const confirm = useConfirm();

  return useExport(async (signal) => {
    const mayBeIncomplete = store.getState().sync.hasFailed;
    if (mayBeIncomplete && !(await confirm({ ...words.notSynced, isDestructive: false }))) return;

    const log = mayBeIncomplete
      ? await dataExports.readPhonesTripLog(month)
      : await dataExports.readTripLog(month);
    if (signal.aborted) return;
    if (log.tripCount === 0) alert(words.empty);
    else await dataExports.shareTripLog(log, month);
  });
}

function monthOfPeriod(period: Period, today: IsoDate): string | undefined {
  if (period === 'all') return undefined;
  return period === 'thisMonth' ? monthOf(today) : addMonths(monthOf(today), -1);
}

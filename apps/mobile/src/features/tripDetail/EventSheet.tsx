import { isCounted } from '@fleet/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { SheetButton } from '../../ui/sheet/closers';
import { Text } from '../../ui/Text';
import { DisputeBanner } from './DisputeBanner';
import { DisputeForm } from './DisputeForm';
import { EventFacts } from './EventFacts';
import { TraceChart } from './trace/TraceChart';
import { useCostWords } from './useCostWords';
import type { ShownEvent } from './withPointsLost';

interface Props {
  tripId: string;
  event: ShownEvent;
  timeZone: string;
  onShowOnMap?(): void;
  onClose(): void;
}

export function EventSheet({ tripId, event, timeZone, onShowOnMap, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [isDisputing, setIsDisputing] = useState(false);
  const cost = useCostWords(event);
  const { type, dispute } = event;
  const step = isDisputing && !dispute ? 'dispute' : 'facts';
  return (
    <Sheet title={t(`driving.event.${type}`)} step={step} onClose={onClose}>
      {step === 'dispute' ? (
        <DisputeForm tripId={tripId} event={event} onBack={() => setIsDisputing(false)} />
      ) : (
        <>
          <DisputeBanner tripId={tripId} event={event} />
          <TraceChart event={event} />
          <EventFacts event={event} timeZone={timeZone} />
          {isCounted(event) && (
            <Text variant="detail" color="textSoft">
              {cost.sentence}
            </Text>
          )}
          {onShowOnMap && (
            <SheetButton
              label={t('tripDetail.map.show')}
              icon={MapPin}
              variant="secondary"
              onPress={onShowOnMap}
            />
          )}
          {!dispute && (
            <Button
              label={t('disputes.form.open')}
              variant="secondary"
              onPress={() => setIsDisputing(true)}
            />
          )}
        </>
      )}
    </Sheet>
  );
}

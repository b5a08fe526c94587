import { isCounted } from '@fleet/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DrivingEvent } from '../../replies';
import { Button } from '../../ui/Button';
import { scoreLoweredBy } from '../../ui/score/scoreNames';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { DisputeBanner } from './DisputeBanner';
import { DisputeForm } from './DisputeForm';
import { EventFacts } from './EventFacts';
import { TraceChart } from './trace/TraceChart';

interface Props {
  tripId: string;
  event: DrivingEvent;
  timeZone: string;
  onClose(): void;
}

export function EventSheet({ tripId, event, timeZone, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [isDisputing, setIsDisputing] = useState(false);
  const { type, dispute } = event;
  return (
    <Sheet title={t(`driving.event.${type}`)} onClose={onClose}>
      {isDisputing && !dispute ? (
        <DisputeForm tripId={tripId} event={event} onBack={() => setIsDisputing(false)} />
      ) : (
        <>
          <DisputeBanner tripId={tripId} event={event} />
          <TraceChart event={event} />
          <EventFacts event={event} timeZone={timeZone} />
          {isCounted(event) && <CostSentence event={event} />}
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

function CostSentence({ event }: { event: DrivingEvent }): ReactNode {
  const { t } = useTranslation();
  const points = useFormat().number(event.cost, 1);
  return (
    <Text variant="detail" color="textSoft">
      {t(`tripDetail.events.costSentence.${scoreLoweredBy(event.type)}`, { points })}
    </Text>
  );
}

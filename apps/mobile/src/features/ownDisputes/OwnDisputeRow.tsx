import { disputeStanding } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeTrip } from '../../data/queries';
import type { OwnDispute } from '../../replies';
import { Banner } from '../../ui/Banner';
import { ListRow } from '../../ui/ListRow';
import { EventPin } from '../../ui/mapMarks';
import { Sheet } from '../../ui/Sheet';
import { SheetButton } from '../../ui/sheet/closers';
import { Tag } from '../../ui/Tag';
import { useFormat } from '../../ui/useFormat';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { DisputeBanner } from '../tripDetail/DisputeBanner';
import { EventFacts } from '../tripDetail/EventFacts';
import { TraceChart } from '../tripDetail/trace/TraceChart';

const TONES = {
  waiting: 'accent',
  on_hold: 'neutral',
  accepted: 'good',
  declined: 'neutral',
  unknown: 'neutral',
} as const;

export function OwnDisputeRow({ event }: { event: OwnDispute }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const [isOpen, setIsOpen] = useState(false);
  const { type, at, dispute, tripId, tripStatus, timeZone } = event;
  const name = t(`driving.event.${type}`);
  const day = format.day(format.dateOf(at, timeZone));
  const standing = disputeStanding(dispute, { status: tripStatus });
  const outcome = t(`ownDisputes.standing.${standing}`);

  return (
    <>
      <ListRow
        aria-label={[name, day, outcome].join(', ')}
        leading={<EventPin type={type} />}
        title={name}
        detail={hasLargeText ? `${day}\n${outcome}` : day}
        trailing={hasLargeText ? null : <Tag label={outcome} tone={TONES[standing]} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          {standing === 'on_hold' ? (
            <Banner
              icon={Pause}
              title={t('disputes.status.on_hold')}
              message={t('disputes.outcome.on_hold')}
            />
          ) : (
            <DisputeBanner tripId={tripId} event={event} />
          )}
          <TraceChart event={event} />
          <EventFacts event={event} timeZone={timeZone} />
          <OpenTripButton tripId={tripId} />
        </Sheet>
      )}
    </>
  );
}

/** Only for a trip that the phone holds. */
function OpenTripButton({ tripId }: { tripId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trip = useLocalQuery(observeTrip, tripId);
  const open = (): void => navigation.navigate('TripDetail', { tripId });
  return (
    trip && <SheetButton label={t('ownDisputes.openTrip')} variant="secondary" onPress={open} />
  );
}

import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import type { TripRow } from '../../../data/rows';
import { tripDate } from '../../../data/tripDate';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/layout';
import { SwipeRow } from '../../../ui/SwipeRow';
import { Text } from '../../../ui/Text';
import { space, themedStyles } from '../../../ui/theme';
import { useFormat } from '../../../ui/useFormat';
import { PurposeTag } from '../PurposeTag';
import { usePurposeSwipe } from '../usePurposeSwipe';

interface Props {
  trip: TripRow;
  isTicked: boolean;
  onPress(): void;
}

export function TripToSort({ trip, isTicked, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const toBusiness = usePurposeSwipe(trip.id, 'business');
  const toPrivate = usePurposeSwipe(trip.id, 'private');
  const day = format.day(tripDate(trip));
  const facts = [format.timeRange(trip), format.distance(trip.distanceKm)];
  const purpose = t(`mileage.purpose.${trip.purpose ?? 'unsorted'}`);
  return (
    <SwipeRow itemKey={`sort-${trip.id}`} left={toBusiness} right={toPrivate}>
      {(screenReaderActions) => (
        <Pressable
          {...screenReaderActions}
          role="checkbox"
          aria-checked={isTicked}
          aria-label={[day, ...facts, purpose, trip.note].filter(Boolean).join(', ')}
          onPress={onPress}
          style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
          <Icon
            icon={isTicked ? SquareCheck : Square}
            size={24}
            color={isTicked ? 'accent' : 'textSoft'}
          />
          <Column aria-hidden fills gap="xs">
            <Text>{day}</Text>
            <Row wraps spreads gap="xs">
              <Text variant="detail" color="textSoft">
                {facts.join(' · ')}
              </Text>
              <PurposeTag purpose={trip.purpose} />
            </Row>
            {trip.note ? (
              <Text variant="detail" color="textSoft">
                {trip.note}
              </Text>
            ) : null}
          </Column>
        </Pressable>
      )}
    </SwipeRow>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  pressed: { backgroundColor: colors.fill },
}));

import { tripContexts, type TripConditions } from '@fleet/domain';
import type { LucideIcon } from 'lucide-react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { CONTEXT_ICONS } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** All four fit across the smallest phone, and go two by two under large text. */
const MIN_TAG_WIDTH = 58;

export function ContextTags({ trip }: { trip: TripConditions }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row align="flex-start" wraps>
        {tripContexts(trip).map((context) => (
          <ContextTag
            key={context}
            icon={CONTEXT_ICONS[context]}
            label={t(`driving.context.${context}`)}
          />
        ))}
        {trip.weather === 'unknown' && (
          <ContextTag icon={CircleDashed} label={t('tripDetail.unknownWeather')} />
        )}
        {trip.traffic === 'unknown' && (
          <ContextTag icon={CircleDashed} label={t('tripDetail.unknownTraffic')} />
        )}
      </Row>
    </Card>
  );
}

function ContextTag({ icon, label }: { icon: LucideIcon; label: string }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Column gap="xs" align="center" style={{ flexGrow: 1, flexBasis: MIN_TAG_WIDTH * fontScale }}>
      <Icon icon={icon} size={22} />
      <Text variant="caption" isCentered>
        {label}
      </Text>
    </Column>
  );
}

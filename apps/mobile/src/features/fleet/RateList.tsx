import type { FleetRate } from '@fleet/domain';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Bar } from '../../ui/Progress';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';

interface Props<Name extends string> {
  list: 'eventTypes' | 'contexts';
  rates: FleetRate<Name>[];
  /** How many the rates cover. */
  weeks: number;
  labels: Record<Name, string>;
  icons: Record<Name, LucideIcon>;
}

export function RateList<Name extends string>({
  list,
  rates,
  weeks,
  labels,
  icons,
}: Props<Name>): ReactNode {
  const { t } = useTranslation();
  const fullBar = Math.max(1, ...rates.map((rate) => rate.eventsPer100Hours));
  return (
    <Section
      title={t(`fleet.${list}.title`)}
      footnote={rates.length > 0 ? t('fleet.sameWeeks', { count: weeks }) : undefined}
    >
      <Card>
        <Column gap="lg" testID={`fleet-${list}`}>
          <Text variant="detail" color="textSoft">
            {rates.length === 0 ? t(`fleet.${list}.none`) : t('fleet.rates.unit')}
          </Text>
          {rates.map(({ name, eventsPer100Hours }, place) => (
            <RateRow
              key={place}
              name={labels[name]}
              icon={icons[name]}
              rate={eventsPer100Hours}
              fullBar={fullBar}
            />
          ))}
        </Column>
      </Card>
    </Section>
  );
}

interface RowProps {
  name: string;
  icon: LucideIcon;
  rate: number;
  fullBar: number;
}

function RateRow({ name, icon, rate, fullBar }: RowProps): ReactNode {
  const { t } = useTranslation();
  const shownRate = useFormat().number(rate);
  return (
    <Row accessible gap="md" aria-label={t('fleet.rates.spokenRow', { name, rate: shownRate })}>
      <Icon icon={icon} />
      <Column fills gap="xs">
        <Row wraps spreads>
          <Text>{name}</Text>
          <Text variant="headline" isTabular>
            {shownRate}
          </Text>
        </Row>
        <Bar share={rate / fullBar} />
      </Column>
    </Row>
  );
}

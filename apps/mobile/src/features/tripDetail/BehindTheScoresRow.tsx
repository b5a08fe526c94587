import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScoreDetails } from '../../replies';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { ScoringRulesSection } from '../../ui/score/ScoringRulesSection';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { Measurements } from './Measurements';

/** The way to a trip's small print. */
export function BehindTheScoresRow({ details }: { details: ScoreDetails }): ReactNode {
  const { t } = useTranslation();
  const { unit } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('tripDetail.measurement.title');
  return (
    <>
      <ListRow
        leading={<Icon icon={Info} color="accent" />}
        title={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Measurements details={details} />
          <Text variant="detail">{t(`tripDetail.measurement.unlikeGoals.${unit}`)}</Text>
          <Text variant="detail">{t('tripDetail.measurement.points')}</Text>
          <Text variant="detail">{t('tripDetail.measurement.subScores')}</Text>
          <ScoringRulesSection of="trip" rules={details.rules} />
        </Sheet>
      )}
    </>
  );
}

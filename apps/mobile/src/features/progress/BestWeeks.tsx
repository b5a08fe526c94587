import { BEST_WEEK_MIN_KM, mondayOf, WEEK_FIGURES, type PersonalRecords } from '@fleet/domain';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/Card';
import { IconDisc } from '../../ui/Icon';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/useFormat';
import { FigureRow } from './FigureRow';
import { useFigureText } from './useFigureText';

/** A week must be over first, or its next trip could take a personal best away again. */
export function BestWeeks({ bestWeeks }: Pick<PersonalRecords, 'bestWeeks'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const figureText = useFigureText();
  const thisWeek = mondayOf(format.today);
  const bests = WEEK_FIGURES.flatMap((figure) => {
    const best = bestWeeks[figure].findLast(({ weekStart }) => weekStart < thisWeek);
    return best ? { figure, ...best } : [];
  });
  if (bests.length === 0) return null;
  return (
    <Section
      title={t('progress.bests.title')}
      footnote={t('progress.bests.footnote', { distance: format.distance(BEST_WEEK_MIN_KM) })}
    >
      <ListCard>
        {bests.map(({ figure, weekStart, value }) => (
          <FigureRow
            key={figure}
            leading={<IconDisc icon={Award} size={32} />}
            title={t(`progress.bests.name.${figure}`)}
            value={figureText(figure, value)}
            detail={format.week(weekStart)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

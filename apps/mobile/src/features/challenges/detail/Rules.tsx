import { CHALLENGE_METRICS, LATE_MARK_HOURS, LATE_UPLOAD_HOURS } from '@fleet/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { knownKind, type Challenge } from '../../../replies';
import { ListCard } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { useFormat } from '../../../ui/useFormat';
import { isOpenToJoin } from '../isOpenToJoin';

export function Rules({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { metric, minDistanceKm, maxSetAsideShare = null, startDate, endDate, teams } = challenge;
  const distanceRule =
    minDistanceKm > 0
      ? t('challenges.rules.minDistance', { distance: format.distance(minDistanceKm) })
      : t('challenges.rules.anyDistance');
  const setAsideRule =
    maxSetAsideShare === null
      ? t('challenges.rules.anySetAside')
      : t('challenges.rules.maxSetAside', { limit: format.percent(maxSetAsideShare) });
  return (
    <Section title={t('challenges.rules.title')}>
      <ListCard>
        <ListRow
          leading={<Icon icon={Trophy} size={24} />}
          title={t(`challenges.rules.winner.${knownKind(CHALLENGE_METRICS, metric)}`)}
          detail={t('challenges.rules.weighting')}
        />
        <ListRow
          leading={<Icon icon={Route} size={24} />}
          title={distanceRule}
          detail={t('challenges.rules.qualifying')}
        />
        <ListRow
          leading={<Icon icon={CalendarDays} size={24} />}
          title={format.dateRange(startDate, endDate)}
          detail={t('challenges.rules.period', { hours: LATE_UPLOAD_HOURS })}
        />
        {isOpenToJoin(challenge) && (
          <ListRow
            leading={<Icon icon={Hourglass} size={24} />}
            title={t('challenges.rules.joinEarly')}
            detail={t('challenges.rules.joiningLate')}
          />
        )}
        <ListRow
          leading={<Icon icon={Scale} size={24} />}
          title={setAsideRule}
          detail={t('challenges.rules.settingAside', { hours: LATE_MARK_HOURS })}
        />
        {teams && (
          <ListRow
            leading={<Icon icon={Users} size={24} />}
            title={teams.map(({ name }) => name).join(', ') || t('challenges.rules.deletedTeam')}
            detail={t('challenges.rules.teams')}
          />
        )}
      </ListCard>
    </Section>
  );
}

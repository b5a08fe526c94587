import { CHALLENGE_CHANGES, localDate } from '@fleet/domain';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../replies';
import { Banner } from '../../../ui/Banner';
import { useFormat } from '../../../ui/useFormat';
import { useCompanyTime } from '../useChallenges';

/** What has changed since the challenge was published, and when. */
export function Changes({ challenge: { changes = {} } }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useCompanyTime();
  const lines = CHALLENGE_CHANGES.flatMap((change) => {
    const changedAt = changes[change];
    if (!changedAt) return [];
    const date = format.shortDate(localDate(Date.parse(changedAt), timeZone));
    return t('challenges.changes.line', { what: t(`challenges.changes.${change}`), date });
  });
  if (lines.length === 0) return null;
  return <Banner icon={Info} title={t('challenges.changes.heading')} message={lines.join('\n')} />;
}

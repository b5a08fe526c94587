import { FLEET_MIN_DRIVERS, SILENT_PHONE_DAYS, type RecordingBand } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import type { ScoreBand } from '../../ui/score/scoreBand';
import { ScoreShape } from '../../ui/score/ScoreShape';
import { Section } from '../../ui/Section';

const SHAPES: Record<RecordingBand, ScoreBand> = { low: 'poor', middle: 'fair', high: 'good' };

export function FleetRecording({ band }: { band: RecordingBand | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section
      title={t('fleet.recording.title')}
      footnote={t('fleet.recording.footnote', { days: SILENT_PHONE_DAYS })}
    >
      <ListCard>
        {band ? (
          <ListRow
            leading={<ScoreShape band={SHAPES[band]} />}
            title={t(`fleet.recording.bands.${band}`)}
            detail={t('fleet.recording.when')}
          />
        ) : (
          <ListRow
            title={t('fleet.tooFew')}
            detail={t('fleet.recording.tooFew', { drivers: FLEET_MIN_DRIVERS })}
          />
        )}
      </ListCard>
    </Section>
  );
}

import { FLEET_MIN_DRIVERS, SILENT_PHONE_DAYS } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FleetAverages } from '../../replies';
import { Card } from '../../ui/Card';
import { Progress } from '../../ui/Progress';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';

export function FleetRecording({ recording }: Pick<FleetAverages, 'recording'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section
      title={t('fleet.recording.title')}
      footnote={t('fleet.recording.footnote', { days: SILENT_PHONE_DAYS })}
    >
      <Card>
        {recording ? (
          <Progress
            share={recording.healthy / recording.drivers}
            label={t('fleet.recording.healthy', {
              healthy: format.number(recording.healthy),
              drivers: format.number(recording.drivers),
            })}
          />
        ) : (
          <Text variant="detail" color="textSoft">
            {t('fleet.recording.tooFew', { drivers: FLEET_MIN_DRIVERS })}
          </Text>
        )}
      </Card>
    </Section>
  );
}

import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../runtime/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Progress } from '../../ui/Progress';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { useExport } from './useExport';

export function AllDataCard(): ReactNode {
  const { t } = useTranslation();
  const words = t('dataExport.allData', { returnObjects: true });
  const format = useFormat();
  const { dataExports } = useAccount();
  const [progress, setProgress] = useState(0);
  const share = useExport((signal) =>
    dataExports.shareArchive({ signal, onProgress: setProgress }).finally(() => setProgress(0)),
  );

  const progressLabel = t('dataExport.allData.progress', { percent: format.percent(progress) });
  return (
    <Section title={words.title} footnote={words.size}>
      <Card>
        <Column gap="lg">
          <Text color="textSoft">{words.about}</Text>
          {share.isRunning ? (
            <Progress share={progress} label={progressLabel} />
          ) : (
            <Button label={words.share} variant="secondary" icon={Share} onPress={share.run} />
          )}
        </Column>
      </Card>
    </Section>
  );
}

import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../runtime/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Progress } from '../../ui/Progress';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useFormat } from '../../ui/useFormat';

/** Leaving the screen calls the export off, so that no share sheet opens over another screen. */
export function AllDataCard(): ReactNode {
  const { t } = useTranslation();
  const words = t('dataExport.allData', { returnObjects: true });
  const format = useFormat();
  const { sync, dataExports } = useAccount();
  const [progress, setProgress] = useState(0);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const share = useAction(async () => {
    running.current = new AbortController();
    setProgress(0);
    await sync();
    await dataExports.shareArchive({ signal: running.current.signal, onProgress: setProgress });
  });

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

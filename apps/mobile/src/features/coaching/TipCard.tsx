import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CoachingTip } from '../../replies';
import { useAccount } from '../../runtime/hooks';
import { useStatusAnnouncement } from '../../ui/announcements';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon, IconDisc } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { AskForHelp } from '../help/AskForHelp';
import { useTipHeading } from './useTipHeading';

export function TipCard({ tip }: { tip: CoachingTip }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, title, date } = useTipHeading(tip);
  const [figures, advice] = tip.text.split('\n\n');
  return (
    <Card>
      <Row accessible gap="md">
        <IconDisc icon={icon} tone={tip.focus ? 'accent' : 'good'} size={48} />
        <Column fills>
          <Text variant="title">{title}</Text>
          <Text variant="detail" color="textSoft">
            {date}
          </Text>
        </Column>
      </Row>
      <Text>{figures}</Text>
      <Column accessible gap="xs" style={styles.advice}>
        <Row gap="xs">
          <Icon icon={Lightbulb} size={18} color="text" />
          <Text variant="label">{t('coaching.tryThis')}</Text>
        </Row>
        <Text>{advice}</Text>
      </Column>
      <ReadMark tip={tip} />
      <AskForHelp tip={tip} />
    </Card>
  );
}

function ReadMark({ tip }: { tip: CoachingTip }): ReactNode {
  const { t } = useTranslation();
  const { edit } = useAccount();
  const markRead = useAction(() => edit({ type: 'markTipRead', tipId: tip.id }));
  useStatusAnnouncement(tip.readAt ? t('coaching.read') : undefined);
  if (!tip.readAt)
    return <Button label={t('coaching.markRead')} icon={Check} onPress={markRead.run} />;
  return (
    <Row>
      <Tag label={t('coaching.read')} icon={Check} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  advice: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.fill },
}));

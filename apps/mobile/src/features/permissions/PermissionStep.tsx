import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionName, PermissionStatus } from '../../services';
import { Card } from '../../ui/Card';
import { IconDisc } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TONES, type Tone } from '../../ui/tones';

/** Android's exemption from battery optimisation is a setting, but is offered like the others. */
export interface Step {
  name: PermissionName | 'battery';
  status: PermissionStatus;
}

const ICONS: Record<Step['name'], LucideIcon> = {
  location: MapPin,
  motion: Activity,
  notifications: Bell,
  battery: BatteryCharging,
};

const STATUS_TONES: Record<PermissionStatus, Tone> = {
  not_asked: 'neutral',
  granted: 'good',
  while_using: 'poor',
  approximate: 'poor',
  refused: 'poor',
  restricted: 'poor',
};

interface Props extends Step {
  isCurrent: boolean;
  /** A step that has been passed folds up, so that the current one is in view on a small phone. */
  isFolded: boolean;
}

export function PermissionStep({ name, status, isCurrent, isFolded }: Props): ReactNode {
  const { t } = useTranslation();
  const tone = STATUS_TONES[status];
  return (
    <Card accessible testID={`permission-${name}`}>
      <Row gap="md">
        <IconDisc
          icon={status === 'granted' ? Check : ICONS[name]}
          tone={isCurrent ? 'accent' : tone}
        />
        <Column fills>
          <Text variant="headline">{t(`permissions.steps.${name}.title`)}</Text>
          <Text variant="detail" color={TONES[tone].ink}>
            {t(`permissions.status.${status}`)}
          </Text>
        </Column>
      </Row>
      {!isFolded && (
        <Text variant="detail" color={isCurrent ? 'text' : 'textSoft'}>
          {t(`permissions.steps.${name}.why`)}
        </Text>
      )}
    </Card>
  );
}

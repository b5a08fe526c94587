import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { BannerAction } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { IconDisc } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { space } from '../../ui/theme';
import { useAction } from '../../ui/useAction';

const ICONS = { good: Check, neutral: Info, fair: TriangleAlert, poor: TriangleAlert };

interface Props {
  title: string;
  detail: string;
  tone: keyof typeof ICONS;
  /** Offered unless the tone is good. */
  fix?: BannerAction;
}

export function CheckRow({ title, detail, tone, fix }: Props): ReactNode {
  const fixing = useAction(async () => fix?.onPress());
  return (
    <Column>
      <ListRow
        title={title}
        detail={detail}
        leading={<IconDisc icon={ICONS[tone]} tone={tone} size={32} />}
      />
      {fix && tone !== 'good' && (
        <Column style={styles.fix}>
          <Button
            variant="secondary"
            label={fix.label}
            spokenLabel={`${fix.label}, ${title}`}
            isBusy={fixing.isRunning}
            onPress={fixing.run}
          />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fix: { paddingHorizontal: space.lg, paddingBottom: space.md },
});

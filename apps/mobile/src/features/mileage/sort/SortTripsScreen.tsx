import { PURPOSES, type Purpose } from '@fleet/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../../runtime/hooks';
import { useStatusAnnouncement } from '../../../ui/announcements';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout';
import { Pulled } from '../../../ui/Pulled';
import { StackScreen } from '../../../ui/screens/StackScreen';
import { useScreenServices } from '../../../ui/screenServices';
import { Text } from '../../../ui/Text';
import { useAction } from '../../../ui/useAction';
import type { RouteProps } from '../../routes';
import { useMileage } from '../useMileage';
import { TickList } from './TickList';

export function SortTripsScreen({ route }: RouteProps<'SortTrips'>): ReactNode {
  const { t } = useTranslation();
  const { setPurpose } = useAccount();
  const { haptics } = useScreenServices();
  const pulled = useMileage(route.params.month);
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const mark = useAction(async (purpose: Purpose) => {
    await setPurpose(tickedIds, purpose);
    haptics.play('success');
    setTickedIds([]);
  });
  const tickedCount = t('mileage.sort.chosen', { count: tickedIds.length });
  useStatusAnnouncement(tickedCount);

  const footer = (
    <>
      <Text variant="detail" color="textSoft" isCentered>
        {tickedCount}
      </Text>
      <Row wraps>
        {PURPOSES.map((purpose) => (
          <View key={purpose} style={styles.button}>
            <Button
              label={t(`mileage.purpose.${purpose}`)}
              spokenLabel={t(`mileage.makeIt.${purpose}`)}
              isDisabled={tickedIds.length === 0}
              onPress={() => mark.run(purpose)}
            />
          </View>
        ))}
      </Row>
    </>
  );
  return (
    <StackScreen title={t('mileage.sort.title')} holdsList footer={footer}>
      <Pulled {...pulled}>
        {({ trips }) => <TickList trips={trips} tickedIds={tickedIds} onTick={setTickedIds} />}
      </Pulled>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

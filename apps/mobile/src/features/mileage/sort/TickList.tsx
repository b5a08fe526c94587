import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TripRow } from '../../../data/rows';
import { Button } from '../../../ui/Button';
import { Divider } from '../../../ui/Card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { TripToSort } from './TripToSort';

interface Props {
  trips: TripRow[];
  tickedIds: string[];
  onTick(ids: string[]): void;
}

export function TickList({ trips, tickedIds, onTick }: Props): ReactNode {
  function toggle(id: string): void {
    onTick(tickedIds.includes(id) ? tickedIds.filter((other) => other !== id) : [...tickedIds, id]);
  }

  return (
    <FlashList
      data={trips}
      keyExtractor={({ id }) => id}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<Shortcuts trips={trips} tickedIds={tickedIds} onTick={onTick} />}
      renderItem={({ item }) => (
        <TripToSort
          trip={item}
          isTicked={tickedIds.includes(item.id)}
          onPress={() => toggle(item.id)}
        />
      )}
    />
  );
}

function Shortcuts({ trips, tickedIds, onTick }: Props): ReactNode {
  const { t } = useTranslation();
  const unsorted = trips.filter(({ purpose }) => !purpose);
  const shortcut = (name: 'all' | 'none' | 'unsorted', chosen: TripRow[]): ReactNode => (
    <View style={styles.shortcut}>
      <Button
        label={t(`mileage.sort.${name}`)}
        variant="secondary"
        onPress={() => onTick(chosen.map(({ id }) => id))}
      />
    </View>
  );
  return (
    <Column gap="md" style={styles.shortcuts}>
      <Text variant="detail" color="textSoft">
        {t('mileage.sort.hint')}
      </Text>
      <Row wraps>
        {tickedIds.length < trips.length ? shortcut('all', trips) : shortcut('none', [])}
        {unsorted.length > 0 && shortcut('unsorted', unsorted)}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  shortcuts: { padding: space.lg },
  shortcut: { flexGrow: 1, maxWidth: '100%' },
});

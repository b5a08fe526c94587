import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { Row } from './layout';
import { RowWords } from './RowWords';
import { space, useColors } from './theme';

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({ title, detail, value, onChange, isDisabled }: Props): ReactNode {
  const colors = useColors();
  return (
    <Row gap="md" style={styles.row}>
      {/* The switch alone is a small target, so its words toggle it too. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <RowWords title={title} detail={detail} />
      </Pressable>
      <Switch
        aria-label={title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: colors.controlLine, true: colors.accent }}
        thumbColor="white"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg },
  words: { flex: 1, paddingVertical: space.md },
});

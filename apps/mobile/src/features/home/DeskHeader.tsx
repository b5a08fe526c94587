import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from '../../ui/Card';
import { MAX_TITLE_SCALE } from '../../ui/screens/StackScreen';
import { Text } from '../../ui/Text';
import { palettes, SchemeContext, space } from '../../ui/theme';
import { ThemedStatusBar } from '../../ui/ThemedStatusBar';
import { useProfile } from '../useProfile';
import { RefusedEditBanner } from './RefusedEditBanner';
import { SyncBanner } from './SyncBanner';

/** Home's header for a manager who does not drive, and so has no detection or scores to show. */
export function DeskHeader(): ReactNode {
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const { company } = useProfile();
  return (
    <>
      <View style={[styles.panel, { paddingTop: top + space.md }]}>
        <SchemeContext value="dark">
          {isFocused && <ThemedStatusBar />}
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {company.name}
          </Text>
        </SchemeContext>
      </View>
      <Divider />
      <RefusedEditBanner />
      <SyncBanner />
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    backgroundColor: palettes.dark.surface,
  },
});

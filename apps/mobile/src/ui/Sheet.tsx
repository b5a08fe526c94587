import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  useNativeGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { GuardedWindow, useIgnoreSecondTap } from './doubleTaps';
import { KEYBOARD_IN_LISTS } from './keyboardInLists';
import { Row } from './layout';
import { SLIDE } from './motion';
import { useExitOnUnmount } from './sheet/SheetExits';
import { SlidingPanel } from './sheet/SlidingPanel';
import { TypedFields } from './sheet/typedText';
import { useDragAway } from './sheet/useDragAway';
import { useSlide, type Slide } from './sheet/useSlide';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';
import { useAction } from './useAction';
import { useConfirm } from './useConfirm';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/**
 * A panel over the bottom of the screen, open for as long as it is mounted. It can be dragged away,
 * and asks before text that was typed in it is lost.
 */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const ignoreSecondTap = useIgnoreSecondTap();
  const [typedFields] = useState(() => new Set<string>());
  const [isLeaving, setIsLeaving] = useState(false);
  const slide = useSlide(isLeaving, () => {
    onClose();
    // It comes back up if its screen keeps it, as for an earlier step.
    setIsLeaving(false);
  });
  useExitOnUnmount(slide);
  useLayoutEffect(() => {
    ignoreSecondTap();
    return ignoreSecondTap;
  }, [ignoreSecondTap]);

  const { run: dismiss } = useAction(async () => {
    if (typedFields.size > 0) {
      slide.sunk.set(withTiming(0, SLIDE));
      if (!(await confirm(t('common.discard', { returnObjects: true })))) return;
    }
    Keyboard.dismiss();
    setIsLeaving(true);
  });

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={dismiss}>
      <GestureHandlerRootView style={[styles.window, isLeaving && styles.leaving]}>
        <GuardedWindow>
          <SlidingPanel slide={slide} onDismiss={dismiss}>
            <Header slide={slide} onDismiss={dismiss}>
              {title}
            </Header>
            <Body slide={slide} onDismiss={dismiss}>
              <TypedFields value={typedFields}>{children}</TypedFields>
            </Body>
          </SlidingPanel>
        </GuardedWindow>
      </GestureHandlerRootView>
    </Modal>
  );
}

interface PartProps {
  slide: Slide;
  onDismiss(): void;
  children: ReactNode;
}

function Header({ slide, onDismiss, children }: PartProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const drag = useDragAway(slide, onDismiss, { testID: 'sheet-header' });
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false}>
        <View style={styles.handle} />
        <Row spreads style={styles.titleBar}>
          <Text role="heading" variant="title">
            {children}
          </Text>
          <IconButton icon={X} label={t('common.close')} color="textSoft" onPress={onDismiss} />
        </Row>
      </View>
    </GestureDetector>
  );
}

/** A drag downwards scrolls it back to its top, and from there moves the whole sheet. */
function Body({ slide, onDismiss, children }: PartProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [isAtTop, setIsAtTop] = useState(true);
  const drag = useDragAway(slide, onDismiss, { testID: 'sheet-body', enabled: isAtTop });
  const dragOrScroll = useSimultaneousGestures(useNativeGesture(), drag);
  return (
    <GestureDetector gesture={dragOrScroll} touchAction={isAtTop ? 'pan-down' : 'pan-y'}>
      <ScrollView
        {...KEYBOARD_IN_LISTS}
        testID="sheet-body"
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
      >
        {children}
      </ScrollView>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1 },
  leaving: { pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.controlLine,
  },
  titleBar: { paddingBottom: space.sm, paddingLeft: space.lg, paddingRight: space.xs },
  content: { gap: space.lg, paddingHorizontal: space.lg },
}));

import X from 'lucide-react-native/icons/x';
import { use, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  useNativeGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsInFront } from './announcements';
import { IconButton } from './Button';
import { GuardedWindow, useIgnoreSecondTap } from './doubleTaps';
import { Row } from './layout';
import { CloseSheetThen } from './sheet/closers';
import { SlidingPanel } from './sheet/SlidingPanel';
import { useDragAway } from './sheet/useDragAway';
import { useSlide, type Slide } from './sheet/useSlide';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

interface Props {
  title: string;
  /** Each new step starts at its top, however far the last was scrolled. */
  step?: string;
  onClose(): void;
  children: ReactNode;
}

/**
 * A panel over the bottom of the screen, open for as long as it is mounted. It can be dragged away
 * with no question, so text is typed on a `FormScreen` and never here.
 */
export function Sheet({ title, step, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const [leaving, setLeaving] = useState<{ next?(): void } | null>(null);
  const slide = useSlide(leaving !== null, () => {
    onClose();
    leaving?.next?.();
  });
  const dismiss = (): void => setLeaving({});

  const ignoreSecondTap = useIgnoreSecondTap();
  useLayoutEffect(() => {
    ignoreSecondTap();
    return ignoreSecondTap;
  }, [ignoreSecondTap]);

  // Otherwise it would lie over the screen that a notification opens.
  const isInFront = use(IsInFront);
  useEffect(() => {
    if (!isInFront) onClose();
  }, [isInFront, onClose]);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={dismiss}>
      <GestureHandlerRootView style={[styles.window, leaving && styles.leaving]}>
        <GuardedWindow>
          <SlidingPanel slide={slide} onDismiss={dismiss}>
            <Header slide={slide} onDismiss={dismiss}>
              {title}
            </Header>
            <Body key={step} slide={slide} onDismiss={dismiss}>
              <CloseSheetThen value={(next) => setLeaving({ next })}>{children}</CloseSheetThen>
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

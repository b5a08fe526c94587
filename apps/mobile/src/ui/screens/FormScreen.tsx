import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useScreenServices } from '../screenServices';
import { useConfirm } from '../useConfirm';
import { StackScreen, type StackScreenProps } from './StackScreen';

interface Props extends StackScreenProps {
  hasChanges: boolean;
  /** Set it once the form is saved, or its subject deleted: the screen then closes with no question. */
  isDone: boolean;
}

/** A stacked screen that asks before typed changes are lost. */
export function FormScreen({ hasChanges, isDone, ...screen }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { haptics } = useScreenServices();

  usePreventRemove(hasChanges && !isDone, async ({ data }) => {
    if (await confirm(t('common.discard', { returnObjects: true })))
      navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (!isDone) return;
    haptics.play('success');
    navigation.goBack();
  }, [isDone, haptics, navigation]);

  return <StackScreen {...screen} />;
}

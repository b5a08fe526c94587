import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../replies';
import { useAccount } from '../../runtime/hooks';
import { Button } from '../../ui/Button';
import { useScreenServices } from '../../ui/screenServices';
import { useAction } from '../../ui/useAction';

interface Props {
  challenge: Challenge;
  variant: 'primary' | 'secondary';
}

export function JoinButton({ challenge: { id, title }, variant }: Props): ReactNode {
  const { t } = useTranslation();
  const { challenges } = useAccount();
  const { haptics } = useScreenServices();
  const join = useAction(() => challenges.join(id).then(() => haptics.play('success')));
  return (
    <Button
      label={t('challenges.join')}
      spokenLabel={t('challenges.spokenJoin', { title })}
      variant={variant}
      isBusy={join.isRunning}
      onPress={join.run}
    />
  );
}

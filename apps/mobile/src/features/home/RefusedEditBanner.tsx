import { MAX_VEHICLES } from '@fleet/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeRefusedEdits } from '../../data/queries';
import { useAccount } from '../../runtime/hooks';
import { Banner } from '../../ui/Banner';
import { useAction } from '../../ui/useAction';
import { useLocalQuery } from '../../ui/useLocalQuery';

/** Tells of the changes that the server turned down, one at a time. */
export function RefusedEditBanner(): ReactNode {
  const { t } = useTranslation();
  const dismiss = useAction(useAccount().dismissRefusedEdit);
  const refused = useLocalQuery(observeRefusedEdits)?.at(0);
  if (!refused) return null;

  const causes: Partial<Record<string, string>> = {
    vehicle_limit: t('home.refused.vehicleLimit', { max: MAX_VEHICLES }),
    name_taken: t('refusals.nameTaken'),
  };
  const message = causes[refused.errorCode] ?? t(`home.refused.${refused.edit.type}`);
  return (
    <Banner
      isStrip
      icon={CircleAlert}
      tone="poor"
      message={message}
      action={{ label: t('home.refused.dismiss'), onPress: () => dismiss.run(refused.id) }}
    />
  );
}

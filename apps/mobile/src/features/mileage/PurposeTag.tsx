import type { Purpose } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../ui/Tag';
import { PURPOSE_LOOK } from './purposeLook';

export function PurposeTag({ purpose }: { purpose?: Purpose | null }): ReactNode {
  const { t } = useTranslation();
  if (!purpose) return <Tag label={t('mileage.purpose.unsorted')} tone="fair" />;
  return <Tag label={t(`mileage.purpose.${purpose}`)} {...PURPOSE_LOOK[purpose]} />;
}

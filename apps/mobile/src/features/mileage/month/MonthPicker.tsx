import { addMonths, CLAIMABLE_PAST_MONTHS, monthOf, type Month } from '@fleet/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatusAnnouncement } from '../../../ui/announcements';
import { IconButton } from '../../../ui/Button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';

export function MonthPicker({
  month,
  onPick,
}: {
  month: Month;
  onPick(month: Month): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = monthOf(format.today);
  useStatusAnnouncement(format.month(month));
  return (
    <Row spreads>
      <IconButton
        icon={ChevronLeft}
        label={t('mileage.month.earlier')}
        isDisabled={month <= addMonths(thisMonth, -CLAIMABLE_PAST_MONTHS)}
        onPress={() => onPick(addMonths(month, -1))}
      />
      <Text role="heading" variant="headline" isCentered>
        {format.month(month)}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('mileage.month.later')}
        isDisabled={month >= thisMonth}
        onPress={() => onPick(addMonths(month, 1))}
      />
    </Row>
  );
}

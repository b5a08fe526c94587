import { distanceUnitFor, UNIT_SETTINGS, type UnitSetting } from '@fleet/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useRuntime } from '../../runtime/hooks';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { SheetChoice } from '../../ui/sheet/closers';
import { useAction } from '../../ui/useAction';

export function UnitSettings({ units }: { units: UnitSetting }): ReactNode {
  const { t } = useTranslation();
  const words = t('profile.units', { returnObjects: true });
  const { edit } = useAccount();
  const { phone } = useRuntime().services;
  const [isChoosing, setIsChoosing] = useState(false);
  const choose = useAction((chosen: UnitSetting) =>
    edit({ type: 'changeProfile', changes: { units: chosen } }),
  );

  const byRegion = t('profile.units.byRegion', {
    unit: words.setting[distanceUnitFor('automatic', phone.region())],
  });
  const options = UNIT_SETTINGS.map((value) => ({
    value,
    label: words.setting[value],
    detail: value === 'automatic' ? byRegion : undefined,
  }));
  return (
    <Section title={words.section} footnote={words.language}>
      <ListCard>
        <ListRow
          title={words.title}
          detail={units === 'automatic' ? byRegion : words.setting[units]}
          onPress={() => setIsChoosing(true)}
        />
      </ListCard>
      {isChoosing && (
        <Sheet title={words.title} onClose={() => setIsChoosing(false)}>
          <SheetChoice options={options} value={units} onChange={choose.run} />
        </Sheet>
      )}
    </Section>
  );
}

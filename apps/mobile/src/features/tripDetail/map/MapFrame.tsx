import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useCallback, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { useRuntime } from '../../../runtime/hooks';
import { Banner } from '../../../ui/Banner';
import { useColors } from '../../../ui/theme';

interface Props {
  hasRoute: boolean;
  style: ViewStyle;
  children(onFail: () => void): ReactNode;
}

/** The room for a map. If it fails in any way, the rest of the screen carries on without it. */
export function MapFrame({ hasRoute, style, children }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { monitoring } = useRuntime().services;
  const [hasFailed, setHasFailed] = useState(false);
  const fail = useCallback(() => setHasFailed(true), []);

  function reportAndFail(error: unknown): void {
    monitoring.report(error, { area: 'screen' });
    fail();
  }

  if (!hasRoute) return <Banner isStrip icon={MapPinOff} message={t('tripDetail.map.noRoute')} />;
  if (hasFailed) {
    const action = { label: t('common.tryAgain'), onPress: () => setHasFailed(false) };
    return <Banner isStrip icon={MapPinOff} message={t('tripDetail.map.failed')} action={action} />;
  }
  return (
    <View style={[style, { backgroundColor: colors.fill }]}>
      <ErrorBoundary fallback={null} onError={reportAndFail}>
        {children(fail)}
      </ErrorBoundary>
    </View>
  );
}

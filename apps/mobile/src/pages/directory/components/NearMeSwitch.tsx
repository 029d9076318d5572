import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';
import { SwitchRow } from '@/components/SwitchRow';
import { TextButton } from '@/components/TextButton';

import type { PlaceOrder } from '../business/usePlaceOrder';

export function NearMeSwitch({ order }: { order: PlaceOrder }) {
  const { t } = useTranslation('directory');
  const { by, isNearMe, setNearMe, openLocationSettings } = order;
  const isRefused = by === 'refused';
  return (
    <>
      <SwitchRow
        label={t('nearMe')}
        hint={t(`order.${isRefused ? 'name' : by}`)}
        value={isNearMe}
        onChange={setNearMe}
      />
      {isRefused && <Callout tone="warning" message={t('refused')} />}
      {isRefused && openLocationSettings && (
        <TextButton label={t('openSettings')} onPress={() => openLocationSettings()} />
      )}
    </>
  );
}

import { Screen } from '@/components/Screen';
import { i18n } from '@/lib/i18n';

export default function Tab() {
  return <Screen title={i18n.t('tabs.events')}>{null}</Screen>;
}

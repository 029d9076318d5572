import { useTranslation } from 'react-i18next';

import { Heading } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Pill, PillRow } from '@/components/Pill';
import { Row } from '@/components/Stacks';
import { TextButton } from '@/components/TextButton';

type Props = { recent: string[]; onPick: (words: string) => void; onClear: () => void };

export function RecentSearches({ recent, onPick, onClear }: Props) {
  const { t } = useTranslation(['board', 'common']);
  return (
    <Card style={{ paddingTop: 6, gap: 0 }}>
      <Row spread wrap>
        <Heading>{t('recent')}</Heading>
        <TextButton label={t('common:clearAll')} onPress={onClear} />
      </Row>
      <PillRow wrap>
        {recent.map((words) => (
          <Pill key={words} role="button" icon="time-outline" label={words} onPress={() => onPick(words)} />
        ))}
      </PillRow>
    </Card>
  );
}

import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';

import { AdListCard } from '@/components/ads/AdListCard';
import { FloatingButton } from '@/components/FloatingButton';
import { IconButton } from '@/components/IconButton';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Column, Row } from '@/components/Stacks';
import { useAdHearts } from '@/hooks/ads/useAdHearts';
import { useCity, useFormat } from '@/hooks/useCity';
import { scopeLabel } from '@/lib/ads/search-chips';
import { pageItems } from '@/lib/api/paging';

import { emptyBoard, startPosting } from '../business/empty-board';
import { useBoard } from '../business/useBoard';
import { useSearchWords } from '../business/useSearchWords';
import { useSuggestions } from '../business/useSuggestions';
import { BoardShortcuts } from '../components/BoardShortcuts';
import { CategoryPills } from '../components/CategoryPills';
import { FilterSheet } from '../components/FilterSheet';
import { ResultsHeader } from '../components/ResultsHeader';
import { SearchHelp } from '../components/SearchHelp';
import { SortSheet } from '../components/SortSheet';

export function ClassifiedsView() {
  const { t } = useTranslation('board');
  const hearts = useAdHearts();
  const city = useCity();
  const format = useFormat();
  const board = useBoard();
  const words = useSearchWords(board);
  const suggestions = useSuggestions(words);
  const scope = scopeLabel(board.scope);

  const toolbar = (
    <>
      <Row>
        <Column grow>
          <SearchField
            placeholder={scope ? t('searchIn', { scope }) : t('search')}
            value={words.text}
            onChangeText={words.type}
            onFocus={words.startHelping}
            onSubmitEditing={() => words.submit()}
          />
        </Column>
        <IconButton
          icon="options-outline"
          label={t('filters.title')}
          count={board.chips.length}
          disabled={!city}
          onPress={() => board.setSheet('filters')}
          style={{ width: 48, height: 48 }}
        />
      </Row>
      <CategoryPills search={board.search} counts={board.firstPage} onChange={board.setSearch} />
    </>
  );

  return (
    <Screen title={t('title')} actions={<BoardShortcuts />} toolbar={toolbar}>
      <QueryList
        key={board.query}
        query={board.ads}
        items={(data) => pageItems(data)}
        renderItem={(ad) => <AdListCard ad={ad} hearts={hearts} onOpen={words.rememberApplied} />}
        header={
          <>
            <SearchHelp words={words} suggestions={suggestions} />
            <ResultsHeader board={board} />
          </>
        }
        empty={emptyBoard(board, format)}
        maxAgeMs={board.maxAgeMs}
      />
      <FloatingButton label={t('post')} onPress={startPosting} />
      <Suspense>{board.sheet === 'filters' && city && <FilterSheet board={board} city={city} />}</Suspense>
      {board.sheet === 'sort' && <SortSheet board={board} />}
    </Screen>
  );
}

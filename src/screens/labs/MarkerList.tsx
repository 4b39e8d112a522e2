import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Input } from '../../components/forms/Input';
import { VirtualList } from '../../components/lists/VirtualList';
import { listLatestLabResults } from '../../database/labsRepository';
import { searchMarkers } from '../../domain/labs/markerNames';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { LabDisclaimer } from './LabDisclaimer';
import { MarkerCard } from './MarkerCard';
import { NoLabResults } from './NoLabResults';

/** A shorter list is quicker to scroll than to search. */
const MIN_SEARCHABLE_COUNT = 7;

/** The latest result of every marker. */
export function MarkerList(): ReactElement {
  const latestResults = useJournalQuery(listLatestLabResults);
  const [searchText, setSearchText] = useState('');
  const results = searchMarkers(latestResults, searchText);
  const isSearchable = latestResults.length >= MIN_SEARCHABLE_COUNT || searchText !== '';
  return (
    <VirtualList
      items={results}
      getKey={(result) => result.nameKey}
      renderItem={(result) => <MarkerCard result={result} />}
      header={
        isSearchable ? (
          <Input
            aria-label="Search markers"
            placeholder="Search markers"
            icon="search"
            autoCorrect={false}
            value={searchText}
            onChangeText={setSearchText}
          />
        ) : undefined
      }
      footer={results.length > 0 ? <LabDisclaimer /> : undefined}
      emptyState={
        latestResults.length === 0 ? (
          <NoLabResults />
        ) : (
          <EmptyState
            icon="search"
            title="No marker found"
            message="None of your markers has that name."
            action={{ label: 'Clear search', onPress: () => setSearchText('') }}
          />
        )
      }
    />
  );
}

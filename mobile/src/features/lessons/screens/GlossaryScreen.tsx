import { MAX_LESSON_QUERY_LENGTH, type GlossaryEntry } from '@keelson/core/api/lessons';
import { filterTerms } from '@keelson/core/lessons/glossary';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/fields/SearchField';
import { Column } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { Skeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { NoMatchView } from '../components/NoMatchView';
import { TermRow } from '../components/TermRow';
import { useGlossary } from '../hooks/useLessons';

type GlossaryListProps = {
  glossary: readonly GlossaryEntry[];
  query: string;
  onRefresh: () => Promise<unknown>;
};

const SKELETON_ROW_COUNT = 8;
const NUMERIC_INITIAL = '0–9';

export function GlossaryScreen(): ReactElement {
  const glossaryQuery = useGlossary();
  const [searchText, setSearchText] = useState('');

  return (
    <Screen variant="fixed" header={<StackHeader title="Glossary" />}>
      <View style={styles.search}>
        <SearchField
          placeholder="Search terms"
          maxLength={MAX_LESSON_QUERY_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <QueryView query={glossaryQuery} hasGutter skeleton={<GlossarySkeleton />}>
        {(glossary) => (
          <GlossaryList
            glossary={glossary}
            query={searchText.trim()}
            onRefresh={glossaryQuery.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function GlossaryList({ glossary, query, onRefresh }: GlossaryListProps): ReactElement {
  const entries = query ? filterTerms(glossary, query) : moveNumericTermsLast(glossary);
  return (
    <ScreenList
      // A new search starts at the top of its results.
      key={query}
      data={entries}
      keyExtractor={({ term }) => term}
      renderItem={({ item, index }) => {
        const startsSection = !query && getInitial(item) !== getInitial(entries[index - 1]);
        return (
          <View>
            {startsSection && (
              <Text role="heading" variant="heading" color="primary" style={styles.initial}>
                {getInitial(item)}
              </Text>
            )}
            <TermRow entry={item} hasDivider={index > 0 && !startsSection} />
          </View>
        );
      }}
      ListEmptyComponent={<NoMatchView question={`What does ${query} mean?`} />}
      onRefresh={onRefresh}
    />
  );
}

function GlossarySkeleton(): ReactElement {
  return (
    <Column gap="xl" style={styles.initial}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Column key={index} gap="sm">
          <Skeleton width="40%" height={16} />
          <Skeleton height={12} />
        </Column>
      ))}
    </Column>
  );
}

function moveNumericTermsLast(glossary: readonly GlossaryEntry[]): GlossaryEntry[] {
  return [
    ...glossary.filter((entry) => getInitial(entry) !== NUMERIC_INITIAL),
    ...glossary.filter((entry) => getInitial(entry) === NUMERIC_INITIAL),
  ];
}

function getInitial(entry: GlossaryEntry | undefined): string | undefined {
  return entry?.term
    .charAt(0)
    .toUpperCase()
    .replace(/[^A-Z]/, NUMERIC_INITIAL);
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  initial: { marginTop: spacing.md },
});

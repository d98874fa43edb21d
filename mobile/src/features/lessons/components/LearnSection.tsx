import { MAX_LESSON_QUERY_LENGTH } from '@keelson/core/api/lessons';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SearchField } from '@/components/fields/SearchField';
import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';

import { LearnOverview } from './LearnOverview';
import { LearnSearchResults } from './LearnSearchResults';

export function LearnSection(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  return (
    <Column>
      <Row>
        <Column flex={1}>
          <SearchField
            placeholder="Search lessons and terms"
            maxLength={MAX_LESSON_QUERY_LENGTH}
            value={searchText}
            onChangeText={setSearchText}
          />
        </Column>
        <IconButton
          icon="glossary"
          color="primary"
          label="Glossary"
          onPress={() => router.push('/glossary')}
        />
      </Row>
      {query ? <LearnSearchResults query={query} /> : <LearnOverview />}
    </Column>
  );
}

import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Explanation } from '../../components/explanations/Explanation';
import {
  GLOSSARY,
  GLOSSARY_GROUPS,
  TERM_IDS,
  type TermId,
} from '../../components/explanations/glossary';
import { SearchField } from '../../components/form/SearchField';
import { LinkRow } from '../../components/list/LinkRow';
import { ListSection } from '../../components/list/ListSection';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useSheet } from '../../components/sheet/SheetProvider';
import { StatusView } from '../../components/StatusView';
import { formatCount } from '../../format/text';
import type { StackScreenProps } from '../../navigation/routes';
import { searchGlossary } from './searchGlossary';

interface TermSectionProps {
  title: string;
  termIds: readonly TermId[];
}

function TermSection({ title, termIds }: TermSectionProps): ReactNode {
  const { openSheet } = useSheet();
  return (
    <ListSection title={title}>
      {termIds.map((termId) => {
        const entry = GLOSSARY[termId];
        return (
          <LinkRow
            key={termId}
            title={entry.title}
            subtitle={entry.subtitle}
            onPress={() =>
              openSheet({ title: entry.title, content: <Explanation termId={termId} /> })
            }
          />
        );
      })}
    </ListSection>
  );
}

function TermGroups(): ReactNode {
  return GLOSSARY_GROUPS.map((group) => (
    <TermSection
      key={group}
      title={group}
      termIds={TERM_IDS.filter((termId) => GLOSSARY[termId].group === group)}
    />
  ));
}

interface SearchResultsProps {
  query: string;
  onClearQuery: () => void;
}

function SearchResults({ query, onClearQuery }: SearchResultsProps): ReactNode {
  const termIds = searchGlossary(query);
  if (termIds.length > 0) {
    return <TermSection title={formatCount(termIds.length, 'result')} termIds={termIds} />;
  }
  return (
    <StatusView
      icon={SearchX}
      tone="neutral"
      title={`No term matches “${query}”`}
      message="Check the spelling, or try a word from the chart, such as Kijun or RSI."
    >
      <Button label="Show all terms" variant="secondary" onPress={onClearQuery} />
    </StatusView>
  );
}

export function GlossaryScreen({ navigation }: StackScreenProps<'Glossary'>): ReactNode {
  const [text, setText] = useState('');
  const query = text.trim();
  return (
    <ScrollScreen header={<ScreenHeader title="Glossary" onBack={() => navigation.goBack()} />}>
      <SearchField
        label="Search the glossary"
        placeholder="Kijun, RSI or overbought"
        value={text}
        onChangeText={setText}
      />
      {query === '' ? (
        <TermGroups />
      ) : (
        <SearchResults query={query} onClearQuery={() => setText('')} />
      )}
    </ScrollScreen>
  );
}

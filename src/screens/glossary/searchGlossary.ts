import {
  GLOSSARY,
  TERM_IDS,
  type GlossaryEntry,
  type TermId,
} from '../../components/explanations/glossary';

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[^\s.,:;?!()/"“”-]+/g) ?? [];
}

/**
 * Returns the terms in which every word of `query` starts a word: first those that match by title,
 * then by another name, then anywhere in their text. An empty query returns every term.
 */
export function searchGlossary(query: string): TermId[] {
  const queryWords = splitWords(query);

  function findTerms(getTexts: (entry: GlossaryEntry) => string[]): TermId[] {
    return TERM_IDS.filter((termId) => {
      const words = getTexts(GLOSSARY[termId]).flatMap(splitWords);
      return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
    });
  }

  return [
    ...new Set([
      ...findTerms(({ title }) => [title]),
      ...findTerms(({ title, aliases, group }) => [title, ...aliases, group]),
      ...findTerms(({ subtitle, explanation, calculation }) => [
        subtitle,
        explanation,
        ...calculation,
      ]),
    ]),
  ];
}

import EmptyState from './EmptyState';

export default function NoMatch({ search }) {
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title="No results"
      message={`Nothing matches “${search.trim()}”. Check the spelling, or try fewer words.`}
    />
  );
}

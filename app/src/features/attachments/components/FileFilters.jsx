import { ATTACHMENT_KINDS, KIND_LABELS } from '@zonebook/domain/attachments';
import { isManager } from '@zonebook/domain/roles';
import { useState } from 'react';
import Chip from '../../../components/Chip';
import ChipStrip from '../../../components/ChipStrip';
import SearchField from '../../../components/fields/SearchField';
import IconButton from '../../../components/IconButton';
import { useMember } from '../../auth/hooks/useSession';

/** `shelf` is "all", a kind, or "withdrawn". */
export default function FileFilters({ shelf, counts, searchField, onChoose }) {
  const member = useMember();
  const [isSearching, setIsSearching] = useState(false);

  const chip = (value, title, count) => (
    <Chip
      key={value}
      title={title}
      count={count}
      selected={shelf === value}
      onPress={() => onChoose(value)}
    />
  );
  const total = Object.values(counts).reduce((sum, count) => sum + count);
  const kinds = ATTACHMENT_KINDS.filter(
    kind => counts[kind] > 0 || kind === shelf,
  );

  if (total === 0 && !isManager(member)) return null;

  function toggleSearch() {
    searchField.onChange('');
    setIsSearching(!isSearching);
  }

  return (
    <>
      <ChipStrip>
        <IconButton
          icon={isSearching ? 'close' : 'search-outline'}
          label={isSearching ? 'Stop searching' : 'Find a file'}
          onPress={toggleSearch}
        />
        {chip('all', 'All', total)}
        {kinds.map(kind => chip(kind, KIND_LABELS[kind].many, counts[kind]))}
        {isManager(member) && chip('withdrawn', 'Withdrawn')}
      </ChipStrip>
      {isSearching && (
        <SearchField {...searchField} label="File name or caption" autoFocus />
      )}
    </>
  );
}

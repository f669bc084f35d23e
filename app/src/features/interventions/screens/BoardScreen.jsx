import { useState } from 'react';
import EmptyState from '../../../components/EmptyState';
import List from '../../../components/List';
import OfflineBanner from '../../../components/OfflineBanner';
import useClock from '../../auth/hooks/useClock';
import { EVERYONE } from '../../planning/components/TechnicianPicker';
import { useBoardInfiniteQuery } from '../api/interventionsApi';
import BoardCard from '../components/BoardCard';
import BoardFilters from '../components/BoardFilters';
import { ANY_DATE } from '../periods';

const NO_FILTER = { status: undefined, period: ANY_DATE, technician: EVERYONE };

export default function BoardScreen() {
  const clock = useClock();
  const [filter, setFilter] = useState({ ...NO_FILTER, status: 'completed' });

  const { status, period, technician } = filter;
  const query = useBoardInfiniteQuery({
    status,
    from: period.from,
    to: period.to,
    technicianId: technician.id,
  });
  const isFiltered = Boolean(status || period.from || technician.id);

  return (
    <List
      query={query}
      banner={<OfflineBanner needsConnection />}
      header={
        <BoardFilters
          filter={filter}
          counts={query.data?.pages[0].counts}
          onChange={changes => setFilter({ ...filter, ...changes })}
        />
      }
      renderItem={job => <BoardCard job={job} clock={clock} />}
      empty={
        <EmptyState
          icon="receipt-outline"
          title={
            status === 'completed' ? 'Nothing to invoice' : 'No interventions'
          }
          message={
            isFiltered
              ? 'No intervention matches these filters.'
              : 'Interventions show here as managers plan them.'
          }
          action={
            isFiltered && {
              title: 'Show all interventions',
              look: 'quiet',
              onPress: () => setFilter(NO_FILTER),
            }
          }
        />
      }
    />
  );
}

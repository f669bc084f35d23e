import { mondayOf } from '@zonebook/domain/time';
import { useMemo } from 'react';
import { usePlanningQuery, useTechniciansQuery } from '../api/planningApi';
import { dayColumns, weekColumns } from '../columns';

const NO_JOBS = [];

/** The `columns` and `jobs` of a day, or of one technician's week. `waitingFor` is a query with no data. */
export default function usePlanningView({ span, day, technician: chosen }) {
  const team = useTechniciansQuery();
  const technicians = useMemo(
    () => team.data?.items.filter(({ active }) => active) ?? [],
    [team.data],
  );
  const technician = chosen ?? technicians[0];

  const isWeek = span === 'week' && Boolean(technician);
  const query = usePlanningQuery(
    isWeek
      ? { from: mondayOf(day), days: 7, technicianId: technician.id }
      : { from: day },
  );
  const jobs = query.currentData?.items ?? NO_JOBS;

  const columns = useMemo(
    () =>
      isWeek
        ? weekColumns(day, technician)
        : dayColumns(day, technicians, jobs),
    [isWeek, day, technician, technicians, jobs],
  );

  // The grid stays, with its scroll position, while another day loads.
  const waitingFor = [team, query].find(
    each => !each.currentData && (each.error || !each.data),
  );

  return {
    columns,
    jobs,
    technician,
    isWeek,
    waitingFor,
    isLoading: !query.currentData,
    refetch: query.refetch,
  };
}

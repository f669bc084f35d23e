import { formatDay } from '@zonebook/domain/time';
import { countOf } from '@zonebook/domain/words';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import Column from '../../../components/Column';
import EmptyState from '../../../components/EmptyState';
import HeaderContent from '../../../components/HeaderContent';
import Heading from '../../../components/Heading';
import Hint from '../../../components/Hint';
import IconButton from '../../../components/IconButton';
import List from '../../../components/List';
import { useRuntime } from '../../../runtime/useRuntime';
import useClock from '../../auth/hooks/useClock';
import DutyButton from '../../team/components/DutyButton';
import { selectUnsent } from '../../uploads/queueSlice';
import { arrangeSchedule } from '../arrangeSchedule';
import LeadJob from '../components/LeadJob';
import ScheduleCard from '../components/ScheduleCard';
import { selectMyJobs } from '../myJobs';

export default function MyScheduleScreen({ navigation }) {
  const { device, refresh } = useRuntime();
  const clock = useClock();
  const { snapshot, syncedAt, error } = useSelector(state => state.sync);
  const refusedCount = useSelector(
    state => selectUnsent(state).filter(item => item.state === 'failed').length,
  );
  const { lead, rows } = arrangeSchedule(useSelector(selectMyJobs), clock);

  useEffect(() => {
    device.push.ask();
  }, [device]);

  const renderRow = ({ job, heading }) => (
    <Column>
      {heading && <Heading title={heading} />}
      <ScheduleCard
        job={job}
        clock={clock}
        onPress={() => navigation.navigate('Intervention', { id: job.id })}
      />
    </Column>
  );

  return (
    <>
      <HeaderContent eyebrow={formatDay(clock.today, 'EEEE d MMMM')}>
        <DutyButton />
        <IconButton
          icon="search-outline"
          label="Search my sites"
          onPress={() => navigation.navigate('FindSite', {})}
        />
      </HeaderContent>
      <List
        query={{ error, refetch: refresh }}
        items={snapshot && rows}
        renderItem={renderRow}
        empty={
          lead ? null : (
            <EmptyState
              icon="calendar-outline"
              title="Nothing planned"
              message="New jobs show here as your manager plans them. Pull down to check."
            />
          )
        }
        header={
          <>
            <Banner
              message={
                refusedCount > 0 &&
                `${countOf(refusedCount, 'item')} could not be sent`
              }
              action={{
                title: 'Review',
                onPress: () => navigation.navigate('Uploads'),
              }}
            />
            {lead && <LeadJob job={lead} />}
            {syncedAt && <Hint center>Synced {clock.ago(syncedAt)}</Hint>}
          </>
        }
      />
    </>
  );
}

import { formatDay } from '@zonebook/domain/time';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import Column from '../../../components/Column';
import EmptyState from '../../../components/EmptyState';
import HeaderContent from '../../../components/HeaderContent';
import Heading from '../../../components/Heading';
import Hint from '../../../components/Hint';
import IconButton from '../../../components/IconButton';
import LeadCard from '../../../components/LeadCard';
import List from '../../../components/List';
import { useRuntime } from '../../../runtime/useRuntime';
import useClock from '../../auth/hooks/useClock';
import DutyButton from '../../team/components/DutyButton';
import RefusedBanner from '../../uploads/components/RefusedBanner';
import { arrangeSchedule } from '../arrangeSchedule';
import LeadJob from '../components/LeadJob';
import ScheduleCard from '../components/ScheduleCard';
import StrandedDrafts from '../components/StrandedDrafts';
import { selectMyJobs } from '../myJobs';

export default function MyScheduleScreen({ navigation }) {
  const { device, refresh } = useRuntime();
  const clock = useClock();
  const { snapshot, syncedAt, error } = useSelector(state => state.sync);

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
            <RefusedBanner onReview={() => navigation.navigate('Uploads')} />
            <StrandedDrafts />
            {lead && <LeadJob job={lead} />}
            {!lead && rows.length > 0 && (
              <LeadCard
                eyebrow="Next"
                title="Nothing else planned"
                detail="New jobs show here as your manager plans them."
              />
            )}
            {syncedAt && <Hint center>Synced {clock.ago(syncedAt)}</Hint>}
          </>
        }
      />
    </>
  );
}

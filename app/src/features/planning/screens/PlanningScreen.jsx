import {
  formatDay,
  instantAt,
  minutesOfDay,
  weekOf,
} from '@zonebook/domain/time';
import { useCallback, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import AddButton from '../../../components/AddButton';
import Chip from '../../../components/Chip';
import Column from '../../../components/Column';
import HeaderContent from '../../../components/HeaderContent';
import OfflineBanner from '../../../components/OfflineBanner';
import Pending from '../../../components/Pending';
import Row from '../../../components/Row';
import Segmented from '../../../components/Segmented';
import { useSheet } from '../../../components/SheetHost';
import { GUTTER } from '../../../theme/metrics';
import useClock from '../../auth/hooks/useClock';
import AlertBanners from '../components/AlertBanners';
import NoTechnicians from '../components/NoTechnicians';
import PlanningGrid from '../components/PlanningGrid';
import TechnicianPicker from '../components/TechnicianPicker';
import WeekStrip from '../components/WeekStrip';
import useMoveJob from '../hooks/useMoveJob';
import usePlanningView from '../hooks/usePlanningView';

const SPANS = { day: 'Day', week: 'Week' };
const MORNING = 9 * 60;

export default function PlanningScreen({ navigation }) {
  const { now, today, timeZone } = useClock();
  const openSheet = useSheet();
  const moveJob = useMoveJob();
  const [view, setView] = useState({
    span: 'day',
    day: today,
    technician: null,
  });
  const { columns, jobs, technician, isWeek, waitingFor, isLoading, refetch } =
    usePlanningView(view);

  const show = changes => setView({ ...view, ...changes });
  const openJob = useCallback(
    job => navigation.navigate('Intervention', { id: job.id }),
    [navigation],
  );

  const planAt = ({ day, technicianId }, minutes) =>
    navigation.navigate('InterventionForm', {
      technicianId,
      start: instantAt(day, minutes, timeZone).toISOString(),
    });

  function planOnShownDay() {
    const nextHour = (Math.floor(minutesOfDay(now, timeZone) / 60) + 1) * 60;

    planAt(
      { day: view.day, technicianId: isWeek ? technician.id : undefined },
      view.day === today ? nextHour : MORNING,
    );
  }

  const switchSpan = ({ day, technicianId: id, technicianName: name }) =>
    show({ span: isWeek ? 'day' : 'week', day, technician: { id, name } });

  async function chooseTechnician() {
    const chosen = await openSheet(TechnicianPicker, {
      title: 'Whose week?',
      tall: true,
    });
    if (chosen) show({ technician: chosen });
  }

  function renderGrid() {
    if (waitingFor) {
      return (
        <Column grow style={styles.inset}>
          <Pending query={waitingFor} />
        </Column>
      );
    }
    if (columns.length === 0) return <NoTechnicians />;

    return (
      <>
        <PlanningGrid
          key={view.span}
          columns={columns}
          jobs={jobs}
          timeZone={timeZone}
          page={!isLoading && `${view.day} ${technician?.id}`}
          firstColumn={isWeek ? weekOf(view.day).indexOf(view.day) : undefined}
          onOpen={openJob}
          onPressHead={switchSpan}
          onTapSlot={planAt}
          onDrop={(...drop) => moveJob(...drop).then(() => refetch())}
        />
        {isLoading && (
          <ActivityIndicator
            aria-label="Loading"
            size="large"
            style={styles.loading}
          />
        )}
        <AddButton label="Plan an intervention" onPress={planOnShownDay} />
      </>
    );
  }

  return (
    <>
      <HeaderContent eyebrow={formatDay(view.day, 'MMMM yyyy')}>
        <Segmented
          options={SPANS}
          value={view.span}
          onChange={span => show({ span })}
          style={styles.spans}
        />
      </HeaderContent>
      <Column gap={8} style={styles.inset}>
        <WeekStrip
          day={view.day}
          today={today}
          showsDays={!isWeek}
          onChange={day => show({ day })}
        />
        {isWeek && (
          <Row>
            <Chip
              opensMenu
              selected
              title={technician.name}
              label={`Technician: ${technician.name}`}
              onPress={chooseTechnician}
            />
          </Row>
        )}
        <OfflineBanner needsConnection />
        <AlertBanners />
      </Column>
      {renderGrid()}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTER, paddingBottom: 10 },
  spans: { width: 132 },
  loading: { position: 'absolute', top: '55%', alignSelf: 'center' },
});

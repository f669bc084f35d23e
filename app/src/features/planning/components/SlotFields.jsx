import { DURATION_MINUTES } from '@zonebook/domain/limits';
import {
  dayOf,
  endOf,
  formatTime,
  instantAt,
  minutesOfDay,
} from '@zonebook/domain/time';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Column from '../../../components/Column';
import DaySelect from '../../../components/fields/DaySelect';
import DurationPicker from '../../../components/fields/DurationPicker';
import Labelled from '../../../components/fields/Labelled';
import Select from '../../../components/fields/Select';
import TimeSelect from '../../../components/fields/TimeSelect';
import { itemsOf } from '../../../components/List';
import Row from '../../../components/Row';
import { useSheet } from '../../../components/SheetHost';
import { useCompany } from '../../auth/hooks/useSession';
import { useTechniciansQuery } from '../api/planningApi';
import { SNAP_MINUTES } from '../geometry';
import TechnicianPicker from './TechnicianPicker';

const USUAL_DURATIONS = [120, 240, 480];

/** Who goes, when, and for how long. */
export default function SlotFields({ form }) {
  const { timeZone } = useCompany();
  const { fontScale } = useWindowDimensions();
  const openSheet = useSheet();
  const [technicianId, start, durationMin] = useWatch({
    control: form.control,
    name: ['technicianId', 'start', 'durationMin'],
  });
  const technician = itemsOf(useTechniciansQuery())?.find(
    ({ id }) => id === technicianId,
  );

  const [day, minutes] = [
    dayOf(start, timeZone),
    minutesOfDay(start, timeZone),
  ];
  const setStart = (...local) =>
    form.change('start', instantAt(...local, timeZone).toISOString());

  async function chooseTechnician() {
    const chosen = await openSheet(TechnicianPicker, {
      title: 'Choose a technician',
      tall: true,
    });
    if (chosen) form.change('technicianId', chosen.id);
  }

  return (
    <>
      <Select
        label="Technician"
        icon="person-outline"
        placeholder="Choose a technician"
        text={technician?.name}
        error={form.errors.technicianId?.message}
        onPress={chooseTechnician}
      />
      <Row align="flex-start" wrap>
        <Column style={[styles.field, { flexBasis: 188 * fontScale }]}>
          <DaySelect
            label="Date"
            value={day}
            error={form.errors.start?.message}
            onChange={picked => setStart(picked, minutes)}
          />
        </Column>
        <Column style={[styles.field, { flexBasis: 124 * fontScale }]}>
          <TimeSelect
            label="Start"
            value={minutes}
            onChange={picked => setStart(day, picked)}
          />
        </Column>
      </Row>
      <Labelled
        label="Duration"
        hint={`Ends at ${formatTime(endOf({ start, durationMin }), timeZone)}.`}
      >
        <DurationPicker
          value={durationMin}
          {...DURATION_MINUTES}
          step={SNAP_MINUTES}
          usual={USUAL_DURATIONS}
          onChange={duration => form.change('durationMin', duration)}
        />
      </Labelled>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
});

import {
  INTERVENTION_TYPE_LABELS,
  interventionSchema,
} from '@zonebook/domain/interventions';
import { systemName } from '@zonebook/domain/systems';
import { instantAt, shiftDay } from '@zonebook/domain/time';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import ChoiceField from '../../../components/fields/ChoiceField';
import TextField from '../../../components/fields/TextField';
import useSchemaForm from '../../../components/fields/useSchemaForm';
import FormScreen from '../../../components/FormScreen';
import HeaderContent from '../../../components/HeaderContent';
import Hint from '../../../components/Hint';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { useDevice } from '../../../runtime/useRuntime';
import useClock from '../../auth/hooks/useClock';
import { useSiteQuery } from '../../sites/api/sitesApi';
import {
  useChangeInterventionMutation,
  usePlanInterventionMutation,
} from '../api/planningApi';
import PlaceFields from '../components/PlaceFields';
import SlotFields from '../components/SlotFields';
import { describeMove } from '../describeMove';
import useOverlapQuestion from '../hooks/useOverlapQuestion';

/** Edits `job`, or plans a new one from whichever of its fields the params already hold. */
export default function InterventionFormScreen({ navigation, route }) {
  const { job, ...known } = route.params;
  const { now, today, timeZone } = useClock();
  const saveAsking = useOverlapQuestion();
  const [newId] = useState(useDevice().newId);
  const [planIntervention] = usePlanInterventionMutation();
  const [changeIntervention] = useChangeInterventionMutation();

  const blank = {
    id: newId,
    siteId: '',
    systemId: '',
    technicianId: '',
    type: 'maintenance',
    start: instantAt(shiftDay(today, 1), 9 * 60, timeZone).toISOString(),
    durationMin: 60,
    notes: '',
  };

  const form = useSchemaForm({
    schema: interventionSchema,
    defaultValues: Object.fromEntries(
      Object.keys(blank).map(field => [
        field,
        (job ?? known)[field] ?? blank[field],
      ]),
    ),
    save: values =>
      saveAsking(job ? changeIntervention : planIntervention, values),
    onSaved(saved) {
      if (!saved) return;

      if (job) navigation.goBack();
      else navigation.replace('Intervention', { id: saved.id });
    },
  });

  const { siteId, ...slot } = useWatch({ control: form.control });
  const site = useSiteQuery(siteId, { skip: !siteId }).currentData;
  const effects =
    site && describeMove({ job, slot, customer: site.customer, now });

  return (
    <FormScreen
      form={form}
      action={job ? 'Save changes' : 'Plan it'}
      notice={Boolean(effects) && <Hint center>{effects}</Hint>}
    >
      <HeaderContent title={job ? 'Edit intervention' : 'New intervention'} />
      {job ? (
        <RowGroup>
          <ListRow
            icon="business-outline"
            title={job.site.label}
            detail={systemName(job.system)}
          />
        </RowGroup>
      ) : (
        <PlaceFields
          form={form}
          site={site}
          onAddSystem={() => navigation.navigate('SystemForm', { siteId })}
        />
      )}
      <ChoiceField
        form={form}
        name="type"
        label="Work"
        options={INTERVENTION_TYPE_LABELS}
      />
      <SlotFields form={form} />
      <TextField
        form={form}
        name="notes"
        label="Job notes"
        hint="For the technician. The customer never sees them."
        multiline
      />
    </FormScreen>
  );
}

import { SYSTEM_TYPE_LABELS, systemName } from '@zonebook/domain/systems';
import { formatDate, formatDay } from '@zonebook/domain/time';
import { joinFacts } from '@zonebook/domain/words';
import LeadCard from '../../../components/LeadCard';
import RowGroup from '../../../components/RowGroup';
import SecretNote from '../../../components/SecretNote';
import { useCompany } from '../../auth/hooks/useSession';

export default function SystemHeader({ system }) {
  const { timeZone } = useCompany();

  return (
    <>
      <LeadCard
        eyebrow={joinFacts(SYSTEM_TYPE_LABELS[system.type], system.site.label)}
        title={systemName(system)}
        facts={{
          Serial: system.serial || 'Unknown',
          Installed: system.installedOn
            ? formatDay(system.installedOn)
            : 'Unknown',
          'Last visit': system.lastVisitAt
            ? formatDate(system.lastVisitAt, timeZone)
            : 'None yet',
        }}
      />
      <RowGroup>
        {system.notes && (
          <SecretNote label="System notes" text={system.notes} masked />
        )}
      </RowGroup>
    </>
  );
}

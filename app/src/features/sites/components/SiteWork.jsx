import { useNavigation } from '@react-navigation/native';
import { INTERVENTION_TYPE_LABELS } from '@zonebook/domain/interventions';
import { SYSTEM_TYPE_LABELS, systemName } from '@zonebook/domain/systems';
import { countOf, joinFacts } from '@zonebook/domain/words';
import Heading from '../../../components/Heading';
import Hint from '../../../components/Hint';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import useClock from '../../auth/hooks/useClock';
import StatusTag from '../../interventions/components/StatusTag';
import { SYSTEM_ICONS } from '../../systems/icons';

/** A site's systems and its upcoming interventions. */
export default function SiteWork({ site, onAddSystem }) {
  const navigation = useNavigation();
  const clock = useClock();
  const hasSystems = site.systems.length > 0;

  return (
    <>
      <Heading
        title="Systems"
        action={
          hasSystems &&
          onAddSystem && { title: 'Add a system', onPress: onAddSystem }
        }
      />
      {!hasSystems && (
        <Hint>
          Add the alarm, CCTV, fire or access system installed here. Each one
          gets its own technical file.
        </Hint>
      )}
      <RowGroup>
        {site.systems.map(system => (
          <ListRow
            key={system.id}
            icon={SYSTEM_ICONS[system.type]}
            title={systemName(system)}
            detail={joinFacts(
              SYSTEM_TYPE_LABELS[system.type],
              countOf(system.zoneCount, 'zone'),
              countOf(system.fileCount, 'file'),
            )}
            onPress={() => navigation.navigate('SystemFile', { id: system.id })}
          />
        ))}
      </RowGroup>

      {hasSystems && (
        <Heading
          title="Upcoming"
          note={site.upcoming.length === 0 && 'Nothing planned'}
        />
      )}
      <RowGroup>
        {site.upcoming.map(job => (
          <ListRow
            key={job.id}
            title={clock.moment(job.start)}
            detail={joinFacts(
              INTERVENTION_TYPE_LABELS[job.type],
              SYSTEM_TYPE_LABELS[job.system.type],
              job.technician.name,
            )}
            tag={<StatusTag job={job} />}
            onPress={() => navigation.navigate('Intervention', { id: job.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}

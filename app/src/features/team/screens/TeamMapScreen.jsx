import { POSITION_STALE_MINUTES } from '@zonebook/domain/tracking';
import { countOf } from '@zonebook/domain/words';
import { addMinutes } from 'date-fns/addMinutes';
import { useRef, useState } from 'react';
import Card from '../../../components/Card';
import HeaderContent from '../../../components/HeaderContent';
import IconButton from '../../../components/IconButton';
import List, { itemsOf } from '../../../components/List';
import ListRow from '../../../components/ListRow';
import { useDevice } from '../../../runtime/useRuntime';
import useClock from '../../auth/hooks/useClock';
import NoTechnicians from '../../planning/components/NoTechnicians';
import { useTeamQuery } from '../api/teamApi';
import TeamRow from '../components/TeamRow';
import TechnicianPin from '../components/TechnicianPin';
import useHasMap from '../hooks/useHasMap';

const ageOf = (position, clock) =>
  position && {
    age: clock.ago(position.at),
    isStale: clock.now > addMinutes(position.at, POSITION_STALE_MINUTES),
  };

const toPin = ({ id, name, position, age, isStale }) => ({
  ...position,
  id,
  label: `${name} on the map, ${age}`,
  view: <TechnicianPin name={name} age={age} isStale={isStale} />,
});

export default function TeamMapScreen() {
  const device = useDevice();
  const clock = useClock();
  const hasMap = useHasMap();
  const query = useTeamQuery();
  const map = useRef(null);
  const [openId, setOpenId] = useState(null);
  const [pinnedId, setPinnedId] = useState(null);

  // The technician whose pin was tapped comes first, and the list's key takes it back to its top.
  const team = itemsOf(query)
    ?.map(technician => ({
      ...technician,
      ...ageOf(technician.position, clock),
    }))
    .sort((a, b) => (b.id === pinnedId) - (a.id === pinnedId));
  const pins = team?.filter(({ position }) => position).map(toPin) ?? [];
  const showsMap = hasMap && team?.length > 0;

  function openFromPin(id) {
    setPinnedId(id);
    setOpenId(id);
  }

  const placeholder = (
    <Card>
      <ListRow
        flush
        icon="map-outline"
        tone="neutral"
        title={
          device.hasMap
            ? 'The map needs a connection'
            : 'This build of the app has no map'
        }
        detail="The list shows what was last known."
      />
    </Card>
  );

  return (
    <>
      <HeaderContent
        eyebrow={
          team &&
          `${countOf(team.filter(({ onDuty }) => onDuty).length, 'technician')} on duty`
        }
      >
        {showsMap && pins.length > 0 && (
          <IconButton
            icon="scan-outline"
            label="Show everyone on the map"
            onPress={() => map.current.fit()}
          />
        )}
      </HeaderContent>
      {showsMap && (
        <device.PinMap
          key={pins.length > 0}
          ref={map}
          pins={pins}
          onPressPin={openFromPin}
          style={{ height: '50%', marginBottom: -4 }}
        />
      )}
      <List
        key={pinnedId}
        joined
        query={query}
        items={team}
        header={!hasMap && placeholder}
        empty={<NoTechnicians />}
        renderItem={technician => (
          <TeamRow
            technician={technician}
            isOpen={technician.id === openId}
            onPress={() =>
              setOpenId(technician.id === openId ? null : technician.id)
            }
          />
        )}
      />
    </>
  );
}

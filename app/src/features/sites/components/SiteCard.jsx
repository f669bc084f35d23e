import { countOf, joinFacts } from '@zonebook/domain/words';
import Card from '../../../components/Card';
import Hint from '../../../components/Hint';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import Tile from '../../../components/Tile';
import { SYSTEM_ICONS } from '../../systems/icons';

export default function SiteCard({ site, onPress }) {
  const types = site.systemTypes ?? site.systems.map(system => system.type);

  return (
    <Card onPress={onPress}>
      <ListRow
        flush
        leading={<Tile name={site.label} />}
        title={site.label}
        detail={joinFacts(site.customer.name, site.city)}
        trailing={<Icon name="chevron-forward" size={18} color="muted" />}
      >
        <Row gap={6} style={{ marginTop: 6 }}>
          {[...new Set(types)].map(type => (
            <Icon
              key={type}
              name={SYSTEM_ICONS[type]}
              size={16}
              color="muted"
            />
          ))}
          <Hint>
            {site.systemCount > 0
              ? countOf(site.systemCount, 'system')
              : 'No systems yet'}
          </Hint>
        </Row>
      </ListRow>
    </Card>
  );
}

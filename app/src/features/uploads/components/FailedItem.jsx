import ActionButton from '../../../components/ActionButton';
import Column from '../../../components/Column';
import Hint from '../../../components/Hint';
import Row from '../../../components/Row';
import useItemActions from '../hooks/useItemActions';
import ItemRow from './ItemRow';

export default function FailedItem({ item }) {
  const actions = useItemActions(item);
  const comfort =
    item.type === 'start'
      ? 'Your report and photos are not held up.'
      : 'It is still on this phone.';

  return (
    <Column gap={10} style={{ paddingVertical: 12 }}>
      <ItemRow flush item={item} />
      <Hint color="danger">
        {item.error} {comfort}
      </Hint>
      <Row>
        {actions.map(action => (
          <ActionButton key={action.title} {...action} />
        ))}
      </Row>
    </Column>
  );
}

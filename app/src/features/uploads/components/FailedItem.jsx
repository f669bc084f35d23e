import ActionButton from '../../../components/ActionButton';
import Column from '../../../components/Column';
import Hint from '../../../components/Hint';
import Row from '../../../components/Row';
import useItemActions from '../hooks/useItemActions';
import ItemRow from './ItemRow';

export default function FailedItem({ item }) {
  const actions = useItemActions(item);

  return (
    <Column gap={10} style={{ paddingVertical: 12 }}>
      <ItemRow flush item={item} />
      <Hint color="danger">{item.error} This is still on your phone.</Hint>
      <Row>
        {actions.map(action => (
          <ActionButton key={action.title} {...action} />
        ))}
      </Row>
    </Column>
  );
}

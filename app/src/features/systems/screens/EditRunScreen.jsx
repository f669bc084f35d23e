import { joinFacts } from '@zonebook/domain/words';
import Hint from '../../../components/Hint';
import List from '../../../components/List';
import ListRow from '../../../components/ListRow';
import useClock from '../../auth/hooks/useClock';
import { useEditsOfRunInfiniteQuery } from '../api/systemsApi';
import { describeEdit } from '../describeEdit';

export default function EditRunScreen({ route }) {
  const { run } = route.params;
  const clock = useClock();
  const query = useEditsOfRunInfiniteQuery(run.id);

  return (
    <List
      joined
      query={query}
      header={<Hint>{joinFacts(run.memberName, clock.moment(run.at))}</Hint>}
      renderItem={edit => <ListRow {...describeEdit(edit)} />}
    />
  );
}

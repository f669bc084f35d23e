import { useNavigation } from '@react-navigation/native';
import { joinFacts } from '@zonebook/domain/words';
import Column from '../../../components/Column';
import Hint from '../../../components/Hint';
import LinkButton from '../../../components/LinkButton';
import Text from '../../../components/Text';
import { describeEdit } from '../describeEdit';

export default function EditRunEntry({ run }) {
  const navigation = useNavigation();
  const edits = run.edits.map(describeEdit);

  if (run.editCount === 1) {
    return (
      <Column gap={2}>
        <Text variant="strong">{edits[0].title}</Text>
        <Hint>{joinFacts(edits[0].detail, run.memberName)}</Hint>
      </Column>
    );
  }

  return (
    <Column gap={3}>
      <Text variant="strong">
        {run.editCount} changes by {run.memberName}
      </Text>
      {edits.map(({ title, detail }, index) => (
        <Hint key={index}>{joinFacts(title, detail)}</Hint>
      ))}
      {run.editCount > edits.length && (
        <LinkButton
          title={`See all ${run.editCount}`}
          style={{ alignSelf: 'flex-start' }}
          onPress={() => navigation.navigate('EditRun', { run })}
        />
      )}
    </Column>
  );
}

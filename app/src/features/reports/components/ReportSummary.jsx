import { sortChecks } from '@zonebook/domain/checklists';
import { describePart } from '@zonebook/domain/reports';
import { formatDuration } from '@zonebook/domain/words';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Column from '../../../components/Column';
import Fact from '../../../components/Fact';
import Hint from '../../../components/Hint';
import Icon from '../../../components/Icon';
import LinkButton from '../../../components/LinkButton';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import PhotoGrid from '../../attachments/components/PhotoGrid';

const RESULTS = {
  failed: { word: 'failed', icon: 'close-circle', tone: 'danger' },
  passed: { word: 'passed', icon: 'checkmark-circle', tone: 'success' },
  notChecked: {
    word: 'not checked',
    icon: 'remove-circle-outline',
    tone: 'neutral',
  },
};

function CheckLine({ check, result }) {
  const hasFailed = check.ok === false;

  return (
    <Row align="flex-start">
      <Icon name={result.icon} tone={result.tone} label={result.word} />
      <Column gap={0} grow>
        <Text
          variant={hasFailed ? 'strong' : 'body'}
          color={hasFailed ? 'danger' : 'text'}
        >
          {check.item}
        </Text>
        {Boolean(check.note) && <Hint>{check.note}</Hint>}
      </Column>
    </Row>
  );
}

/** Failures and notes always show. The rest of the checklist is a tap away. */
function ChecklistResults({ checklist }) {
  const [showsAll, setShowsAll] = useState(false);
  const sorted = sortChecks(checklist);
  const groups = Object.entries(RESULTS)
    .map(([name, result]) => ({ result, checks: sorted[name] }))
    .filter(({ checks }) => checks.length > 0);

  return (
    <Column gap={10} style={styles.block}>
      <Row justify="space-between">
        <Hint>Checklist</Hint>
        <LinkButton
          title={showsAll ? 'Show less' : 'Show all'}
          onPress={() => setShowsAll(!showsAll)}
        />
      </Row>
      <Row gap={6} wrap>
        {groups.map(({ result, checks }) => (
          <Tag
            key={result.word}
            tone={result.tone}
            label={`${checks.length} ${result.word}`}
          />
        ))}
      </Row>
      {groups.flatMap(({ result, checks }) =>
        checks
          .filter(check => showsAll || check.ok === false || check.note)
          .map(check => (
            <CheckLine key={check.item} check={check} result={result} />
          )),
      )}
    </Column>
  );
}

export default function ReportSummary({ heading, report, photos, children }) {
  return (
    <RowGroup>
      <ListRow {...heading} />
      <Text selectable style={styles.block}>
        {report.workDone}
      </Text>
      {report.checklist.length > 0 && (
        <ChecklistResults checklist={report.checklist} />
      )}
      <Fact
        label="Parts"
        value={report.parts.map(describePart).join('\n') || 'None'}
      />
      <Fact label="Time spent" value={formatDuration(report.minutesSpent)} />
      {photos.length > 0 && (
        <View style={styles.block}>
          <PhotoGrid photos={photos} />
        </View>
      )}
      {children}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: 12 },
});

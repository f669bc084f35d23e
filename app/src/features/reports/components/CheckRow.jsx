import { MAX_LENGTH } from '@zonebook/domain/limits';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Column from '../../../components/Column';
import KeptInput from '../../../components/fields/KeptInput';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import useMenu from '../../../components/useMenu';
import { CORNER, TOUCH } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

const RESULTS = [
  { ok: true, label: 'Pass', icon: 'checkmark', tone: 'success' },
  { ok: false, label: 'Fail', icon: 'close', tone: 'danger' },
];

/** Tapping the chosen result again makes the item "not checked". A failure asks for a note. */
export default function CheckRow({ check, onChange, onRemove }) {
  const { colors, tones } = useTheme();
  const openMenu = useMenu();
  const [wantsNote, setWantsNote] = useState(Boolean(check.note));

  const showOptions = () =>
    openMenu(check.item, [
      {
        icon: 'create-outline',
        title: 'Add a note',
        onPress: () => setWantsNote(true),
      },
      {
        icon: 'trash-outline',
        tone: 'danger',
        title: 'Remove from the checklist',
        onPress: onRemove,
      },
    ]);

  function renderResult({ ok, label, icon, tone }) {
    const isChosen = check.ok === ok;
    const surface = isChosen
      ? { backgroundColor: tones[tone].fill, borderColor: tones[tone].text }
      : { borderColor: colors.hairline };

    return (
      <Touchable
        key={label}
        role="checkbox"
        label={`${label}: ${check.item}`}
        aria-checked={isChosen}
        onPress={() => onChange({ ok: isChosen ? null : ok })}
        style={[styles.result, surface]}
      >
        <Icon name={icon} color="muted" tone={isChosen ? tone : undefined} />
      </Touchable>
    );
  }

  return (
    <Column gap={8} style={styles.check}>
      <Row gap={6}>
        <Touchable
          label={`Options for ${check.item}`}
          onPress={showOptions}
          style={styles.item}
        >
          <Text>{check.item}</Text>
        </Touchable>
        {RESULTS.map(renderResult)}
      </Row>
      {(wantsNote || check.ok === false || Boolean(check.note)) && (
        <KeptInput
          label={`Note on ${check.item}`}
          placeholder={check.ok === false ? 'What is wrong?' : 'Add a note'}
          initialValue={check.note}
          maxLength={MAX_LENGTH.checklistNote}
          enterKeyHint="done"
          autoFocus={wantsNote && !check.note}
          onKeep={note => onChange({ note })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  check: { paddingVertical: 8 },
  item: { flex: 1, minHeight: TOUCH, justifyContent: 'center' },
  result: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: CORNER.field,
  },
});

import { formatDay, shiftDay, weekOf } from '@zonebook/domain/time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Column from '../../../components/Column';
import IconButton from '../../../components/IconButton';
import LinkButton from '../../../components/LinkButton';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { useDevice } from '../../../runtime/useRuntime';
import { CORNER } from '../../../theme/metrics';
import { TIGHT_TEXT_SCALE } from '../../../theme/typography';
import { useTheme } from '../../../theme/useTheme';

function DayButton({ day, isChosen, isToday, onPress }) {
  const { colors } = useTheme();
  const restingColor = isToday ? 'accent' : 'text';

  return (
    <Touchable
      role="tab"
      label={formatDay(day, 'EEEE d MMMM')}
      aria-selected={isChosen}
      onPress={onPress}
      style={[
        styles.day,
        isToday && { backgroundColor: colors.accentTint },
        isChosen && { backgroundColor: colors.button },
      ]}
    >
      <Text
        variant="caption"
        color={isChosen ? 'onButton' : 'muted'}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      >
        {formatDay(day, 'EEE')}
      </Text>
      <Text
        variant="section"
        color={isChosen ? 'onButton' : restingColor}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      >
        {formatDay(day, 'd')}
      </Text>
    </Touchable>
  );
}

/** Steps from week to week and, with `showsDays`, picks one of the week's days. */
export default function WeekStrip({ day, today, showsDays, onChange }) {
  const { DayPicker } = useDevice();
  const [isPicking, setIsPicking] = useState(false);
  const week = weekOf(day);
  const range = `${formatDay(week[0], 'd MMM')} – ${formatDay(week[6], 'd MMM')}`;

  function closePicker(picked) {
    setIsPicking(false);
    if (picked) onChange(picked);
  }

  return (
    <Column gap={0}>
      <Row gap={0} style={styles.weeks}>
        <IconButton
          bare
          icon="chevron-back"
          label="Previous week"
          onPress={() => onChange(shiftDay(day, -7))}
        />
        <LinkButton
          title={range}
          label={`${range}: go to a date`}
          onPress={() => setIsPicking(true)}
        />
        <IconButton
          bare
          icon="chevron-forward"
          label="Next week"
          onPress={() => onChange(shiftDay(day, 7))}
        />
        {day !== today && (
          <LinkButton
            title="Today"
            style={styles.today}
            onPress={() => onChange(today)}
          />
        )}
      </Row>
      {showsDays && (
        <Row role="tablist" gap={2}>
          {week.map(each => (
            <DayButton
              key={each}
              day={each}
              isChosen={each === day}
              isToday={each === today}
              onPress={() => onChange(each)}
            />
          ))}
        </Row>
      )}
      <DayPicker isOpen={isPicking} value={day} onClose={closePicker} />
    </Column>
  );
}

const styles = StyleSheet.create({
  weeks: { marginLeft: -14, marginTop: -8 },
  today: { marginLeft: 'auto' },
  day: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.field,
  },
});

import { INTERVENTION_TYPE_LABELS } from '@zonebook/domain/interventions';
import { isOpen, STATUS_LABELS, statusAllows } from '@zonebook/domain/statuses';
import { formatClock } from '@zonebook/domain/time';
import { joinFacts } from '@zonebook/domain/words';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { TIGHT_TEXT_SCALE, TYPE } from '../../../theme/typography';
import { useTheme } from '../../../theme/useTheme';
import { STATUS_TONES } from '../../interventions/looks';
import { topOf } from '../geometry';
import { HOLD_TO_LIFT_MS } from '../hooks/useDrag';

const FRAME_HEIGHT = 8;

function describe(job, isContinued) {
  if (isContinued) return 'Continued';
  if (job.calendarState === 'not_synced') return 'Not synced';

  return statusAllows(job.status, 'start')
    ? INTERVENTION_TYPE_LABELS[job.type]
    : STATUS_LABELS[job.status];
}

function JobBlock({ block, drag, isLifted, onOpen, onLift, onRelease }) {
  const { colors, tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { job, isContinued, from, left, width, height } = block;
  const tone = STATUS_TONES[job.status];
  const top = topOf(from);
  const lineHeight =
    TYPE.label.lineHeight * Math.min(fontScale, TIGHT_TEXT_SCALE);
  const lineCount = Math.max(
    1,
    Math.floor((height - FRAME_HEIGHT) / lineHeight),
  );

  const gesture = drag
    .gestureFor({ from, left, top, onLift: () => onLift(block), onRelease })
    .enabled(isOpen(job) && !isContinued);
  const surface = isLifted
    ? { borderColor: colors.outline, borderStyle: 'dashed' }
    : {
        borderColor: tone === 'neutral' ? colors.hairline : tones[tone].fill,
        backgroundColor: tones[tone].fill,
      };
  const text = {
    tone,
    maxFontSizeMultiplier: TIGHT_TEXT_SCALE,
    style: isLifted && styles.faded,
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[styles.place, { top, left, width, height }]}
      >
        <Touchable
          label={joinFacts(
            job.site.label,
            formatClock(from),
            job.technician.name,
            STATUS_LABELS[job.status],
          )}
          // Neither a drag nor a hold that goes nowhere may also open the job.
          onPress={() => !isLifted && onOpen(job)}
          delayLongPress={HOLD_TO_LIFT_MS}
          onLongPress={() => {}}
          style={[styles.block, surface]}
        >
          <Text
            {...text}
            variant="label"
            numberOfLines={Math.max(1, lineCount - 1)}
          >
            {job.site.label}
          </Text>
          {lineCount > 1 && (
            <Text {...text} variant="caption" numberOfLines={1}>
              {describe(job, isContinued)}
            </Text>
          )}
        </Touchable>
      </View>
    </GestureDetector>
  );
}

export default memo(JobBlock);

const styles = StyleSheet.create({
  place: { position: 'absolute', paddingHorizontal: 2, paddingVertical: 1 },
  block: {
    flex: 1,
    paddingLeft: 5,
    paddingRight: 2,
    paddingTop: 3,
    borderWidth: 1,
    borderRadius: 8,
    overflow: 'hidden',
  },
  faded: { opacity: 0 },
});

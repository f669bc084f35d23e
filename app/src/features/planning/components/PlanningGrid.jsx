import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import usePullToRefresh from '../../../components/usePullToRefresh';
import {
  columnWidthFor,
  GRID_HEIGHT,
  HOURS_WIDTH,
  layOutBlocks,
  RIGHT_MARGIN,
  tappedMinutes,
} from '../geometry';
import useDrag from '../hooks/useDrag';
import useWorkInView from '../hooks/useWorkInView';
import ColumnHeads from './ColumnHeads';
import { HourLabels, HourLines, NowLine } from './GridLines';
import JobBlock from './JobBlock';
import LiftedJob from './LiftedJob';

/**
 * Jobs in columns of `{ technicianId, day }`. `onOpen` must keep its identity, and so must
 * `columns` and `jobs` while they are the same, so that a drag redraws no other job.
 * `page` names the day or week on show, and is false while its jobs load.
 */
export default function PlanningGrid({
  columns,
  jobs,
  timeZone,
  page,
  firstColumn,
  onOpen,
  onPressHead,
  onTapSlot,
  onDrop,
}) {
  const width = useWindowDimensions().width - HOURS_WIDTH;
  const columnWidth = useMemo(
    () => columnWidthFor(jobs, { columns, viewportWidth: width, timeZone }),
    [jobs, columns, width, timeZone],
  );
  const gridWidth = columns.length * columnWidth + RIGHT_MARGIN;

  const drag = useDrag({ columnWidth, columnCount: columns.length });
  const { across, down, scrollX } = drag;
  const [height, setHeight] = useState(0);
  const refreshControl = usePullToRefresh();
  const [lifted, setLifted] = useState(null);
  // Undefined while the finger is down, and null when the drag was called off.
  const [landing, setLanding] = useState(undefined);

  const blocks = useMemo(
    () => layOutBlocks(jobs, { columns, columnWidth, timeZone }),
    [jobs, columns, columnWidth, timeZone],
  );

  useWorkInView(drag, { page, blocks, height, firstColumn, columnWidth });

  const settleDrop = useEffectEvent(async slot => {
    const hasMoved =
      slot && (slot.column !== lifted.column || slot.minutes !== lifted.from);

    if (hasMoved) await onDrop(lifted.job, columns[slot.column], slot.minutes);
  });

  useEffect(() => {
    if (landing === undefined) return;

    settleDrop(landing).then(() => {
      setLifted(null);
      setLanding(undefined);
    });
  }, [landing]);

  // A tab that is out of view measures nothing.
  const measure = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setHeight(layout.height);

  const tapFreeSlot = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x, y }) =>
      onTapSlot(
        columns[Math.floor(x / columnWidth)] ?? columns.at(-1),
        tappedMinutes(y),
      ),
    );

  return (
    <>
      <ColumnHeads
        columns={columns}
        columnWidth={columnWidth}
        scrollX={scrollX}
        onPress={onPressHead}
      />
      <Animated.ScrollView
        ref={down}
        refreshControl={refreshControl}
        scrollEnabled={!lifted}
        onLayout={measure}
        contentContainerStyle={styles.day}
      >
        <HourLabels />
        <Animated.ScrollView
          ref={across}
          horizontal
          scrollEnabled={!lifted}
          bounces={false}
          showsHorizontalScrollIndicator={false}
        >
          <View style={{ width: gridWidth }}>
            <GestureDetector gesture={tapFreeSlot}>
              <View collapsable={false} style={StyleSheet.absoluteFill}>
                <HourLines />
              </View>
            </GestureDetector>
            <NowLine columns={columns} columnWidth={columnWidth} />
            {blocks.map(block => (
              <JobBlock
                key={block.job.id + block.isContinued}
                block={block}
                drag={drag}
                isLifted={block.job.id === lifted?.job.id}
                onOpen={onOpen}
                onLift={setLifted}
                onRelease={setLanding}
              />
            ))}

            {lifted && (
              <LiftedJob
                block={lifted}
                drag={drag}
                columnWidth={columnWidth}
                gridWidth={gridWidth}
                viewport={{ width, height }}
              />
            )}
          </View>
        </Animated.ScrollView>
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  day: { height: GRID_HEIGHT, flexDirection: 'row' },
});

import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  State,
} from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import Touchable from '../../../components/Touchable';
import { RuntimeContext } from '../../../runtime/useRuntime';
import { light } from '../../../theme/palettes';
import { ThemeContext } from '../../../theme/useTheme';
import { dayColumns } from '../columns';
import JobBlock from '../components/JobBlock';
import PlanningGrid from '../components/PlanningGrid';
import { MINUTE_HEIGHT } from '../geometry';

// A job draws one Touchable, so these calls tell which jobs were drawn.
jest.mock('../../../components/Touchable', () =>
  jest.fn(jest.requireActual('../../../components/Touchable').default),
);
jest.useFakeTimers();

const DAY = '2027-01-07';
const HOUR = 60 * MINUTE_HEIGHT;
const AMIRA = { id: 'amira', name: 'Amira Khan' };
const TOM = { id: 'tom', name: 'Tom Baker' };

const jobAt = (label, time, technician) => ({
  id: label,
  site: { label },
  technician,
  technicianId: technician.id,
  type: 'maintenance',
  status: 'planned',
  start: `${DAY}T${time}:00Z`,
  durationMin: 60,
});

const JOBS = [
  jobAt('Pharmacy', '09:10', AMIRA),
  jobAt('Depot', '10:00', TOM),
  jobAt('School', '14:00', AMIRA),
];
const COLUMNS = dayColumns(DAY, [AMIRA, TOM], JOBS);

const onDrop = jest.fn();

const pharmacy = () => screen.UNSAFE_getAllByType(JobBlock.type)[0];

/** Sends the pharmacy's gesture an event, as the phone would, and lets a few frames pass. */
function send(name, { dx = 0, dy = 0, ...states }) {
  const { handlerTag } = pharmacy().findByType(GestureDetector).props.gesture;
  const touch = {
    x: 60 + dx,
    y: 20 + dy,
    absoluteX: 80 + dx,
    absoluteY: 300 + dy,
  };

  return act(async () => {
    DeviceEventEmitter.emit(name, { handlerTag, ...touch, ...states });
    await jest.advanceTimersByTimeAsync(100);
  });
}

const change = (oldState, state) =>
  send('onGestureHandlerStateChange', { oldState, state });
const lift = () => change(State.BEGAN, State.ACTIVE);
const moveBy = offset =>
  send('onGestureHandlerEvent', { state: State.ACTIVE, ...offset });
const release = () => change(State.ACTIVE, State.END);

beforeEach(async () => {
  const store = configureStore({
    reducer: { session: () => ({ company: { timeZone: 'UTC' } }) },
  });

  render(
    <RuntimeContext value={{ device: { tick() {} } }}>
      <Provider store={store}>
        <ThemeContext value={light}>
          <GestureHandlerRootView>
            <PlanningGrid
              columns={COLUMNS}
              jobs={JOBS}
              timeZone="UTC"
              firstColumn={0}
              onDrop={onDrop}
            />
          </GestureHandlerRootView>
        </ThemeContext>
      </Provider>
    </RuntimeContext>,
  );
  // Tall enough for the finger to stay clear of the edges, where the grid would scroll.
  fireEvent(screen.getByText('Pharmacy'), 'layout', {
    nativeEvent: { layout: { height: 1500 } },
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
});

test('a drag draws no other job again', async () => {
  Touchable.mockClear();

  await lift();
  await moveBy({ dy: HOUR });
  await moveBy({ dy: 2 * HOUR });
  await release();

  const drawn = Touchable.mock.calls.map(([{ label }]) => label).join();
  expect(drawn).toMatch('Pharmacy');
  expect(drawn).not.toMatch(/Depot|School/);
});

test('the lifted job shows the time that it would get', async () => {
  await lift();
  await moveBy({ dy: HOUR });

  expect(screen.getByText('10:15 – 11:15')).toBeOnTheScreen();
});

test('a job lands in the column and the quarter hour under the finger', async () => {
  await lift();
  await moveBy({ dx: pharmacy().props.block.width, dy: 2 * HOUR });
  await release();

  expect(onDrop.mock.calls).toEqual([[JOBS[0], COLUMNS[1], 11 * 60 + 15]]);
});

test('a finger that only trembles moves nothing', async () => {
  await lift();
  await moveBy({ dx: 2, dy: 3 });
  await release();

  expect(onDrop).not.toHaveBeenCalled();
});

test('a drag that the phone calls off moves nothing', async () => {
  await lift();
  await moveBy({ dy: HOUR });
  await change(State.ACTIVE, State.CANCELLED);

  expect(onDrop).not.toHaveBeenCalled();
});

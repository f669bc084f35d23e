import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import { DayPicker, TimePicker } from '../DateTimePickers';
import PdfView from '../PdfView';
import PinMap from '../PinMap';
import SignaturePad from '../SignaturePad';

const nativeRef = { injectJavaScript: jest.fn(), redraw: jest.fn() };
const listener = jest.fn();

const show = element => render(element, { createNodeMock: () => nativeRef });

/** Calls a handler of a native view, as its native half would. */
const emit = (view, handler, ...details) =>
  act(() => {
    screen.UNSAFE_getByType(view).props[handler](...details);
  });

jest.useFakeTimers();

describe('the date and time pickers', () => {
  function choose(date) {
    emit('DateTimePicker', 'onChange', { type: 'set' }, date);
    if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Confirm'));
  }

  const cancel = Platform.select({
    ios: () => fireEvent.press(screen.getByText('Cancel')),
    android: () => emit('DateTimePicker', 'onChange', { type: 'dismissed' }),
  });

  test.each([0, 23])('give the day on show, when its hour is %i', hour => {
    show(<DayPicker isOpen value={null} onClose={listener} />);

    choose(new Date(2027, 2, 28, hour, 30));

    expect(listener).toHaveBeenCalledWith('2027-03-28');
  });

  test('give a time as minutes past midnight', () => {
    show(<TimePicker isOpen value={540} onClose={listener} />);

    choose(new Date(2020, 0, 15, 14, 5));

    expect(listener).toHaveBeenCalledWith(14 * 60 + 5);
  });

  test('give nothing on cancel', () => {
    show(<DayPicker isOpen value="2027-01-07" onClose={listener} />);

    cancel();

    expect(listener.mock.calls).toEqual([[]]);
  });
});

describe('the signature pad', () => {
  /** Reads a pad whose web page answers each script with the given message. */
  function readPad(answers) {
    const pad = createRef();
    show(<SignaturePad ref={pad} inkColor="navy" onRead={listener} />);
    nativeRef.injectJavaScript.mockImplementation(script =>
      emit('WebView', 'onMessage', {
        nativeEvent: { data: answers[script.split('(')[0]] },
      }),
    );

    pad.current.read();
  }

  test('gives the points of every stroke with the picture', () => {
    const points = [
      { x: 1, y: 2 },
      { x: 90, y: 40 },
    ];
    const dataUrl = 'data:image/png;base64,AAAA';

    readPad({
      getData: JSON.stringify(points.map(point => ({ points: [point] }))),
      readSignature: dataUrl,
    });

    expect(listener.mock.calls).toEqual([[{ points, dataUrl }]]);
  });

  test('gives no points when it is empty', () => {
    readPad({ getData: '[]', readSignature: 'EMPTY' });

    expect(listener.mock.calls).toEqual([[{ points: [] }]]);
  });
});

describe('the map', () => {
  const amira = age => ({
    id: 'amira',
    lat: 51.45,
    lng: -2.6,
    label: 'Amira',
    view: <Text>{age}</Text>,
  });

  test('says which pin was tapped', () => {
    show(<PinMap pins={[amira('just now')]} onPressPin={listener} />);

    emit('Marker', 'onPress');

    expect(listener).toHaveBeenCalledWith('amira');
  });

  test.each(['onPress', 'onPoiClick'])('gives the point of an %s', handler => {
    show(<PinMap pins={[]} onPick={listener} />);

    emit('MapView', handler, {
      nativeEvent: { coordinate: { latitude: 51, longitude: -2 } },
    });

    expect(listener).toHaveBeenCalledWith({ lat: 51, lng: -2 });
  });

  test('has Android redraw a pin whose text has changed', () => {
    show(<PinMap pins={[amira('5 min ago')]} />);
    nativeRef.redraw.mockClear();

    screen.rerender(<PinMap pins={[amira('6 min ago')]} />);

    expect(nativeRef.redraw).toHaveBeenCalledTimes(
      Platform.select({ android: 1, ios: 0 }),
    );
  });
});

test('a PDF counts its pages as soon as it has loaded', () => {
  show(<PdfView uri="file:///plan.pdf" onPage={listener} />);

  emit('Pdf', 'onLoadComplete', 12, '/plan.pdf');

  expect(listener).toHaveBeenCalledWith({ page: 1, pageCount: 12 });
});

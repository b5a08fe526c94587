import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Pressable, TextInput, View } from 'react-native';
import { App } from '../src/app/App';
import { setReducedMotion } from './accessibility';
import type { TestPhone } from './TestPhone';

/** Renders the whole app on a phone, and gives the system alerts that it raises. */
export async function showApp(phone: TestPhone, { TripMap = MarkerList } = {}) {
  const dialogs = someDialogs();
  const haptics = { play: (haptic) => phone.haptics.push(haptic) };
  const screenServices = { dialogs, haptics, DatePicker, TimePicker, TripMap };
  await render(<App runtime={phone.runtime} screenServices={screenServices} />);
  await setReducedMotion(true);
  return dialogs;
}

/** `fireEvent.press` would wait for the whole action, which may itself be waiting for an answer. */
export async function press(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function openTab(name: string) {
  return press(new RegExp(`^${name}`), 'tab');
}

export async function typeInto(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** By its label, because Testing Library finds only iOS's switch by role. */
export async function setSwitch(name: string, isOn: boolean) {
  await fireEvent(await screen.findByLabelText(name), 'valueChange', isOn);
}

export function goOffline(phone: TestPhone) {
  return act(() => phone.network.setAirplaneMode(true));
}

export function goOnline(phone: TestPhone) {
  return act(() => phone.network.setAirplaneMode(false));
}

/** Answers the date picker that is open. */
export async function pickDate(date: string) {
  await fireEvent.changeText(await screen.findByTestId('date-picker'), date);
}

/** Answers the time picker that is open. */
export async function pickTime(hours: number, minutes = 0) {
  await fireEvent(await screen.findByTestId('time-picker'), 'pick', hours * 60 + minutes);
}

export function FailingMap({ onFail }) {
  useEffect(() => onFail(), [onFail]);
  return null;
}

function MarkerList({ events, onSelectEvent, ...map }) {
  return (
    <View testID="trip-map" {...map}>
      {events.map(({ id, label, isChosen }) => (
        <Pressable
          key={id}
          testID="map-marker"
          aria-label={label}
          aria-selected={isChosen}
          onPress={() => onSelectEvent(id)}
        />
      ))}
    </View>
  );
}

function DatePicker({ onPick }) {
  return <TextInput testID="date-picker" onChangeText={onPick} />;
}

function TimePicker({ onPick }) {
  return <View testID="time-picker" onPick={onPick} />;
}

function someDialogs() {
  const open = [];
  const alerts = [];
  return {
    alerts,
    alert: (notice) => alerts.push(notice),
    confirm: (question) => new Promise((resolve) => open.push({ question, resolve })),
    /** Waits for a question, answers it, and gives it. */
    async answer(isAgreed: boolean) {
      await waitFor(() => expect(open).not.toEqual([]));
      const { question, resolve } = open.shift();
      await act(async () => resolve(isAgreed));
      return question;
    },
  };
}

import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { flushPromises } from './advanceTime';

type Name = string | RegExp;

/** Waits first, as a user who reads the screen does, because a control ignores an immediate press. */
async function pressElement(element: ReactTestInstance) {
  await act(() => jest.advanceTimersByTimeAsync(500));
  await userEvent.press(element);
  await flushPromises();
}

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export async function pressButton(name: Name) {
  await pressElement(getButton(name));
}

export async function pressFirstButton(name: Name) {
  await pressElement(screen.getAllByRole('button', { name })[0]);
}

export async function selectRadio(name: Name) {
  await pressElement(screen.getByRole('radio', { name }));
}

/** Presses a control of any role. */
export async function pressControl(name: Name) {
  await pressElement(screen.getByLabelText(name));
}

/** A tab has the role `button` on iOS and `tab` on Android. */
export function openTab(name: string) {
  return pressControl(name);
}

/** Replaces the field's text. */
export async function fillField(label: Name, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
}

export async function signIn(userName: string, password: string) {
  await selectRadio(userName);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export async function signOut() {
  await openTab('SETTINGS');
  await pressButton('Sign out');
  await pressButton('Confirm');
}

/** Ends on the confirmation sheet, or on the field's error. */
export async function applySetpoint(text: string) {
  await fillField('Setpoint', text);
  await pressButton('Apply');
}

/** Sends the event that the native stack emits for its back button. */
export async function goBack() {
  const stackScreens = screen.UNSAFE_root.findAll((node) => node.props.onHeaderBackButtonClicked);
  fireEvent(stackScreens.at(-1)!, 'headerBackButtonClicked');
  await flushPromises();
}

/** Sends the event that the native stack emits when a screen has finished covering the tabs. */
export function finishCoveringTabs() {
  fireEvent(screen.UNSAFE_root.findAll((node) => node.props.onDisappear)[0], 'disappear');
}

export async function toggleSwitch(name: Name) {
  await pressElement(screen.getByRole('switch', { name }));
}

export async function toggleCheckbox(name: Name) {
  await pressElement(screen.getByRole('checkbox', { name }));
}

export async function saveAndConfirm() {
  await pressButton('Save');
  await pressButton('Confirm');
}

export async function openSetting(title: string) {
  await openTab('SETTINGS');
  await pressButton(new RegExp(`^${title},`));
}

/** The test renderer has no layout, so the list cannot detect its end automatically. */
export async function scrollToEnd() {
  fireEvent(screen.UNSAFE_getAllByType(FlatList).at(-1)!, 'endReached');
  await flushPromises();
}

import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import type { TrendKey } from '../src/domain/trend/trendSelection';
import { VALUE_AXIS_WIDTH } from '../src/ui/chart/chartModel';
import { Plot } from '../src/ui/chart/Plot';
import { TAP_MARGIN } from '../src/ui/chart/PlotArea';
import { advanceTime, flushPromises } from './advanceTime';

/** In Jest's window, which is 750 points wide. */
const PLOT_WIDTH = 656;

export function getSubplot(label: string) {
  return screen.getByLabelText(new RegExp(`^${label}, (latest|selected|not loaded)`), {
    includeHiddenElements: true,
  });
}

export function getPlot(label: string) {
  return screen.UNSAFE_getAllByType(Plot).findLast(({ props }) => props.input.label === label)!;
}

export function getLineProps(label: string) {
  return getPlot(label).findAllByType(Path)[0].props;
}

export function countMarkers(label: string) {
  return getPlot(label)
    .findAllByType(Path)
    .flatMap(({ props }) => props.d.match(/z/g) ?? []).length;
}

export function countLineSegments(label: string) {
  return getLineProps(label).d.split('M').length - 1;
}

async function fireGesture(testId: string, events: object[]) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await flushPromises();
}

/** A positive `widthFraction` drags to the right, toward earlier times. */
export function panChart(widthFraction: number) {
  return fireGesture('chartPan', [
    { state: State.ACTIVE, translationX: 0 },
    { translationX: widthFraction * PLOT_WIDTH },
    { state: State.END },
  ]);
}

export function pinchChart(scale: number, focalFraction: number) {
  const focalX = VALUE_AXIS_WIDTH + focalFraction * PLOT_WIDTH;
  return fireGesture('chartPinch', [
    { state: State.ACTIVE, scale: 1, focalX },
    { scale, focalX },
    { state: State.END },
  ]);
}

/** `y` is in points from the top of the plot. */
export async function tapChart(key: TrendKey, widthFraction: number, y = 0) {
  await advanceTime({ seconds: 0.5 });
  await fireGesture(`chartTap/${key}`, [
    { state: State.ACTIVE, x: widthFraction * PLOT_WIDTH, y: TAP_MARGIN + y },
  ]);
}

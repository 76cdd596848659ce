import { screen } from '@testing-library/react-native';

import { advanceTime } from '../advanceTime';
import { countLineSegments, getLineProps, panChart, pinchChart } from '../chartQueries';
import { renderTrend } from '../renderTrend';
import { pressButton, selectRadio } from '../userActions';

test('pans to earlier times', async () => {
  await renderTrend();

  await panChart(0.5);

  expect(screen.getByText('16:30 to 17:30')).toBeVisible();
});

test('does not pan past now', async () => {
  await renderTrend();

  await panChart(-0.5);

  expect(screen.getByText('17:00 to now')).toBeVisible();
});

test('zooms around the fingers', async () => {
  await renderTrend();

  await pinchChart(3, 0.25);

  expect(screen.getByText('17:10 to 17:30')).toBeVisible();
});

test('fetches finer buckets after zooming in', async () => {
  const { http } = await renderTrend();

  await pinchChart(3, 0.25);

  expect(http.getRequests('GET /trend').map(({ url }) => url.searchParams.get('bucketMs'))).toEqual(
    ['4500', '1500'],
  );
});

test('preserves the old line while the new range loads', async () => {
  const { http } = await renderTrend();
  http.delayResponses('GET /trend', 3000);

  await pinchChart(3, 0.25);

  expect(countLineSegments('pH')).toBe(1);
});

test('drops a superseded response', async () => {
  const { http } = await renderTrend();
  http.delayResponses('GET /trend', 3000);
  await panChart(1);
  http.restoreRoute('GET /trend');
  await panChart(1);
  const path = getLineProps('pH').d;

  await advanceTime({ seconds: 3 });

  expect(getLineProps('pH').d).toBe(path);
});

test('stops following live values after a pan', async () => {
  await renderTrend();
  await panChart(0.5);

  await advanceTime({ minutes: 1 });

  expect(screen.getByText('16:30 to 17:30')).toBeVisible();
});

test('resumes following with one tap', async () => {
  await renderTrend();
  await panChart(0.5);
  await advanceTime({ minutes: 1 });

  await pressButton('Back to live');

  expect(screen.getByText('17:01 to now')).toBeVisible();
});

test('resumes following when another window is chosen', async () => {
  await renderTrend();
  await panChart(0.5);

  await selectRadio('15 min');

  expect(screen.getByText('17:45 to now')).toBeVisible();
});

test('highlights no window while zoomed', async () => {
  await renderTrend();

  await pinchChart(3, 0.25);

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('restores the window when it is selected again', async () => {
  await renderTrend();
  await pinchChart(3, 0.25);

  await selectRadio('1 h');

  expect(screen.getByText('17:00 to now')).toBeVisible();
});

import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';
import { askForFix, freshFix } from '../core/position';
import { locator } from './location';

vi.mock('react-native', () => ({ Platform: {} }));
vi.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  requestForegroundPermissionsAsync: vi.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: vi.fn(),
}));

function systemGivesFix(minutesBehindClock) {
  getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 41.6, longitude: -93.6, accuracy: 5 },
    timestamp: Date.now() - minutesBehindClock * 60_000,
  });
}

beforeEach(() => vi.clearAllMocks());

test.each([60, -60])(
  'an Android phone whose clock is %i minutes fast gets its fix',
  async (off) => {
    Platform.OS = 'android';
    systemGivesFix(off);
    expect(await freshFix(locator)).toMatchObject({ lat: 41.6 });
  },
);

test('a fix that iOS kept for 40 minutes is not taken', async () => {
  Platform.OS = 'ios';
  systemGivesFix(40);
  expect(await freshFix(locator)).toBeNull();
});

test('only a fix that the user asked for may prompt them', async () => {
  systemGivesFix(0);
  await freshFix(locator);
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await askForFix(locator);
  expect(requestForegroundPermissionsAsync).toHaveBeenCalled();
  expect(getCurrentPositionAsync.mock.calls).toMatchObject([
    [{ mayShowUserSettingsDialog: false }],
    [{ mayShowUserSettingsDialog: true }],
  ]);
});

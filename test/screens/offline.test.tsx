import { screen } from '@testing-library/react-native';

import { createSponsorAdSlot } from '@/components/ads/createSponsorAdSlot';
import { advanceFrames, openLab } from '@test/actions/labActions';
import { finishSession, openDailySet } from '@test/actions/practiceActions';
import { enterValues, renderSolver } from '@test/actions/solverActions';
import { pressButton } from '@test/actions/userActions';
import { buildDailySet } from '@test/builders/records';
import { createTestServices } from '@test/fakes/createTestServices';

jest.mock('expo-network', () => ({
  useNetworkState: () => ({ isConnected: false, isInternetReachable: false }),
}));

it('acceptance check 10: in airplane mode the solver, a lab and practice work with no error', async () => {
  const offlineFetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  Object.assign(globalThis, { fetch: offlineFetch });
  const services = createTestServices({
    adSlot: createSponsorAdSlot('https://sponsor.example/ad.json'),
  });
  const dailySet = buildDailySet({
    date: '2027-03-01',
    state: 'inProgress',
    questionIds: ['friction-inclined-planes/cart-on-ramp'],
  });

  await renderSolver({ services, data: { dailySets: [dailySet] } });
  await enterValues({ 'Initial velocity': '0', Acceleration: '9.8', Time: '2.0' });
  await pressButton('Solve');
  expect(screen.getByLabelText('v equals 20 meters per second')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();

  await openLab('Projectile');
  await advanceFrames(400);
  expect(screen.getByLabelText(/^Time: 0\.[1-4]/)).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();

  await openDailySet();
  await finishSession(dailySet);
  expect(screen.getByRole('heading', { name: '1 of 1 correct' })).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(offlineFetch).not.toHaveBeenCalled();
});

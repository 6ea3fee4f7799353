import { formatCount } from '../text/formatCount';
import { countDaysLeft } from './countDaysLeft';

export function formatCountdown(testDate: string, today: string): string {
  const daysLeft = countDaysLeft(testDate, today);
  if (daysLeft < 0) return 'Finished';
  if (daysLeft === 0) return 'Test day';
  return `${formatCount(daysLeft, 'day')} left`;
}

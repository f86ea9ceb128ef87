import { useServices } from '../../services/ServicesContext';
import { formatTimeOfDay } from '../../ui/format';

/** Returns a formatter that follows the device's 12 or 24 hour setting. */
export function useTimeOfDayFormat(): (time: string | number) => string {
  const uses24HourClock = useServices().display.uses24HourClock();
  return (time) => formatTimeOfDay(time, uses24HourClock);
}

import { createTimestamp } from '../../src/domain/time/timestamp';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { launchApp } from '../support/renderApp';
import { backgroundApp } from '../support/userActions';
import { getTimeZone, MONTH_EVENTS } from './monthEvents';

interface MonthPlayer {
  phone: TestServices;
  /**
   * Launches the app, performs the remaining events up to `localDateTime` (`YYYY-MM-DD HH:mm`) and
   * leaves Home open at that time. Successive calls must not go back in time.
   */
  playUntil(localDateTime: string): Promise<void>;
}

export function createMonthPlayer(): MonthPlayer {
  const phone = createTestServices();
  let eventIndex = 0;

  async function foregroundAppAt(localDateTime: string): Promise<void> {
    const [localDate = '', localTime = ''] = localDateTime.split(' ');
    const timeZone = getTimeZone(localDate);
    phone.clock.setTimeZone(timeZone);
    const { at } = createTimestamp(localDate, localTime, timeZone);
    await backgroundApp(phone, at - phone.clock.getTime());
  }

  return {
    phone,
    async playUntil(localDateTime) {
      await launchApp(phone);
      for (const [eventTime, perform] of MONTH_EVENTS.slice(eventIndex)) {
        if (eventTime > localDateTime) break;
        await foregroundAppAt(eventTime);
        await perform(phone);
        eventIndex += 1;
      }
      await foregroundAppAt(localDateTime);
    },
  };
}

import type { Injection, Product } from '../../src/database/schema/doses';
import { SITE_CODES } from '../../src/domain/doses/sites';
import { addDays } from '../../src/domain/time/localDate';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { DemoDay } from './demoDay';
import type { Random } from './random';

export const WEEKLY_PEN = { productId: 'demo-pen', scheduleId: 'demo-pen-schedule', time: '09:00' };
export const DAILY_VIAL = {
  productId: 'demo-vial',
  scheduleId: 'demo-vial-schedule',
  time: '21:00',
};

/** The weekly dose changes from 2.5 mg to 5 mg this many days before today. */
export const DOSE_CHANGE_DAYS_AGO = 56;

export function createDemoProducts(now: Timestamp): Product[] {
  const defaults = {
    unit: 'mg' as const,
    expiresOn: null,
    openedOn: null,
    useWithinDays: null,
    halfLifeHours: null,
    notes: '',
    createdAt: now.at,
    deletedAt: null,
  };
  return [
    {
      ...defaults,
      id: WEEKLY_PEN.productId,
      name: 'Tirzepatide',
      form: 'pen',
      strength: 20,
      volumeMl: 2,
      quantityOnHand: 10,
      restockedQuantity: 40,
      reorderAt: 10,
      halfLifeHours: 120,
      expiresOn: addDays(now.localDate, 300),
    },
    {
      ...defaults,
      id: DAILY_VIAL.productId,
      name: 'BPC-157',
      form: 'vial',
      strength: 5,
      volumeMl: 2,
      quantityOnHand: 3.5,
      restockedQuantity: 5,
      reorderAt: 1,
      openedOn: addDays(now.localDate, -6),
      useWithinDays: 28,
    },
  ];
}

/** A weekly pen and a daily vial with missed days. Today's doses are still due. */
export function createDemoInjections(days: DemoDay[], random: Random): Injection[] {
  const injections: Injection[] = [];

  function addInjection(
    day: DemoDay,
    { productId, scheduleId, time }: typeof WEEKLY_PEN,
    typedDose: Pick<Injection, 'dose' | 'unit'>,
    doseMg: number,
  ): void {
    injections.push({
      id: `${productId}-${day.index}`,
      ...day.getTimestamp(time),
      ...typedDose,
      productId,
      scheduleId,
      scheduledFor: `${day.localDate}T${time}`,
      convertedDose: doseMg,
      deductedQuantity: doseMg,
      // A stride of 3 visits all ten sites without using two neighbors in a row.
      siteCode: SITE_CODES[(injections.length * 3) % SITE_CODES.length] ?? null,
      notes: random.drawBoolean(0.04) ? 'Stung a little' : '',
    });
  }

  for (const day of days.filter(({ daysAgo }) => daysAgo > 0)) {
    if (day.daysSinceWeeklyDose === 0) {
      const dose = day.daysAgo > DOSE_CHANGE_DAYS_AGO ? 2.5 : 5;
      addInjection(day, WEEKLY_PEN, { dose, unit: 'mg' }, dose);
    }
    if (day.daysAgo === 1 || random.drawBoolean(0.9)) {
      addInjection(day, DAILY_VIAL, { dose: 250, unit: 'mcg' }, 0.25);
    }
  }
  return injections;
}

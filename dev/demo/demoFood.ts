import type { Meal, WaterLog } from '../../src/database/schema/food';
import { toLocalTime } from '../../src/domain/time/minuteOfDay';
import type { DemoDay } from './demoDay';
import type { Random } from './random';

type Dish = [name: string, proteinG: number, carbsG: number, fatG: number];

const MEAL_SLOTS: { minuteOfDay: number; dishes: Dish[] }[] = [
  {
    minuteOfDay: 450,
    dishes: [
      ['Greek yoghurt and berries', 24, 31, 6],
      ['Eggs on toast', 22, 30, 17],
      ['Porridge with banana', 14, 58, 9],
    ],
  },
  {
    minuteOfDay: 750,
    dishes: [
      ['Chicken rice bowl', 48, 62, 21],
      ['Tuna salad', 38, 18, 22],
      ['Lentil soup and bread', 24, 66, 11],
    ],
  },
  {
    minuteOfDay: 910,
    dishes: [
      ['Cheese and apple', 14, 21, 14],
      ['Protein shake', 30, 8, 3],
    ],
  },
  {
    minuteOfDay: 1140,
    dishes: [
      ['Salmon and potatoes', 40, 46, 24],
      ['Beef stir-fry', 42, 50, 19],
      ['Tofu curry', 26, 58, 22],
    ],
  },
];

/** Portions are smaller on the two days after the weekly dose. */
export function createDemoMeals(day: DemoDay, random: Random): Meal[] {
  const portion = [1, 2].includes(day.daysSinceWeeklyDose) ? 0.7 : 1;
  return MEAL_SLOTS.map(({ minuteOfDay, dishes }, slotIndex) => {
    const [name, protein, carbs, fat] = random.drawItem(dishes);
    const proteinG = Math.round(protein * portion);
    const carbsG = Math.round(carbs * portion);
    const fatG = Math.round(fat * portion);
    return {
      id: `demo-meal-${day.index}-${slotIndex}`,
      ...day.getTimestamp(toLocalTime(minuteOfDay + random.drawInteger(-20, 20))),
      name,
      kcal: 4 * proteinG + 4 * carbsG + 9 * fatG,
      proteinG,
      carbsG,
      fatG,
      source: 'manual',
      photoFileName: null,
      items: null,
    };
  });
}

export function createDemoWaterLogs(day: DemoDay, random: Random): WaterLog[] {
  return Array.from({ length: random.drawInteger(4, 7) }, (_, drinkIndex) => ({
    id: `demo-water-${day.index}-${drinkIndex}`,
    ...day.getTimestamp(toLocalTime(430 + drinkIndex * 115 + random.drawInteger(0, 30))),
    ml: random.drawItem([250, 250, 500]),
  }));
}

import { useMemo, useState, type ReactElement } from 'react';
import { SegmentedControl } from '../components/SegmentedControl';
import { getTrailingRange, type DateRange } from '../domain/time/localDate';
import { useToday } from './useTime';

const DEFAULT_DAY_COUNT = 30;
const RANGE_OPTIONS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: 'Year' },
];

interface RangeControl {
  dayCount: number;
  /** Ends today. */
  range: DateRange;
  control: ReactElement;
}

export function useRangeControl(initialDayCount = DEFAULT_DAY_COUNT): RangeControl {
  const today = useToday();
  const [dayCount, setDayCount] = useState(initialDayCount);
  return {
    dayCount,
    range: useMemo(() => getTrailingRange(today, dayCount), [today, dayCount]),
    control: (
      <SegmentedControl
        label="Period"
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
    ),
  };
}

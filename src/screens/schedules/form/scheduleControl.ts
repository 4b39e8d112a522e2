import type { Control } from 'react-hook-form';
import type { ProductRule, ScheduleFormValues } from '../../../domain/schedules/scheduleForm';

export type ScheduleControl = Control<ScheduleFormValues, unknown, ProductRule[]>;

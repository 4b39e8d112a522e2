import type { ReactElement } from 'react';
import { SegmentedControl, type Option } from '../../components/SegmentedControl';
import { POSE_LABELS, POSES, type Pose } from '../../domain/photos/progressPhoto';

export const POSE_OPTIONS: Option<Pose | null>[] = POSES.map((value) => ({
  value,
  label: POSE_LABELS[value],
}));

const FILTER_OPTIONS = [{ value: null, label: 'All' }, ...POSE_OPTIONS];

interface PoseFilterProps {
  pose: Pose | null;
  onChange(pose: Pose | null): void;
}

export function PoseFilter({ pose, onChange }: PoseFilterProps): ReactElement {
  return (
    <SegmentedControl label="Pose" options={FILTER_OPTIONS} value={pose} onChange={onChange} />
  );
}

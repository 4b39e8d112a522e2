export const POSES = ['front', 'side', 'back'] as const;
export type Pose = (typeof POSES)[number];

export const POSE_LABELS: Record<Pose, string> = { front: 'Front', side: 'Side', back: 'Back' };

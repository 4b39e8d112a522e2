export const POSES = ['front', 'side', 'back'] as const;
export type Pose = (typeof POSES)[number];

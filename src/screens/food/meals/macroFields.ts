export const MACRO_FIELDS = [
  { name: 'proteinG', label: 'Protein', tone: 'success' },
  { name: 'carbsG', label: 'Carbs', tone: 'warning' },
  { name: 'fatG', label: 'Fat', tone: 'danger' },
] as const;

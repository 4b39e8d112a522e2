import { fillField, pressControl, startEntry } from './userActions';

/** Logs `doseText` of the prefilled product through the form, starting on Home. */
export async function logDose(doseText: string): Promise<void> {
  await startEntry('Dose');
  await fillField('Dose', doseText);
  await pressControl('Save dose');
}

export async function openDoseHistory(): Promise<void> {
  await pressControl('Doses', /tab/);
  await pressControl('History');
}

export async function openInventory(): Promise<void> {
  await pressControl('Doses', /tab/);
  await pressControl('Inventory');
}

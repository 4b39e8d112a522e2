import type { Packaging } from '../doses/product';

export interface SavedProduct extends Packaging {
  id: string;
  name: string;
  /** The names that the product had before it was renamed. */
  aliases: string[];
  isDeleted: boolean;
}

/** Names with one key are one product or symptom. */
export function toNameKey(name: string): string {
  return name.toLowerCase().replace(/[\s®™-]/g, '');
}

/** True if `name` is the current name of `product` or one of its aliases. */
export function hasName(product: SavedProduct, name: string): boolean {
  return [product.name, ...product.aliases].map(toNameKey).includes(toNameKey(name));
}

/**
 * Maps each name key to the product that gets its doses. A current name takes precedence over an
 * alias, and an earlier product over a later one.
 */
export function indexActiveProductIds(products: SavedProduct[]): Map<string, string> {
  const activeProducts = products.filter(({ isDeleted }) => !isDeleted);
  const aliasEntries = activeProducts.flatMap(({ id, aliases }) =>
    aliases.map((name) => ({ id, name })),
  );
  const productIdsByKey = new Map<string, string>();
  for (const { id, name } of [...activeProducts, ...aliasEntries]) {
    const key = toNameKey(name);
    if (!productIdsByKey.has(key)) productIdsByKey.set(key, id);
  }
  return productIdsByKey;
}

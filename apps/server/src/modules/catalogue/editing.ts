import type { NewProduct, Product, ProductEdit } from '@city-market/core/api/catalogue';
import { isValidSale, type Priced } from '@city-market/core/products';
import { categoryOf, type CategoryId, type SubcategoryId } from '@city-market/core/taxonomy';
import { eq } from 'drizzle-orm';
import type { Work } from '../../platform/database/transaction';
import { found, invalidFields } from '../../platform/http/api-error';
import { requireVerifiedSeller } from '../sellers';
import { assertOwnUploads } from '../uploads';
import { cardOfRow, ownedBy } from './own-products';
import { searchColumns } from './search/product-words';
import { products } from './tables';

/** A user and their business. */
interface Owner {
  id: string;
  sellerId: string;
}

interface Filed {
  category: CategoryId;
  subcategory?: SubcategoryId | null;
}

function isFiledRight({ category, subcategory }: Filed): boolean {
  return !subcategory || categoryOf(subcategory) === category;
}

function assertConsistent(product: Priced & Filed): void {
  if (!isValidSale(product)) throw invalidFields({ salePriceMinor: 'sale_not_below_price' });
  if (!isFiledRight(product)) throw invalidFields({ subcategory: 'unknown_choice' });
}

export async function createProduct(work: Work, owner: Owner, input: NewProduct): Promise<Product> {
  const product = { description: '', photos: [], ...input };
  await requireVerifiedSeller(work.db, owner.sellerId);
  assertConsistent(product);
  await assertOwnUploads(work.db, owner.id, 'photo', product.photos, 'photos');
  const rows = await work.db
    .insert(products)
    .values({
      ...product,
      ...searchColumns(product),
      sellerId: owner.sellerId,
      createdAt: work.now,
    })
    .returning({ id: products.id });
  return cardOfRow(work.db, rows);
}

/** Writes only the fields that were sent, so a new title never brings back an old stock figure. */
export async function editProduct(
  work: Work,
  owner: Owner,
  productId: string,
  edit: ProductEdit,
): Promise<Product> {
  const rows = await work.db
    .select()
    .from(products)
    .where(ownedBy(owner.sellerId, productId))
    .for('no key update');
  const saved = found(rows[0]);

  const changes = { ...edit };
  // Moving to another category leaves the old subcategory behind.
  if (edit.subcategory === undefined && !isFiledRight({ ...saved, ...edit })) {
    changes.subcategory = null;
  }
  const edited = { ...saved, ...changes };
  assertConsistent(edited);
  const newPhotos = edited.photos.filter((path) => !saved.photos.includes(path));
  await assertOwnUploads(work.db, owner.id, 'photo', newPhotos, 'photos');

  const reworded = edit.title !== undefined || edit.description !== undefined;
  if (Object.keys(changes).length > 0) {
    await work.db
      .update(products)
      .set({ ...changes, ...(reworded && searchColumns(edited)) })
      .where(eq(products.id, productId));
  }
  return cardOfRow(work.db, rows);
}

/** The row stays, for the orders, reviews and favourites that point at it. */
export async function deleteProduct(work: Work, owner: Owner, productId: string): Promise<Product> {
  const rows = await work.db
    .update(products)
    .set({ active: false })
    .where(ownedBy(owner.sellerId, productId))
    .returning({ id: products.id });
  return cardOfRow(work.db, rows);
}

import { transact } from '../../platform/database/transaction';
import { ApiError, found } from '../../platform/http/api-error';
import { countryOf, route, type Route } from '../../platform/http/route';
import { findUsers } from '../accounts';
import { applyToSell, updateSellerSettings } from './business';
import { findSeller, listByStatus, listSellers } from './directory';
import { presentBusiness, presentSeller } from './present';
import { decideSeller } from './verification';

export const sellerRoutes: Route[] = [
  route('GET /sellers', async ({ context, viewer, query }) => {
    const page = await listSellers(context.db, { ...query, country: countryOf(viewer, query) });
    return { ...page, items: page.items.map(presentSeller) };
  }),

  route('GET /sellers/:id', async ({ context, viewer, params, query }) => {
    const country = countryOf(viewer, query);
    const seller = found(await findSeller(context.db, params.id));
    if (seller.status !== 'verified' || seller.country !== country) throw new ApiError('not_found');
    return presentSeller(seller);
  }),

  route('POST /sellers', async ({ context, viewer, body }) =>
    presentBusiness(await transact(context, (work) => applyToSell(work, viewer.id, body))),
  ),

  route('GET /seller', async ({ context, viewer }) =>
    presentBusiness(found(await findSeller(context.db, viewer.sellerId))),
  ),

  route('PATCH /seller', async ({ context, viewer, body }) =>
    presentBusiness(
      await transact(context, (work) => updateSellerSettings(work, viewer.sellerId, body)),
    ),
  ),

  route('GET /operator/sellers', async ({ context, query }) => {
    const page = await listByStatus(context.db, query);
    const owners = await findUsers(
      context.db,
      page.items.map((seller) => seller.ownerId),
    );
    const items = page.items.map((seller) => {
      const { name, phone, email } = found(owners.get(seller.ownerId));
      return { ...presentBusiness(seller), owner: { name, phone, email } };
    });
    return { ...page, items };
  }),

  route('POST /operator/sellers/:id/decision', async ({ context, viewer, params, body }) =>
    presentBusiness(
      await transact(context, (work) => decideSeller(work, viewer.id, params.id, body)),
    ),
  ),
];

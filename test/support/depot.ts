import { minutesAgo } from './records.ts';

/** A team that also has a warehouse, a clerk, and a driver with a van. */
export async function addDepot(server) {
  const team = await server.addTeam();
  const clerk = await server.addUser('warehouse', [team.territory], 'Cleo Clerk');
  const driver = await server.addUser('driver', [team.territory], 'Dan Driver');
  const addLocation = (fields) =>
    server.admin.create('location', { code: crypto.randomUUID().slice(0, 6), ...fields });
  const warehouse = await addLocation({ name: 'Main warehouse', kind: 'warehouse' });
  const van = await addLocation({ name: 'Van 1', kind: 'van', userId: driver.id });

  return {
    ...team,
    clerk,
    driver,
    warehouse,
    van,

    /** A new product, of which the warehouse received `qty` two hours ago. */
    async stocked(qty, fields = {}) {
      const product = await server.admin.create('product', fields);
      await clerk.create('stockMove', {
        type: 'adjust',
        to: warehouse.id,
        productId: product.id,
        qty,
        updatedAt: minutesAgo(120),
      });
      return product;
    },

    loadVan: (product, qty) =>
      clerk.create('stockMove', {
        type: 'load',
        from: warehouse.id,
        to: van.id,
        productId: product.id,
        qty,
      }),

    /** The rep's order for these lines, confirmed and given to the driver, already due in any time zone. */
    async dispatched(lines, customer = team.customer) {
      const { id: orderId } = await team.rep.create('order', { customerId: customer.id, lines });
      await team.supervisor.update('order', orderId, { status: 'confirmed' });
      return team.supervisor.create('delivery', {
        orderId,
        driverId: driver.id,
        date: minutesAgo(24 * 60).slice(0, 10),
      });
    },

    async levelOf(location, product) {
      const rows = await server.sql(
        'SELECT qty FROM stock_item WHERE "locationId" = $1 AND "productId" = $2',
        [location.id, product.id],
      );
      return rows[0]?.qty ?? 0;
    },
  };
}

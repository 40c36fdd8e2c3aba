// Every screen of the stack, exported under its route's name. Its props type its parameters.
export { CustomerFormScreen as CustomerForm } from '@/app/customers/CustomerFormScreen';
export { CustomerScreen as Customer } from '@/app/customers/CustomerScreen';
export { ImportScreen as Import } from '@/app/imports/ImportScreen';
export { MenuScreen as Menu } from '@/app/menu/MenuScreen';
export { OrderDetailScreen as OrderDetail } from '@/app/orders/OrderDetailScreen';
export { OrderScreen as Order } from '@/app/orders/OrderScreen';
export { OrdersScreen as Orders } from '@/app/orders/OrdersScreen';
export { ProductFormScreen as ProductForm } from '@/app/products/ProductFormScreen';
export { ProductsScreen as Products } from '@/app/products/ProductsScreen';
export { SyncStatusScreen as SyncStatus } from '@/app/settings/SyncStatusScreen';
export { TerritoriesScreen as Territories } from '@/app/territories/TerritoriesScreen';
export { TerritoryFormScreen as TerritoryForm } from '@/app/territories/TerritoryFormScreen';
export { VisitScreen as Visit } from '@/app/visits/VisitScreen';

export { InventoriesScreen as default } from '@/features/inventories/InventoriesScreen';

export { NewInventoryScreen as default } from '@/features/inventories/NewInventoryScreen';

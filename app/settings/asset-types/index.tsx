export { AssetTypesScreen as default } from '@/features/asset-types/AssetTypesScreen';

export { AssetTypeScreen as default } from '@/features/asset-types/AssetTypeScreen';

import type { AssetTypeIcon, SiteKind } from '@platemark/core/api/records';
import type { TreeNodeKind } from '@platemark/core/tree/nodes';
import {
  Armchair,
  Box,
  BuildingComplex,
  Cog,
  Drill,
  Droplets,
  Factory,
  Fan,
  FireExtinguisher,
  Folder,
  Handshake,
  HardHat,
  MapPin,
  Monitor,
  Truck,
  Warehouse,
  WashingMachine,
  Zap,
  type LucideIcon,
} from 'lucide-react';

export const SITE_KIND_ICONS: Record<SiteKind, LucideIcon> = {
  plant: Factory,
  warehouse: Warehouse,
  office: BuildingComplex,
  project: HardHat,
  customer: Handshake,
};

export const NODE_ICONS: Record<TreeNodeKind, LucideIcon> = { folder: Folder, location: MapPin };

export const ASSET_TYPE_ICONS: Record<AssetTypeIcon, LucideIcon> = {
  general: Box,
  motor: Cog,
  pump: Droplets,
  hvac: Fan,
  electrical: Zap,
  machine: Drill,
  appliance: WashingMachine,
  it: Monitor,
  furniture: Armchair,
  vehicle: Truck,
  safety: FireExtinguisher,
};

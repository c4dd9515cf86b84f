//! The records that a batch of asset writes refers to, read with one query for each table.

use std::collections::{HashMap, HashSet};

use platemark_entity::{
    asset::{AssetPhoto, AssetPhotos},
    asset_type, folder, inventory, label, location,
};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};
use uuid::Uuid;

use super::dto::AssetInput;
use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    inventories::require_active_inventory,
    media::uploads::Uploads,
    records::{find_records, resolve_parent_id},
    write_transaction::WriteTransaction,
};

pub struct References {
    inventories: HashMap<Uuid, inventory::Model>,
    asset_types: HashMap<Uuid, asset_type::Model>,
    folders: HashMap<Uuid, folder::Model>,
    locations: HashMap<Uuid, location::Model>,
    uploads: Uploads,
    used_qr_tokens: HashSet<String>,
}

impl References {
    pub async fn load(
        transaction: &WriteTransaction,
        access: &Access,
        writes: &[(Uuid, AssetInput)],
    ) -> ApiResult<Self> {
        let inventory_ids = collect_values(writes, |input| [input.inventory_id]);
        let type_ids = collect_values(writes, |input| [input.type_id]);
        let folder_ids = collect_values(writes, |input| input.folder_id);
        let location_ids = collect_values(writes, |input| input.location_id);
        let qr_tokens = collect_values(writes, |input| {
            input.qr_token.clone().filter(|_| input.version == 0)
        });
        let photos = collect_values(writes, |input| input.photos.clone().unwrap_or_default());
        let storage_keys = photos.iter().map(|photo| photo.storage_key).collect();
        Ok(Self {
            inventories: find_records::<inventory::Entity>(transaction, access, inventory_ids)
                .await?,
            asset_types: find_records::<asset_type::Entity>(transaction, access, type_ids).await?,
            folders: find_records::<folder::Entity>(transaction, access, folder_ids).await?,
            locations: find_records::<location::Entity>(transaction, access, location_ids).await?,
            uploads: Uploads::load(transaction, access.workspace.id, storage_keys).await?,
            used_qr_tokens: find_used_qr_tokens(transaction, qr_tokens).await?,
        })
    }

    pub fn check_inventory(&self, input: &AssetInput) -> ApiResult<()> {
        match self.inventories.get(&input.inventory_id) {
            Some(inventory) => require_active_inventory(inventory),
            None => Err(ApiError::not_found("inventory", input.inventory_id)),
        }
    }

    /// A deleted type stays valid.
    pub fn get_asset_type(&self, input: &AssetInput) -> ApiResult<&asset_type::Model> {
        self.asset_types.get(&input.type_id).ok_or_else(|| {
            ApiError::invalid_field(
                "typeId",
                format!("asset type {} does not exist", input.type_id),
            )
        })
    }

    pub fn resolve_folder_id(&self, input: &AssetInput) -> ApiResult<Option<Uuid>> {
        resolve_parent_id(
            &self.folders,
            input.folder_id,
            input.inventory_id,
            "folderId",
        )
    }

    pub fn resolve_location_id(&self, input: &AssetInput) -> ApiResult<Option<Uuid>> {
        resolve_parent_id(
            &self.locations,
            input.location_id,
            input.inventory_id,
            "locationId",
        )
    }

    /// Returns `photos` in slot order, with the dimensions of the stored files.
    pub fn resolve_photos(
        &self,
        asset_id: Uuid,
        mut photos: Vec<AssetPhoto>,
    ) -> ApiResult<AssetPhotos> {
        photos.sort_by_key(|photo| photo.slot);
        if photos.windows(2).any(|pair| pair[0].slot == pair[1].slot) {
            return Err(ApiError::invalid_field(
                "photos",
                "an asset has at most one photo in each slot",
            ));
        }
        for photo in &mut photos {
            let field = format!("photos.{}", photo.slot.as_str());
            let upload = self.uploads.get_attachable(
                photo.storage_key,
                asset_id,
                photo.slot.into(),
                &field,
            )?;
            (photo.width, photo.height) = (upload.width, upload.height);
        }
        Ok(AssetPhotos(photos))
    }

    /// Refuses a token that a label or an earlier write of the batch has.
    pub fn reserve_qr_token(&mut self, qr_token: &str) -> ApiResult<()> {
        if !self.used_qr_tokens.insert(qr_token.to_owned()) {
            return Err(ApiError::invalid_field("qrToken", "is already in use"));
        }
        Ok(())
    }
}

fn collect_values<I: IntoIterator>(
    writes: &[(Uuid, AssetInput)],
    get_values: impl Fn(&AssetInput) -> I,
) -> Vec<I::Item> {
    writes
        .iter()
        .flat_map(|(_, input)| get_values(input))
        .collect()
}

async fn find_used_qr_tokens(
    transaction: &WriteTransaction,
    qr_tokens: Vec<String>,
) -> ApiResult<HashSet<String>> {
    if qr_tokens.is_empty() {
        return Ok(HashSet::new());
    }
    let labels = label::Entity::find()
        .filter(label::Column::Token.eq_any(qr_tokens))
        .all(transaction)
        .await?;
    Ok(labels.into_iter().map(|label| label.token).collect())
}

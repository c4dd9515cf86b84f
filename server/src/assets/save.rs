//! Validates asset input and turns it into changes to store.

use anyhow::Context;
use platemark_entity::{asset, custom_fields::CustomFields};
use uuid::Uuid;

use super::{
    custom_fields::check_custom_fields,
    dto::{Asset, AssetInput},
    qr_token::{derive_tag, generate_qr_token},
    references::References,
    store::{AssetChange, store_asset_changes},
};
use crate::{
    access::Access,
    error::{ApiError, ApiResult},
    records::{check_same_inventory, check_version, find_records},
    validation::validate_input,
    write_transaction::WriteTransaction,
};

pub async fn save_asset(
    transaction: &mut WriteTransaction,
    access: &Access,
    id: Uuid,
    input: AssetInput,
) -> ApiResult<asset::Model> {
    let mut results = save_assets(transaction, access, vec![(id, input)]).await?;
    results.pop().context("save_assets returned no result")?
}

/// Creates or updates up to `BATCH_SIZE` assets with distinct ids, in a fixed number of statements.
/// Returns one result for each write, in order. A refused write does not affect the others.
pub async fn save_assets(
    transaction: &mut WriteTransaction,
    access: &Access,
    writes: Vec<(Uuid, AssetInput)>,
) -> ApiResult<Vec<ApiResult<asset::Model>>> {
    access.require_editor()?;
    let ids = writes.iter().map(|(id, _)| *id).collect();
    let mut stored_assets = find_records::<asset::Entity>(transaction, access, ids).await?;
    let mut references = References::load(transaction, access, &writes).await?;

    let mut changes = Vec::new();
    let mut refusals = Vec::new();
    for (index, (id, input)) in writes.into_iter().enumerate() {
        match build_change(
            transaction,
            &mut references,
            id,
            stored_assets.remove(&id),
            input,
        ) {
            Ok(change) => changes.push(change),
            Err(error) => refusals.push((index, error)),
        }
    }
    let assets = store_asset_changes(transaction, access.user_id, changes).await?;
    let mut results: Vec<_> = assets.into_iter().map(Ok).collect();
    for (index, error) in refusals {
        results.insert(index, Err(error));
    }
    Ok(results)
}

fn build_change(
    transaction: &WriteTransaction,
    references: &mut References,
    id: Uuid,
    stored: Option<asset::Model>,
    input: AssetInput,
) -> ApiResult<AssetChange> {
    validate_input(&input)?;
    references.check_inventory(&input)?;
    check_version(id, stored.as_ref(), input.version, Asset::from)?;
    let base = stored.clone().unwrap_or_else(|| asset::Model {
        id,
        workspace_id: transaction.workspace().id,
        inventory_id: input.inventory_id,
        qr_token: input.qr_token.clone().unwrap_or_else(generate_qr_token),
        created_at: transaction.timestamp(),
        ..Default::default()
    });
    let reviewed_analysis_id = input.reviewed_analysis_id;
    let asset = apply_input(references, base, input)?;
    if asset.name.trim().is_empty() && asset.photos.0.is_empty() {
        return Err(ApiError::invalid_field(
            "name",
            "an asset needs a name or a photo",
        ));
    }
    if stored.is_none() {
        references.reserve_qr_token(&asset.qr_token)?;
    }
    Ok(AssetChange {
        old: stored,
        new: asset,
        reviewed_analysis_id,
    })
}

fn apply_input(
    references: &References,
    base: asset::Model,
    input: AssetInput,
) -> ApiResult<asset::Model> {
    check_same_inventory(Some(&base), input.inventory_id)?;
    let field_defs = &references.get_asset_type(&input)?.field_defs.0;
    check_custom_fields(&input.custom_fields, &base.custom_fields.0, field_defs)?;
    let tag = match input.tag.as_ref().unwrap_or(&base.tag) {
        tag if tag.trim().is_empty() => derive_tag(&base.qr_token).map_err(anyhow::Error::from)?,
        tag => tag.clone(),
    };
    Ok(asset::Model {
        folder_id: references.resolve_folder_id(&input)?,
        location_id: references.resolve_location_id(&input)?,
        type_id: input.type_id,
        name: input.name,
        description: input.description,
        brand: input.brand,
        model: input.model,
        serial_number: input.serial_number,
        barcode: input.barcode,
        condition: input.condition,
        custom_fields: CustomFields(input.custom_fields),
        tag,
        is_public: input.is_public,
        photos: match input.photos {
            Some(photos) => references.resolve_photos(base.id, photos)?,
            None => base.photos,
        },
        captured_at: input.captured_at.or(base.captured_at),
        ..base
    })
}

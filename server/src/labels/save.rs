use platemark_entity::{asset, label};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};
use uuid::Uuid;

use super::dto::{Label, LabelInput, SavedLabel};
use crate::{
    access::Access,
    assets::{AssetChange, derive_tag, store_asset_change},
    error::{ApiError, ApiResult},
    inventories::get_editable_record,
    problem::ErrorCode,
    records::{check_version, find_record, get_record},
    write_transaction::WriteTransaction,
};

pub async fn save_label(
    transaction: &mut WriteTransaction,
    access: &Access,
    id: Uuid,
    input: LabelInput,
) -> ApiResult<SavedLabel> {
    access.require_editor()?;
    let asset = match input.asset_id {
        Some(id) => Some(get_editable_record::<asset::Entity>(transaction, access, id).await?),
        None => None,
    };
    if let Some(existing) = find_label_by_token(transaction, &input.token).await? {
        check_token_is_available(access, existing, id, input.asset_id)?;
    }
    let stored = find_record::<label::Entity>(transaction, access, id).await?;
    check_version(id, stored.as_ref(), input.version, Label::from)?;
    if stored.is_some_and(|stored| stored.token != input.token) {
        return Err(ApiError::invalid_field("token", "cannot change"));
    }
    let label = label::Model {
        id,
        workspace_id: access.workspace.id,
        token: input.token,
        asset_id: input.asset_id,
        inventory_id: asset.as_ref().map(|asset| asset.inventory_id),
        version: input.version,
        ..Default::default()
    };
    let label = transaction.save_record(label).await?;
    let asset = match asset {
        Some(asset) if asset.qr_token != label.token => {
            Some(replace_qr_token(transaction, access, asset, &label.token).await?)
        }
        unchanged => unchanged,
    };
    Ok(SavedLabel {
        label: label.into(),
        asset: asset.map(Into::into),
    })
}

/// The first binding of a token wins. `existing` is the label that has the token.
fn check_token_is_available(
    access: &Access,
    existing: label::Model,
    id: Uuid,
    asset_id: Option<Uuid>,
) -> ApiResult<()> {
    if existing.id == id && existing.workspace_id != access.workspace.id {
        return Err(ApiError::not_found("label", id));
    }
    let detail = format!("token {} is already in use", existing.token);
    if !access.can_view_record(&existing) {
        return Err(ApiError::new(ErrorCode::LabelAlreadyBound, detail));
    }
    let code = if existing.asset_id.is_some() && existing.asset_id != asset_id {
        ErrorCode::LabelAlreadyBound
    } else if existing.id != id {
        ErrorCode::VersionConflict
    } else {
        return Ok(());
    };
    Err(ApiError::conflict(code, detail, Label::from(existing)))
}

/// A tag that the user has edited stays. A derived one follows the token, as the label shows it.
async fn replace_qr_token(
    transaction: &mut WriteTransaction,
    access: &Access,
    asset: asset::Model,
    token: &str,
) -> ApiResult<asset::Model> {
    let previous_label = find_label_by_token(transaction, &asset.qr_token).await?;
    if let Some(mut label) = previous_label.filter(|label| label.is_implicit) {
        label.is_implicit = false;
        transaction.save_record(label).await?;
    }
    let previous_tag = derive_tag(&asset.qr_token).map_err(anyhow::Error::from)?;
    let tag = derive_tag(token).map_err(anyhow::Error::from)?;
    let change = AssetChange::from_edit(asset, |asset| {
        asset.qr_token = token.to_owned();
        if asset.tag == previous_tag {
            asset.tag = tag;
        }
    });
    store_asset_change(transaction, access.user_id, change).await
}

/// Answers 422 if `label` is its asset's current one.
pub async fn check_label_is_unused(
    transaction: &WriteTransaction,
    access: &Access,
    label: &label::Model,
) -> ApiResult<()> {
    let Some(asset_id) = label.asset_id else {
        return Ok(());
    };
    let asset = get_record::<asset::Entity>(transaction, access, asset_id).await?;
    if asset.qr_token == label.token {
        let reason = format!("label {} is in use by asset {asset_id}", label.id);
        return Err(ApiError::invalid_field("id", reason));
    }
    Ok(())
}

async fn find_label_by_token(
    transaction: &WriteTransaction,
    token: &str,
) -> ApiResult<Option<label::Model>> {
    let select = label::Entity::find().filter(label::Column::Token.eq(token));
    Ok(select.one(transaction).await?)
}

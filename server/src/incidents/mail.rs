//! Tells the team of an urgent incident.

use platemark_entity::{
    asset,
    incident::{self, IncidentSource},
};
use sea_orm::FromQueryResult;

use crate::{
    access::Access,
    database::build_statement,
    error::{ApiError, ApiResult},
    jobs::enqueue_job,
    mail::Mail,
    settings::Settings,
    write_transaction::WriteTransaction,
};

const ASSET_SUMMARY_SQL: &str = "
    SELECT coalesce(nullif(trim(assets.name), ''), asset_types.name) AS name, assets.tag,
        concat_ws(' › ', inventories.name, coalesce(locations.name, folders.name)) AS path
    FROM assets
    JOIN asset_types ON asset_types.id = assets.type_id
    JOIN inventories ON inventories.id = assets.inventory_id
    LEFT JOIN folders ON folders.id = assets.folder_id
    LEFT JOIN locations ON locations.id = assets.location_id
    WHERE assets.id = $1";

#[derive(FromQueryResult)]
struct AssetSummary {
    name: String,
    tag: String,
    path: String,
}

/// Queues one e-mail for each owner, and for each editor of the asset's inventory.
pub async fn enqueue_incident_mail(
    transaction: &WriteTransaction,
    settings: &Settings,
    asset: &asset::Model,
    incident: &incident::Model,
) -> ApiResult<()> {
    let statement = build_statement(ASSET_SUMMARY_SQL, [asset.id.into()]);
    let summary = AssetSummary::find_by_statement(statement)
        .one(transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("asset", asset.id))?;
    let priority = incident.priority.label();
    let subject = format!("{priority} priority incident: {}", summary.name);
    let text = build_mail_text(&settings.public_base_url, &summary, incident);
    for access in Access::list_for_workspace(transaction, transaction.workspace()).await? {
        if access.require_editor().is_ok() && access.can_view_record(asset) {
            let mail = Mail {
                to: access.member.email,
                subject: subject.clone(),
                text: text.clone(),
            };
            enqueue_job(transaction, asset.workspace_id, &mail).await?;
        }
    }
    Ok(())
}

fn build_mail_text(base_url: &str, asset: &AssetSummary, incident: &incident::Model) -> String {
    let AssetSummary { name, tag, path } = asset;
    let reporter = match incident.source {
        IncidentSource::App => "A member of your team",
        IncidentSource::Public => "Someone who scanned the QR label",
    };
    // Quoting keeps a stranger's text from passing as part of our message.
    let quotation: String = incident
        .description
        .split(['\r', '\n'])
        .flat_map(|line| ["> ", line, "\n"])
        .collect();
    let contact = incident.reporter_contact.as_deref().unwrap_or("not given");
    format!(
        "{reporter} reported a problem with {name} ({tag}).\n\n\
         {quotation}\n\
         Priority: {priority}\n\
         Where: {path}\n\
         Contact: {contact}\n\
         Reference: {reference}\n\n\
         Open it under Incidents in the app, or at {base_url}/dashboard/incidents\n",
        priority = incident.priority.label(),
        contact = contact.replace(char::is_control, " "),
        reference = incident::format_reference(incident.id),
    )
}

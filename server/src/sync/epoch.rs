use platemark_entity::sync_epoch;
use sea_orm::{DatabaseConnection, DbErr, EntityTrait, sea_query::Expr};
use uuid::Uuid;

/// A device that sees the new epoch pulls everything again, and offers for upload the records that
/// the server no longer has.
pub async fn renew_sync_epoch(database: &DatabaseConnection) -> Result<Uuid, DbErr> {
    let id = Uuid::new_v4();
    sync_epoch::Entity::update_many()
        .col_expr(sync_epoch::Column::Id, Expr::value(id))
        .exec(database)
        .await?;
    Ok(id)
}

use std::cell::RefCell;
use std::collections::HashMap;
use std::sync::Arc;

use chrono::NaiveDate;
use jpeg_encoder::{ColorType, Encoder};
use platemark_reports::register::*;
use platemark_reports::{ProgressListener, ReportError};
use serde_json::json;

pub const MISSING_PHOTO_KEY: &str = "missing";
pub const MOTOR_TYPE_INDEX: usize = 1;

/// A register and its rows, in memory.
pub struct Fixture {
    pub register: Register,
    pub assets: Vec<AssetRow>,
    pub incidents: Vec<IncidentRow>,
    pub reported_progress: RefCell<Vec<f64>>,
}

impl Fixture {
    pub fn new(assets: impl IntoIterator<Item = AssetRow>) -> Self {
        let assets: Vec<_> = assets.into_iter().collect();
        let register = Register {
            client_name: "Müller Kältetechnik".into(),
            inventory_name: "Plant A".into(),
            folder_path: None,
            author: "office@example.com".into(),
            date: parse_date("2027-01-09"),
            currency: "EUR".into(),
            include_photos: false,
            asset_types: build_asset_types(),
            subtotals: assets.iter().map(build_subtotal).collect(),
        };
        Self {
            register,
            assets,
            incidents: Vec::new(),
            reported_progress: RefCell::default(),
        }
    }

    pub fn with_photos(mut self) -> Self {
        self.register.include_photos = true;
        self
    }

    pub fn with_incidents(mut self, incidents: impl Into<Vec<IncidentRow>>) -> Self {
        self.incidents = incidents.into();
        self
    }
}

impl RegisterSource for Fixture {
    fn read_assets(&self) -> Result<Rows<'_, AssetRow>, ReportError> {
        Ok(Box::new(self.assets.iter().cloned().map(Ok)))
    }

    fn read_incidents(&self) -> Result<Rows<'_, IncidentRow>, ReportError> {
        Ok(Box::new(self.incidents.iter().cloned().map(Ok)))
    }

    fn read_photos(
        &self,
        requests: &[PhotoRequest],
    ) -> Result<HashMap<String, Vec<u8>>, ReportError> {
        Ok(requests
            .iter()
            .filter(|request| request.storage_key != MISSING_PHOTO_KEY)
            .map(|request| (request.storage_key.to_owned(), encode_photo(request.size)))
            .collect())
    }
}

impl ProgressListener for Fixture {
    fn report_progress(&self, fraction: f64) -> Result<(), ReportError> {
        self.reported_progress.borrow_mut().push(fraction);
        Ok(())
    }
}

pub fn encode_photo(size: PhotoSize) -> Vec<u8> {
    let (width, height) = match size {
        PhotoSize::SheetCell => (160, 120),
        PhotoSize::Thumbnail => (320, 240),
        PhotoSize::Legible => (1024, 768),
    };
    let pixels = vec![128; usize::from(width) * usize::from(height)];
    let mut jpeg = Vec::new();
    Encoder::new(&mut jpeg, 50)
        .encode(&pixels, width, height, ColorType::Luma)
        .unwrap();
    jpeg
}

pub fn parse_date(text: &str) -> NaiveDate {
    text.parse().unwrap()
}

pub fn build_asset(name: &str) -> AssetRow {
    AssetRow {
        tag: "7K2M-9QXD".into(),
        name: name.into(),
        type_index: 0,
        placement: build_placement("Building 1", "Plant room"),
        brand: String::new(),
        model: String::new(),
        serial_number: String::new(),
        barcode: String::new(),
        condition: Condition::Good,
        description: String::new(),
        custom_fields: json!({}),
        capture_date: None,
        is_unreviewed: false,
        photo_keys: PhotoKeys::default(),
    }
}

pub fn build_asset_with_fields(custom_fields: serde_json::Value) -> AssetRow {
    AssetRow {
        custom_fields,
        ..build_asset("Feed pump")
    }
}

pub fn build_photographed_asset() -> AssetRow {
    let photo_keys = PhotoKeys {
        equipment: Some("equipment".into()),
        nameplate: Some("nameplate".into()),
        detail: Some("detail".into()),
    };
    AssetRow {
        photo_keys,
        ..build_asset("Feed pump")
    }
}

/// Assets with the tags `TAG-0001`, `TAG-0002` and so on.
pub fn build_numbered_assets(count: usize) -> impl Iterator<Item = AssetRow> {
    (1..=count).map(|number| AssetRow {
        tag: format!("TAG-{number:04}"),
        ..build_asset("Feed pump")
    })
}

pub fn build_placement(folder_path: &str, location_name: &str) -> Arc<Placement> {
    Arc::new(Placement {
        folder_path: folder_path.into(),
        location_name: location_name.into(),
    })
}

pub fn build_incident(description: &str) -> IncidentRow {
    IncidentRow {
        asset_tag: "7K2M-9QXD".into(),
        asset_name: "Feed pump".into(),
        placement: build_placement("Building 1", "Plant room"),
        priority: "High",
        status: "Open",
        is_resolved: false,
        source: "App",
        description: description.into(),
        note: String::new(),
        report_date: parse_date("2026-12-01"),
    }
}

pub fn build_resolved_incident(description: &str) -> IncidentRow {
    IncidentRow {
        status: "Resolved",
        is_resolved: true,
        ..build_incident(description)
    }
}

pub fn build_field(key: &str, label: &str) -> FieldDefinition {
    FieldDefinition {
        key: key.into(),
        label: label.into(),
        is_date: false,
    }
}

fn build_asset_types() -> Vec<AssetType> {
    let pump_fields = vec![
        build_field("voltage", "Voltage"),
        build_field("temperature", "Temperature"),
        FieldDefinition {
            is_date: true,
            ..build_field("purchaseDate", "Purchase date")
        },
        build_field(PURCHASE_COST_KEY, "Purchase cost"),
    ];
    let motor_fields = vec![
        build_field("supply", "Voltage"),
        build_field("speed", "Speed"),
    ];
    vec![
        AssetType {
            name: "Pump".into(),
            fields: pump_fields,
        },
        AssetType {
            name: "Motor".into(),
            fields: motor_fields,
        },
    ]
}

fn build_subtotal(asset: &AssetRow) -> AssetSubtotal {
    let cost = asset.custom_fields[PURCHASE_COST_KEY].as_f64();
    AssetSubtotal {
        type_index: asset.type_index,
        condition: asset.condition,
        asset_count: 1,
        priced_count: cost.is_some().into(),
        unreviewed_count: asset.is_unreviewed.into(),
        purchase_cost: cost.unwrap_or_default(),
    }
}

use std::ops::ControlFlow;

use serde::Serialize;
use utoipa::ToSchema;

use crate::error::RegisterError;
use crate::mapping::{
    ColumnMapping, CustomField, KnownField, complete_mapping, suggest_custom_fields,
    suggest_mapping,
};
use crate::problem::RowProblem;
use crate::profile::{ColumnProfile, TableProfile};
use crate::questions::{Question, list_questions};
use crate::record_reader::RecordReader;
use crate::register::Register;
use crate::row::Row;
use crate::sample_asset::SampleAsset;
use crate::source::{Separator, Source};
use crate::text::truncate_sample;

const SAMPLE_COUNT: usize = 20;

/// How a file reads with the current settings and mapping. Nothing is imported yet.
#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ImportFilePreview)]
pub struct Preview {
    /// The filled rows below the header row.
    pub row_count: usize,
    /// Empty for a text file.
    pub sheet_names: Vec<String>,
    #[schema(required)]
    pub sheet: Option<String>,
    /// 0 when the file has no header.
    pub header_row: u32,
    /// Null for a workbook. Only a guess while `questions` asks about it.
    #[schema(required)]
    pub encoding: Option<String>,
    #[schema(required)]
    pub separator: Option<Separator>,
    /// The first 50 filled rows, title rows and header included, for choosing the header row.
    pub sample_rows: Vec<SampleRow>,
    /// The columns that have a header or a value.
    pub columns: Vec<ColumnPreview>,
    /// The request's mapping, or else a suggestion with one entry for each of `columns`.
    pub mapping: Vec<ColumnMapping>,
    /// A commit is refused until each of these is answered.
    pub questions: Vec<Question>,
    /// The first 20 valid rows, as new assets. A column with an open question is left out.
    pub sample_assets: Vec<SampleAsset>,
    /// The rows that their own values will get rejected. The import can reject more, such as a
    /// row whose tag several assets have.
    pub invalid_row_count: usize,
    /// The first 20 of them.
    pub invalid_rows: Vec<RowProblem>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ImportSampleRow)]
pub struct SampleRow {
    pub row_number: u32,
    /// By column index, each cut to 200 characters.
    pub cells: Vec<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ImportColumn)]
pub struct ColumnPreview {
    pub column_index: usize,
    /// The header, or `Column C` without one.
    pub name: String,
    pub filled_count: usize,
    /// The first 20 distinct values.
    pub sample_values: Vec<String>,
    /// The `field` to send when the user makes this column a custom field.
    pub suggested_field: CustomField,
}

/// Previews `mapping`, or a suggested one. `known_fields` are the workspace's custom fields.
pub fn build_preview(
    register: &mut Register,
    known_fields: &[KnownField],
    mapping: Option<Vec<ColumnMapping>>,
) -> Result<Preview, RegisterError> {
    let profile = TableProfile::build(register)?;
    let custom_fields = suggest_custom_fields(&profile, known_fields);
    let mapping = mapping.unwrap_or_else(|| suggest_mapping(&profile, &custom_fields));
    let mapping = complete_mapping(mapping, &profile)?;
    let options = register.get_options();
    let mut preview = Preview {
        row_count: profile.row_count,
        sheet_names: match &register.source {
            Source::Workbook(workbook) => workbook.sheet_names.clone(),
            Source::Delimited { .. } => Vec::new(),
        },
        sheet: options.sheet,
        header_row: register.header.row.number,
        encoding: options.encoding,
        separator: options.separator,
        sample_rows: register.sample_rows.iter().map(build_sample_row).collect(),
        columns: profile
            .columns
            .iter()
            .zip(custom_fields)
            .map(build_column_preview)
            .collect(),
        questions: list_questions(register, &profile, &mapping),
        mapping,
        ..Preview::default()
    };
    validate_rows(register, &mut preview)?;
    Ok(preview)
}

fn validate_rows(register: &mut Register, preview: &mut Preview) -> Result<(), RegisterError> {
    let mut settled_mapping = preview.mapping.clone();
    settled_mapping.retain(|entry| {
        preview
            .questions
            .iter()
            .all(|question| question.column_index != Some(entry.column_index))
    });
    let mut reader = RecordReader::new(register, &settled_mapping);
    register.visit_data_rows(|row| {
        match reader.read_record(row).and_then(SampleAsset::try_from) {
            Ok(asset) => preview.sample_assets.push(asset),
            Err(problem) => {
                preview.invalid_row_count += 1;
                preview.invalid_rows.push(problem);
            }
        }
        preview.sample_assets.truncate(SAMPLE_COUNT);
        preview.invalid_rows.truncate(SAMPLE_COUNT);
        ControlFlow::Continue(())
    })
}

fn build_sample_row(row: &Row) -> SampleRow {
    let cells = row
        .cells
        .iter()
        .map(|cell| truncate_sample(&cell.text).to_owned())
        .collect();
    SampleRow {
        row_number: row.number,
        cells,
    }
}

fn build_column_preview((column, suggested_field): (&ColumnProfile, CustomField)) -> ColumnPreview {
    let sample_values = column.list_values().into_iter().take(SAMPLE_COUNT);
    ColumnPreview {
        column_index: column.index,
        name: column.name.clone(),
        filled_count: column.filled_count,
        sample_values: sample_values.map(str::to_owned).collect(),
        suggested_field,
    }
}

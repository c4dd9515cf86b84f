use platemark_register::{FieldKind, build_preview};
use serde_json::{Value, json};

use crate::support::{build_known_field, get_targets, open_register, preview_file};

fn suggest_targets(file: &str) -> Value {
    get_targets(&preview_file(file))
}

#[test]
fn headers_of_five_languages_give_the_same_mapping() {
    for header in [
        "Asset #;Item name;Make;Model no.;S/N;Category;Location;Condition;Date acquired",
        "Inventar-Nr.;Bezeichnung;Hersteller;Typ;Seriennummer;Kategorie;Standort;Zustand;Kaufdatum",
        "Nº de inventario;Nombre del equipo;Marca;Modelo;Nº de serie;Tipo de equipo;Ubicación;Estado;Fecha de compra",
        "N° d'inventaire;Désignation;Marque;Modèle;N° de série;Famille;Emplacement;État;Date d’achat",
        "Nº do patrimônio;Nome;Fabricante;Modelo;Número de série;Categoria;Localização;Condição;Data de aquisição",
    ] {
        let targets = suggest_targets(&format!(
            "{header}\nA-1;Pump;Wilo;Z25;X9;Pumps;Cellar;ok;2024-01-31"
        ));

        assert_eq!(
            targets,
            json!([
                "tag",
                "name",
                "brand",
                "model",
                "serialNumber",
                "type",
                "location",
                "condition",
                "Purchase date"
            ]),
            "{header}"
        );
    }
}

#[test]
fn snipe_it_columns_that_only_contain_a_known_word_become_fields() {
    let targets = suggest_targets(
        "Asset Tag,Model Number,Model,Model Notes,Asset Notes,Checkout Type,Checkout Location\n\
         A-1,Z25,Star,old,dented,User,Home",
    );

    assert_eq!(
        targets,
        json!([
            "tag",
            "Model Number",
            "model",
            "Model Notes",
            "description",
            "Checkout Type",
            "Checkout Location"
        ])
    );
}

#[test]
fn shelf_custom_field_header_loses_its_markup() {
    let targets =
        suggest_targets("title,category,tags,\"cf:Colour,type:text\"\nDrill,Tools,loan,red");

    assert_eq!(targets, json!(["name", "type", "tags", "Colour"]));
}

#[test]
fn homebox_location_path_becomes_folders_and_a_location() {
    let preview = preview_file("HB.name,HB.location\nDrill,Home / Garage / Shelf 1");

    assert_eq!(preview.sample_assets[0].folder_path, ["Home", "Garage"]);
    assert_eq!(
        preview.sample_assets[0].location_name.as_deref(),
        Some("Shelf 1")
    );
}

#[test]
fn building_and_floor_nest_above_the_room_in_any_column_order() {
    let preview =
        preview_file("libelle;local_libelle;niveau_libelle;immeuble_libelle\nPC;021;RDC;Siège");

    assert_eq!(preview.sample_assets[0].folder_path, ["Siège", "RDC"]);
    assert_eq!(
        preview.sample_assets[0].location_name.as_deref(),
        Some("021")
    );
}

#[test]
fn row_counter_is_neither_a_tag_nor_a_serial_number() {
    assert_eq!(
        suggest_targets("No.,S/N,Name\n1,1,Pump\n2,2,Fan"),
        json!(["No.", "S/N", "name"])
    );
}

#[test]
fn equipment_column_is_a_tag_or_a_name_by_its_values() {
    assert_eq!(
        suggest_targets("Equipment,Brand\n10347915,Otis"),
        json!(["tag", "brand"])
    );
    assert_eq!(
        suggest_targets("Equipment,Brand\nLift 2,Otis"),
        json!(["name", "brand"])
    );
}

#[test]
fn fuller_of_two_name_columns_is_the_name() {
    let targets = suggest_targets("Name (station);Name (unit)\nNorth;Lift 1\n;Lift 2");

    assert_eq!(targets, json!(["Name (station)", "name"]));
}

#[test]
fn unknown_repeated_and_unnamed_columns_become_separate_fields() {
    let targets = suggest_targets("Name,Owner,Owner,,Unused\nPump,North,South,x,");

    assert_eq!(
        targets,
        json!(["name", "Owner", "Owner (2)", "Column D", "ignore"])
    );
}

#[test]
fn rating_with_a_unit_in_its_header_keeps_that_header() {
    assert_eq!(
        suggest_targets("Name;Leistung (kW)\nPump;7,5"),
        json!(["name", "Leistung (kW)"])
    );
}

#[test]
fn synonym_fills_a_starter_field_only_when_every_value_fits() {
    assert_eq!(
        suggest_targets("Name;Baujahr\nPump;2007"),
        json!(["name", "Year of manufacture"])
    );
    assert_eq!(
        suggest_targets("Name;Baujahr\nPump;2007\nFan;ca. 1990"),
        json!(["name", "Baujahr"])
    );
}

#[test]
fn columns_beyond_the_capacity_of_a_type_join_the_description() {
    let headers: Vec<String> = (1..=82).map(|number| format!("Extra {number}")).collect();

    let preview = preview_file(format!(
        "Name,{}\nPump{}",
        headers.join(","),
        ",x".repeat(82)
    ));

    assert_eq!(
        preview.sample_assets[0].description.as_deref(),
        Some("Extra 81: x\nExtra 82: x")
    );
}

#[test]
fn custom_field_in_our_own_export_keeps_its_meaning() {
    let file = "Photo,Tag,Location,Room,Captured,Review status\n,A-1,Cellar,12,2024-01-31,Reviewed";
    let known_fields = [build_known_field("room", "Room", FieldKind::Text)];

    let preview = build_preview(&mut open_register(file), &known_fields, None).unwrap();

    assert_eq!(
        get_targets(&preview),
        json!(["ignore", "tag", "location", "Room", "ignore", "ignore"])
    );
}

use platemark_nameplate::FieldKind;
use proptest::prelude::*;

use crate::support::TestPlate;

const ROW_PATTERN: &str = "(Serial|S/N|No|Model|Weight|Year|21|IP|R410A|GmbH|V|Hz|min-1|[0-9]{1,5}|[A-Z]|[ .:/()~°éßµ℃#-]| ){0,14}";

proptest! {
    #[test]
    fn any_text_gives_well_formed_proposals(rows in prop::collection::vec(ROW_PATTERN, 0..6)) {
        let rows: Vec<_> = rows.iter().map(String::as_str).collect();
        let plate = TestPlate::new(&rows)
            .with_probability('1', 0.4)
            .with_field("voltage", "Voltage", FieldKind::Text)
            .with_field("weight", "Weight", FieldKind::Number);

        for proposal in plate.extract_output("Pump").proposals {
            let length = proposal.value.chars().count();
            prop_assert!(length > 0);
            prop_assert!((0.0..=1.0).contains(&proposal.confidence));
            prop_assert!(proposal.low_confidence_indexes.iter().all(|index| *index < length));
        }
    }
}

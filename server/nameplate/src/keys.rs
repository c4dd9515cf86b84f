//! The keys of the proposals that an analysis fills without a matching label.

pub const NAME: &str = "name";
pub const DESCRIPTION: &str = "description";
pub const BRAND: &str = "brand";
pub const MODEL: &str = "model";
pub const SERIAL_NUMBER: &str = "serialNumber";
pub const BARCODE: &str = "barcode";

pub const VOLTAGE: &str = "voltage";
pub const POWER: &str = "power";
pub const RATED_CURRENT: &str = "ratedCurrent";
pub const FREQUENCY: &str = "frequency";
pub const ROTATIONAL_SPEED: &str = "rotationalSpeed";
pub const MANUFACTURE_YEAR: &str = "manufactureYear";
pub const REFRIGERANT: &str = "refrigerant";
pub const IP_RATING: &str = "ipRating";

//! Regular expressions that are compiled on first use.

/// Declares `static $name: LazyLock<Regex>` from the concatenation of string literals.
macro_rules! define_pattern {
    ($name:ident, $($part:literal),+ $(,)?) => {
        #[allow(clippy::expect_used, reason = "the pattern is a literal that the tests compile")]
        static $name: std::sync::LazyLock<regex::Regex> = std::sync::LazyLock::new(|| {
            regex::Regex::new(concat!($($part),+)).expect("invalid regular expression")
        });
    };
}

pub(crate) use define_pattern;

#![cfg(test)]

mod arbitrary_bytes;
mod conditions;
mod dates;
mod encodings;
mod layouts;
mod limits;
mod mappings;
mod numbers;
mod records;
mod rejected_rows;
mod suggestions;
mod support;
mod workbooks;

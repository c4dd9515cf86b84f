//! The format of the files in `data/`: a `[header]` line, then terms separated by commas or line
//! breaks. A line that starts with `//` is a comment.

/// Returns each term of `content` as `(header, term)`.
pub fn parse_terms(content: &str) -> Vec<(&str, &str)> {
    let mut terms = Vec::new();
    let mut header = "";
    for line in content
        .lines()
        .filter(|line| !line.is_empty() && !line.starts_with("//"))
    {
        match line
            .strip_prefix('[')
            .and_then(|rest| rest.strip_suffix(']'))
        {
            Some(next_header) => header = next_header,
            None => terms.extend(line.split(',').map(|term| (header, term.trim()))),
        }
    }
    terms
}

mod failures;
mod requests;
mod review;

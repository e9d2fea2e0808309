mod alignment;
mod corpus;
mod frame;
pub mod pictures;
mod temp_file;
mod upload;

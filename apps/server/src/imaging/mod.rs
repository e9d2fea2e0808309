//! Pixel work on uploads and model results.

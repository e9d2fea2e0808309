//! The credit packs on sale.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// A credit pack. Its serialized name is also its product id in both stores.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "pack_id")]
pub enum PackId {
    #[serde(rename = "credits_10")]
    #[sqlx(rename = "credits_10")]
    Credits10,
    #[serde(rename = "credits_50")]
    #[sqlx(rename = "credits_50")]
    Credits50,
    #[serde(rename = "credits_150")]
    #[sqlx(rename = "credits_150")]
    Credits150,
}

impl PackId {
    pub const ALL: [Self; 3] = [Self::Credits10, Self::Credits50, Self::Credits150];

    pub fn from_product_id(product_id: &str) -> Option<Self> {
        Self::ALL.into_iter().find(|pack_id| pack_id.product_id() == product_id)
    }

    pub fn product_id(self) -> String {
        format!("credits_{}", self.credits())
    }

    pub fn credits(self) -> i32 {
        match self {
            Self::Credits10 => 10,
            Self::Credits50 => 50,
            Self::Credits150 => 150,
        }
    }
}

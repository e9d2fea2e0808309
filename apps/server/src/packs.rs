//! The credit packs on sale.

use clap::Args;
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

#[derive(Serialize, ToSchema)]
pub struct Pack {
    id: PackId,
    credits: i32,
    /// In major units, such as 1.99.
    price: f64,
    /// ISO 4217 code.
    currency: String,
}

// The app shows these prices only when the store reports none of its own.
#[derive(Args)]
pub struct PriceConfig {
    /// Price of 10 credits
    #[arg(long, env = "PACK_10_PRICE", default_value_t = 1.99, value_parser = parse_price)]
    pack_10_price: f64,

    /// Price of 50 credits
    #[arg(long, env = "PACK_50_PRICE", default_value_t = 7.99, value_parser = parse_price)]
    pack_50_price: f64,

    /// Price of 150 credits
    #[arg(long, env = "PACK_150_PRICE", default_value_t = 19.99, value_parser = parse_price)]
    pack_150_price: f64,

    /// ISO 4217 code of the prices
    #[arg(long, env = "PACK_CURRENCY", default_value = "USD", value_parser = parse_currency)]
    pack_currency: String,
}

impl PriceConfig {
    pub(crate) fn list_packs(&self) -> [Pack; 3] {
        PackId::ALL.map(|id| Pack {
            id,
            credits: id.credits(),
            price: match id {
                PackId::Credits10 => self.pack_10_price,
                PackId::Credits50 => self.pack_50_price,
                PackId::Credits150 => self.pack_150_price,
            },
            currency: self.pack_currency.clone(),
        })
    }
}

fn parse_price(text: &str) -> Result<f64, &'static str> {
    match text.parse::<f64>() {
        Ok(price) if price.is_finite() && price > 0.0 => Ok(price),
        _ => Err("expected a positive number such as 1.99"),
    }
}

fn parse_currency(text: &str) -> Result<String, &'static str> {
    if text.len() == 3 && text.bytes().all(|byte| byte.is_ascii_uppercase()) {
        Ok(text.to_owned())
    } else {
        Err("expected an ISO 4217 code such as USD")
    }
}

//! Receipt verification against the App Store and Google Play.

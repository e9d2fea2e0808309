use std::path::PathBuf;

/// Each store is optional, and needs either all of its settings or none.
#[derive(Clone, Debug, Default, clap::Args)]
#[command(next_help_heading = "Stores")]
pub struct StoresConfig {
    #[command(flatten)]
    pub(super) apple: Option<AppleConfig>,
    #[command(flatten)]
    pub(super) google: Option<GoogleConfig>,
}

#[derive(Clone, Debug, clap::Args)]
#[group(requires_all = ["bundle_id", "app_id", "root_certificate_path"])]
pub struct AppleConfig {
    /// The iOS app's bundle identifier
    #[arg(long = "apple-bundle-id", env = "APPLE_BUNDLE_ID", required = false)]
    pub bundle_id: String,

    /// The app's numeric Apple ID in App Store Connect
    #[arg(long = "apple-app-id", env = "APPLE_APP_ID", required = false)]
    pub app_id: i64,

    /// Apple Root CA - G3 in DER format (AppleRootCA-G3.cer)
    #[arg(
        long = "apple-root-certificate-path",
        env = "APPLE_ROOT_CERTIFICATE_PATH",
        required = false
    )]
    pub root_certificate_path: PathBuf,
}

#[derive(Clone, Debug, clap::Args)]
#[group(requires_all = ["package_name", "service_account_key_path"])]
pub struct GoogleConfig {
    /// The Android app's package name
    #[arg(long = "google-package-name", env = "GOOGLE_PACKAGE_NAME", required = false)]
    pub package_name: String,

    /// JSON key of a service account that may manage the app's orders
    #[arg(
        long = "google-service-account-key-path",
        env = "GOOGLE_SERVICE_ACCOUNT_KEY_PATH",
        required = false
    )]
    pub service_account_key_path: PathBuf,
}

//! The production binary, run as a child process.

use std::fs;
use std::process::{Child, Command, ExitStatus};

use tempfile::{NamedTempFile, TempDir};

use super::client::ApiClient;
use super::database::{POOL_SIZE, TestDatabase};
use super::model::MockModel;
use super::wait_until;

/// Environment variables by name. A later entry replaces an earlier one.
pub type Settings = Vec<(&'static str, String)>;

pub fn build_settings(database: &TestDatabase, model: &MockModel, overrides: &[(&'static str, &str)]) -> Settings {
    let pool_size = POOL_SIZE.to_string();
    let defaults = [
        ("DATABASE_URL", database.url.as_str()),
        ("DATABASE_POOL_SIZE", &pool_size),
        ("LISTEN_ADDRESS", "127.0.0.1:0"),
        ("IMAGE_MODEL_URL", &model.url),
        ("IMAGE_MODEL_NAME", "mock"),
        ("IMAGE_MODEL_PROVIDER_NAME", "Mock Provider"),
    ];
    defaults
        .iter()
        .chain(overrides)
        .map(|&(name, value)| (name, value.to_owned()))
        .collect()
}

pub fn build_server_command(settings: Settings) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_scribloop-server"));
    command.env_clear().envs(settings);
    command
}

/// One process with its database and model, and a client for a new install.
pub struct Deployment {
    pub client: ApiClient,
    pub process: ServerProcess,
    pub model: MockModel,
    pub database: TestDatabase,
    settings: Settings,
}

impl Deployment {
    pub async fn start(database: TestDatabase, model: MockModel, overrides: &[(&'static str, &str)]) -> Self {
        let settings = build_settings(&database, &model, overrides);
        let process = ServerProcess::start(settings.clone()).await;
        Self {
            client: ApiClient::new(&process.address),
            process,
            model,
            database,
            settings,
        }
    }

    /// Starts another process with the same settings.
    pub async fn start_instance(&self) -> ServerProcess {
        ServerProcess::start(self.settings.clone()).await
    }
}

/// Dropping it sends SIGKILL.
pub struct ServerProcess {
    pub address: String,
    /// The process's `TMPDIR` and working directory.
    pub directory: TempDir,
    log_file: NamedTempFile,
    child: Child,
}

impl ServerProcess {
    async fn start(settings: Settings) -> Self {
        let directory = TempDir::new().unwrap();
        let log_file = NamedTempFile::new().unwrap();
        let child = build_server_command(settings)
            .env("TMPDIR", directory.path())
            .current_dir(directory.path())
            .stdout(log_file.as_file().try_clone().unwrap())
            .stderr(log_file.as_file().try_clone().unwrap())
            .spawn()
            .unwrap();
        let mut process = Self {
            address: String::new(),
            directory,
            log_file,
            child,
        };

        wait_until("the server listens", async || {
            let exit_status = process.child.try_wait().unwrap();
            assert_eq!(exit_status, None, "the server exited: {}", process.read_log());
            process.find_logged_address().is_some()
        })
        .await;
        process.address = process.find_logged_address().unwrap();
        process
    }

    /// Peak resident memory. Linux only: it reads /proc.
    pub fn read_peak_megabytes(&self) -> f64 {
        let status = fs::read_to_string(format!("/proc/{}/status", self.child.id())).unwrap();
        let (kibibytes, _) = status.split_once("VmHWM:").unwrap().1.split_once("kB").unwrap();
        kibibytes.trim().parse::<f64>().unwrap() * 1024.0 / 1e6
    }

    pub fn read_log(&self) -> String {
        fs::read_to_string(self.log_file.path()).unwrap()
    }

    pub fn send_signal(&self, signal_name: &str) {
        let script = format!("kill -{signal_name} {}", self.child.id());
        assert!(Command::new("sh").args(["-c", &script]).status().unwrap().success());
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        wait_until("the server exits", async || self.child.try_wait().unwrap().is_some()).await;
        self.child.wait().unwrap()
    }

    fn find_logged_address(&self) -> Option<String> {
        let log = self.read_log();
        let (address, _) = log.split_once("listening on http://")?.1.split_once('\n')?;
        Some(address.to_owned())
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}

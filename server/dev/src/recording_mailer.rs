use async_trait::async_trait;
use platemark_server::{
    mail::{Mail, Mailer},
    validation::normalize_email,
};
use tokio::sync::Mutex;

/// Logs each message and keeps it in memory instead of sending it.
#[derive(Default)]
pub struct RecordingMailer {
    messages: Mutex<Vec<Mail>>,
}

impl RecordingMailer {
    /// Returns the messages to `address`, newest first.
    pub async fn list_mail(&self, address: &str) -> Vec<Mail> {
        let address = normalize_email(address);
        let messages = self.messages.lock().await;
        messages
            .iter()
            .rev()
            .filter(|mail| mail.to == address)
            .cloned()
            .collect()
    }
}

#[async_trait]
impl Mailer for RecordingMailer {
    async fn send_mail(&self, mail: &Mail) -> anyhow::Result<()> {
        tracing::info!("mail to {}: {}\n{}", mail.to, mail.subject, mail.text);
        self.messages.lock().await.push(mail.clone());
        Ok(())
    }
}

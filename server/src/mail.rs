//! Outgoing e-mail.

use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
};
use serde::{Deserialize, Serialize};

use crate::jobs::{Job, JobContext};

/// Shorter than the app's 15 s request timeout, so that a sign-in can report the failure.
const SMTP_TIMEOUT: Duration = Duration::from_secs(10);

/// Pass it to `enqueue_job` to have it sent after the commit, with retries.
#[derive(Clone, Debug, Deserialize, Serialize)]
pub struct Mail {
    pub to: String,
    pub subject: String,
    pub text: String,
}

#[async_trait]
impl Job for Mail {
    const KIND: &'static str = "send_mail";
    const CONCURRENCY: usize = 4;
    /// The retries span about a day.
    const MAX_ATTEMPT_COUNT: i32 = 34;

    async fn run(&self, context: &JobContext) -> anyhow::Result<()> {
        context.state.mailer.send_mail(self).await
    }
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send_mail(&self, mail: &Mail) -> anyhow::Result<()>;
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(smtp_url: &str, sender: Mailbox) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)?.build();
        Ok(Self { transport, sender })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_mail(&self, mail: &Mail) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, mail.to.parse()?))
            .subject(mail.subject.replace(char::is_control, " "))
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.text.clone())?;
        // lettre's own timeout does not cover a server that accepts the connection and stays silent.
        tokio::time::timeout(SMTP_TIMEOUT, self.transport.send(message))
            .await
            .with_context(|| format!("the SMTP server did not answer within {SMTP_TIMEOUT:?}"))??;
        Ok(())
    }
}

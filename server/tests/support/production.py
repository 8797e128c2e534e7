from tests.support.authenticator import PUBLIC_URL

PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://cumulo:database-password@database.example.com/cumulo",
    "PUBLIC_URL": PUBLIC_URL,
    "SUPPORT_EMAIL": "support@example.com",
    "MAIL_FROM": "Cumulo <no-reply@example.com>",
    "SMTP_HOST": "smtp.example.com",
}

from email.utils import parseaddr
from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, FilePath, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 12

# Pydantic's PostgresDsn refuses the Unix-socket form, postgresql:///festoon.
DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?(\+asyncpg)?://")]


class EnvironmentSettings(BaseSettings):
    # A validation error would otherwise print the secrets that were supplied.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class Settings(EnvironmentSettings):
    """Each field is read from the environment variable of the same name, in upper case."""

    database_url: DatabaseUrl
    database_pool_size: int = Field(default=10, ge=1)
    secret_key: SecretStr
    public_url: HttpUrl

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str

    rate_limit_multiplier: int = Field(default=1, ge=1)
    reminder_interval_seconds: float = Field(default=60, gt=0)

    guest_page_directory: Path = REPOSITORY_DIRECTORY / "guest-page" / "dist"

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate one with `openssl rand -base64 48`"
            )
        return secret_key

    @field_validator("public_url")
    @classmethod
    def reject_public_url_path(cls, public_url: HttpUrl) -> HttpUrl:
        if public_url.path != "/" or public_url.query or public_url.fragment:
            raise ValueError("PUBLIC_URL must have no path, such as https://festoon.example.com")
        return public_url

    @field_validator("mail_from")
    @classmethod
    def require_sender_address(cls, mail_from: str) -> str:
        if "@" not in parseaddr(mail_from)[1]:
            raise ValueError("MAIL_FROM must hold an address, such as Festoon <hello@example.com>")
        return mail_from

    def build_public_url(self, path: str) -> str:
        """Return the absolute URL of `path`, which starts with a slash."""
        return str(self.public_url).rstrip("/") + path


class StoreSettings(EnvironmentSettings):
    application_id: str = "com.festoon.app"
    apple_root_certificate: FilePath | None = None
    # App Review and TestFlight buy in the sandbox, against the production server.
    apple_allow_sandbox: bool = True
    google_license_key: str | None = None


class ProcessSettings(EnvironmentSettings):
    host: str = "127.0.0.1"
    port: int = 8000
    worker_count: int = Field(default=1, ge=1)
